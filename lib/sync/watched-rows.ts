import { replaceEqualDeep } from '@tanstack/query-core';
import { RowSet, type Row, type Rows, type TableName } from '@sro/domain';

export function rowKey(table: string, id: string): string {
  return `${table}/${id}`;
}

/** One run of a selector or of ops: the rows to hand it, and whether anything that it read has changed since. */
export interface Reading {
  rows: Rows;
  isStale(): boolean;
}

/** Rows that know what was read of them. A row that is put again unchanged keeps its identity and wakes no reader. */
export interface WatchedRows {
  rows: Rows;
  put(table: TableName, id: string, row: Row | undefined): void;
  read(): Reading;
}

export function createWatchedRows(): WatchedRows {
  const rows = new RowSet();
  const changedAt = new Map<string, number>();
  const searchedFields = new Map<TableName, Set<string>>();
  let revision = 0;

  const searchKey = (table: TableName, field: string, value: unknown): string => `${table}.${field}=${value}`;

  function put(table: TableName, id: string, next: Row | undefined): void {
    const old = rows.peek(table, id);
    const row = replaceEqualDeep(old, next);
    if (row === old) return;
    rows.put(table, id, row ?? null);
    changedAt.set(table, ++revision).set(rowKey(table, id), revision);
    for (const field of searchedFields.get(table) ?? []) {
      for (const version of [old, row] as (Record<string, unknown> | undefined)[]) {
        if (version) changedAt.set(searchKey(table, field, version[field]), revision);
      }
    }
  }

  function read(): Reading {
    const keys = new Set<string>();
    let freshAt = revision;

    function noted<T>(key: string, result: T): T {
      keys.add(key);
      return result;
    }

    function searched<T>(table: TableName, field: string, value: string, result: T): T {
      searchedFields.set(table, (searchedFields.get(table) ?? new Set<string>()).add(field));
      return noted(searchKey(table, field, value), result);
    }

    return {
      rows: {
        get: (table, id) => (id ? noted(rowKey(table, id), rows.get(table, id)) : undefined),
        peek: (table, id) => noted(rowKey(table, id), rows.peek(table, id)),
        all: (table) => noted(table, rows.all(table)),
        by: (table, field, key) => searched(table, field, key, rows.by(table, field, key)),
        held: (table, field, key) => searched(table, field, key, rows.held(table, field, key)),
        since: (table, id, from) => searched(table, 'staffProfileId', id, rows.since(table, id, from)),
      },
      isStale() {
        if (freshAt === revision) return false;
        for (const key of keys) if ((changedAt.get(key) ?? 0) > freshAt) return true;
        freshAt = revision;
        return false;
      },
    };
  }

  return { rows, put, read };
}
