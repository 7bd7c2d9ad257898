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
import { commitAt, readJournal, type Commit } from './journal';
import { outcomeOf, outcomesSince } from './receipts';
import type { Connection } from './row-sql';
import type { Reader, Snapshot } from './snapshot';

/** The members of a delta that hold lists, as JSON: the rows, which viewers share, and the viewer's own outcomes. */
export type Lists = [rows: string, outcomes: string];

const NO_ROWS = '"changes":[],';
export const NO_OUTCOMES = '"outcomes":[]';

/** Cuts viewers' shares from a commit. Each row and each share is written as JSON once, however many get it. */
export function createCutter(
  { entries, receipts }: Commit,
  cursor: Instant,
): (viewer: Viewer) => Lists | undefined {
  const rows = foldJournal(entries).map((entry) => ({ entry, json: {} as Partial<Record<Access, string>> }));
  const named = new Set<string | undefined>();
  for (const { entry } of rows) {
    for (const audience of [entry.was, entry.audience]) {
      named.add(audience?.author);
      for (const tag of audience?.full ?? []) named.add(tag);
      for (const tag of audience?.brief ?? []) named.add(tag);
    }
  }
  const shares = new Map<string, string>();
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

  function cut(viewer: Viewer): string {
    const history = list(viewer, historyAccess);
    return `"changes":[${list(viewer, stateAccess)}],${history && `"history":[${history}],`}`;
  }

  return (viewer) => {
    // Viewers get the same rows if they agree on every tag and author that the commit names.
    let kind = '';
    for (const tag of viewer.tags) if (named.has(tag)) kind += tag;
    for (const author of viewer.blocked) if (named.has(author)) kind += author;
    const share = shares.get(kind) ?? cut(viewer);
    shares.set(kind, share);
    const own = outcomes.get(viewer.member.id);
    if (own) return [share, `"outcomes":${JSON.stringify(own)}`];
    return share === NO_ROWS ? undefined : [share, NO_OUTCOMES];
  };
}

/** A delta's members as JSON, without the braces, so that a frame can put its `type` in front. */
export function deltaMembers(
  from: Instant | null,
  cursor: Instant,
  scope: string,
  now: Instant,
  [rows, outcomes]: Lists,
): string {
  return `"from":${from && `"${from}"`},"updatedAt":"${cursor}","scope":"${scope}","serverTime":"${now}",${rows}${outcomes}`;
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
    return members(since, (missed && createCutter(missed, head.clock)(viewer)) || [NO_ROWS, NO_OUTCOMES]);
  }
  const changes = await rows.resolve(connection, () => stateOf(rows, head, viewer));
  const outcomes = await outcomesSince(connection, storeId, viewer.member.id, toInstant(now() - OUTCOME_MS));
  return members(null, [`"changes":${JSON.stringify(changes)},`, `"outcomes":${JSON.stringify(outcomes)}`]);
}
