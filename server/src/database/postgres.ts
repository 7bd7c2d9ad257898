import pg from 'pg';
import { OperatorError } from '../operator-error';
import { createChannels, listenSql } from './channels';
import { createPool, type Backend } from './pool';

const TIMEOUT_MS = 10_000;
const CHECK_EVERY_MS = 1000;

export async function openPostgres(connectionString: string): Promise<Backend> {
  const options = { connectionString, connectionTimeoutMillis: TIMEOUT_MS, keepAlive: true };
  const channels = createChannels();
  let listener: pg.Client | undefined;
  let timer: NodeJS.Timeout | undefined;
  let closed = false;

  async function connectListener(): Promise<void> {
    listener = new pg.Client({ ...options, query_timeout: TIMEOUT_MS });
    listener.on('error', () => {});
    await listener.connect();
    await channels.attach(listener);
  }

  // An idle connection can die without a sign, so it is asked whether it is still there.
  async function keepListening(): Promise<void> {
    try {
      await listener?.query('');
    } catch {
      void listener?.end();
      if (!closed) await connectListener().catch(() => {});
    }
    if (!closed) timer = setTimeout(keepListening, CHECK_EVERY_MS);
  }

  await connectListener().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot reach the database at DATABASE_URL: ${error.message || error.code}`);
  });
  timer = setTimeout(keepListening, CHECK_EVERY_MS);
  // The timeout frees a store's lock when the machine that held it vanishes mid-transaction.
  const pool = createPool({ ...options, max: 16, idle_in_transaction_session_timeout: 30_000 });

  return {
    pool,
    async listen(channel, onPayload, onReconnect) {
      channels.add({ channel, onPayload, onReconnect });
      await listener?.query(listenSql(channel));
    },
    async close() {
      closed = true;
      clearTimeout(timer);
      await Promise.all([listener?.end(), pool.end()]);
    },
  };
}
