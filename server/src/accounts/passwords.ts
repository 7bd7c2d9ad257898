import { hash, verify } from '@node-rs/argon2';
import { randomUUID } from 'node:crypto';
import type { Config } from '../config';

export interface Passwords {
  hashPassword(password: string): Promise<string>;
  /** Takes as long for an account that does not exist as for one that does. */
  checkPassword(stored: string | undefined, password: string): Promise<boolean>;
}

export async function createPasswords(cost: Config['passwordCost']): Promise<Passwords> {
  const decoy = await hash(randomUUID(), cost);
  return {
    hashPassword: (password) => hash(password, cost),
    checkPassword: (stored, password) => verify(stored ?? decoy, password),
  };
}
