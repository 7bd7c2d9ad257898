import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type pg from 'pg';
import { z } from 'zod';
import { OperatorError } from '../operator-error';

/**
 * A backup is a folder of three things. Its rows are PostgreSQL's own text for each value and the schema
 * comes from the migrations, so either kind of database can read what the other wrote.
 */
export const MANIFEST = 'backup.json';
export const ROWS = 'rows.jsonl.gz';
export const MEDIA = 'media';

const manifest = z.object({
  format: z.literal(1),
  createdAt: z.iso.datetime(),
  migration: z.string(),
  rowCounts: z.record(z.string(), z.number()),
});

export type Manifest = z.infer<typeof manifest>;

/** One line of the rows file. */
export interface RowBatch {
  table: string;
  columns: string[];
  rows: (string | null)[][];
}

export async function readManifest(folder: string): Promise<Manifest> {
  try {
    return manifest.parse(JSON.parse(await readFile(join(folder, MANIFEST), 'utf8')));
  } catch {
    throw new OperatorError(`${folder} is not a backup: it has no readable ${MANIFEST}.`);
  }
}

/** The product's tables, each with the types of its stored columns. */
export async function readTables(client: pg.ClientBase): Promise<Map<string, Record<string, string>>> {
  const { rows } = await client.query<{ name: string; types: Record<string, string> }>(`
    select relname as name, json_object_agg(attname, format_type(atttypid, atttypmod) order by attnum) as types
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r' and relname !~ '^kysely_'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`);
  return new Map(rows.map(({ name, types }) => [name, types]));
}
