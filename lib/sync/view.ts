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
import { rowKey, type Replica } from './replica';
import { createShownRows, type ShownRows } from './shown-rows';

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
export interface View extends Pick<ShownRows, 'rows' | 'read'> {
  /** Ops added at the end are played on top of what is there; any other change replays them all. */
  refresh(ops: readonly OpRecord[]): void;
  isPending(table: string, id: string): boolean;
}

interface Played {
  clientId: string;
  payload: OpRecord['payload'];
  written: RowRef[];
  keys: string[];
}

export function createView(replica: Replica, userId: string): View {
  const shown = createShownRows();
  let layer = new RowSet(replica.rows);
  let played: Played[] = [];
  let pendingKeys = new Set<string>();

  function refresh(ops: readonly OpRecord[]): void {
    let touched = replica.takeTouched();
    const stillLeads = ({ clientId, payload }: Played, index: number): boolean =>
      ops[index]?.clientId === clientId && ops[index].payload === payload;
    if (touched.length > 0 || !played.every(stillLeads)) {
      touched = touched.concat(played.flatMap(({ written }) => written));
      layer = new RowSet(replica.rows);
      played = [];
    }

    const actor = memberOf(replica.rows, userId);
    for (const record of ops.slice(played.length)) {
      const { clientId, table, payload } = record;
      const result = actor && play(layer, record, actor);
      const written = result?.ok ? result.changes : [];
      const keys = [rowKey(table, String(payload.id)), ...written.map((row) => rowKey(row.table, row.id))];
      played.push({ clientId, payload, written, keys });
      touched.push(...written);
    }

    for (const { table, id } of touched) shown.put(table, id, layer.peek(table, id));
    pendingKeys = new Set(played.flatMap(({ keys }, index) => (ops[index]?.state === 'pending' ? keys : [])));
  }

  return {
    rows: shown.rows,
    read: shown.read,
    refresh,
    isPending: (table, id) => pendingKeys.has(rowKey(table, id)),
  };
}
