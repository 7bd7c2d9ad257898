import { z } from 'zod';
import { dateField, MANAGERS, reasonField } from '../fields';
import { refuse } from '../refusals';
import { storeOf } from '../rows';
import { digestOf, settle } from '../settlement';
import { businessDateOf, toMs } from '../time';
import { personName, requireOpenDay } from './checks';
import { defineAction } from './define';
import { checkOutRoom } from './room-sessions';

// A day has one row, found by its date. The op's id names that row only when this is its first confirmation.
export const dayCloses = {
  confirm: defineAction({
    roles: MANAGERS,
    online: true,
    fields: { businessDate: dateField, digest: z.string().max(100) },
    run(draft, { id, businessDate, digest }, { actor, now }) {
      if (businessDate > businessDateOf(now, storeOf(draft))) refuse('in_future');
      requireOpenDay(draft, businessDate);
      const stays = draft.by('assignments', 'businessDate', businessDate);
      const inRooms = stays
        .filter((stay) => stay.endAt === null)
        .map((stay) => personName(draft, stay.staffProfileId));
      if (inRooms.length > 0) refuse('open_assignments', { names: inRooms.sort().join(', ') });
      const totals = settle(draft, stays, toMs(now));
      if (digestOf(totals) !== digest) refuse('totals_changed');

      for (const session of draft.held('room_sessions', 'businessDate', businessDate)) {
        if (session.checkOutAt === null) checkOutRoom(draft, session, now, true);
      }
      const close = {
        status: 'confirmed',
        totals,
        confirmedBy: actor.id,
        confirmedAt: now,
        reopenReason: null,
      } as const;
      const [earlier] = draft.by('day_closes', 'businessDate', businessDate);
      if (earlier) draft.update('day_closes', earlier.id, close);
      else draft.insert('day_closes', { ...close, id, storeId: actor.storeId, businessDate });
    },
  }),

  reopen: defineAction({
    roles: ['owner'],
    online: true,
    fields: { businessDate: dateField, reason: reasonField },
    run(draft, { businessDate, reason }) {
      const [close] = draft.by('day_closes', 'businessDate', businessDate);
      if (close?.status !== 'confirmed') refuse('day_not_closed', { date: businessDate });
      draft.update('day_closes', close.id, { status: 'draft', reopenReason: reason });
    },
  }),
};
