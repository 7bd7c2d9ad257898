import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type pg from 'pg';
import type { Config } from '../config';
import { openEmbedded } from './embedded';
import { migrate } from './migrate';
import type { Backend } from './pool';
import { openPostgres } from './postgres';
import type { Schema } from './schema';

/**
 * The embedded database has one connection. Code that holds a transaction or a client of the pool
 * must run all its queries through it, or it waits for itself.
 */
export interface Database extends Backend {
  db: Kysely<Schema>;
}

type DatabaseConfig = Pick<Config, 'dataDir' | 'databaseUrl' | 'inMemory'>;

function kyselyOver(pool: PostgresPool): Kysely<Schema> {
  return new Kysely<Schema>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** A query builder for a client that the caller holds, and whose transaction the caller ends. */
export function kyselyOn(client: Pick<pg.ClientBase, 'query'>): Kysely<Schema> {
  const held = { query: client.query.bind(client), release() {} };
  return kyselyOver({ connect: async () => held, async end() {} });
}

/** Connects without touching the schema. */
export async function connectDatabase(config: DatabaseConfig): Promise<Database> {
  const backend = config.databaseUrl
    ? await openPostgres(config.databaseUrl)
    : await openEmbedded(config.inMemory ? undefined : config.dataDir);
  return { ...backend, db: kyselyOver(backend.pool) };
}

export async function openDatabase(config: DatabaseConfig): Promise<Database> {
  const database = await connectDatabase(config);
  try {
    await migrate(database.db);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
