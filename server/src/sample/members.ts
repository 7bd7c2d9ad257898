import { MAX_BATCH, type Intent, type Membership, type Outcome, type Role } from '@sro/domain';
import { randomUUID } from 'node:crypto';
import { createClient, ok, type Client } from '../testing/client';

export interface Login {
  username: string;
  password: string;
  displayName: string;
}

export interface Account extends Login {
  token: string;
  userId: string;
  /** The API as this person. */
  api: Client;
}

export interface Member extends Account {
  /** The membership's id. */
  id: string;
  role: Role;
  storeId: string;
  staffProfileId: string | null;
  /** Sends ops in order, and throws if one is refused. */
  send(...ops: Intent[]): Promise<void>;
}

export interface Invitation {
  role: Role;
  staffProfileId?: string;
  teamId?: string;
}

export async function register(url: string, { username, password, displayName }: Login): Promise<Account> {
  const login = { username, password, displayName };
  const session = await ok(
    createClient(url).post<{ token: string; userId: string }>('/auth/register', login),
  );
  return { ...login, ...session, api: createClient(url, session.token) };
}

async function sendAll(api: Client, intents: Intent[]): Promise<void> {
  for (let from = 0; from < intents.length; from += MAX_BATCH) {
    const ops = intents.slice(from, from + MAX_BATCH).map((op) => ({ clientId: randomUUID(), ...op }));
    const { outcomes } = await ok(api.post<{ outcomes: Outcome[] }>('/ops/batch', { ops }));
    outcomes.forEach((outcome, index) => {
      if (!outcome.ok) throw new Error(`${outcome.reason} (${outcome.code}): ${JSON.stringify(ops[index])}`);
    });
  }
}

function asMember(account: Account, { id, role, storeId, staffProfileId }: Membership): Member {
  return { ...account, id, role, storeId, staffProfileId, send: (...ops) => sendAll(account.api, ops) };
}

/** Makes a store, and gives its owner. */
export async function openStore(
  founder: Account,
  store: { name: string; timezone: string; businessDayStartHour: number; setupCode: string },
): Promise<Member> {
  return asMember(
    founder,
    (await ok(founder.api.post<{ membership: Membership }>('/stores', store))).membership,
  );
}

export async function admit(inviter: Member, newcomer: Account, invitation: Invitation): Promise<Member> {
  const { code } = await ok(inviter.api.post<{ code: string }>('/invites', invitation));
  return asMember(newcomer, await ok(newcomer.api.post<Membership>('/invites/redeem', { code })));
}
