import {
  chatTitle,
  compareNames,
  RECENT_MESSAGES,
  type ChatRoom,
  type Message,
  type Rows,
} from '@sro/domain';
import { heldMessages } from './conversation';

export interface ChatLine extends Pick<ChatRoom, 'id' | 'kind'> {
  title: string;
  latest: Message | undefined;
  unread: number;
  /** All of the latest messages are unread, and so are some before them. */
  moreUnread: boolean;
}

/** The store's chat, then the others by their latest message. Only the latest messages count, so devices agree. */
export function chatLines(rows: Rows, myId: string): ChatLine[] {
  const lines = rows.held('chat_members', 'membershipId', myId).flatMap(({ roomId, lastReadSeq }) => {
    const room = rows.get('chat_rooms', roomId);
    if (!room || (room.lastSeq === 0 && rows.get('teams', room.teamId)?.archived)) return [];
    const recent = heldMessages(rows, roomId).slice(0, RECENT_MESSAGES);
    const unread = recent.filter(({ seq, senderId }) => seq > lastReadSeq && senderId !== myId).length;
    const moreUnread = unread === RECENT_MESSAGES && room.lastSeq - lastReadSeq > unread;
    const title = chatTitle(rows, room, myId);
    return { id: roomId, kind: room.kind, title, latest: recent[0], unread, moreUnread };
  });
  const timeOf = ({ latest }: ChatLine): number => (latest ? Date.parse(latest.updatedAt) : 0);
  return lines.sort(
    (a, b) =>
      Number(b.kind === 'store') - Number(a.kind === 'store') ||
      timeOf(b) - timeOf(a) ||
      compareNames(a.title, b.title),
  );
}

/** Chats in which blocked people's messages crowd out of `/state` others that may be unread. */
export function crowdedChats(rows: Rows, myId: string): ChatRoom[] {
  if (rows.all('blocks').length === 0) return [];
  return rows.held('chat_members', 'membershipId', myId).flatMap(({ roomId, lastReadSeq }) => {
    const room = rows.get('chat_rooms', roomId);
    const beforeRecent = (room?.lastSeq ?? 0) - RECENT_MESSAGES;
    if (!room || lastReadSeq >= beforeRecent) return [];
    const recent = heldMessages(rows, roomId).filter(({ seq }) => seq > beforeRecent);
    return recent.length < RECENT_MESSAGES ? [room] : [];
  });
}

export function unreadTotal(rows: Rows, myId: string): number {
  return chatLines(rows, myId).reduce((sum, line) => sum + line.unread, 0);
}
