import { ALL_DAYS, type Instant, type Window } from '@sro/domain';
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { BEGIN_SNAPSHOT } from '../database/snapshot-sql';
import { SELECT_RECEIPTS, type ReceiptRow } from './receipts';
import type { Connection } from './row-sql';

/** A store's row in `store_clocks`. Writers lock it; readers take their cursor from it. */
export interface Head extends Window {
  /** The stamp of the last commit. */
  clock: Instant;
  /** Renewed when the window moves and after a restore. Cursors of another epoch are stale. */
  epoch: string;
}

export interface Opening {
  head: Head | undefined;
  receipts: ReceiptRow[];
}

const selectHead = (store: string): string =>
  `select clock, epoch, today, first_day as "firstDay" from store_clocks where store_id = ${store}`;

// Several statements in one message cost one round trip, but take no parameters.
async function open(connection: Connection, statements: string[]): Promise<Opening> {
  const results = (await connection.query(statements.join(';'))) as unknown as pg.QueryResult[];
  const [head, receipts] = results.filter((result) => result.command === 'SELECT');
  return { head: head?.rows[0], receipts: receipts?.rows ?? [] };
}

export function beginRead(connection: Connection, storeId: string): Promise<Opening> {
  return open(connection, [BEGIN_SNAPSHOT, selectHead(pg.escapeLiteral(storeId))]);
}

/** Takes the store's lock, and then reads the receipts of the given ops. */
export function beginWrite(connection: Connection, storeId: string, clientIds: string[]): Promise<Opening> {
  const store = pg.escapeLiteral(storeId);
  const ids = pg.escapeLiteral(`{${clientIds.join()}}`);
  return open(connection, [
    'begin isolation level read committed',
    `${selectHead(store)} for update`,
    `${SELECT_RECEIPTS} where store_id = ${store} and client_id = any(${ids})`,
  ]);
}

export async function beginNewStore(connection: Connection, storeId: string): Promise<Opening> {
  const head: Head = { ...ALL_DAYS, clock: new Date(0).toISOString(), epoch: randomUUID() };
  await connection.query('begin');
  await connection.query('insert into store_clocks values ($1, $2, $3, $4, $5)', [
    storeId,
    head.clock,
    head.epoch,
    head.today,
    head.firstDay,
  ]);
  return { head, receipts: [] };
}
