import { profileInput, type Me } from '@sro/domain';
import type { Kysely } from 'kysely';
import type { Schema } from '../database/schema';
import { defineRoute } from '../http/route';

export function activeMemberships(db: Kysely<Schema>, userId: string): Promise<Me['memberships']> {
  return db
    .selectFrom('memberships')
    .innerJoin('stores', 'stores.storeId', 'memberships.storeId')
    .selectAll('memberships')
    .select('stores.name as storeName')
    .where('userId', '=', userId)
    .where('active', '=', true)
    .orderBy('stores.name')
    .orderBy('stores.id')
    .execute();
}

export function readAccount(db: Kysely<Schema>, userId: string): Promise<Omit<Me, 'memberships'>> {
  return db
    .selectFrom('users')
    .select(['id as userId', 'username', 'displayName'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

async function readMe(db: Kysely<Schema>, userId: string): Promise<Me> {
  return { ...(await readAccount(db, userId)), memberships: await activeMemberships(db, userId) };
}

export const meRoutes = [
  defineRoute({
    method: 'GET',
    path: '/me',
    access: 'user',
    summary: 'The account and its active memberships',
    handler: ({ services, user }) => readMe(services.database.db, user.userId),
  }),

  defineRoute({
    method: 'POST',
    path: '/me',
    access: 'user',
    summary: 'Changes the display name in all stores of the account, and answers as GET /me does',
    schema: { body: profileInput },
    async handler({ services: { database, stores }, user: { userId }, body: { displayName } }) {
      await database.db.updateTable('users').set({ displayName }).where('id', '=', userId).execute();
      for (const { id, storeId } of await activeMemberships(database.db, userId)) {
        const cause = { actorMembershipId: id, opTable: 'memberships', action: 'rename' };
        await stores.write(storeId, (write) =>
          write.run(cause, (draft) => draft.update('memberships', id, { displayName })),
        );
      }
      return readMe(database.db, userId);
    },
  }),
];
