import { changePasswordInput, loginInput, registerInput } from '@sro/domain';
import type { Kysely } from 'kysely';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Schema } from '../database/schema';
import { HttpError } from '../http/errors';
import { SIGN_INS_PER_MINUTE } from '../http/limits';
import { defineRoute } from '../http/route';
import { replacePassword } from './replace-password';

export const signedIn = z.object({ token: z.string(), userId: z.uuid() });

const wrongCredentials = (): HttpError =>
  new HttpError(401, 'wrong_credentials', 'The username or password is wrong.');

/** Not a 401, which would send a signed-in app back to Sign in. */
const wrongPassword = (): HttpError => new HttpError(409, 'wrong_password', 'The current password is wrong.');

/** Checking a password takes a moment, in which it may be changed. This refuses if so, and keeps it until the commit. */
async function holdPassword(
  trx: Kysely<Schema>,
  userId: string,
  passwordHash: string,
  refusal: () => HttpError,
): Promise<void> {
  await trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('passwordHash', '=', passwordHash)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(refusal);
}

const register = defineRoute({
  method: 'POST',
  path: '/auth/register',
  access: 'public',
  summary: 'Creates an account and signs it in',
  perMinute: SIGN_INS_PER_MINUTE,
  schema: { body: registerInput, response: signedIn },
  async handler({ services: { accounts, database, now }, body: { username, password, displayName } }) {
    const userId = randomUUID();
    const passwordHash = await accounts.hashPassword(password);
    return database.db.transaction().execute(async (trx) => {
      const made = await trx
        .insertInto('users')
        .values({ id: userId, username, displayName, passwordHash, createdAt: new Date(now()).toISOString() })
        .onConflict((conflict) => conflict.column('username').doNothing())
        .returning('id')
        .executeTakeFirst();
      if (!made) throw new HttpError(409, 'username_taken', 'That username is taken.');
      return { token: await accounts.issue(trx, userId), userId };
    });
  },
});

const login = defineRoute({
  method: 'POST',
  path: '/auth/login',
  access: 'public',
  summary: 'Signs in',
  perMinute: SIGN_INS_PER_MINUTE,
  schema: { body: loginInput, response: signedIn },
  handler: ({ services: { accounts, database }, body: { username, password }, request }) =>
    accounts.throttle(`login ${username}`, request.ip, async () => {
      const user = await database.db
        .selectFrom('users')
        .selectAll()
        .where('username', '=', username)
        .executeTakeFirst();
      if (!(await accounts.checkPassword(user?.passwordHash, password)) || !user) throw wrongCredentials();
      return database.db.transaction().execute(async (trx) => {
        await holdPassword(trx, user.id, user.passwordHash, wrongCredentials);
        return { token: await accounts.issue(trx, user.id), userId: user.id };
      });
    }),
});

const logout = defineRoute({
  method: 'POST',
  path: '/auth/logout',
  access: 'user',
  summary: 'Ends this token and its sockets',
  async handler({ services: { accounts, database }, user }) {
    const committed = await accounts.revoke(database.db, user.userId, { only: user.tokenId });
    committed();
    return { ok: true };
  },
});

const changePassword = defineRoute({
  method: 'POST',
  path: '/auth/password',
  access: 'user',
  summary: 'Changes the password and signs other devices out',
  perMinute: SIGN_INS_PER_MINUTE,
  schema: { body: changePasswordInput },
  handler: ({ services: { accounts, database }, user: { userId, tokenId }, body, request }) =>
    accounts.throttle(`password ${userId}`, request.ip, async () => {
      const old = await database.db
        .selectFrom('users')
        .select('passwordHash')
        .where('id', '=', userId)
        .executeTakeFirstOrThrow();
      if (!(await accounts.checkPassword(old.passwordHash, body.current))) throw wrongPassword();
      const passwordHash = await accounts.hashPassword(body.next);
      const committed = await database.db.transaction().execute(async (trx) => {
        await holdPassword(trx, userId, old.passwordHash, wrongPassword);
        return replacePassword(accounts, trx, userId, passwordHash, tokenId);
      });
      committed();
      return { ok: true };
    }),
});

export const signInRoutes = [register, login, logout, changePassword];
