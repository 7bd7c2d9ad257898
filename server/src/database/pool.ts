import pg from 'pg';
import type { FolderLock } from './embedded/folder-lock';

const { builtins } = pg.types;
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(builtins.TIMESTAMPTZ);

const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());

/** A pool and the means to hear NOTIFY, on either kind of database. */
export interface Backend {
  pool: pg.Pool;
  /** `onReconnect` runs after a gap in which notifications may have been missed. */
  listen(channel: string, onPayload: (payload: string) => void, onReconnect: () => void): Promise<void>;
  /** The embedded database's hold on its folder. */
  lock?: FolderLock;
  close(): Promise<void>;
}

export function createPool(options: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ types, ...options });
  // A broken connection fails the query that was using it, and the pool opens another.
  // Its 'error' event would end the process if nothing listened.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}
