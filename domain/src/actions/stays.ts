import type { Draft, Patch } from '../draft';
import type { Instant } from '../fields';
import { priceFor } from '../money';
import { refuse } from '../refusals';
import { storeOf, type Rows } from '../rows';
import type { Assignment, RateTable, StaffProfile } from '../tables';
import { later, minutesBetween } from '../time';
import { clockText, latestEnd, overlaps, personName, roomLabelOf, type Span } from './checks';

/** A person's stays that count, and that are open or end at `from` or later. */
export function staysSince(rows: Rows, staffProfileId: string, from: Instant): Assignment[] {
  return rows.since('assignments', staffProfileId, from).filter((stay) => stay.voidReason === null);
}

export function staysIn(rows: Rows, sessionId: string): Assignment[] {
  return rows.by('assignments', 'sessionId', sessionId).filter((stay) => stay.voidReason === null);
}

export function openStayOf(rows: Rows, staffProfileId: string): Assignment | undefined {
  return rows.held('assignments', 'staffProfileId', staffProfileId).find((stay) => stay.endAt === null);
}

/** The rate that a new stay of this person gets unless another is picked: the team's, else the store's. */
export function defaultRateOf(rows: Rows, person: StaffProfile): RateTable | undefined {
  return rows.get('rate_tables', rows.get('teams', person.teamId)?.rateTableId ?? storeOf(rows).rateTableId);
}

/** Sets a person's duty state and place in the waiting order from their shift and stays. */
export function refreshDuty(draft: Draft, staffProfileId: string): void {
  const { clockedInAt } = draft.need('staff_profiles', staffProfileId);
  const stays = clockedInAt ? staysSince(draft, staffProfileId, clockedInAt) : [];
  const dutyState = !clockedInAt ? 'off' : stays.some((stay) => stay.endAt === null) ? 'in_room' : 'waiting';
  const waitingSince = clockedInAt && dutyState === 'waiting' ? latestEnd(stays, clockedInAt) : null;
  draft.update('staff_profiles', staffProfileId, { dutyState, waitingSince });
}

/** Changes a stay, and with it the amount and the duty state that follow from it. */
export function updateStay(draft: Draft, id: string, patch: Patch<'assignments'>): void {
  const stay = draft.update('assignments', id, patch);
  const counts = stay.endAt !== null && stay.voidReason === null;
  const computedAmount = counts
    ? priceFor(minutesBetween(stay.startAt, stay.endAt ?? stay.startAt), stay)
    : 0;
  draft.update('assignments', id, { computedAmount });
  refreshDuty(draft, stay.staffProfileId);
}

export function voidStay(draft: Draft, stay: Assignment, reason: string, at: Instant): void {
  updateStay(draft, stay.id, { voidReason: reason, endAt: stay.endAt ?? later(at, stay.startAt) });
}

export function findOverlap(
  rows: Rows,
  staffProfileId: string,
  span: Span,
  exceptId?: string,
): Assignment | undefined {
  return staysSince(rows, staffProfileId, span.startAt).find(
    (stay) => stay.id !== exceptId && overlaps(stay, span),
  );
}

export function requireNoOverlap(rows: Rows, staffProfileId: string, span: Span, exceptId?: string): void {
  const other = findOverlap(rows, staffProfileId, span, exceptId);
  if (!other) return;
  const where = { name: personName(rows, staffProfileId), room: roomLabelOf(rows, other.sessionId) };
  if (other.endAt === null) refuse('already_in_room', where);
  refuse('overlap', { ...where, from: clockText(rows, other.startAt), to: clockText(rows, other.endAt) });
}

export function requireWaiting(rows: Rows, person: StaffProfile): void {
  const name = person.displayName;
  if (person.dutyState === 'off') refuse('not_on_duty', { name });
  if (person.dutyState === 'in_room') {
    refuse('already_in_room', { name, room: roomLabelOf(rows, openStayOf(rows, person.id)?.sessionId) });
  }
}
