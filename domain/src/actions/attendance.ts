import type { Draft } from '../draft';
import { idField, instantField, isManager, MANAGERS, nameField, ROLES, type Instant } from '../fields';
import { derivedId } from '../ids';
import { isOverlong } from '../order';
import { refuse } from '../refusals';
import { storeOf } from '../rows';
import type { Membership, Shift, StaffProfile } from '../tables';
import { businessDateOf, toMs } from '../time';
import {
  latestEnd,
  needTeam,
  overlaps,
  personName,
  requireOpenDay,
  roomLabelOf,
  tappedEnd,
  typedSpan,
  withinSlack,
  type Span,
} from './checks';
import { defineAction } from './define';
import { openStayOf, refreshDuty } from './stays';

/** The role is checked before the row is looked up, so a refusal tells nothing about other people. */
function needClockable(draft: Draft, id: string, actor: Membership): StaffProfile {
  if (!isManager(actor.role) && actor.staffProfileId !== id) refuse('forbidden');
  return draft.need('staff_profiles', id);
}

function otherShifts(draft: Draft, staffProfileId: string, from: Instant, exceptId: string): Shift[] {
  return draft
    .since('shifts', staffProfileId, from)
    .filter((shift) => shift.id !== exceptId && !shift.forgotten);
}

function requireNoOtherShift(draft: Draft, staffProfileId: string, span: Span, exceptId: string): void {
  if (otherShifts(draft, staffProfileId, span.startAt, exceptId).some((shift) => overlaps(shift, span))) {
    refuse('shift_overlap', { name: personName(draft, staffProfileId) });
  }
}

function setShift(draft: Draft, staffProfileId: string, shift: Shift | null): void {
  draft.update('staff_profiles', staffProfileId, {
    shiftId: shift?.id ?? null,
    clockedInAt: shift?.startAt ?? null,
  });
  refreshDuty(draft, staffProfileId);
}

/** Ends the person's shift, if there is one. */
export function endShift(draft: Draft, person: StaffProfile, at: Instant): void {
  if (person.dutyState === 'in_room') {
    refuse('still_in_room', {
      name: person.displayName,
      room: roomLabelOf(draft, openStayOf(draft, person.id)?.sessionId),
    });
  }
  if (!person.shiftId) return;
  draft.update('shifts', person.shiftId, {
    endAt: tappedEnd(draft.need('shifts', person.shiftId).startAt, at),
  });
  setShift(draft, person.id, null);
}

export function addProfile(
  draft: Draft,
  fields: Pick<StaffProfile, 'id' | 'displayName' | 'teamId' | 'userId'>,
): void {
  draft.insert('staff_profiles', {
    ...fields,
    storeId: storeOf(draft).id,
    dutyState: 'off',
    clockedInAt: null,
    shiftId: null,
    waitingSince: null,
    archived: false,
  });
}

export const staffProfiles = {
  create: defineAction({
    roles: MANAGERS,
    fields: { displayName: nameField, teamId: idField.nullish() },
    run(draft, { id, displayName, teamId }) {
      addProfile(draft, {
        id,
        displayName,
        teamId: teamId ? needTeam(draft, teamId).id : null,
        userId: null,
      });
    },
  }),

  /** A running shift goes with the person to the new team; stays keep the team that they began with. */
  update: defineAction({
    roles: MANAGERS,
    fields: { displayName: nameField.optional(), teamId: idField.nullish() },
    run(draft, { id, displayName, teamId }) {
      if (teamId) needTeam(draft, teamId);
      const { shiftId } = draft.update('staff_profiles', id, { displayName, teamId });
      if (shiftId) draft.update('shifts', shiftId, { teamId });
    },
  }),

  archive: defineAction({
    roles: MANAGERS,
    fields: {},
    run(draft, op, { at }) {
      endShift(draft, draft.need('staff_profiles', op.id), at);
      draft.update('staff_profiles', op.id, { archived: true });
    },
  }),

  restore: defineAction({
    roles: MANAGERS,
    fields: {},
    run: (draft, op) => void draft.update('staff_profiles', op.id, { archived: false }),
  }),

  clock_in: defineAction({
    roles: ROLES,
    fields: { shiftId: idField.optional() },
    run(draft, op, { actor, at, clientId }) {
      const person = needClockable(draft, op.id, actor);
      if (person.archived) refuse('archived', { name: person.displayName });
      if (person.shiftId) {
        if (!isOverlong(person.clockedInAt, toMs(at)))
          refuse('already_on_duty', { name: person.displayName });
        draft.update('shifts', person.shiftId, { forgotten: true });
      }
      const id = op.shiftId ?? derivedId('shift', actor.id, clientId);
      const lastEnd = latestEnd(otherShifts(draft, person.id, at, id), at);
      const span = { startAt: withinSlack(at, lastEnd) ? lastEnd : at, endAt: null };
      requireNoOtherShift(draft, person.id, span, id);
      const businessDate = businessDateOf(span.startAt, storeOf(draft));
      const shift = {
        ...span,
        id,
        staffProfileId: person.id,
        teamId: person.teamId,
        businessDate,
        forgotten: false,
      };
      setShift(draft, person.id, draft.insert('shifts', shift));
    },
  }),

  clock_out: defineAction({
    roles: ROLES,
    fields: { shiftId: idField.nullish() },
    run(draft, op, { actor, at }) {
      const person = needClockable(draft, op.id, actor);
      if (!person.shiftId) refuse('not_on_duty', { name: person.displayName });
      if (op.shiftId && op.shiftId !== person.shiftId) refuse('shift_changed', { name: person.displayName });
      endShift(draft, person, at);
    },
  }),
};

export const shifts = {
  /** Giving an open shift its end is a clock-out, which goes on after a close. */
  edit_times: defineAction({
    roles: MANAGERS,
    fields: { startAt: instantField, endAt: instantField.nullish() },
    run(draft, op, { now }) {
      const shift = draft.need('shifts', op.id);
      const span = typedSpan(op.startAt, op.endAt ?? shift.endAt, now);
      const store = storeOf(draft);
      const typedDate = businessDateOf(span.startAt, store);
      const businessDate =
        typedDate === businessDateOf(shift.startAt, store) ? shift.businessDate : typedDate;
      if (shift.endAt !== null || span.startAt !== shift.startAt) {
        requireOpenDay(draft, shift.businessDate);
        requireOpenDay(draft, businessDate);
      }
      const forgotten = shift.forgotten && span.endAt === null;
      if (!forgotten) requireNoOtherShift(draft, shift.staffProfileId, span, shift.id);
      const person = draft.need('staff_profiles', shift.staffProfileId);
      const edited = draft.update('shifts', shift.id, { ...span, businessDate, forgotten });
      if (person.shiftId !== shift.id) return;
      if (span.endAt === null) setShift(draft, person.id, edited);
      else endShift(draft, person, span.endAt);
    },
  }),
};
