import {
  DAY,
  INVITE_DAYS,
  inviteInput,
  joinStore,
  MANAGERS,
  mayGrant,
  redeemInput,
  refusal,
  toInstant,
  toMs,
  type Invitation,
  type Membership,
  type Rows,
} from '@sro/domain';
import { randomUUID } from 'node:crypto';
import { forbidden, HttpError, notFound } from '../http/errors';
import { SIGN_INS_PER_MINUTE } from '../http/limits';
import { defineRoute } from '../http/route';
import type { Services } from '../services';
import { refusedError } from '../store/errors';
import { codeExpired, codeInvalid, issuedCode, newCode } from './codes';
import { readAccount } from './me';

function checkInvitation(rows: Rows, { staffProfileId, teamId }: Invitation): void {
  const person = rows.get('staff_profiles', staffProfileId);
  const team = rows.get('teams', teamId);
  if ((staffProfileId && !person) || (teamId && !team)) throw notFound();
  if (team?.archived) throw refusedError(refusal('archived', { name: team.name }));
  if (person?.userId && rows.by('memberships', 'userId', person.userId).some((member) => member.active)) {
    throw new HttpError(409, 'already_linked', `${person.displayName} already has an account.`);
  }
}

const createInvite = defineRoute({
  method: 'POST',
  path: '/invites',
  access: MANAGERS,
  summary: `Makes a single-use invite code that lasts ${INVITE_DAYS} days, or until an earlier expiresAt`,
  schema: { body: inviteInput, response: issuedCode },
  handler: ({ services, member, body }) =>
    services.stores.write(member.storeId, async (write) => {
      if (!mayGrant(write.member(member.id), body.role)) throw forbidden();
      const latest = toInstant(toMs(write.now) + INVITE_DAYS * DAY);
      const expiresAt = body.expiresAt && body.expiresAt < latest ? body.expiresAt : latest;
      const terms = {
        role: body.role,
        staffProfileId: body.staffProfileId ?? null,
        teamId: body.teamId ?? null,
        expiresAt,
      };
      await write.read((rows) => checkInvitation(rows, terms));

      const id = randomUUID();
      write.record(
        { actorMembershipId: member.id, opTable: 'invites', action: 'create' },
        { entity: 'invites', entityId: id, before: null, after: terms },
      );
      const invite = { ...terms, id, storeId: member.storeId, createdBy: member.id, createdAt: write.now };
      for (;;) {
        const made = await write.db
          .insertInto('invites')
          .values({ ...invite, code: newCode() })
          .onConflict((conflict) => conflict.column('code').doNothing())
          .returning(['code', 'expiresAt'])
          .executeTakeFirst();
        if (made) return made;
      }
    }),
});

async function redeem({ database, stores }: Services, userId: string, code: string): Promise<Membership> {
  const invite = await database.db
    .selectFrom('invites')
    .selectAll()
    .where('code', '=', code)
    .executeTakeFirstOrThrow(codeInvalid);

  return stores.write(invite.storeId, async (write) => {
    await write.db
      .updateTable('invites')
      .set({ usedBy: userId })
      .where('code', '=', code)
      .where('usedBy', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(codeInvalid);
    if (invite.expiresAt <= write.now) throw codeExpired();
    // Otherwise a manager could keep a code with which to come back after being removed.
    const maker = await write.read((rows) => rows.get('memberships', invite.createdBy));
    if (!maker?.active || !mayGrant(maker, invite.role)) throw codeInvalid();

    const account = await readAccount(write.db, userId);
    const [earlier] = await write.read((rows) => rows.by('memberships', 'userId', userId));
    const id = earlier?.id ?? randomUUID();
    const cause = { actorMembershipId: id, opTable: 'invites', action: 'redeem' };
    return write.run(cause, (draft) => joinStore(draft, account, invite, id));
  });
}

const redeemInvite = defineRoute({
  method: 'POST',
  path: '/invites/redeem',
  access: 'user',
  summary: 'Joins a store, and answers the membership',
  perMinute: SIGN_INS_PER_MINUTE,
  schema: { body: redeemInput },
  handler: ({ services, user: { userId }, body, request }) =>
    services.accounts.throttle(`redeem ${userId}`, request.ip, () => redeem(services, userId, body.code)),
});

export const inviteRoutes = [createInvite, redeemInvite];
