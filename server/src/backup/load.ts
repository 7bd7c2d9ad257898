import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import pg from 'pg';
import { OperatorError } from '../operator-error';
import { readTables, type Manifest, type RowBatch } from './format';

const damaged = (file: string): OperatorError =>
  new OperatorError(`${file} is damaged. Nothing was restored.`);

async function* batchesIn(file: string): AsyncGenerator<RowBatch> {
  try {
    const input = pipeline(createReadStream(file), createGunzip(), () => {});
    for await (const line of createInterface({ input })) yield JSON.parse(line) as RowBatch;
  } catch {
    throw damaged(file);
  }
}

/** Runs `work` without the foreign keys, so that tables load in any order, and checks them all afterwards. */
async function withoutForeignKeys(client: pg.ClientBase, work: () => Promise<void>): Promise<void> {
  const { rows } = await client.query<{ remove: string; add: string }>(`
    select format('alter table %s drop constraint %I;', conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s;', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);
  await client.query(rows.map((row) => row.remove).join(''));
  await work();
  await client.query(rows.map((row) => row.add).join(''));
}

async function advanceSequences(client: pg.ClientBase): Promise<void> {
  const { rows } = await client.query<{ statement: string }>(`
    select format('select setval(%L, max(%I)) from %I;', sequence, column_name, table_name) as statement
    from information_schema.columns,
      pg_get_serial_sequence(format('%I.%I', table_schema, table_name), column_name) as sequence
    where table_schema = 'public' and sequence is not null`);
  await client.query(rows.map((row) => row.statement).join(''));
}

/** Fills empty tables from a rows file, inside the caller's transaction. */
export async function loadRows(client: pg.ClientBase, file: string, { rowCounts }: Manifest): Promise<void> {
  const tables = await readTables(client);
  const missing = { ...rowCounts };
  await withoutForeignKeys(client, async () => {
    for await (const { table, columns, rows } of batchesIn(file)) {
      const types = tables.get(table);
      if (!types || !columns.every((column) => column in types)) throw damaged(file);
      await client.query(
        `insert into ${pg.escapeIdentifier(table)} (${columns.map(pg.escapeIdentifier).join(', ')})
         overriding system value
         select ${columns.map((column, index) => `(line->>${index})::${types[column]}`).join(', ')}
         from jsonb_array_elements($1) as line`,
        [JSON.stringify(rows)],
      );
      missing[table] = (missing[table] ?? 0) - rows.length;
    }
  });
  if (Object.values(missing).some((count) => count !== 0)) throw damaged(file);
  await advanceSequences(client);
}
