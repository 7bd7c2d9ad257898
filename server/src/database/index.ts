import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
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

/** Connects without touching the schema. */
export async function connectDatabase(config: DatabaseConfig): Promise<Database> {
  const backend = config.databaseUrl
    ? await openPostgres(config.databaseUrl)
    : await openEmbedded(config.inMemory ? undefined : config.dataDir);
  const db = new Kysely<Schema>({
    dialect: new PostgresDialect({ pool: backend.pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { ...backend, db };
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
