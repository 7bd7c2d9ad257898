import type { Draft } from '../draft';
import type { BusinessDate, Instant } from '../fields';
import { sameName } from '../names';
import { refuse } from '../refusals';
import { storeOf, type Rows } from '../rows';
import type { Room, Team } from '../tables';
import { formatClock, later, MINUTE, toMs } from '../time';
import { isDayClosed } from '../window';

/** Two devices' clocks may disagree by this much without either tap being refused. */
const CLOCK_SLACK = MINUTE;

export function withinSlack(early: Instant, late: Instant): boolean {
  return toMs(late) - toMs(early) <= CLOCK_SLACK;
}

/** A typed time, which may not lie ahead. */
export function pastTime(at: Instant, now: Instant): Instant {
  if (at <= now) return at;
  return withinSlack(now, at) ? now : refuse('in_future');
}

/** A tapped end, which may not lie before its start. */
export function tappedEnd(startAt: Instant, at: Instant): Instant {
  if (at >= startAt) return at;
  return withinSlack(at, startAt) ? startAt : refuse('ends_before_start');
}

export interface Span {
  startAt: Instant;
  endAt: Instant | null;
}

/** Typed times: in order, and neither of them ahead. */
export function typedSpan(startAt: Instant, endAt: Instant | null, now: Instant): Span {
  const span = { startAt: pastTime(startAt, now), endAt: endAt && pastTime(endAt, now) };
  if (endAt !== null && endAt < startAt) refuse('ends_before_start');
  return span;
}

/** When the last of the spans ended, or `from` if none ended after it. */
export function latestEnd(spans: readonly Span[], from: Instant): Instant {
  return spans.reduce((last, { endAt }) => later(last, endAt ?? last), from);
}

export function overlaps(a: Span, b: Span): boolean {
  return (b.endAt === null || a.startAt < b.endAt) && (a.endAt === null || b.startAt < a.endAt);
}

export function requireOpenDay(rows: Rows, date: BusinessDate): void {
  if (isDayClosed(rows, date)) refuse('day_closed', { date });
}

export function requireFreeName(names: string[], name: string): void {
  if (names.some((other) => sameName(other, name))) refuse('name_taken', { name });
}

export function needRoom(draft: Draft, id: string): Room {
  const room = draft.need('rooms', id);
  return room.archived ? refuse('archived', { name: room.label }) : room;
}

export function needTeam(draft: Draft, id: string): Team {
  const team = draft.need('teams', id);
  return team.archived ? refuse('archived', { name: team.name }) : team;
}

export function requireHandler(draft: Draft, membershipId: string | null | undefined): void {
  if (membershipId) draft.need('memberships', membershipId);
}

export function clockText(rows: Rows, at: Instant): string {
  return formatClock(at, storeOf(rows).timezone);
}

export function roomLabelOf(rows: Rows, sessionId: string | undefined): string {
  return rows.get('rooms', rows.get('room_sessions', sessionId)?.roomId)?.label ?? '';
}

export function personName(rows: Rows, staffProfileId: string): string {
  return rows.get('staff_profiles', staffProfileId)?.displayName ?? '';
}
