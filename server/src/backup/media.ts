import { existsSync } from 'node:fs';
import { copyFile, link, mkdir, readdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { syncPath } from '../sync-path';

async function linkOrCopy(from: string, to: string): Promise<void> {
  try {
    await link(from, to);
  } catch {
    await copyFile(from, `${to}.partial`);
    syncPath(`${to}.partial`);
    await rename(`${to}.partial`, to);
  }
}

/**
 * Gives `to` the files of `from` that it lacks. A media file never changes once stored, so on one disk
 * a hard link stands for a copy and takes no room.
 */
export async function copyMedia(from: string, to: string): Promise<void> {
  if (!existsSync(from)) return;
  await mkdir(to, { recursive: true });
  for (const entry of await readdir(from, { withFileTypes: true })) {
    const [source, target] = [join(from, entry.name), join(to, entry.name)];
    if (entry.isDirectory()) await copyMedia(source, target);
    else if (!existsSync(target)) {
      await linkOrCopy(source, target).catch((error: unknown) => {
        // An upload under way may have been renamed or dropped since the folder was listed.
        if (existsSync(source)) throw error;
      });
    }
  }
  syncPath(to);
}
