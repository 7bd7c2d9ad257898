import {
  DAY,
  idField,
  MANAGERS,
  mayResetPassword,
  resetPasswordInput,
  toInstant,
  toMs,
  type Membership,
  type SignedIn,
} from '@sro/domain';
import { z } from 'zod';
import { forbidden, HttpError, notFound } from '../http/errors';
import { SIGN_INS_PER_MINUTE } from '../http/limits';
import { defineRoute } from '../http/route';
import type { Services } from '../services';
import type { StoreWrite } from '../store/store-write';
import { codeExpired, codeInvalid, issuedCode, newCode } from './codes';
import { activeMemberships } from './me';
import { replacePassword } from './replace-password';
import { digest } from './secrets';
import { signedIn } from './sign-in-routes';

export function auditReset(
  write: StoreWrite,
  actorMembershipId: string,
  action: string,
  { id, displayName }: Membership,
): void {
  write.record(
    { actorMembershipId, opTable: 'memberships', action },
    { entity: 'memberships', entityId: id, before: { displayName }, after: { displayName } },
  );
}

const issueResetCode = defineRoute({
  method: 'POST',
  path: '/members/:id/reset-code',
  access: MANAGERS,
  summary: 'Issues a one-time password reset code to a member of a lower role',
  schema: { params: z.object({ id: idField }), response: issuedCode.extend({ username: z.string() }) },
  handler: ({ services, member, params }) =>
    services.stores.write(member.storeId, async (write) => {
      const target = await write.read((rows) => rows.get('memberships', params.id));
      if (!target?.active) throw notFound();
      if (!mayResetPassword(write.member(member.id).role, target.role)) throw forbidden();
      if ((await activeMemberships(write.db, target.userId)).length > 1) {
        throw new HttpError(
          409,
          'other_store',
          'This account also belongs to another store, so it is reset on the server.',
        );
      }
      const [code, expiresAt] = [newCode(), toInstant(toMs(write.now) + DAY)];
      const fields = { codeHash: digest(code), storeId: member.storeId, issuedBy: member.id, expiresAt };
      await write.db
        .insertInto('resetCodes')
        .values({ ...fields, userId: target.userId })
        .onConflict((conflict) => conflict.column('userId').doUpdateSet(fields))
        .execute();
      auditReset(write, member.id, 'issue_reset_code', target);
      const { username } = await write.db
        .selectFrom('users')
        .select('username')
        .where('id', '=', target.userId)
        .executeTakeFirstOrThrow();
      return { code, expiresAt, username };
    }),
});

async function resetWithCode(
  { accounts, database, stores }: Services,
  { username, code, password }: z.output<typeof resetPasswordInput>,
): Promise<SignedIn> {
  const { userId, storeId, issuedBy, expiresAt } = await database.db
    .selectFrom('resetCodes')
    .innerJoin('users', 'users.id', 'resetCodes.userId')
    .selectAll('resetCodes')
    .where('username', '=', username)
    .where('codeHash', '=', digest(code))
    .executeTakeFirstOrThrow(codeInvalid);
  const passwordHash = await accounts.hashPassword(password);

  const { token, committed } = await stores.write(storeId, async (write) => {
    await write.db
      .deleteFrom('resetCodes')
      .where('userId', '=', userId)
      .where('codeHash', '=', digest(code))
      .returning('userId')
      .executeTakeFirstOrThrow(codeInvalid);
    if (expiresAt <= write.now) throw codeExpired();
    // The issuer knows the code, so it must not open an account that has gained more than theirs since.
    const [target, another] = await activeMemberships(write.db, userId);
    const issuer = await write.read((rows) => rows.get('memberships', issuedBy));
    if (
      another ||
      target?.storeId !== storeId ||
      !issuer?.active ||
      !mayResetPassword(issuer.role, target.role)
    ) {
      throw codeInvalid();
    }
    auditReset(write, target.id, 'reset_password', target);
    return {
      committed: await replacePassword(accounts, write.db, userId, passwordHash),
      token: await accounts.issue(write.db, userId),
    };
  });
  committed();
  return { token, userId };
}

const resetPassword = defineRoute({
  method: 'POST',
  path: '/auth/reset',
  access: 'public',
  summary: 'Sets a new password with a reset code, signs every device out, and signs this one in',
  perMinute: SIGN_INS_PER_MINUTE,
  schema: { body: resetPasswordInput, response: signedIn },
  handler: ({ services, body, request }) =>
    services.accounts.throttle(`reset ${body.username}`, request.ip, () => resetWithCode(services, body)),
});

export const resetRoutes = [issueResetCode, resetPassword];
