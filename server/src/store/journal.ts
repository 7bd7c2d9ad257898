import type { Instant, JournalEntry, Viewer } from '@sro/domain';
import type { ReceiptRow } from './receipts';
import type { Connection } from './row-sql';

/** What one commit changed and answered. A store's journal holds those of its current epoch. */
export interface Commit {
  entries: JournalEntry[];
  receipts: ReceiptRow[];
  /** In memory only: commits were missed, and every reader must be caught up from its own cursor. */
  gap?: true;
}

/** Whom the commit can concern, so that a phone's catch-up reads only its own part of the night. */
export function tagsOf({ entries, receipts }: Commit): string[] {
  const tags = new Set(receipts.map((receipt) => receipt.membershipId));
  for (const { was, audience } of entries) {
    for (const list of [was?.full, was?.brief, audience.full, audience.brief])
      list?.forEach((tag) => tags.add(tag));
  }
  return [...tags];
}

/** The commits after `since` as one, oldest first; with a viewer, only those that can concern them. */
export async function readJournal(
  connection: Connection,
  storeId: string,
  since: Instant,
  viewer?: Viewer,
): Promise<Commit> {
  const { rows } = await connection.query<{ body: string }>(
    `select body from store_journal
     where store_id = $1 and updated_at > $2 and ($3::text[] is null or tags && $3) order by updated_at`,
    [storeId, since, viewer ? [...viewer.tags, viewer.member.id] : null],
  );
  const commits = rows.map(({ body }) => JSON.parse(body) as Commit);
  return {
    entries: commits.flatMap((commit) => commit.entries),
    receipts: commits.flatMap((commit) => commit.receipts),
  };
}

/** The stamp of the journal's last commit at or before `at`, if it reaches back that far. */
export async function commitAt(
  connection: Connection,
  storeId: string,
  at: Instant,
): Promise<Instant | null> {
  const { rows } = await connection.query<{ stamp: Instant | null }>(
    'select max(updated_at) as stamp from store_journal where store_id = $1 and updated_at <= $2',
    [storeId, at],
  );
  return rows[0]?.stamp ?? null;
}
