import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { embeddedFolder, openEmbedded } from '.';
import { FolderInUseError, lockFolder } from './folder-lock';
import { openPglite } from './pglite';
import { runUpkeep } from './upkeep';

const dataDir = fs.mkdtempSync(join(tmpdir(), 'sro-embedded-'));
afterAll(() => fs.rmSync(dataDir, { recursive: true }));

test('a commit syncs the write-ahead log before it is answered', async () => {
  fs.mkdirSync(`${embeddedFolder(dataDir)}.new`);
  fs.writeFileSync(`${embeddedFolder(dataDir)}.new/PG_VERSION`, 'left by an interrupted first start');
  const pglite = await openPglite(embeddedFolder(dataDir));
  await pglite.exec('create table synced (n int)');

  const log = join(embeddedFolder(dataDir), 'pg_wal');
  const logFiles = fs.readdirSync(log).map((name) => fs.statSync(join(log, name)).ino);
  const { fsyncSync } = fs;
  const synced = [];
  const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
    synced.push(fs.fstatSync(descriptor).ino);
    fsyncSync(descriptor);
  });
  await pglite.exec('begin; insert into synced values (1)');
  expect(synced).toEqual([]);
  await pglite.exec('commit');
  spy.mockRestore();
  await pglite.close();
  expect(synced).toHaveLength(1);
  expect(logFiles).toContain(synced[0]);
});

test('upkeep clears dead rows, gathers statistics and makes a checkpoint', async () => {
  const { pool, close } = await openEmbedded(dataDir);
  const look = async () =>
    (
      await pool.query(`select reltuples::int as rows, pg_relation_size(oid) as bytes, checkpoint_lsn
      from pg_class, pg_control_checkpoint() where relname = 'churn'`)
    ).rows[0];
  await pool.query('create table churn as select generate_series(1, 20000) as n');
  await pool.query('delete from churn where n > 10');
  const before = await look();
  await runUpkeep(pool);
  const after = await look();
  await close();
  expect(after.rows).toBe(10);
  expect(after.bytes).toBeLessThan(before.bytes / 10);
  expect(after.checkpoint_lsn).not.toBe(before.checkpoint_lsn);
});

test('a folder has one holder at a time, however long its path', async () => {
  const folder = join(dataDir, '가게 '.repeat(20), 'x'.repeat(120));
  const lock = await lockFolder(folder);
  await expect(lockFolder(folder)).rejects.toThrow(FolderInUseError);
  await lock.release();

  for (let round = 0; round < 8; round++) {
    const claims = await Promise.allSettled([1, 2, 3].map(() => lockFolder(folder)));
    const winners = claims.filter((claim) => claim.status === 'fulfilled');
    expect(winners).toHaveLength(1);
    await winners[0].value.release();
  }
});
