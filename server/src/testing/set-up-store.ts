import type { Role } from '@sro/domain';
import { randomUUID } from 'node:crypto';
import { admit, openStore, register, type Account, type Invitation, type Member } from '../sample/members';

export type { Account, Member };

/** Where a server is, and what it takes to create a store on it. */
export interface Host {
  url: string;
  config: { setupCode: string };
}

export interface TestStore {
  storeId: string;
  owner: Member;
  /** A new account that joins through a real invite. */
  join(role: Role, options?: Omit<Invitation, 'role'> & { name?: string }): Promise<Member>;
}

/** A new account that belongs to no store. */
export function signUp({ url }: Pick<Host, 'url'>, displayName = 'Newcomer'): Promise<Account> {
  return register(url, { username: `user-${randomUUID()}`, password: 'test-password', displayName });
}

/** An empty store in Seoul whose day starts at 06:00, made through the API. */
export async function setUpStore(host: Host, name = 'Test Store', ownerName = 'Owner'): Promise<TestStore> {
  const settings = {
    name,
    timezone: 'Asia/Seoul',
    businessDayStartHour: 6,
    setupCode: host.config.setupCode,
  };
  const owner = await openStore(await signUp(host, ownerName), settings);
  return {
    storeId: owner.storeId,
    owner,
    join: async (role, { name: displayName = `Test ${role}`, ...more } = {}) =>
      admit(owner, await signUp(host, displayName), { role, ...more }),
  };
}
