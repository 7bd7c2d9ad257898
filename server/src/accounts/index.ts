import type { Config } from '../config';
import type { Database } from '../database';
import { createPasswords } from './passwords';
import { createThrottle } from './throttle';
import { createTokens } from './tokens';

export type Accounts = Awaited<ReturnType<typeof createAccounts>>;

export async function createAccounts(config: Config, database: Database, now: () => number) {
  return {
    ...(await createTokens(database, now)),
    ...(await createPasswords(config.passwordCost)),
    throttle: createThrottle(now),
  };
}
