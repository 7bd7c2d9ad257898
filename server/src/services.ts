import { createAccounts, type Accounts } from './accounts';
import { notifyOfMessages } from './chat/notify';
import type { Config } from './config';
import type { Database } from './database';
import { createPresence, type Presence } from './reports/presence';
import { createStores, type Stores } from './store';

/** What a route is handed. */
export interface Services {
  config: Config;
  database: Database;
  /** The server's clock, in milliseconds. Nothing else tells the time. */
  now: () => number;
  accounts: Accounts;
  stores: Stores;
  presence: Presence;
}

export async function createServices(
  config: Config,
  database: Database,
  now: () => number,
): Promise<Services> {
  const accounts = await createAccounts(config, database, now);
  const stores = await createStores(database, now);
  stores.onCommit((commit) => notifyOfMessages(commit, now()));
  return { config, database, now, accounts, stores, presence: createPresence(database.pool, now) };
}
