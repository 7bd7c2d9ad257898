import { DAY, HOUR, toInstant } from '@sro/domain';
import { sql } from 'kysely';
import { existsSync } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Services } from '../services';
import { dropMedia, incomingFolder } from './receive';

/** A device keeps its file until the message is accepted, so one that comes back later uploads it again. */
const KEPT_UNUSED_MS = 30 * DAY;

const UNUSED = `from media where updated_at < $1 and not exists
  (select from messages where store_id = media.store_id and media_key = media.id)`;

/** Deletes old uploads that no message carries, and those that a crash cut short. */
export async function sweepUploads({ config, database, stores, now }: Services): Promise<void> {
  const cutOff = now() - KEPT_UNUSED_MS;
  const { rows } = await database.pool.query<{ store: string; uploader: string; ids: string[] }>(
    `select store_id as store, uploader_id as uploader, array_agg(id::text) as ids ${UNUSED} group by 1, 2`,
    [toInstant(cutOff)],
  );
  for (const { store, uploader, ids } of rows) {
    // Under the store's lock, no message can take a file between the second look and its removal.
    const removed = await stores.write(store, async (write) => {
      const taken = await sql<{ id: string }>`
        select media_key as id from messages where store_id = ${store} and media_key = any(${ids})`.execute(
        write.db,
      );
      const unused = ids.filter((id) => !taken.rows.some((row) => row.id === id));
      await write.run({ actorMembershipId: uploader, opTable: 'media', action: 'sweep' }, (draft) => {
        for (const id of unused) if (draft.get('media', id)) draft.remove('media', id);
      });
      return unused;
    });
    for (const id of removed) await dropMedia(config.dataDir, id);
  }

  const incoming = incomingFolder(config.dataDir);
  for (const name of existsSync(incoming) ? await readdir(incoming) : []) {
    const file = await stat(join(incoming, name)).catch(() => null);
    if (file && file.mtimeMs < cutOff) await rm(join(incoming, name), { force: true });
  }
}

/** Returns a function that stops the schedule and waits for a sweep under way. */
export function scheduleSweeps(services: Services): () => Promise<void> {
  let running = Promise.resolve();
  const timer = setInterval(() => {
    running = running
      .then(() => sweepUploads(services))
      .catch((error: unknown) => console.error('Unused uploads could not be deleted this time.', error));
  }, 6 * HOUR).unref();
  return () => {
    clearInterval(timer);
    return running;
  };
}
