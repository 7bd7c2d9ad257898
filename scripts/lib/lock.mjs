import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { at } from './paths.mjs';
import { isAlive } from './run.mjs';

/** Longer than any install or build. It frees a lock whose process id was reused after a power cut. */
const LONGEST_HOLD_MS = 15 * 60_000;

function take(file) {
  try {
    writeFileSync(file, `${process.pid} ${Date.now()}`, { flag: 'wx' });
    return true;
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
    const [pid, since] = readFileSync(file, { encoding: 'utf8', flag: 'a+' }).split(' ').map(Number);
    const held = pid !== process.pid && isAlive(pid) && Date.now() - since < LONGEST_HOLD_MS;
    if (!held) rmSync(file, { force: true });
    return false;
  }
}

/** Lets one command at a time do a job in this checkout, as when `npm start` and `npm test` begin together. */
export async function withLock(name, work) {
  const file = at('.cache', `${name}.lock`);
  mkdirSync(at('.cache'), { recursive: true });
  while (!take(file)) await sleep(250);
  try {
    return await work();
  } finally {
    rmSync(file, { force: true });
  }
}
