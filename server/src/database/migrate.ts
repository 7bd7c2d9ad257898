import { Migrator, sql, type Kysely } from 'kysely';
import { OperatorError } from '../operator-error';
import { migrations } from './migrations';
import type { Schema } from './schema';

export async function appliedMigrations(db: Kysely<Schema>): Promise<string[]> {
  const table = await sql<{ name: string | null }>`select to_regclass('kysely_migration') as name`.execute(
    db,
  );
  if (!table.rows[0]?.name) return [];
  const { rows } = await sql<{ name: string }>`select name from kysely_migration order by name`.execute(db);
  return rows.map((row) => row.name);
}

/** Brings the schema up to `target`, by default the newest. Processes that start together take turns. */
export async function migrate(
  db: Kysely<Schema>,
  { target, inTransaction }: { target?: string; inTransaction?: boolean } = {},
): Promise<void> {
  const unknown = (await appliedMigrations(db)).find((name) => !(name in migrations));
  if (unknown) {
    throw new OperatorError(
      `This database was written by a newer release (it has migration ${unknown}). Install that release, or restore an earlier backup.`,
    );
  }
  const migrator = new Migrator({
    db,
    disableTransactions: inTransaction,
    provider: { getMigrations: async () => migrations },
  });
  const { error } = await (target ? migrator.migrateTo(target) : migrator.migrateToLatest());
  if (error) throw error;
}
