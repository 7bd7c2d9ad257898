import type { Me } from '@sro/domain';
import { withRoom } from '@/lib/sync/disk';
import type { KeyValueStore } from '@/lib/sync/ports';
import { FORMAT, readJson } from '@/lib/sync/records';

const ACCOUNT_KEY = 'sro:account';
const SERVER_KEY = 'sro:server';

export type User = Omit<Me, 'memberships'>;
export type StoreMembership = Me['memberships'][number];

/** What lets the app open with no network. */
export interface Account extends Me {
  storeId: string | null;
}

export function accountOf(me: Me, preferredStoreId?: string | null): Account {
  const chosen = me.memberships.find(({ storeId }) => storeId === preferredStoreId) ?? me.memberships[0];
  return { ...me, storeId: chosen?.storeId ?? null };
}

/** The end of the token ties the stored account to it, and is too short to sign in with. */
const markOf = (token: string): string => token.slice(-6);

export async function readAccount(storage: KeyValueStore, token: string): Promise<Account | null> {
  const stored = readJson(await storage.getItem(ACCOUNT_KEY)) as {
    v: number;
    mark: string;
    account: Account;
  } | null;
  return stored?.v === FORMAT && stored.mark === markOf(token) ? stored.account : null;
}

export function writeAccount(storage: KeyValueStore, token: string, account: Account): Promise<void> {
  const text = JSON.stringify({ v: FORMAT, mark: markOf(token), account });
  return withRoom(storage, () => storage.setItem(ACCOUNT_KEY, text));
}

export function removeAccount(storage: KeyValueStore): Promise<void> {
  return storage.multiRemove([ACCOUNT_KEY]);
}

export function readServerUrl(storage: KeyValueStore): Promise<string | null> {
  return storage.getItem(SERVER_KEY);
}

export function writeServerUrl(storage: KeyValueStore, url: string): Promise<void> {
  return withRoom(storage, () => storage.setItem(SERVER_KEY, url));
}
