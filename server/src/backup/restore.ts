import { join } from 'node:path';
import type pg from 'pg';
import { kyselyOn } from '../database';
import { ANNOUNCE_RESTORE } from '../database/channels';
import { appliedMigrations, migrate } from '../database/migrate';
import { migrations } from '../database/migrations';
import { OperatorError } from '../operator-error';
import { backUp, backupName, type BackupServices } from './backup';
import { MEDIA, readManifest, readTables, ROWS } from './format';
import { loadRows } from './load';
import { copyMedia } from './media';

/**
 * Accounts and sign-ins do not go back in time: a phone that was signed out stays out, and one that
 * signed in since the backup stays in.
 */
const KEEP_SIGN_INS = `
  create temporary table kept_users on commit drop as
    select id, username, display_name, password_hash, created_at from users;
  create temporary table kept_tokens on commit drop as
    select id, user_id, secret_hash, created_at from tokens`;
const RETURN_SIGN_INS = `
  insert into users (id, username, display_name, password_hash, created_at)
    select * from kept_users on conflict do nothing;
  update users set password_hash = kept.password_hash from kept_users kept where kept.id = users.id;
  delete from tokens where user_id in (select id from kept_users);
  insert into tokens (id, user_id, secret_hash, created_at)
    select * from kept_tokens where user_id in (select id from users)`;

/** A store's epoch is part of every device's scope, so a new one makes them all load the state afresh. */
const RENEW_EPOCHS = 'update store_clocks set epoch = gen_random_uuid()';

const LOCK_NOT_AVAILABLE = '55P03';

/**
 * Every store transaction starts at `store_clocks`, so locking it first halts them. Other transactions may
 * hold one table and want another; this steps back for them, sooner than PostgreSQL would call it a deadlock.
 */
async function lockTables(client: pg.ClientBase, tables: string): Promise<void> {
  await client.query('lock table store_clocks; savepoint locking');
  for (;;) {
    try {
      await client.query(`set local lock_timeout = 200; lock table ${tables}; set local lock_timeout = 0`);
      return;
    } catch (error) {
      if ((error as pg.DatabaseError).code !== LOCK_NOT_AVAILABLE) throw error;
      await client.query('rollback to locking');
    }
  }
}

/** Drops all that the migrations made, and leaves what an extension brought. */
async function clearDatabase(client: pg.ClientBase): Promise<void> {
  const names = [...(await readTables(client)).keys(), 'kysely_migration', 'kysely_migration_lock'];
  const tables = names.map(client.escapeIdentifier).join(', ');
  await lockTables(client, tables);
  await client.query(`${KEEP_SIGN_INS}; drop table ${tables}`);
  const { rows } = await client.query<{ statement: string }>(`
    select format('drop %s if exists %s cascade;', type, identity) as statement
    from pg_depend as object, pg_identify_object(classid, objid, 0)
    where refobjid = 'public'::regnamespace and type in ('function', 'type', 'sequence')
      and not exists (select from pg_depend where objid = object.objid and deptype = 'e')`);
  await client.query(rows.map((row) => row.statement).join(''));
}

/** Replaces every store with a backup's, in one transaction, after backing up what it replaces. */
export async function restore(
  services: BackupServices,
  folder: string,
): Promise<{ createdAt: string; replaced?: string }> {
  const { config, database, now } = services;
  const manifest = await readManifest(folder);
  if (!(manifest.migration in migrations)) {
    throw new OperatorError(
      'This backup was written by a newer release. Install that release to restore it.',
    );
  }
  const inUse = (await appliedMigrations(database.db)).length > 0;
  const replaced = inUse ? join(config.backupDir, backupName('before-restore', now())) : undefined;
  if (replaced) await backUp(services, replaced);
  await copyMedia(join(folder, MEDIA), join(config.dataDir, MEDIA));

  const client = await database.pool.connect();
  try {
    const db = kyselyOn(client);
    await client.query('begin; set local idle_in_transaction_session_timeout = 0');
    if (inUse) await clearDatabase(client);
    await migrate(db, { target: manifest.migration, inTransaction: true });
    await loadRows(client, join(folder, ROWS), manifest);
    await migrate(db, { inTransaction: true });
    if (inUse) await client.query(RETURN_SIGN_INS);
    await client.query(`${RENEW_EPOCHS}; delete from reset_codes; analyze; ${ANNOUNCE_RESTORE}; commit`);
  } finally {
    // Closing the connection also rolls back a restore that failed.
    client.release(true);
  }
  return { createdAt: manifest.createdAt, replaced };
}
