import { RECENT_MESSAGES, seatsIn, type Message, type Rows } from '@sro/domain';

/** Newest first. The server leaves out blocked senders too, but only once the block has reached it. */
export function heldMessages(rows: Rows, roomId: string): Message[] {
  const blocked = rows.all('blocks').map(({ blockedId }) => blockedId);
  return rows
    .held('messages', 'roomId', roomId)
    .filter(({ senderId }) => !blocked.includes(senderId))
    .sort((a, b) => b.seq - a.seq);
}

/**
 * A chat's messages, oldest first and with no hole: an old one that is held for a pin, a quote or a search stays
 * out until the pages reach it. `pagedTo` is the lowest `seq` that they cover, if any has loaded.
 */
export function conversationOf(rows: Rows, roomId: string, pagedTo = Infinity): Message[] {
  const lastSeq = rows.get('chat_rooms', roomId)?.lastSeq ?? 0;
  const held = heldMessages(rows, roomId);
  const covered = Math.min(pagedTo, lastSeq - RECENT_MESSAGES + 1);
  const hole = held.findIndex(({ seq }, index) => seq < covered && seq + 1 !== held[index - 1]?.seq);
  return (hole < 0 ? held : held.slice(0, hole)).reverse();
}

export function readCount(rows: Rows, { roomId, seq, senderId }: Message): number {
  return seatsIn(rows, roomId).filter((seat) => seat.membershipId !== senderId && seat.lastReadSeq >= seq)
    .length;
}

export interface Tally {
  emoji: string;
  count: number;
  /** The reader's own reaction, if they gave this one. */
  mineId: string | undefined;
}

export function talliesOf(rows: Rows, messageId: string, myId: string): Tally[] {
  const reactions = rows.held('reactions', 'messageId', messageId);
  return [...new Set(reactions.map(({ emoji }) => emoji))].sort().map((emoji) => {
    const given = reactions.filter((reaction) => reaction.emoji === emoji);
    return { emoji, count: given.length, mineId: given.find((it) => it.membershipId === myId)?.id };
  });
}
