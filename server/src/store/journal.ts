import { concernedBy, type Instant, type JournalEntry, type Viewer } from '@sro/domain';
import type { ReceiptRow } from './receipts';
import type { Connection } from './row-sql';

/** What one commit changed and answered. A store's journal holds those of its current epoch. */
export interface Commit {
  entries: JournalEntry[];
  receipts: ReceiptRow[];
  /** In memory only: commits were missed, and every reader must be caught up from its own cursor. */
  gap?: boolean;
}

/** Whom the commit can concern, so that a phone's catch-up reads only its own part of the night. */
export function tagsOf({ entries, receipts }: Commit): string[] {
  const tags = new Set(receipts.map((receipt) => receipt.membershipId));
  for (const entry of entries) for (const tag of concernedBy(entry)) tags.add(tag);
  return [...tags];
}

/** Commits that follow each other, oldest first. */
export function asOne(commits: Commit[]): Commit {
  if (commits.length === 1) return commits[0] as Commit;
  return {
    entries: commits.flatMap((commit) => commit.entries),
    receipts: commits.flatMap((commit) => commit.receipts),
    gap: commits.some((commit) => commit.gap),
  };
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
  return asOne(rows.map(({ body }) => JSON.parse(body) as Commit));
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
