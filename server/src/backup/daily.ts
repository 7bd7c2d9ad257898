import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { backUp, backupName, type BackupServices } from './backup';

const DAY_MS = 24 * 60 * 60_000;
const CHECK_EVERY_MS = 60_000;
const RETRY_MS = 60 * 60_000;

/** Makes a daily backup unless one was made in the last day, then deletes the oldest beyond those to keep. */
export async function backUpIfDue(services: BackupServices): Promise<void> {
  const { backupDir, dailyBackups } = services.config;
  await mkdir(backupDir, { recursive: true, mode: 0o700 });
  const names = (await readdir(backupDir)).filter((name) => name.startsWith('daily-')).sort();
  const whole = names.filter((name) => name.endsWith('Z'));
  const time = services.now();
  const fresh = backupName('daily', time);
  // One dated in the future, by a clock since corrected, must not put off the next.
  if (whole.some((name) => name > backupName('daily', time - DAY_MS) && name <= fresh)) return;

  await backUp(services, join(backupDir, fresh));
  const kept = [...whole, fresh].slice(-dailyBackups);
  for (const name of names) {
    if (!kept.includes(name)) await rm(join(backupDir, name), { recursive: true, force: true });
  }
}

/** Returns a function that stops the schedule and waits for a backup under way. */
export function scheduleDailyBackups(services: BackupServices): () => Promise<void> {
  let running = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;

  function checkAfter(ms: number): void {
    timer = setTimeout(() => {
      running = backUpIfDue(services).then(
        () => checkAfter(CHECK_EVERY_MS),
        (error: unknown) => {
          console.error('The daily backup failed and will be tried again in an hour.', error);
          checkAfter(RETRY_MS);
        },
      );
    }, ms).unref();
  }

  if (services.config.dailyBackups > 0) checkAfter(CHECK_EVERY_MS);
  return async () => {
    await running;
    clearTimeout(timer);
  };
}
