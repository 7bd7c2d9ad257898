import {
  changeOf,
  foldJournal,
  historyAccess,
  OUTCOME_MS,
  stateAccess,
  stateOf,
  toInstant,
  type Access,
  type Cursor,
  type Instant,
  type JournalEntry,
  type Outcome,
  type Viewer,
} from '@sro/domain';
import { commitAt, readJournal, tagsOf, type Commit } from './journal';
import { outcomeOf, outcomesSince } from './receipts';
import type { Connection } from './row-sql';
import type { Reader, Snapshot } from './snapshot';

/** The members of a delta that hold lists, as JSON. */
export type Lists = string;

interface Share {
  rows: string;
  /** The lists of a viewer who has no outcome in the commit, if they hold anything. */
  alone: Lists | undefined;
}

const NOTHING: Lists = '"changes":[],"outcomes":[]';

/** Cuts viewers' shares from a commit. Each row and each share is written as JSON once, however many get it. */
export function createCutter(
  { entries, receipts }: Commit,
  cursor: Instant,
): (viewer: Viewer) => Lists | undefined {
  const rows = foldJournal(entries).map((entry) => ({ entry, json: {} as Partial<Record<Access, string>> }));
  const named = tagsOf({ entries, receipts: [] });
  const authors = [...new Set(entries.flatMap(({ was, audience }) => [was?.author ?? '', audience.author ?? '']))];
  const shares = new Map<string, Share>();
  const outcomes = new Map<string, Outcome[]>();
  for (const receipt of receipts) {
    const outcome = outcomeOf(receipt);
    if (!outcomes.get(receipt.membershipId)?.push(outcome)) outcomes.set(receipt.membershipId, [outcome]);
  }

  function list(viewer: Viewer, accessOf: (viewer: Viewer, entry: JournalEntry) => Access | null): string {
    let text = '';
    for (const { entry, json } of rows) {
      const access = accessOf(viewer, entry);
      if (access) text += (text && ',') + (json[access] ??= JSON.stringify(changeOf(entry, access, cursor)));
    }
    return text;
  }

  function cut(viewer: Viewer): Share {
    const [changes, history] = [list(viewer, stateAccess), list(viewer, historyAccess)];
    const rows = `"changes":[${changes}],${history && `"history":[${history}],`}`;
    return { rows, alone: changes || history ? `${rows}"outcomes":[]` : undefined };
  }

  return (viewer) => {
    // Viewers get the same rows if they agree on every tag and author that the commit names.
    const kind = [
      ...named.filter((tag) => viewer.tags.has(tag)),
      ...authors.filter((author) => viewer.blocked.has(author)),
    ].join();
    const share = shares.get(kind) ?? cut(viewer);
    shares.set(kind, share);
    const own = outcomes.get(viewer.member.id);
    return own ? `${share.rows}"outcomes":${JSON.stringify(own)}` : share.alone;
  };
}

/** A delta's members as JSON, without the braces, so that a frame can put its `type` in front. */
export function deltaMembers(
  from: Instant | null,
  cursor: Instant,
  scope: string,
  now: Instant,
  lists: Lists,
): string {
  return `"from":${from && `"${from}"`},"updatedAt":"${cursor}","scope":"${scope}","serverTime":"${now}",${lists}`;
}

export interface DeltaSource {
  storeId: string;
  snapshot: Snapshot;
  connection: Connection;
  now(): number;
}

/** A cursor that comes with its scope must be one that this store gave out; a bare time may fall between commits. */
async function canContinue(
  { storeId, snapshot, connection }: DeltaSource,
  reader: Reader,
  since: Instant,
  scope?: string,
): Promise<boolean> {
  const { clock } = snapshot.head;
  if (since > clock || (scope !== undefined && scope !== reader.scope)) return false;
  if (since === clock) return true;
  const stamp = await commitAt(connection, storeId, since);
  return scope === undefined ? stamp !== null : stamp === since;
}

/** What has changed for the reader since the cursor, or their whole state where the cursor is of no use. */
export async function deltaSince(
  source: DeltaSource,
  reader: Reader,
  { since, scope }: Cursor,
): Promise<string> {
  const { storeId, snapshot, connection, now } = source;
  const { head, rows } = snapshot;
  const { viewer } = reader;
  const members = (from: Instant | null, lists: Lists): string =>
    deltaMembers(from, head.clock, reader.scope, toInstant(now()), lists);

  if (since && (await canContinue(source, reader, since, scope))) {
    const missed = since < head.clock && (await readJournal(connection, storeId, since, viewer));
    return members(since, (missed && createCutter(missed, head.clock)(viewer)) || NOTHING);
  }
  const changes = await rows.resolve(connection, () => stateOf(rows, head, viewer));
  const outcomes = await outcomesSince(connection, storeId, viewer.member.id, toInstant(now() - OUTCOME_MS));
  return members(null, JSON.stringify({ changes, outcomes }).slice(1, -1));
}
