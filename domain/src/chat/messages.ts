import { z } from 'zod';
import { defineAction } from '../actions/define';
import type { Draft } from '../draft';
import { dateField, idField, isManager, line, ROLES, type BusinessDate } from '../fields';
import { refuse } from '../refusals';
import type { Membership } from '../tables';
import { isDayClosed } from '../window';
import { memberIdsField } from './chat-rooms';
import { addMessage, needMessage, needSeat, seatOf } from './chats';
import { bodyField, MAX_VOICE_MS } from './limits';
import { MEDIA_KINDS, type MediaKind, type Message } from './tables';

/** Only its uploader attaches a file, or knowing a key would open another chat's media. */
function attachment(draft: Draft, actor: Membership, kind: MediaKind, key?: string | null): Partial<Message> {
  const media = draft.get('media', key);
  if (media?.uploaderId !== actor.id) refuse('no_media');
  if (kind === 'voice' && (media.file.durationMs ?? 0) > MAX_VOICE_MS) refuse('voice_too_long');
  return { mediaKey: media.id, file: media.file };
}

/** A card names its day and holds no figures: each reader fetches what their role allows. */
function reportCard(draft: Draft, actor: Membership, businessDate?: BusinessDate | null): Partial<Message> {
  if (!isManager(actor.role)) refuse('forbidden');
  if (!businessDate) refuse('empty_message');
  if (!isDayClosed(draft, businessDate)) refuse('day_not_closed', { date: businessDate });
  return { businessDate, body: `Close report – ${businessDate}` };
}

export const messages = {
  send: defineAction({
    roles: ROLES,
    fields: {
      roomId: idField,
      kind: z.enum(['text', ...MEDIA_KINDS, 'report_card']),
      body: bodyField.nullish(),
      mediaKey: idField.nullish(),
      replyToId: idField.nullish(),
      mentions: memberIdsField.nullish(),
      businessDate: dateField.nullish(),
    },
    run(draft, { id, roomId, kind, ...op }, { actor, at, clientId }) {
      needSeat(draft, actor, roomId);
      if (kind === 'text' && !op.body) refuse('empty_message');
      addMessage(draft, {
        id,
        roomId,
        senderId: actor.id,
        kind,
        body: op.body ?? '',
        replyToId: op.replyToId ? needMessage(draft, actor, op.replyToId, roomId).id : null,
        mentions: [...new Set(op.mentions)].filter((memberId) => seatOf(draft, roomId, memberId)),
        createdAt: at,
        clientId,
        ...(kind === 'report_card'
          ? reportCard(draft, actor, op.businessDate)
          : kind !== 'text' && attachment(draft, actor, kind, op.mediaKey)),
      });
    },
  }),
};

export const reactions = {
  add: defineAction({
    roles: ROLES,
    fields: { messageId: idField, emoji: line(16) },
    run(draft, { id, messageId, emoji }, { actor }) {
      const { roomId } = needMessage(draft, actor, messageId);
      const given = draft.by('reactions', 'messageId', messageId);
      if (given.some((other) => other.membershipId === actor.id && other.emoji === emoji)) return;
      draft.insert('reactions', { id, messageId, roomId, membershipId: actor.id, emoji });
    },
  }),

  remove: defineAction({
    roles: ROLES,
    fields: {},
    run(draft, { id }, { actor }) {
      const reaction = draft.get('reactions', id);
      if (reaction?.membershipId !== actor.id) refuse('not_found', { table: 'reactions' });
      needMessage(draft, actor, reaction.messageId);
      draft.remove('reactions', id);
    },
  }),
};
