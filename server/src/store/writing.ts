import { Draft, later, toInstant, toMs, UNAUDITED_TABLES, type Instant, type RowChange } from '@sro/domain';
import type { ReceiptRow } from './receipts';
import type { Connection } from './row-sql';
import type { AuditEntry } from './save';
import type { Snapshot } from './snapshot';

type Fields = Record<string, unknown>;

/** Who caused some row changes, and by what. */
export type Cause = Pick<AuditEntry, 'actorMembershipId' | 'opTable' | 'action'> &
  Partial<Pick<AuditEntry, 'tappedAt' | 'clientId'>>;

function replacedFields(before: Fields | null, after: Fields | null): Fields | null {
  if (!before || !after) return before;
  const replaced: Fields = {};
  for (const field in before) if (before[field] !== after[field]) replaced[field] = before[field];
  return replaced;
}

/** A commit in the making, under the store's lock. */
export class Writing {
  readonly now: Instant;
  /** The `updatedAt` of all that it writes: later than any earlier commit's, whatever the wall clock does. */
  readonly stamp: Instant;
  readonly draft: Draft;
  readonly audit: AuditEntry[] = [];
  readonly receipts: ReceiptRow[] = [];

  constructor(
    readonly connection: Connection,
    readonly snapshot: Snapshot,
    readonly earlierReceipts: ReceiptRow[],
    now: number,
  ) {
    this.now = toInstant(now);
    this.stamp = later(toInstant(toMs(snapshot.head.clock) + 1), this.now);
    this.draft = new Draft(snapshot.rows, this.stamp);
  }

  /** Runs a function of the draft's rows, loading the history that it reads. */
  resolve<T>(read: () => T): Promise<T> {
    return this.snapshot.rows.resolve(this.connection, read);
  }

  accept(changes: RowChange[], cause: Cause): void {
    for (const change of changes) {
      const { table, id, before, after } = change;
      this.draft.write(change);
      if (!before && table === 'room_sessions') this.snapshot.rows.wholeSessions.add(id);
      if (!UNAUDITED_TABLES.includes(table))
        this.record(cause, { entity: table, entityId: id, before: replacedFields(before, after), after });
    }
  }

  record(cause: Cause, what: Pick<AuditEntry, 'entity' | 'entityId' | 'before' | 'after'>): void {
    this.audit.push({ at: this.now, tappedAt: this.now, clientId: null, ...cause, ...what });
  }

  /** After a rollback: an id that seemed new may be one that history holds. */
  abandon(): void {
    for (const { id, before } of this.draft.changes())
      if (!before) this.snapshot.rows.wholeSessions.delete(id);
  }
}
