import { createDice } from '@sro/domain';
import type pg from 'pg';
import { openDatabase, type Database } from '../../server/src/database';
import { createTestConfig } from '../../server/src/testing/test-server';
import { DAY_TURNS, Timeline } from './timeline';
import { Venue } from './venue';

/**
 * The order of a table's rows depends on what else the database holds, and it would steer later taps.
 * Sorting them by id lets a seed give the same schedule wherever it runs.
 */
function fixRowOrder(pool: pg.Pool): void {
  const fixed = new WeakSet<pg.PoolClient>();
  function sorted(answer: pg.QueryResult | pg.QueryResult[]): typeof answer {
    for (const { rows } of [answer].flat()) if (rows[0]?.id) rows.sort((a, b) => (a.id < b.id ? -1 : 1));
    return answer;
  }
  pool.on('acquire', (client) => {
    if (fixed.has(client)) return;
    fixed.add(client);
    client.query = new Proxy(client.query, {
      apply: (query, self, args) => Reflect.apply(query, self, args)?.then(sorted),
    });
  });
}

/** A throwaway database. It has a store in it already, so that even a lone schedule has rows that could leak. */
export async function openSharedDatabase(): Promise<Database> {
  const { config, remove } = await createTestConfig();
  const database = await openDatabase(config);
  fixRowOrder(database.pool);
  const neighbour = new Venue(database, new Timeline(DAY_TURNS), createDice(0));
  await neighbour.open();
  await neighbour.stores.close();
  return { ...database, close: () => database.close().then(remove) };
}
