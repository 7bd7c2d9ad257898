import type { Database } from '../database';
import { createTokens } from './tokens';

export type Accounts = Awaited<ReturnType<typeof createAccounts>>;

export async function createAccounts(database: Database, now: () => number) {
  return createTokens(database, now);
}
