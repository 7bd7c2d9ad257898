import type { Draft } from '../draft';
import { derivedId } from '../ids';
import { refuse } from '../refusals';
import { storeOf, type Rows } from '../rows';
import type { Membership } from '../tables';
import { RECENT_MESSAGES } from './limits';
import type { ChatMember, ChatRoom, Message } from './tables';

export const storeChatId = (storeId: string): string => derivedId('store chat', storeId);
export const teamChatId = (teamId: string): string => derivedId('team chat', teamId);

/** The direct chat that two members have, or the id that both would give a new one. */
export function directChatId(rows: Rows, one: string, other: string): string {
  const [existing] = rows
    .held('chat_members', 'membershipId', one)
    .map(({ roomId }) => roomId)
    .filter((roomId) => rows.get('chat_rooms', roomId)?.kind === 'direct' && seatOf(rows, roomId, other))
    .sort();
  return existing ?? derivedId('direct chat', ...[one, other].sort());
}

export function seatsIn(rows: Rows, roomId: string): ChatMember[] {
  return rows.held('chat_members', 'roomId', roomId);
}

export function seatOf(rows: Rows, roomId: string, membershipId: string): ChatMember | undefined {
  return rows.held('chat_members', 'membershipId', membershipId).find((seat) => seat.roomId === roomId);
}

export function blockOf(rows: Rows, blockerId: string, blockedId: string): { id: string } | undefined {
  return rows.held('blocks', 'blockerId', blockerId).find((block) => block.blockedId === blockedId);
}

/** Whether `/state` holds the message: it is among its chat's latest, or pinned. */
export function isRecent(room: ChatRoom | undefined, message: Message | undefined): boolean {
  if (!room || !message) return false;
  return message.seq > room.lastSeq - RECENT_MESSAGES || message.id === room.pinnedMessageId;
}

// To an outsider, a chat or message that exists is refused in the same words as one that does not.
export function needSeat(rows: Rows, actor: Membership, roomId: string): ChatMember {
  return seatOf(rows, roomId, actor.id) ?? refuse('no_chat');
}

export function needMessage(rows: Rows, actor: Membership, id: string, roomId?: string): Message {
  const message = rows.get('messages', id);
  const readable = message && seatOf(rows, message.roomId, actor.id);
  return readable && message.roomId === (roomId ?? message.roomId) ? message : refuse('no_message');
}

export function addChat(draft: Draft, id: string, kind: ChatRoom['kind'], teamId: string | null): void {
  const storeId = storeOf(draft).id;
  draft.insert('chat_rooms', { id, storeId, kind, teamId, pinnedMessageId: null, lastSeq: 0 });
}

/** Makes exactly these people the chat's members. Those who stay keep their read marks. */
export function setMembers(draft: Draft, roomId: string, memberIds: readonly string[]): void {
  const missing = new Set(memberIds);
  for (const seat of seatsIn(draft, roomId)) {
    if (!missing.delete(seat.membershipId)) draft.remove('chat_members', seat.id);
  }
  for (const membershipId of missing) {
    const id = derivedId('chat member', roomId, membershipId);
    draft.insert('chat_members', { id, roomId, membershipId, lastReadMessageId: null, lastReadSeq: 0 });
  }
}

type Content = Pick<Message, 'id' | 'roomId' | 'senderId' | 'kind' | 'body' | 'createdAt' | 'clientId'>;

export function addMessage(draft: Draft, content: Content & Partial<Message>): void {
  const seq = draft.need('chat_rooms', content.roomId).lastSeq + 1;
  draft.update('chat_rooms', content.roomId, { lastSeq: seq });
  const plain = { mediaKey: null, file: null, request: null, businessDate: null, replyToId: null };
  draft.insert('messages', { ...plain, mentions: [], ...content, seq });
}
