import { defineAction } from '../actions/define';
import { idField, line, ROLES } from '../fields';
import { refuse } from '../refusals';
import { blockOf, needMessage } from './chats';

export const blocks = {
  add: defineAction({
    roles: ROLES,
    fields: { blockedId: idField },
    run(draft, { id, blockedId }, { actor }) {
      if (draft.need('memberships', blockedId).id === actor.id) refuse('block_self');
      if (!blockOf(draft, actor.id, blockedId))
        draft.insert('blocks', { id, blockerId: actor.id, blockedId });
    },
  }),

  remove: defineAction({
    roles: ROLES,
    fields: {},
    run(draft, { id }, { actor }) {
      if (draft.get('blocks', id)?.blockerId !== actor.id) refuse('not_found', { table: 'blocks' });
      draft.remove('blocks', id);
    },
  }),
};

export const reportReasonField = line(200);

export const reports = {
  /** Reporting a message again replaces the reason. */
  add: defineAction({
    roles: ROLES,
    fields: { messageId: idField, reason: reportReasonField },
    run(draft, { id, messageId, reason }, { actor, at }) {
      const { senderId, kind, body, file } = needMessage(draft, actor, messageId);
      const earlier = draft.held('reports', 'messageId', messageId).find((it) => it.reporterId === actor.id);
      const copy = { senderId, kind, body: body || (file?.name ?? '') };
      if (earlier) draft.update('reports', earlier.id, { reason });
      else draft.insert('reports', { id, messageId, reporterId: actor.id, reason, createdAt: at, ...copy });
    },
  }),
};
