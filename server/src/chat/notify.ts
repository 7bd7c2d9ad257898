import { noticeFor, seatsIn, type Message } from '@sro/domain';
import type { CommitEvent } from '../store';

/** Tells each member of a new message's chat, on whichever of their sockets are open now. */
export function notifyOfMessages({ entries, rows, viewerOf, notify }: CommitEvent, now: number): void {
  for (const { table, kind, row } of entries) {
    if (table !== 'messages' || kind !== 'created') continue;
    const message = row as Message;
    for (const { membershipId } of seatsIn(rows, message.roomId)) {
      const viewer = viewerOf(membershipId);
      const notice = viewer && noticeFor(rows, viewer, message, now);
      if (notice) notify(membershipId, notice);
    }
  }
}
