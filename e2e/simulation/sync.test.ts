import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Database } from '../../server/src/database';
import { openSharedDatabase } from './database';
import { runSchedule, type Tally } from './schedule';

const SEEDS = [10, 20, 30, 40, 50, 60, 70, 80];

let database: Database;
const tallies: Tally[] = [];

beforeAll(async () => void (database = await openSharedDatabase()));
afterAll(() => database.close());

test.each(SEEDS)('schedule %i loses, doubles and leaks nothing', async (seed) => {
  tallies.push(await runSchedule(database, seed));
});

test('the schedules did real work', () => {
  const sum = (key: keyof Tally) => tallies.reduce((total, tally) => total + tally[key], 0);
  expect(sum('ops') - sum('refusals')).toBeGreaterThan(30 * SEEDS.length);
  for (const key of ['refusals', 'kills', 'restarts', 'won'] as const)
    expect(sum(key), key).toBeGreaterThan(0);
});
