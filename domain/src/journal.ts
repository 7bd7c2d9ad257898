import type { Draft } from './draft';
import type { RowRef, Rows } from './rows';
import { TABLES, type Row, type TableName } from './tables';
import {
  accessOf,
  affectedBy,
  audienceOf,
  hasSameLinks,
  project,
  visibleRow,
  type Access,
  type Audience,
  type Viewer,
} from './visibility';
import { isCurrent, type Window } from './window';
import type { Change } from './wire';

/** What one commit did to one row and to its readers. Any member's delta can be cut from these alone. */
export interface JournalEntry extends RowRef {
  row: Row | null;
  /** `readers`: the row is as it was, and only who has it in their state changed. */
  kind: 'created' | 'changed' | 'readers';
  /** Who had it in their state before; null if nobody. */
  was: Audience | null;
  /** Who may read it now, or could when it was deleted. */
  audience: Audience;
  /** Whether it belongs to `/state` now. */
  current: boolean;
}

function sameTags(a: string[] = [], b: string[] = []): boolean {
  return a.length === b.length && a.every((tag, index) => tag === b[index]);
}

function sameAudience(a: Audience | null, b: Audience | null): boolean {
  if (!a || !b) return a === b;
  return a.author === b.author && sameTags(a.full, b.full) && sameTags(a.brief, b.brief);
}

/** The entries for a draft laid over `before`: its own rows, and those that entered or left someone's view. */
export function journalOf(before: Rows, after: Draft, window: Window): JournalEntry[] {
  const entries: JournalEntry[] = [];
  const changes = after.changes();
  const seen = new Set(changes.map(({ table, id }) => table + id));
  const waiting: RowRef[] = [];

  function consider(table: TableName, id: string, old: Row | null, row: Row | null): void {
    const was = old && isCurrent(before, window, table, old) ? audienceOf(before, window, table, old) : null;
    const audience = row
      ? audienceOf(after, window, table, row)
      : audienceOf(before, window, table, old as Row);
    const current = row !== null && isCurrent(after, window, table, row);
    if (old === row && sameAudience(was, current ? audience : null)) return;
    const kind = old === row ? 'readers' : old ? 'changed' : 'created';
    entries.push({ table, id, row, kind, was, audience, current });
    if (old && row && hasSameLinks(table, old, row)) return;
    if (old && old !== row) waiting.push(...affectedBy(before, table, old));
    if (row) waiting.push(...affectedBy(after, table, row));
  }

  for (const change of changes) consider(change.table, change.id, change.before, change.after);
  for (const { table, id } of waiting) {
    if (seen.has(table + id)) continue;
    seen.add(table + id);
    const row = after.get(table, id);
    if (row) consider(table, id, row, row);
  }
  return entries;
}

function differing(a: string[] = [], b: string[] = []): string[] {
  const rest = new Set(a);
  return [...b.filter((tag) => !rest.delete(tag)), ...rest];
}

/** The entry says nothing to a viewer who carries none of these tags. */
export function concernedBy({ kind, was, audience, current }: JournalEntry): string[] {
  if (kind === 'readers' && was && current)
    return differing(was.full, audience.full).concat(differing(was.brief, audience.brief));
  return audience.full.concat(audience.brief ?? [], was?.full ?? [], was?.brief ?? []);
}

/** Several commits' entries, oldest first, as one entry for each row. */
export function foldJournal(entries: readonly JournalEntry[]): JournalEntry[] {
  const folded = new Map<string, JournalEntry>();
  for (const entry of entries) {
    const first = folded.get(entry.table + entry.id);
    const kind = !first || first.kind === 'readers' ? entry.kind : first.kind;
    folded.set(entry.table + entry.id, first ? { ...entry, kind, was: first.was } : entry);
  }
  return [...folded.values()];
}

/** How the entry goes into the viewer's `changes`: `none` takes the row away, and null says nothing. */
export function stateAccess(viewer: Viewer, entry: JournalEntry): Access | null {
  const was = accessOf(viewer, entry.was);
  const now = entry.current ? accessOf(viewer, entry.audience) : 'none';
  return was !== now || (now !== 'none' && entry.kind !== 'readers') ? now : null;
}

/** How the entry goes into the viewer's `history`, or null if it does not. */
export function historyAccess(viewer: Viewer, entry: JournalEntry): Access | null {
  if (entry.current || entry.kind === 'readers') return null;
  const access = accessOf(viewer, entry.audience);
  return access === 'none' ? null : access;
}

/** `cursor` stands in for the stamp of a row that is taken away. */
export function changeOf({ table, id, row }: JournalEntry, access: Access, cursor: string): Change {
  const shown = row && project(table, row, access);
  return { table, id, updatedAt: shown?.updatedAt ?? cursor, row: shown };
}

/** All that the viewer has of the given tables within the window. */
export function stateOf(
  rows: Rows,
  window: Window,
  viewer: Viewer,
  tables: readonly TableName[] = TABLES,
): Change[] {
  const changes: Change[] = [];
  for (const table of tables) {
    for (const stored of rows.all(table)) {
      const row = isCurrent(rows, window, table, stored) && visibleRow(viewer, rows, window, table, stored);
      if (row) changes.push({ table, id: row.id, updatedAt: row.updatedAt, row });
    }
  }
  return changes;
}
