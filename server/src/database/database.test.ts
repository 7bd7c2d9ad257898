import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createTestConfig } from '../testing';
import { openDatabase } from '.';
import { appliedMigrations, migrate } from './migrate';
import { migrations } from './migrations';

let fresh, database;
beforeAll(async () => {
  fresh = await createTestConfig();
  database = await openDatabase(fresh.config);
});
afterAll(async () => {
  await database.close();
  await fresh.remove();
});

test('numbers, dates and times come back in one form, and keys inside JSON are left alone', async () => {
  const { rows } = await sql`
    select 3000000000::int8 as big_amount, sum(1.0 * 5) as total, date '2027-01-31' as day,
      timestamptz '2027-02-01 06:10:00.5+09' as at, '{"a_b": "김미나"}'::jsonb as data`.execute(database.db);
  expect(rows).toEqual([
    { bigAmount: 3e9, total: 5, day: '2027-01-31', at: '2027-01-31T21:10:00.500Z', data: { a_b: '김미나' } },
  ]);
});

test('a failed statement leaves the next one, prepared or not, its own answer', async () => {
  const client = await database.pool.connect();
  const divide = (by) => client.query({ name: 'divide', text: 'select 12 / $1::int as n', values: [by] });
  for (const fail of [() => divide(0), () => client.query('selec'), () => client.query('selec $1', [1])]) {
    await expect(fail()).rejects.toHaveProperty('code');
    expect((await divide(4)).rows).toEqual([{ n: 3 }]);
    expect((await client.query('select 7 as n')).rows).toEqual([{ n: 7 }]);
  }
  client.release();
});

test('a discarded connection takes its transaction with it, and notifications go on', async () => {
  const heard = [];
  await database.listen(
    'news',
    (payload) => heard.push(payload),
    () => {},
  );
  await database.pool.query('create table notes (n int)');
  const client = await database.pool.connect();
  await client.query(`begin; insert into notes values (1); notify news, 'never'`);
  await client.query({ name: 'divide', text: 'select 12 / $1::int as n', values: [1] });
  client.release(true);

  await database.pool.query({ name: 'divide', text: 'select 12 / $1::int as n', values: [1] });
  await database.pool.query(`notify news, 'later'`);
  expect((await database.pool.query('select * from notes')).rows).toEqual([]);
  await vi.waitFor(() => expect(heard).toEqual(['later']), 20_000);
});

test('a value of several megabytes goes in and comes out whole', async () => {
  const text = '얼음'.repeat(1_000_000);
  const { rows } = await database.pool.query('select $1::text as text', [text]);
  expect(rows[0].text === text).toBe(true);
});

test('a database from a newer release is refused', async () => {
  await database.pool.query(`insert into kysely_migration values ('999-future', '2999-01-01T00:00:00.000Z')`);
  await expect(migrate(database.db)).rejects.toThrow(/newer release.*999-future/);
});

const onPostgres = test.runIf(process.env.TEST_DATABASE_URL);

onPostgres('processes that start together on an empty database migrate it once', async () => {
  const { config, remove } = await createTestConfig();
  const all = await Promise.all([1, 2, 3, 4].map(() => openDatabase(config)));
  expect(await appliedMigrations(all[0].db)).toEqual(Object.keys(migrations));
  await Promise.all(all.map((each) => each.close()));
  await remove();
});

onPostgres('when every connection is cut, queries and notifications resume', async () => {
  const [onPayload, onReconnect] = [vi.fn(), vi.fn()];
  await database.listen('cut', onPayload, onReconnect);
  await database.pool
    .query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() order by pid = pg_backend_pid()',
    )
    .catch(() => {});
  await vi.waitFor(() => expect(onReconnect).toHaveBeenCalled(), 30_000);
  await database.pool.query(`notify cut, 'back'`);
  await vi.waitFor(() => expect(onPayload).toHaveBeenCalledWith('back'), 20_000);
});
