import { z } from 'zod';
import type { Draft } from '../draft';
import { idField, line, MANAGERS } from '../fields';
import { refuse } from '../refusals';
import { needRoom, requireFreeName } from './checks';
import { defineAction } from './define';

const label = line(20);
const sortOrder = z.int().min(-1_000_000).max(1_000_000);

function requireFreeLabel(draft: Draft, id: string, wanted: string): void {
  const others = draft.all('rooms').filter((room) => !room.archived && room.id !== id);
  requireFreeName(
    others.map((room) => room.label),
    wanted,
  );
}

export const rooms = {
  create: defineAction({
    roles: MANAGERS,
    fields: { label, sortOrder },
    run(draft, { id, label, sortOrder }, { actor }) {
      requireFreeLabel(draft, id, label);
      const { storeId } = actor;
      draft.insert('rooms', {
        id,
        storeId,
        label,
        sortOrder,
        status: 'empty',
        sessionId: null,
        archived: false,
      });
    },
  }),

  update: defineAction({
    roles: MANAGERS,
    fields: { label: label.optional(), sortOrder: sortOrder.optional() },
    run(draft, { id, label, sortOrder }) {
      needRoom(draft, id);
      if (label) requireFreeLabel(draft, id, label);
      draft.update('rooms', id, { label, sortOrder });
    },
  }),

  archive: defineAction({
    roles: MANAGERS,
    fields: {},
    run(draft, op) {
      const room = draft.need('rooms', op.id);
      if (room.status === 'occupied') refuse('room_occupied', { room: room.label });
      draft.update('rooms', op.id, { archived: true });
    },
  }),

  ready: defineAction({
    roles: MANAGERS,
    fields: { sessionId: idField.nullish() },
    run(draft, op) {
      const room = needRoom(draft, op.id);
      if (room.status === 'occupied') refuse('room_occupied', { room: room.label });
      if (op.sessionId && op.sessionId !== room.sessionId) refuse('room_changed', { room: room.label });
      draft.update('rooms', op.id, { status: 'empty' });
    },
  }),
};
