import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { readTables } from '../backup/format';
import type { TestServer } from './test-server';

/** What a refusal by a rule does store: its receipt, so that a repeat gets the same answer. */
export const RECEIPT_TABLES = ['op_receipts', 'store_clocks', 'store_journal'];

export interface Written {
  /** A table, or `files`. */
  place: string;
  storeId: string | null;
}

/** Has the database note every committed change of a row. The result gives those since its last call. */
export async function watchWrites({ services, config }: TestServer): Promise<() => Promise<Written[]>> {
  const { pool } = services.database;
  const client = await pool.connect();
  // Sockets are noted in their own time, and not by the request that is being watched.
  const tables = [...(await readTables(client)).keys()].filter((table) => table !== 'device_sightings');
  client.release();
  const triggers = tables.map(
    (table) =>
      `create trigger note after insert or update or delete on ${table} for each row execute function watch.note();`,
  );
  await pool.query(`
    create schema watch;
    create unlogged table watch.written (place text, "storeId" text);
    create function watch.note() returns trigger language plpgsql as $$ begin
      insert into watch.written values (tg_table_name, to_jsonb(coalesce(new, old))->>'store_id');
      return null;
    end $$;
    ${triggers.join('')}`);

  const countFiles = (): number =>
    ['media', 'incoming']
      .map((name) => join(config.dataDir, name))
      .flatMap((folder) => (existsSync(folder) ? readdirSync(folder) : [])).length;
  let files = countFiles();
  return async () => {
    const { rows } = await pool.query<Written>('delete from watch.written returning *');
    const before = files;
    files = countFiles();
    return files === before ? rows : [...rows, { place: 'files', storeId: null }];
  };
}
