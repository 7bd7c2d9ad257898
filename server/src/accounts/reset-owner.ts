import { usernameField } from '@sro/domain';
import { OperatorError } from '../operator-error';
import type { Services } from '../services';
import { newCode } from './codes';
import { activeMemberships } from './me';
import { replacePassword } from './replace-password';
import { auditReset } from './reset-codes';

async function unknownAccount({ database }: Services, typed: string): Promise<OperatorError> {
  const owners = await database.db
    .selectFrom('users')
    .innerJoin('memberships', 'memberships.userId', 'users.id')
    .select('username')
    .distinct()
    .where('role', '=', 'owner')
    .where('active', '=', true)
    .execute();
  const names = owners.map((owner) => owner.username).join(', ') || 'none yet';
  return new OperatorError(`There is no account named ${typed}. The owners are: ${names}.`);
}

/** Gives an account a new password, on the word of whoever runs the server, and returns it. */
export async function resetOwner(services: Services, typed: string): Promise<string> {
  const { accounts, database, stores } = services;
  const username = usernameField.catch('').parse(typed);
  const user = await database.db
    .selectFrom('users')
    .select('id')
    .where('username', '=', username)
    .executeTakeFirst();
  if (!user) throw await unknownAccount(services, typed);

  for (const member of await activeMemberships(database.db, user.id)) {
    await stores.write(member.storeId, async (write) =>
      auditReset(write, member.id, 'reset_on_server', member),
    );
  }
  const password = `${newCode()}-${newCode()}`.toLowerCase();
  const passwordHash = await accounts.hashPassword(password);
  const committed = await database.db
    .transaction()
    .execute((trx) => replacePassword(accounts, trx, user.id, passwordHash));
  committed();
  return password;
}
