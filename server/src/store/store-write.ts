import { runRule, type Draft, type Instant, type Membership, type Rows } from '@sro/domain';
import type { Kysely } from 'kysely';
import { kyselyOn } from '../database';
import type { Schema } from '../database/schema';
import { notAMember, refusedError } from './errors';
import type { Cause, Writing } from './writing';

/** A write that is not an op, such as joining a store: rules and plain SQL in one transaction, under its lock. */
export interface StoreWrite {
  db: Kysely<Schema>;
  now: Instant;
  /** Reads the rows as they stand, with this write's changes so far. */
  read<T>(read: (rows: Rows) => T): Promise<T>;
  /** The member as they stand under the lock, or a 403. */
  member(id: string): Membership;
  /** Applies and audits a rule. A refusal is thrown as a 409 and undoes the whole write. */
  run<T>(cause: Cause, rule: (draft: Draft) => T): Promise<T>;
  /** Audits something that is not a store's row, such as an invite. */
  record: Writing['record'];
}

export function storeWriteOf(writing: Writing): StoreWrite {
  const { connection, draft, stamp, now } = writing;
  return {
    db: kyselyOn(connection),
    now,
    read: (read) => writing.resolve(() => read(draft)),
    member(id) {
      const member = draft.get('memberships', id);
      if (!member?.active) throw notAMember();
      return member;
    },
    async run(cause, rule) {
      const result = await writing.resolve(() => runRule(draft, stamp, rule));
      if (!result.ok) throw refusedError(result.refusal);
      writing.accept(result.changes, cause);
      return result.value;
    },
    record: (cause, what) => writing.record(cause, what),
  };
}
