import { z } from 'zod';
import { roomLabelOf } from '../actions/checks';
import { defineAction } from '../actions/define';
import { staysSince } from '../actions/stays';
import { isManager, line, MANAGERS, ROLES } from '../fields';
import { derivedId } from '../ids';
import { refuse } from '../refusals';
import { storeOf, type Rows } from '../rows';
import type { Membership } from '../tables';
import { businessDateOf } from '../time';
import { addChat, addMessage, directChatId, setMembers } from './chats';
import { REQUEST_TYPES, type RequestFacts } from './tables';

export const MAX_NOTE_LETTERS = 200;

const TITLES = { supplies: 'Supplies', call: 'Call lead', other: 'Other' };

function requestText({ type, roomLabel, note }: RequestFacts): string {
  return `${TITLES[type]}${roomLabel ? ` – room ${roomLabel}` : ''}${note ? `: ${note}` : ''}`;
}

/** Whether the member may mark this team's requests as done. */
export function answersFor(rows: Rows, member: Membership, teamId: string | null): boolean {
  if (isManager(member.role)) return true;
  return member.role === 'team_lead' && rows.get('teams', teamId)?.leadMembershipId === member.id;
}

/** The team's lead; without one the managers; without those the owners. */
export function requestRecipients(rows: Rows, senderId: string, teamId: string | null): Membership[] {
  const leadId = rows.get('teams', teamId)?.leadMembershipId;
  const able = rows
    .all('memberships')
    .filter((member) => member.active && member.id !== senderId && answersFor(rows, member, teamId));
  const ranks = [able.filter(({ id }) => id === leadId), able.filter(({ role }) => role === 'manager')];
  return ranks.find((rank) => rank.length > 0) ?? able;
}

export const quickRequests = {
  create: defineAction({
    roles: ROLES,
    fields: { type: z.enum(REQUEST_TYPES), note: line(MAX_NOTE_LETTERS, 0).nullish() },
    run(draft, { id, type, note }, { actor, at, now, clientId }) {
      const person = draft.get('staff_profiles', actor.staffProfileId) ?? refuse('forbidden');
      // The room at the tap: a request made offline may arrive after its sender has moved on.
      const stay = staysSince(draft, person.id, at).find((it) => it.startAt <= at && it.endAt !== at);
      const request = { type, note: note || null, roomLabel: roomLabelOf(draft, stay?.sessionId) || null };
      const sent = { senderId: actor.id, createdAt: at };
      draft.insert('quick_requests', {
        ...request,
        ...sent,
        id,
        staffProfileId: person.id,
        teamId: person.teamId,
        status: 'open',
        doneBy: null,
        businessDate: businessDateOf(now, storeOf(draft)),
      });

      for (const recipient of requestRecipients(draft, actor.id, person.teamId)) {
        const roomId = directChatId(draft, actor.id, recipient.id);
        if (!draft.peek('chat_rooms', roomId)) {
          addChat(draft, roomId, 'direct', null);
          setMembers(draft, roomId, [actor.id, recipient.id]);
        }
        addMessage(draft, {
          ...sent,
          id: derivedId('request message', id, recipient.id),
          roomId,
          kind: 'quick_request',
          body: requestText(request),
          request,
          clientId,
        });
      }
    },
  }),

  done: defineAction({
    roles: [...MANAGERS, 'team_lead'],
    fields: {},
    run(draft, { id }, { actor, now }) {
      const request = draft.get('quick_requests', id);
      if (!request || !answersFor(draft, actor, request.teamId)) {
        refuse('not_found', { table: 'quick_requests' });
      }
      if (request.status === 'done') return;
      const businessDate = businessDateOf(now, storeOf(draft));
      draft.update('quick_requests', id, { status: 'done', doneBy: actor.id, businessDate });
    },
  }),
};
