import { z } from 'zod';
import type { Draft } from '../draft';
import { headcountField, idField, instantField, MANAGERS, reasonField, type Instant } from '../fields';
import { refuse } from '../refusals';
import { storeOf } from '../rows';
import type { RoomSession } from '../tables';
import { businessDateOf, later } from '../time';
import {
  clockText,
  needRoom,
  pastTime,
  personName,
  requireHandler,
  requireOpenDay,
  roomLabelOf,
  typedSpan,
  withinSlack,
} from './checks';
import { defineAction } from './define';
import { needWaitingEntry } from './queue-entries';
import { findOverlap, staysIn, updateStay, voidStay } from './stays';

/** A session that may be changed: its day is open and it is not void. */
export function needSession(draft: Draft, id: string): RoomSession {
  const session = draft.need('room_sessions', id);
  requireOpenDay(draft, session.businessDate);
  return session.voidReason === null ? session : refuse('voided');
}

/**
 * A session whose party is still in the room. One that only the day's confirmation ended is taken up again
 * after a reopen, if its room is free, so that work which synced too late can be sent again as it was.
 */
export function needOpenSession(draft: Draft, id: string): RoomSession {
  const session = needSession(draft, id);
  const { checkOutAt } = session;
  if (checkOutAt === null) return session;
  const room = draft.need('rooms', session.roomId);
  if (session.endedByClose && room.status !== 'occupied' && !room.archived) return reoccupy(draft, session);
  return refuse('session_ended', { room: room.label, time: clockText(draft, checkOutAt), endAt: checkOutAt });
}

function reoccupy(draft: Draft, session: RoomSession): RoomSession {
  draft.update('rooms', session.roomId, { status: 'occupied', sessionId: session.id });
  return draft.update('room_sessions', session.id, { checkOutAt: null, endedByClose: false });
}

function occupy(draft: Draft, roomId: string, sessionId: string): void {
  const { status, label } = needRoom(draft, roomId);
  if (status !== 'empty') refuse(status === 'occupied' ? 'room_occupied' : 'room_not_ready', { room: label });
  draft.update('rooms', roomId, { status: 'occupied', sessionId });
}

export function checkOutRoom(draft: Draft, session: RoomSession, at: Instant, endedByClose = false): void {
  let checkOutAt = later(at, session.checkInAt);
  for (const stay of staysIn(draft, session.id).filter(({ endAt }) => endAt === null)) {
    if (!withinSlack(at, stay.startAt)) {
      refuse('later_stay', {
        name: personName(draft, stay.staffProfileId),
        room: roomLabelOf(draft, session.id),
        time: clockText(draft, stay.startAt),
      });
    }
    updateStay(draft, stay.id, { endAt: later(at, stay.startAt), endedByRoom: true });
    checkOutAt = later(checkOutAt, stay.startAt);
  }
  draft.update('room_sessions', session.id, { checkOutAt, endedByClose });
  draft.update('rooms', session.roomId, { status: 'cleaning' });
}

const party = { roomId: idField, handlerMembershipId: idField.nullish(), headcount: headcountField };
type Party = z.output<z.ZodObject<typeof party>> & { id: string; queueEntryId?: string | null };

function addSession(draft: Draft, op: Party, checkInAt: Instant, checkOutAt: Instant | null): RoomSession {
  const businessDate = businessDateOf(checkInAt, storeOf(draft));
  requireOpenDay(draft, businessDate);
  requireHandler(draft, op.handlerMembershipId);
  return draft.insert('room_sessions', {
    id: op.id,
    roomId: draft.need('rooms', op.roomId).id,
    handlerMembershipId: op.handlerMembershipId ?? null,
    headcount: op.headcount,
    checkInAt,
    checkOutAt,
    queueEntryId: op.queueEntryId ?? null,
    businessDate,
    endedByClose: false,
    voidReason: null,
  });
}

/** Only a check-in that crosses the day's start re-dates, so a changed start hour or zone never does. */
function changeCheckIn(draft: Draft, session: RoomSession, checkInAt: Instant): void {
  if (session.checkOutAt !== null && session.checkOutAt < checkInAt) refuse('ends_before_start');
  draft.update('room_sessions', session.id, { checkInAt });
  const businessDate = businessDateOf(checkInAt, storeOf(draft));
  if (businessDate === businessDateOf(session.checkInAt, storeOf(draft))) return;
  requireOpenDay(draft, businessDate);
  draft.update('room_sessions', session.id, { businessDate });
  for (const stay of draft.by('assignments', 'sessionId', session.id)) {
    draft.update('assignments', stay.id, { businessDate });
  }
}

export const roomSessions = {
  start: defineAction({
    roles: MANAGERS,
    fields: { ...party, checkInAt: instantField.nullish(), queueEntryId: idField.nullish() },
    run(draft, op, { at, now }) {
      const { businessDate } = addSession(draft, op, pastTime(op.checkInAt ?? at, now), null);
      occupy(draft, op.roomId, op.id);
      if (!op.queueEntryId) return;
      needWaitingEntry(draft, op.queueEntryId);
      draft.update('queue_entries', op.queueEntryId, { status: 'seated', businessDate });
    },
  }),

  /** A party that has come and gone without being entered. The room's state now is left alone. */
  record: defineAction({
    roles: MANAGERS,
    fields: { ...party, checkInAt: instantField, checkOutAt: instantField },
    run(draft, op, { now }) {
      const { startAt, endAt } = typedSpan(op.checkInAt, op.checkOutAt, now);
      addSession(draft, op, startAt, endAt);
    },
  }),

  update: defineAction({
    roles: MANAGERS,
    fields: {
      handlerMembershipId: party.handlerMembershipId,
      headcount: headcountField.optional(),
      checkInAt: instantField.optional(),
    },
    run(draft, { id, handlerMembershipId, headcount, checkInAt }, { now }) {
      const session = needSession(draft, id);
      requireHandler(draft, handlerMembershipId);
      draft.update('room_sessions', id, { handlerMembershipId, headcount });
      if (checkInAt) changeCheckIn(draft, session, pastTime(checkInAt, now));
    },
  }),

  move: defineAction({
    roles: MANAGERS,
    fields: { roomId: idField },
    run(draft, op) {
      const session = needOpenSession(draft, op.id);
      occupy(draft, op.roomId, session.id);
      draft.update('rooms', session.roomId, { status: 'cleaning' });
      draft.update('room_sessions', session.id, { roomId: op.roomId });
    },
  }),

  check_out: defineAction({
    roles: MANAGERS,
    fields: {},
    run: (draft, op, { at }) => checkOutRoom(draft, needOpenSession(draft, op.id), at),
  }),

  /** Undoes a check-out. Whoever has since gone to another room or clocked out stays checked out. */
  resume: defineAction({
    roles: MANAGERS,
    fields: {},
    run(draft, op) {
      const session = needSession(draft, op.id);
      if (session.checkOutAt === null) refuse('not_ended');
      const room = needRoom(draft, session.roomId);
      if (room.status === 'occupied') refuse('room_occupied', { room: room.label });
      reoccupy(draft, session);
      for (const stay of staysIn(draft, session.id).filter(({ endedByRoom }) => endedByRoom)) {
        const free =
          draft.need('staff_profiles', stay.staffProfileId).dutyState === 'waiting' &&
          !findOverlap(draft, stay.staffProfileId, { startAt: stay.startAt, endAt: null }, stay.id);
        updateStay(draft, stay.id, { endedByRoom: false, endAt: free ? null : stay.endAt });
      }
    },
  }),

  /** Voids its stays too. `stayIds` are those that the device showed; any other one refuses the void. */
  void: defineAction({
    roles: MANAGERS,
    fields: { reason: reasonField, stayIds: z.array(idField).max(500).optional() },
    run(draft, op, { at }) {
      const session = needSession(draft, op.id);
      for (const stay of staysIn(draft, session.id)) {
        if (op.stayIds?.includes(stay.id) === false)
          refuse('stays_changed', { room: roomLabelOf(draft, op.id) });
        voidStay(draft, stay, op.reason, at);
      }
      const checkOutAt = session.checkOutAt ?? later(at, session.checkInAt);
      draft.update('room_sessions', session.id, { voidReason: op.reason, checkOutAt });
      if (session.checkOutAt !== null) return;
      draft.update('rooms', session.roomId, { status: 'empty' });
      if (session.queueEntryId) draft.update('queue_entries', session.queueEntryId, { status: 'waiting' });
    },
  }),
};
