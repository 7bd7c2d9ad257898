import { hash, verify } from '@node-rs/argon2';
import { randomUUID } from 'node:crypto';
import type { Config } from '../config';

export async function createPasswords(cost: Config['passwordCost']) {
  const decoy = await hash(randomUUID(), cost);
  return {
    hashPassword: (password: string): Promise<string> => hash(password, cost),
    /** Takes as long for an account that does not exist as for one that does. */
    checkPassword: (stored: string | undefined, password: string): Promise<boolean> =>
      verify(stored ?? decoy, password),
  };
}
