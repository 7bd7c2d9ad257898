import {
  applyOp,
  parseOp,
  refusal,
  RowSet,
  type Membership,
  type Result,
  type RowChange,
  type RowRef,
  type Rows,
} from '@sro/domain';
import { wireOp, type OpRecord } from './records';
import type { Replica } from './replica';
import { createWatchedRows, rowKey, type WatchedRows } from './watched-rows';

/** Runs an op on the layer, as of its tap, so that running it again gives the same rows. */
export function play(layer: RowSet, record: OpRecord, actor: Membership): Result<{ changes: RowChange[] }> {
  const parsed = parseOp(wireOp(record));
  if (!parsed.ok) return parsed;
  if (parsed.op.action.online) return { ok: true, changes: [] };
  try {
    const result = applyOp(layer, parsed.op, { actor, now: record.createdAt });
    if (result.ok) for (const { table, id, after } of result.changes) layer.put(table, id, after);
    return result;
  } catch {
    // A rule met a row that this member holds only in brief.
    return { ok: false, refusal: refusal('not_found') };
  }
}

export function memberOf(rows: Rows, userId: string): Membership | undefined {
  return rows.by('memberships', 'userId', userId)[0];
}

/** The confirmed rows with the device's own ops replayed over them. */
export interface View extends Pick<WatchedRows, 'rows' | 'read'> {
  /**
   * Ops added at the end are played on top of what is there. All are played again when one of them has
   * left, or when a confirmed row that they read has changed.
   */
  refresh(ops: readonly OpRecord[]): void;
  isPending(table: string, id: string): boolean;
}

interface Played {
  record: OpRecord;
  written: RowRef[];
}

export function createView(replica: Replica, userId: string): View {
  const shown = createWatchedRows();
  const pendingKeys = new Set<string>();
  let basis = replica.read();
  let layer = new RowSet(basis.rows);
  let played: Played[] = [];

  function mark({ record, written }: Played): void {
    if (record.state !== 'pending') return;
    pendingKeys.add(rowKey(record.table, String(record.payload.id)));
    for (const { table, id } of written) pendingKeys.add(rowKey(table, id));
  }

  function refresh(ops: readonly OpRecord[]): void {
    let touched = replica.takeTouched();
    if (basis.isStale() || played.some(({ record }, index) => record.payload !== ops[index]?.payload)) {
      touched = touched.concat(played.flatMap(({ written }) => written));
      basis = replica.read();
      layer = new RowSet(basis.rows);
      played = [];
      pendingKeys.clear();
    } else if (played.some(({ record }, index) => record !== ops[index])) {
      played = played.map(({ record, written }, index) => ({ record: ops[index] ?? record, written }));
      pendingKeys.clear();
      played.forEach(mark);
    }

    const actor = memberOf(basis.rows, userId);
    for (const record of ops.slice(played.length)) {
      const result = actor && play(layer, record, actor);
      const step = { record, written: result?.ok ? result.changes : [] };
      played.push(step);
      mark(step);
      touched.push(...step.written);
    }
    for (const { table, id } of touched) shown.put(table, id, layer.peek(table, id));
  }

  return {
    rows: shown.rows,
    read: shown.read,
    refresh,
    isPending: (table, id) => pendingKeys.has(rowKey(table, id)),
  };
}
