import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { OperatorError } from '../operator-error';
import type { Services } from '../services';
import { syncPath } from '../sync-path';
import { dumpRows } from './dump';
import { MANIFEST, MEDIA, ROWS, type Manifest } from './format';
import { copyMedia } from './media';

export type BackupServices = Pick<Services, 'config' | 'database' | 'now'>;

/** Names sort by time: `daily-2027-01-31T093000.000Z`. */
export const backupName = (kind: 'daily' | 'manual' | 'before-restore', time: number): string =>
  `${kind}-${new Date(time).toISOString().replaceAll(':', '')}`;

/** Writes a backup to a new folder, which gets its name only once it is whole and on disk. */
export async function backUp({ config, database, now }: BackupServices, folder: string): Promise<void> {
  if (existsSync(folder)) throw new OperatorError(`${folder} already exists.`);
  const draft = `${folder}.partial`;
  await mkdir(draft, { recursive: true, mode: 0o700 });
  try {
    const createdAt = new Date(now()).toISOString();
    const manifest: Manifest = {
      format: 1,
      createdAt,
      ...(await dumpRows(database.pool, join(draft, ROWS))),
    };
    // Files are stored before the rows that name them, so copying them second misses none.
    await copyMedia(join(config.dataDir, MEDIA), join(draft, MEDIA));
    await writeFile(join(draft, MANIFEST), `${JSON.stringify(manifest, null, 2)}\n`, { flush: true });
    syncPath(draft);
    await rename(draft, folder);
    syncPath(dirname(folder));
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}
