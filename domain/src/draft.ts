import type { Instant } from './fields';
import { refuse } from './refusals';
import { RowSet, type RowRef, type Rows } from './rows';
import type { Row, TableName } from './tables';

export interface RowChange extends RowRef {
  before: Row | null;
  after: Row | null;
}

export type Patch<T extends TableName> = Partial<Omit<Row<T>, 'id' | 'updatedAt'>>;

/** Writes laid over rows that stay untouched, so dropping a draft undoes all of them. */
export class Draft extends RowSet {
  private readonly written = new Map<string, RowChange>();

  constructor(
    under: Rows,
    private readonly stamp: Instant,
  ) {
    super(under);
  }

  /** The row, or a `not_found` refusal. */
  need<T extends TableName>(table: T, id: string): Row<T> {
    return this.get(table, id) ?? refuse('not_found', { table });
  }

  insert<T extends TableName>(table: T, fields: Omit<Row<T>, 'updatedAt'>): Row<T> {
    // A field added after a spread would give every row a hidden class of its own, and slow all that reads it.
    const row = Object.assign({}, fields, { updatedAt: this.stamp }) as Row<T>;
    if (this.peek(table, row.id)) refuse('duplicate_id');
    this.write({ table, id: row.id, before: null, after: row });
    return row;
  }

  /** Undefined fields are left as they are, and a patch that changes nothing writes nothing. */
  update<T extends TableName>(table: T, id: string, patch: Patch<T>): Row<T> {
    const before = this.need(table, id);
    let after = before;
    for (const field in patch) {
      const value = patch[field as keyof Patch<T>];
      if (value === undefined || value === before[field as keyof Row<T>]) continue;
      if (after === before) after = { ...before, updatedAt: this.stamp };
      (after as Record<string, unknown>)[field] = value;
    }
    if (after === before) return before;
    this.write({ table, id, before, after });
    return after;
  }

  remove(table: TableName, id: string): void {
    this.write({ table, id, before: this.need(table, id), after: null });
  }

  write(change: RowChange): void {
    const key = change.table + change.id;
    const earlier = this.written.get(key);
    const net = earlier ? { ...change, before: earlier.before } : change;
    if (net.before || net.after) this.written.set(key, net);
    else this.written.delete(key);
    this.put(change.table, change.id, change.after);
  }

  /** One net change for each row written. */
  changes(): RowChange[] {
    return [...this.written.values()];
  }
}
