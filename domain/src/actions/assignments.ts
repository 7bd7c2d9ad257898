import type { Draft } from '../draft';
import { idField, instantField, line, MANAGERS, reasonField, wonField, type Instant } from '../fields';
import { termsOf } from '../money';
import { refuse } from '../refusals';
import type { Assignment, RoomSession, StaffProfile, Terms } from '../tables';
import {
  latestEnd,
  clockText,
  personName,
  requireOpenDay,
  roomLabelOf,
  tappedEnd,
  typedSpan,
  withinSlack,
  type Span,
} from './checks';
import { defineAction } from './define';
import { needOpenSession, needSession } from './room-sessions';
import { defaultRateOf, requireNoOverlap, requireWaiting, staysSince, updateStay, voidStay } from './stays';

type Pricing = Terms & { rateTableId: string };

function needStay(draft: Draft, id: string): Assignment {
  const stay = draft.need('assignments', id);
  requireOpenDay(draft, stay.businessDate);
  return stay.voidReason === null ? stay : refuse('voided');
}

function needOpenStay(draft: Draft, id: string): Assignment {
  const stay = needStay(draft, id);
  if (stay.endAt === null) return stay;
  const { staffProfileId, endAt } = stay;
  return refuse('already_ended', {
    name: personName(draft, staffProfileId),
    time: clockText(draft, endAt),
    endAt,
  });
}

/** A named version is taken even if it has been replaced since: it is what the device showed. */
function pricingFor(draft: Draft, person: StaffProfile, rateTableId: string | null | undefined): Pricing {
  const rate = rateTableId ? draft.need('rate_tables', rateTableId) : defaultRateOf(draft, person);
  return rate ? { rateTableId: rate.id, ...termsOf(rate) } : refuse('no_rate');
}

function addStay(
  draft: Draft,
  id: string,
  session: RoomSession,
  person: StaffProfile,
  pricing: Pricing,
  span: Span,
): void {
  requireNoOverlap(draft, person.id, span);
  draft.insert('assignments', {
    id,
    ...pricing,
    ...span,
    sessionId: session.id,
    staffProfileId: person.id,
    teamId: person.teamId,
    businessDate: session.businessDate,
    endedByRoom: false,
    computedAmount: 0,
    overrideAmount: null,
    overrideReason: null,
    voidReason: null,
  });
  updateStay(draft, id, {});
}

/** A tap just before the person's previous end comes from two devices' clocks, and starts at that end. */
function tappedStart(draft: Draft, staffProfileId: string, at: Instant): Instant {
  const lastEnd = latestEnd(staysSince(draft, staffProfileId, at), at);
  return withinSlack(at, lastEnd) ? lastEnd : at;
}

const placing = { sessionId: idField, staffProfileId: idField, rateTableId: idField.nullish() };

export const assignments = {
  assign: defineAction({
    roles: MANAGERS,
    fields: placing,
    run(draft, op, { at }) {
      const session = needOpenSession(draft, op.sessionId);
      const person = draft.need('staff_profiles', op.staffProfileId);
      requireWaiting(draft, person);
      const span = { startAt: tappedStart(draft, person.id, at), endAt: null };
      addStay(draft, op.id, session, person, pricingFor(draft, person, op.rateTableId), span);
    },
  }),

  record: defineAction({
    roles: MANAGERS,
    fields: { ...placing, startAt: instantField, endAt: instantField },
    run(draft, op, { now }) {
      const session = needSession(draft, op.sessionId);
      const person = draft.need('staff_profiles', op.staffProfileId);
      const span = typedSpan(op.startAt, op.endAt, now);
      addStay(draft, op.id, session, person, pricingFor(draft, person, op.rateTableId), span);
    },
  }),

  move: defineAction({
    roles: MANAGERS,
    fields: { newId: idField, sessionId: idField },
    run(draft, op, { at }) {
      const stay = needOpenStay(draft, op.id);
      const session = needOpenSession(draft, op.sessionId);
      const person = draft.need('staff_profiles', stay.staffProfileId);
      if (session.id === stay.sessionId) {
        refuse('already_in_room', { name: person.displayName, room: roomLabelOf(draft, session.id) });
      }
      const movedAt = tappedEnd(stay.startAt, at);
      updateStay(draft, stay.id, { endAt: movedAt });
      const pricing = { rateTableId: stay.rateTableId, ...termsOf(stay) };
      addStay(draft, op.newId, session, person, pricing, { startAt: movedAt, endAt: null });
    },
  }),

  correct_room: defineAction({
    roles: MANAGERS,
    fields: { sessionId: idField },
    run(draft, op) {
      const stay = needStay(draft, op.id);
      const { id, businessDate } = (stay.endAt === null ? needOpenSession : needSession)(draft, op.sessionId);
      if (id !== stay.sessionId)
        updateStay(draft, stay.id, { sessionId: id, businessDate, endedByRoom: false });
    },
  }),

  check_out: defineAction({
    roles: MANAGERS,
    fields: {},
    run(draft, op, { at }) {
      updateStay(draft, op.id, { endAt: tappedEnd(needOpenStay(draft, op.id).startAt, at) });
    },
  }),

  resume: defineAction({
    roles: MANAGERS,
    fields: {},
    run(draft, op) {
      const stay = needStay(draft, op.id);
      if (stay.endAt === null) refuse('not_ended');
      needOpenSession(draft, stay.sessionId);
      requireWaiting(draft, draft.need('staff_profiles', stay.staffProfileId));
      requireNoOverlap(draft, stay.staffProfileId, { startAt: stay.startAt, endAt: null }, stay.id);
      updateStay(draft, stay.id, { endAt: null, endedByRoom: false });
    },
  }),

  /** Without `endAt` the end stays as it is; with it, a running stay is checked out. */
  edit_times: defineAction({
    roles: MANAGERS,
    fields: { startAt: instantField, endAt: instantField.nullish() },
    run(draft, op, { now }) {
      const stay = needStay(draft, op.id);
      const span = typedSpan(op.startAt, op.endAt ?? stay.endAt, now);
      requireNoOverlap(draft, stay.staffProfileId, span, stay.id);
      updateStay(draft, stay.id, { ...span, endedByRoom: stay.endedByRoom && span.endAt === stay.endAt });
    },
  }),

  /** A null amount removes the override, and needs no reason. */
  override: defineAction({
    roles: MANAGERS,
    fields: { amount: wonField.nullable(), reason: line(200, 0).nullish(), previous: wonField.nullish() },
    run(draft, op) {
      const stay = needStay(draft, op.id);
      if (op.amount !== null && !reasonField.safeParse(op.reason).success) refuse('reason_needed');
      if (op.previous !== undefined && op.previous !== stay.overrideAmount) refuse('override_changed');
      draft.update('assignments', stay.id, {
        overrideAmount: op.amount,
        overrideReason: op.amount === null ? null : op.reason,
      });
    },
  }),

  void: defineAction({
    roles: MANAGERS,
    fields: { reason: reasonField },
    run: (draft, op, { at }) => voidStay(draft, needStay(draft, op.id), op.reason, at),
  }),
};
