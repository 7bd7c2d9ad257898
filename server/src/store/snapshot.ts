import { changesViewers, viewerOf, type JournalEntry, type Viewer } from '@sro/domain';
import { createHash } from 'node:crypto';
import type { Head } from './head';
import type { Mirror } from './mirror';

export interface Reader {
  viewer: Viewer;
  /** Names what the viewer's state depends on beside the rows, so a cursor from another view is seen as stale. */
  scope: string;
}

/** A store in memory at one clock. It changes only between turns' reads, and only by whole commits. */
export class Snapshot {
  private readonly readers = new Map<string, Reader>();

  constructor(
    public head: Head,
    readonly rows: Mirror,
  ) {}

  advance(head: Head, entries: JournalEntry[]): void {
    for (const { table, id, row } of entries) this.rows.memory.put(table, id, row);
    if (head.epoch !== this.head.epoch || entries.some(changesViewers)) {
      this.readers.clear();
    }
    this.head = head;
  }

  /** Undefined unless the member is active. */
  reader(membershipId: string): Reader | undefined {
    const known = this.readers.get(membershipId);
    if (known) return known;
    const member = this.rows.get('memberships', membershipId);
    if (!member?.active) return undefined;
    const viewer = viewerOf(this.rows, member);
    const view = JSON.stringify([this.head.epoch, [...viewer.tags].sort(), [...viewer.blocked].sort()]);
    const reader = { viewer, scope: createHash('sha256').update(view).digest('base64url').slice(0, 12) };
    this.readers.set(membershipId, reader);
    return reader;
  }
}
