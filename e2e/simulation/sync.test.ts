import { afterAll, beforeAll, expect, test } from 'vitest';
import { openDatabase, type Database } from '../../server/src/database';
import { createTestConfig } from '../../server/src/testing';
import { runSchedule } from './schedule';

const FIRST = Number(process.env.FIRST_SEED ?? 1);
const COUNT = Number(process.env.SCHEDULES ?? 8);
/** Schedules share a database, so that each has other stores beside it. */
const A_DATABASE = 100;

let database: Database;
let remove: () => Promise<void>;
const done = { schedules: 0, ops: 0, won: 0 };

async function open() {
  const fresh = await createTestConfig();
  database = await openDatabase(fresh.config);
  remove = () => database.close().then(fresh.remove);
}
beforeAll(open);
afterAll(() => remove());

test.each(Array.from({ length: COUNT }, (_, n) => FIRST + n))(
  'schedule %i loses, doubles and leaks nothing',
  async (seed) => {
    if (++done.schedules % A_DATABASE === 0) await remove().then(open);
    const { ops, won } = await runSchedule(database, seed);
    done.ops += ops;
    done.won += won;
  },
);

test('the schedules did real work', () => {
  expect(done.ops).toBeGreaterThan(30 * COUNT);
  expect(done.won).toBeGreaterThan(0);
});
