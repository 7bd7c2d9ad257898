import type { Query, QueryClient } from '@tanstack/query-core';
import type { Change, Delta, RowRef, Rows, TableName } from '@sro/domain';
import type { Snapshot } from './disk';
import { createWatchedRows, rowKey, type Reading } from './watched-rows';

const STATE_KEY = ['confirmed-rows'];
/** The first part of the key of every query whose answer goes into the history layer. */
export const HISTORY_KEY = 'history';
/** That of a downloaded file's query. A stored file never changes, so it is never fetched again. */
export const DOWNLOAD_KEY = 'download';
/** Rows of these tables leave the state only by growing old, unless the delta says that they were deleted. */
const ONLY_AGE: TableName[] = ['messages', 'reactions'];

export type Position = Pick<Delta, 'updatedAt' | 'scope'>;

interface State extends Position {
  rows: Map<string, Change>;
}

/** What the server has confirmed: the rows of `/state`, over the older rows that screens have fetched. */
export interface Replica {
  rows: Rows;
  read(): Reading;
  /** How many rows a snapshot has. */
  size(): number;
  position(): Position | null;
  snapshot(): Snapshot | null;
  apply(delta: Pick<Delta, 'from' | 'updatedAt' | 'scope' | 'changes' | 'history'>): void;
  holdHistory(changes: Change[]): void;
  /** Empties the history layer, and has every server answer that is on screen fetched again. */
  renew(): void;
  /** The rows that may have changed since this was last asked. */
  takeTouched(): RowRef[];
}

export function createReplica(client: QueryClient): Replica {
  const { rows, put, read } = createWatchedRows();
  const history = new Map<string, Change>();
  let touched: RowRef[] = [];

  client.setQueryDefaults(STATE_KEY, { gcTime: Infinity, structuralSharing: false });
  client.removeQueries({ queryKey: STATE_KEY });
  const state = (): State | undefined => client.getQueryData<State>(STATE_KEY);
  const isAnswer = (query: Query): boolean =>
    query.queryKey[0] !== STATE_KEY[0] && query.queryKey[0] !== DOWNLOAD_KEY;

  function refile(refs: RowRef[]): void {
    const confirmed = state()?.rows;
    for (const ref of refs) {
      const key = rowKey(ref.table, ref.id);
      put(ref.table, ref.id, (confirmed?.get(key) ?? history.get(key))?.row ?? undefined);
      touched.push(ref);
    }
  }

  function holdHistory(changes: Change[]): void {
    for (const change of changes) {
      const key = rowKey(change.table, change.id);
      if (change.updatedAt >= (history.get(key)?.updatedAt ?? '')) history.set(key, change);
    }
    refile(changes);
  }

  function dropHistory(): void {
    const dropped = [...history.values()];
    history.clear();
    refile(dropped);
  }

  function renewHistory(): void {
    dropHistory();
    void client.resetQueries({ queryKey: [HISTORY_KEY] });
  }

  return {
    rows,
    read,
    size: () => state()?.rows.size ?? 0,
    holdHistory,
    renew() {
      renewHistory();
      void client.invalidateQueries({ predicate: isAnswer }, { cancelRefetch: false });
    },
    position() {
      const held = state();
      return held ? { updatedAt: held.updatedAt, scope: held.scope } : null;
    },
    snapshot() {
      const held = state();
      return held ? { updatedAt: held.updatedAt, scope: held.scope, changes: [...held.rows.values()] } : null;
    },
    apply({ from, updatedAt, scope, changes, history: older = [] }) {
      const confirmed = state()?.rows ?? new Map<string, Change>();
      const replaced = from === null ? [...confirmed.values()] : [];
      if (from === null) confirmed.clear();
      const aged = changes.flatMap(
        ({ table, id, row }) => (!row && ONLY_AGE.includes(table) && confirmed.get(rowKey(table, id))) || [],
      );
      holdHistory(aged);
      for (const change of changes) {
        if (change.row) confirmed.set(rowKey(change.table, change.id), change);
        else confirmed.delete(rowKey(change.table, change.id));
      }
      client.setQueryData<State>(STATE_KEY, { updatedAt, scope, rows: confirmed });
      refile([...changes, ...replaced]);

      if (from === null) {
        dropHistory();
        void client.resetQueries({ predicate: isAnswer });
      } else {
        // A row that left the state either grew old or left the member's view. Only the server knows which.
        const carried = new Set(older.map(({ table, id }) => rowKey(table, id)));
        const uncovers = ({ table, id, row }: Change): boolean =>
          !row &&
          !ONLY_AGE.includes(table) &&
          Boolean(history.get(rowKey(table, id))?.row) &&
          !carried.has(rowKey(table, id));
        if (changes.some(uncovers)) renewHistory();
      }
      holdHistory(older);
    },
    takeTouched() {
      const taken = touched;
      touched = [];
      return taken;
    },
  };
}
