import type { Draft } from '../draft';
import { headcountField, idField, instantField, MANAGERS, nameField, type Role } from '../fields';
import { queueOrder } from '../order';
import { refuse } from '../refusals';
import { storeOf } from '../rows';
import type { Membership, QueueEntry } from '../tables';
import { businessDateOf } from '../time';
import { requireHandler } from './checks';
import { defineAction } from './define';

const QUEUE_ROLES: readonly Role[] = [...MANAGERS, 'sales'];

export function needWaitingEntry(draft: Draft, id: string): QueueEntry {
  const entry = draft.need('queue_entries', id);
  return entry.status === 'waiting' ? entry : refuse('not_waiting', { name: entry.partyName });
}

/** A sales handler's own entries are those they made or are named on. */
export function mayEditEntry(member: Membership, entry: QueueEntry): boolean {
  if (member.role !== 'sales') return MANAGERS.includes(member.role);
  return entry.createdBy === member.id || entry.handlerMembershipId === member.id;
}

function requireOwnEntry(draft: Draft, id: string, actor: Membership): void {
  if (!mayEditEntry(actor, needWaitingEntry(draft, id))) refuse('forbidden');
}

const optionals = { handlerMembershipId: idField.nullish(), reservedAt: instantField.nullish() };

export const queueEntries = {
  add: defineAction({
    roles: QUEUE_ROLES,
    fields: { partyName: nameField, headcount: headcountField, ...optionals },
    run(draft, op, { actor, at }) {
      requireHandler(draft, op.handlerMembershipId);
      draft.insert('queue_entries', {
        id: op.id,
        storeId: actor.storeId,
        partyName: op.partyName,
        headcount: op.headcount,
        handlerMembershipId: op.handlerMembershipId ?? null,
        reservedAt: op.reservedAt ?? null,
        position: (queueOrder(draft.held('queue_entries', 'status', 'waiting')).at(-1)?.position ?? 0) + 1,
        status: 'waiting',
        createdBy: actor.id,
        createdAt: at,
        businessDate: businessDateOf(at, storeOf(draft)),
      });
    },
  }),

  update: defineAction({
    roles: QUEUE_ROLES,
    fields: { partyName: nameField.optional(), headcount: headcountField.optional(), ...optionals },
    run(draft, { id, partyName, headcount, handlerMembershipId, reservedAt }, { actor }) {
      requireOwnEntry(draft, id, actor);
      requireHandler(draft, handlerMembershipId);
      draft.update('queue_entries', id, { partyName, headcount, handlerMembershipId, reservedAt });
    },
  }),

  /** Null goes to the end. If the other party has left the queue, this one takes the place that it had. */
  reorder: defineAction({
    roles: MANAGERS,
    fields: { beforeId: idField.nullable() },
    run(draft, op) {
      const moved = needWaitingEntry(draft, op.id);
      if (op.beforeId === op.id) return;
      const anchor = op.beforeId ? draft.need('queue_entries', op.beforeId) : undefined;
      const line = queueOrder(draft.held('queue_entries', 'status', 'waiting')).filter(
        ({ id }) => id !== op.id,
      );
      const place = line.findIndex((entry) =>
        anchor?.status === 'waiting'
          ? entry.id === anchor.id
          : entry.position >= (anchor?.position ?? Infinity),
      );
      line.splice(place < 0 ? line.length : place, 0, moved);
      const first = Math.min(...line.map((entry) => entry.position));
      line.forEach((entry, index) => draft.update('queue_entries', entry.id, { position: first + index }));
    },
  }),

  cancel: defineAction({
    roles: QUEUE_ROLES,
    fields: {},
    run(draft, op, { actor, at }) {
      requireOwnEntry(draft, op.id, actor);
      draft.update('queue_entries', op.id, {
        status: 'cancelled',
        businessDate: businessDateOf(at, storeOf(draft)),
      });
    },
  }),
};
