import { sql, type Kysely } from 'kysely';
import { randomBytes, randomUUID } from 'node:crypto';
import type { Database } from '../database';
import type { Schema } from '../database/schema';
import { digest } from './secrets';

export interface User {
  userId: string;
  tokenId: string;
}

export interface Tokens {
  authenticate(token: string): Promise<User | null>;
  /** Hears of revocations by any process. */
  onRevoked(watcher: (tokenIds: string[]) => void): void;
  issue(trx: Kysely<Schema>, userId: string): Promise<string>;
  /**
   * Deletes a user's tokens: `only` one, all `except` one, or all. Other processes hear of it with the
   * commit. Call the returned function after the commit, so that this process knows before it answers.
   */
  revoke(
    trx: Kysely<Schema>,
    userId: string,
    which?: { only?: string; except?: string },
  ): Promise<() => void>;
}

const CHANNEL = 'token_revoked';
const RETRY_MS = 1000;

/** Sign-in tokens. The database holds only their hashes, and a known token is checked without a query. */
export async function createTokens({ db, pool, listen }: Database, now: () => number): Promise<Tokens> {
  const known = new Map<string, User>();
  const watchers = new Set<(tokenIds: string[]) => void>();
  let revocations = 0;

  function forget(tokenIds: string[]): void {
    if (tokenIds.length === 0) return;
    revocations++;
    const revoked = new Set(tokenIds);
    for (const [hash, user] of known) if (revoked.has(user.tokenId)) known.delete(hash);
    for (const watcher of watchers) watcher(tokenIds);
  }

  /** Catches up with revocations that were announced while this process could not hear. */
  async function recheck(): Promise<void> {
    const ids = [...known.values()].map((user) => user.tokenId);
    try {
      const { rows } = await sql<{ id: string }>`
        select unnest(${ids}::uuid[]) as id except select id from tokens`.execute(db);
      forget(rows.map((row) => row.id));
    } catch {
      if (!pool.ending) setTimeout(recheck, RETRY_MS).unref();
    }
  }

  async function authenticate(token: string): Promise<User | null> {
    const hash = digest(token);
    const cached = known.get(hash);
    if (cached) return cached;
    const before = revocations;
    const user = await db
      .selectFrom('tokens')
      .select(['id as tokenId', 'userId'])
      .where('secretHash', '=', hash)
      .executeTakeFirst();
    if (!user) return null;
    // The row may have been read just before its deletion.
    if (revocations !== before) return authenticate(token);
    known.set(hash, user);
    return user;
  }

  await listen(CHANNEL, (tokenId) => forget([tokenId]), recheck);

  return {
    authenticate,

    onRevoked(watcher) {
      watchers.add(watcher);
    },

    async issue(trx, userId) {
      const token = randomBytes(32).toString('base64url');
      await trx
        .insertInto('tokens')
        .values({
          id: randomUUID(),
          userId,
          secretHash: digest(token),
          createdAt: new Date(now()).toISOString(),
        })
        .execute();
      return token;
    },

    async revoke(trx, userId, { only, except } = {}) {
      let query = trx.deleteFrom('tokens').where('userId', '=', userId);
      if (only) query = query.where('id', '=', only);
      if (except) query = query.where('id', '!=', except);
      const rows = await query
        .returning(['id', sql`pg_notify(${CHANNEL}, id::text)`.as('announced')])
        .execute();
      return () => forget(rows.map((row) => row.id));
    },
  };
}
