import type { Kysely } from 'kysely';
import type { Schema } from '../database/schema';
import type { Accounts } from '.';

/** Sets a password, voids any reset code and signs the account out. Call the result after the commit. */
export async function replacePassword(
  accounts: Accounts,
  trx: Kysely<Schema>,
  userId: string,
  passwordHash: string,
  keepTokenId?: string,
): Promise<() => void> {
  await trx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await trx.deleteFrom('resetCodes').where('userId', '=', userId).execute();
  return accounts.revoke(trx, userId, { except: keepTokenId });
}
