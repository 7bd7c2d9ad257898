import { randomBytes } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import pg from 'pg';
import { BEGIN_SNAPSHOT } from '../database/snapshot-sql';
import { readTables, type Manifest, type RowBatch } from './format';

const BATCH_ROWS = 500;
const AS_TEXT = { getTypeParser: () => String };

interface Cursor {
  name: string;
  table: string;
  columns: string[];
}

/** Opens a cursor on every table in one snapshot. They outlive their transaction, so writers need not wait. */
async function openCursors(client: pg.ClientBase): Promise<{ migration: string; cursors: Cursor[] }> {
  await client.query(BEGIN_SNAPSHOT);
  const { rows } = await client.query<{ name: string }>('select max(name) as name from kysely_migration');
  const cursors: Cursor[] = [];
  for (const [table, types] of await readTables(client)) {
    const cursor = { name: `backup_${randomBytes(6).toString('hex')}`, table, columns: Object.keys(types) };
    const list = cursor.columns.map(pg.escapeIdentifier).join(', ');
    await client.query(
      `declare ${cursor.name} no scroll cursor with hold for select ${list} from ${pg.escapeIdentifier(table)}`,
    );
    cursors.push(cursor);
  }
  await client.query('commit');
  return { migration: rows[0]!.name, cursors };
}

/** Writes every row, as of one instant, to `file`. */
export async function dumpRows(
  pool: pg.Pool,
  file: string,
): Promise<Pick<Manifest, 'migration' | 'rowCounts'>> {
  const client = await pool.connect();
  const { migration, cursors } = await openCursors(client).catch((error: unknown) => {
    client.release(true);
    throw error;
  });
  // A pool of one always leads back to the same session, and the store needs it between batches.
  const shared = pool.options.max === 1;
  if (shared) client.release();
  const session: Pick<pg.Pool, 'query'> = shared ? pool : client;
  const rowCounts: Record<string, number> = {};

  async function* lines(): AsyncGenerator<string> {
    for (const { name, table, columns } of cursors) {
      rowCounts[table] = 0;
      for (;;) {
        const { rows } = await session.query({
          text: `fetch ${BATCH_ROWS} from ${name}`,
          rowMode: 'array',
          types: AS_TEXT,
        });
        if (rows.length === 0) break;
        rowCounts[table] += rows.length;
        yield `${JSON.stringify({ table, columns, rows } satisfies RowBatch)}\n`;
      }
    }
  }

  try {
    await pipeline(lines, createGzip(), createWriteStream(file, { flush: true }));
    return { migration, rowCounts };
  } finally {
    if (shared) await pool.query(cursors.map(({ name }) => `close ${name};`).join(''));
    else client.release(true);
  }
}
