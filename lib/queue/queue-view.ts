import { queueOrder, roomLabelOf, roomOrder, type QueueEntry, type Rows } from '@sro/domain';

export interface Party {
  entry: QueueEntry;
  handler: string | null;
  /** Where it was seated, if the reader may know. */
  room: string | null;
}

export interface QueueView {
  waiting: Party[];
  /** Seated or cancelled, latest first. */
  gone: Party[];
  emptyRooms: string[];
}

export function queueView(rows: Rows): QueueView {
  const entries = rows.all('queue_entries');
  const partyOf = (entry: QueueEntry): Party => {
    const session = rows.by('room_sessions', 'queueEntryId', entry.id).find(({ voidReason }) => !voidReason);
    return {
      entry,
      handler: rows.get('memberships', entry.handlerMembershipId)?.displayName ?? null,
      room: session ? roomLabelOf(rows, session.id) : null,
    };
  };
  return {
    waiting: queueOrder(entries).map(partyOf),
    gone: entries
      .filter((entry) => entry.status !== 'waiting')
      .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))
      .map(partyOf),
    emptyRooms: roomOrder(rows.all('rooms'))
      .filter((room) => room.status === 'empty')
      .map((room) => room.label),
  };
}
