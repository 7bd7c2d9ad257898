import type { Database } from '../../server/src/database';
import { openSharedDatabase } from './database';
import { runSchedule, type Tally } from './schedule';

export type Verdict = { tally: Tally } | { fault: string };

/** Schedules share a database, so that each has other stores beside it. */
const SCHEDULES_A_DATABASE = 100;

let database: Database | undefined;
let runs = 0;

function answer(verdict: Verdict): void {
  process.send?.(verdict);
}

// Rejections come here too: a failed check, and whatever an engine or the server leaves unhandled.
process.on('uncaughtException', (error) => answer({ fault: error.stack ?? String(error) }));
process.on('disconnect', () => process.exit());
process.on('message', async (seed: number) => {
  if (!database || ++runs % SCHEDULES_A_DATABASE === 0) {
    await database?.close();
    database = await openSharedDatabase();
  }
  answer({ tally: await runSchedule(database, seed) });
});
