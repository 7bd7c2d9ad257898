import { isOverlong } from '../order';
import type { Rows } from '../rows';
import type { Membership } from '../tables';
import { visibleRow, type Viewer } from '../visibility';
import { ALL_DAYS } from '../window';
import type { Notice } from '../wire';
import { chatTitle, memberName } from './names';
import type { ChatRoom, Message } from './tables';

const PREVIEW_LETTERS = 200;
const STAND_INS: Partial<Record<Message['kind'], string>> = {
  image: 'Photo',
  video: 'Video',
  voice: 'Voice message',
};

function isReachable(rows: Rows, member: Membership, now: number): boolean {
  if (member.role !== 'staff') return true;
  const person = rows.get('staff_profiles', member.staffProfileId);
  return person !== undefined && person.dutyState !== 'off' && !isOverlong(person.clockedInAt, now);
}

function causeOf(room: ChatRoom, message: Message, member: Membership): Notice['cause'] {
  if (message.kind === 'quick_request') return 'request';
  if (message.mentions.includes(member.id)) return 'mention';
  return room.kind === 'direct' ? 'direct' : 'message';
}

/** What a new message tells this member, if anything. Staff hear only while they are on duty. */
export function noticeFor(rows: Rows, viewer: Viewer, message: Message, now: number): Notice | null {
  const { member } = viewer;
  const room = rows.get('chat_rooms', message.roomId);
  if (!room || message.senderId === member.id || !isReachable(rows, member, now)) return null;
  if (!visibleRow(viewer, rows, ALL_DAYS, 'messages', message)) return null;
  const sender = memberName(rows, message.senderId);
  const text = message.body || (STAND_INS[message.kind] ?? message.file?.name ?? '');
  return {
    title: room.kind === 'direct' ? sender : `${sender} · ${chatTitle(rows, room, member.id)}`,
    body: [...text].slice(0, PREVIEW_LETTERS).join(''),
    chatRoomId: room.id,
    messageId: message.id,
    kind: message.kind,
    request: message.request,
    cause: causeOf(room, message, member),
  };
}
