import type { Config } from '../config';
import type { Database } from '../database';
import { createPasswords, type Passwords } from './passwords';
import { createThrottle, type Throttle } from './throttle';
import { createTokens, type Tokens } from './tokens';

export interface Accounts extends Tokens, Passwords {
  throttle: Throttle;
}

export async function createAccounts(
  config: Config,
  database: Database,
  now: () => number,
): Promise<Accounts> {
  return {
    ...(await createTokens(database, now)),
    ...(await createPasswords(config.passwordCost)),
    throttle: createThrottle(now),
  };
}
