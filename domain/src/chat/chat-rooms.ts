import { z } from 'zod';
import { defineAction } from '../actions/define';
import { needActiveMember } from '../actions/memberships';
import { idField, ROLES } from '../fields';
import { isDerivedId } from '../ids';
import { refuse } from '../refusals';
import { addChat, blockOf, directChatId, needMessage, needSeat, setMembers } from './chats';

export const memberIdsField = z.array(idField).max(500);

export const chatRooms = {
  /** The caller is a member, named or not. Opening a direct chat that the two have already changes nothing. */
  create: defineAction({
    roles: ROLES,
    fields: { kind: z.enum(['direct', 'group']), memberIds: memberIdsField },
    run(draft, { id, kind, memberIds }, { actor }) {
      const others = [...new Set(memberIds)].filter((memberId) => memberId !== actor.id);
      const [first] = others.map((memberId) => needActiveMember(draft, memberId));
      if (!first || (kind === 'direct' && others.length > 1)) refuse('chat_members');
      if (kind === 'direct' && blockOf(draft, first.id, actor.id)) {
        refuse('blocked', { name: first.displayName });
      }
      const isTheirs = kind === 'direct' && id === directChatId(draft, actor.id, first.id);
      if (isTheirs && draft.peek('chat_rooms', id)) return;
      // Anyone can work out the id of two other people's chat, and must neither take it nor learn if it is in use.
      if (!isTheirs && isDerivedId(id)) refuse('duplicate_id');
      addChat(draft, id, kind, null);
      setMembers(draft, id, [actor.id, ...others]);
    },
  }),

  pin: defineAction({
    roles: ROLES,
    fields: { messageId: idField.nullable() },
    run(draft, { id, messageId }, { actor }) {
      needSeat(draft, actor, id);
      if (messageId) {
        needMessage(draft, actor, messageId, id);
        // An old message brings its reactions back into `/state`, so the server must hold them.
        draft.by('reactions', 'messageId', messageId);
      }
      draft.update('chat_rooms', id, { pinnedMessageId: messageId });
    },
  }),

  /** The mark only moves forward, so a device that syncs late brings no unread messages back. */
  read: defineAction({
    roles: ROLES,
    fields: { messageId: idField },
    run(draft, { id, messageId }, { actor }) {
      const seat = needSeat(draft, actor, id);
      const { seq } = needMessage(draft, actor, messageId, id);
      if (seq <= seat.lastReadSeq) return;
      draft.update('chat_members', seat.id, { lastReadMessageId: messageId, lastReadSeq: seq });
    },
  }),
};
