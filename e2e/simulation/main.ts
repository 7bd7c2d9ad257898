// Runs a range of schedules in several processes on a throwaway PostgreSQL, and lists the seeds that fail.
import { build } from 'esbuild';
import { fork, type ChildProcess } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import pg from 'pg';
import { z } from 'zod';
import { at } from '../../scripts/lib/paths.mjs';
import { withCluster } from '../../scripts/lib/postgres.mjs';
import type { Tally } from './schedule';
import type { Verdict } from './worker';

const PATIENCE_S = 60;
const PROGRESS_EVERY = 100;
const BUNDLE = at(`.cache/simulation-${process.pid}.mjs`);

const whole = z.coerce.number().int().positive();
const settings = z
  .object({
    FIRST_SEED: whole.default(1),
    SCHEDULES: whole.default(10_000),
    WORKERS: whole.default(availableParallelism()),
  })
  .safeParse(process.env);
if (!settings.success) {
  console.error(z.prettifyError(settings.error));
  process.exit(1);
}
const { FIRST_SEED, SCHEDULES, WORKERS } = settings.data;

const seeds = Array.from({ length: SCHEDULES }, (_, n) => FIRST_SEED + n).values();
/** Of the schedules that passed. */
const totals: Tally = { ops: 0, refusals: 0, kills: 0, restarts: 0, won: 0 };
const failed: number[] = [];
const startedAt = Date.now();
let done = 0;

// Ending by the usual way stops the database, which would outlive this process.
let interrupted = false;
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (interrupted = true));

function verdictOf(worker: ChildProcess, seed: number): Promise<Verdict> {
  return new Promise((resolve) => {
    const timer = setTimeout(end, PATIENCE_S * 1000, { fault: `it did not settle in ${PATIENCE_S} s` });
    const died = (): void => end({ fault: 'its process died' });
    function end(verdict: Verdict): void {
      clearTimeout(timer);
      worker.off('message', end).off('exit', died);
      resolve(verdict);
    }
    worker.on('message', end).on('exit', died).send(seed);
  });
}

function printProgress(): void {
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  console.log(`${done} of ${SCHEDULES} in ${seconds} s, ${failed.length} failed.`, JSON.stringify(totals));
}

function note(seed: number, verdict: Verdict): void {
  if ('fault' in verdict) {
    failed.push(seed);
    console.log(`Seed ${seed} failed: ${verdict.fault}\n`);
  } else {
    for (const key of Object.keys(totals) as (keyof Tally)[]) totals[key] += verdict.tally[key];
  }
  if (++done % PROGRESS_EVERY === 0 && done < SCHEDULES) printProgress();
}

/** Takes seeds until none is left. A failure may leave anything behind, so its process is replaced. */
async function work(url: string): Promise<void> {
  let worker: ChildProcess | undefined;
  for (const seed of seeds) {
    worker ??= fork(BUNDLE, {
      execArgv: ['--single-threaded-gc', '--min-semi-space-size=16'],
      env: { ...process.env, TEST_DATABASE_URL: url },
    });
    const verdict = await verdictOf(worker, seed);
    if (interrupted) break;
    note(seed, verdict);
    if ('fault' in verdict) {
      worker.kill('SIGKILL');
      worker = undefined;
    }
  }
  worker?.kill();
}

/** The database never crashes here, so it need not wait for the disk. */
async function skipDiskWaits(url: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  for (const setting of ['fsync', 'synchronous_commit', 'full_page_writes'])
    await client.query(`alter system set ${setting} = off`);
  await client.query('select pg_reload_conf()');
  await client.end();
}

// A bundle runs faster than the sources do, and a long run is not disturbed by edits to them.
await build({
  entryPoints: [at('e2e/simulation/worker.ts')],
  outfile: BUNDLE,
  bundle: true,
  platform: 'node',
  format: 'esm',
  external: ['@node-rs/*', 'sharp'],
  banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
});
await withCluster(async ({ socketUrl: url }) => {
  await skipDiskWaits(url);
  await Promise.all(Array.from({ length: WORKERS }, () => work(url)));
}).finally(() => rm(BUNDLE));
printProgress();
if (failed.length > 0) {
  console.log(`Failed seeds: ${failed.sort((a, b) => a - b).join(' ')}`);
  console.log(`To run one again: FIRST_SEED=${failed[0]} SCHEDULES=1 npm run simulate`);
}
if (failed.length > 0 || interrupted) process.exitCode = 1;
