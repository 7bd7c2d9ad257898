import { rowSchemas, TABLES, type Row, type TableName } from '@sro/domain';
import type pg from 'pg';

export type Connection = Pick<pg.PoolClient, 'query'>;

export function columnOf(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

export function fieldsOf(table: TableName): string[] {
  return Object.keys(rowSchemas[table].shape);
}

export function selectColumns(table: TableName): string {
  return fieldsOf(table)
    .map((field) => `"${columnOf(field)}" as "${field}"`)
    .join();
}

/** A store's rows of one table. In `where`, `$1` is the store's id and `values` follow from `$2`. */
export async function selectRows<T extends TableName>(
  connection: Connection,
  storeId: string,
  table: T,
  where = 'true',
  values: unknown[] = [],
): Promise<Row<T>[]> {
  const text = `select ${selectColumns(table)} from ${table} where store_id = $1 and ${where}`;
  return (await connection.query<Row<T>>(text, [storeId, ...values])).rows;
}

/** The SQL type of each `table.column`, as the migrations left it. */
export type ColumnTypes = ReadonlyMap<string, string>;

export async function readColumnTypes(connection: Connection): Promise<ColumnTypes> {
  const { rows } = await connection.query<{ name: string; type: string }>(
    `select attrelid::regclass || '.' || attname as name, format_type(atttypid, atttypmod) as type
     from pg_attribute where attrelid = any($1::regclass[]) and attnum > 0 and not attisdropped`,
    [[...TABLES, 'audit_entries', 'op_receipts']],
  );
  return new Map(rows.map(({ name, type }) => [name, type]));
}
