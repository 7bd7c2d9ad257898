import type { Instant } from './fields';
import type { Field, Row, Store, TableName } from './tables';

export type TimedTable = 'assignments' | 'shifts';

/**
 * A store's rows, as rules read them. A device answers from what it holds. The server answers `get`,
 * `by` and `since` from all of history, and `peek`, `all` and `held` from memory, which has at least
 * every row of today's state.
 */
export interface Rows {
  get<T extends TableName>(table: T, id: string | null | undefined): Row<T> | undefined;
  by<T extends TableName>(table: T, field: Field<T>, key: string): Row<T>[];
  /** A person's stays or shifts that are open or end at `from` or later. */
  since<T extends TimedTable>(table: T, staffProfileId: string, from: Instant): Row<T>[];
  peek<T extends TableName>(table: T, id: string): Row<T> | undefined;
  all<T extends TableName>(table: T): Row<T>[];
  held<T extends TableName>(table: T, field: Field<T>, key: string): Row<T>[];
}

export interface RowRef {
  table: TableName;
  id: string;
}

export function storeOf(rows: Rows): Store {
  const [store] = rows.all('stores');
  if (!store) throw new Error('These rows have no store.');
  return store;
}

type Index = Map<unknown, Map<string, Row>>;

interface Shelf {
  /** Null hides the row of the set underneath. */
  rows: Map<string, Row | null>;
  indexes: Map<string, Index>;
}

function keyOf(row: Row, field: string): unknown {
  return (row as Record<string, unknown>)[field];
}

function file(index: Index, field: string, row: Row): void {
  const key = keyOf(row, field);
  index.set(key, (index.get(key) ?? new Map<string, Row>()).set(row.id, row));
}

/** Rows in memory, optionally laid over others. A field is indexed from its first look-up on. */
export class RowSet implements Rows {
  private readonly shelves = new Map<TableName, Shelf>();

  constructor(private readonly under?: Rows) {}

  /** Stores a row, or removes it when given null. */
  put(table: TableName, id: string, row: Row | null): void {
    let shelf = this.shelves.get(table);
    if (!shelf) this.shelves.set(table, (shelf = { rows: new Map(), indexes: new Map() }));
    const old = shelf.rows.get(id);
    for (const [field, index] of shelf.indexes) {
      if (old) index.get(keyOf(old, field))?.delete(id);
      if (row) file(index, field, row);
    }
    if (row || this.under) shelf.rows.set(id, row);
    else shelf.rows.delete(id);
  }

  get<T extends TableName>(table: T, id: string | null | undefined): Row<T> | undefined {
    if (!id) return undefined;
    const own = this.own(table, id);
    return own === undefined ? this.under?.get(table, id) : (own ?? undefined);
  }

  peek<T extends TableName>(table: T, id: string): Row<T> | undefined {
    const own = this.own(table, id);
    return own === undefined ? this.under?.peek(table, id) : (own ?? undefined);
  }

  all<T extends TableName>(table: T): Row<T>[] {
    return this.merge(table, this.under?.all(table), this.shelves.get(table)?.rows.values());
  }

  by<T extends TableName>(table: T, field: Field<T>, key: string): Row<T>[] {
    return this.merge(table, this.under?.by(table, field, key), this.indexed(table, field, key));
  }

  held<T extends TableName>(table: T, field: Field<T>, key: string): Row<T>[] {
    return this.merge(table, this.under?.held(table, field, key), this.indexed(table, field, key));
  }

  since<T extends TimedTable>(table: T, staffProfileId: string, from: Instant): Row<T>[] {
    const under = this.under?.since(table, staffProfileId, from);
    const rows = this.merge(table, under, this.indexed(table, 'staffProfileId', staffProfileId));
    return rows.filter((row) => row.endAt === null || row.endAt >= from);
  }

  private own<T extends TableName>(table: T, id: string): Row<T> | null | undefined {
    return this.shelves.get(table)?.rows.get(id) as Row<T> | null | undefined;
  }

  private indexed(table: TableName, field: string, key: string): Iterable<Row> | undefined {
    const shelf = this.shelves.get(table);
    if (!shelf) return undefined;
    let index = shelf.indexes.get(field);
    if (!index) {
      shelf.indexes.set(field, (index = new Map()));
      for (const row of shelf.rows.values()) if (row) file(index, field, row);
    }
    return index.get(key)?.values();
  }

  private merge<T extends TableName>(table: T, under?: Row<T>[], own?: Iterable<Row | null>): Row<T>[] {
    if (!under) return own ? (Array.from(own) as Row<T>[]) : [];
    const written = this.shelves.get(table)?.rows;
    if (!written) return under;
    const rows = under.filter((row) => !written.has(row.id));
    if (own) for (const row of own) if (row) rows.push(row as Row<T>);
    return rows;
  }
}
