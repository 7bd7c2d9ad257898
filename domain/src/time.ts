import moment from 'moment-timezone';
import { compact, type BusinessDate, type Instant } from './fields';
import type { Store } from './tables';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export type Calendar = Pick<Store, 'timezone' | 'businessDayStartHour'>;
type Moment = Instant | number;

export function toInstant(ms: number): Instant {
  return new Date(ms).toISOString();
}

export function toMs(at: Moment): number {
  return typeof at === 'number' ? at : Date.parse(at);
}

export function later(a: Instant, b: Instant): Instant {
  return a > b ? a : b;
}

export function minutesBetween(from: Moment, to: Moment): number {
  return Math.max(0, Math.floor((toMs(to) - toMs(from)) / MINUTE));
}

/** The zone's wall clock, as the UTC time that reads the same. */
function wallClock(at: Moment, timezone: string): number {
  const ms = toMs(at);
  return ms - (moment.tz.zone(timezone)?.utcOffset(ms) ?? 0) * MINUTE;
}

export function businessDateOf(at: Moment, store: Calendar): BusinessDate {
  return toInstant(wallClock(at, store.timezone) - store.businessDayStartHour * HOUR).slice(0, 10);
}

export function addDays(date: BusinessDate, days: number): BusinessDate {
  return toInstant(Date.parse(date) + days * DAY).slice(0, 10);
}

export function businessDayStart(date: BusinessDate, store: Calendar): number {
  return moment.tz(`${date} ${store.businessDayStartHour}`, 'YYYY-MM-DD H', store.timezone).valueOf();
}

/** `23:40` in the given zone. */
export function formatClock(at: Moment, timezone: string): string {
  return toInstant(wallClock(at, timezone)).slice(11, 16);
}

const TYPED_TIME = /^(am|pm|오전|오후)?(\d{1,2}?)(?:[:.;시h]?(\d{2})분?|시(\d)분|시)?(am|pm)?$/;

function minuteOfDay(text: string): number | null {
  const [, before, hours, minutes, oneDigit, after] = TYPED_TIME.exec(compact(text)) ?? [];
  if (hours === undefined) return null;
  const half = before ?? after;
  let hour = Number(hours);
  const minute = Number(minutes ?? oneDigit ?? 0);
  if (minute > 59 || hour > (half ? 12 : 35)) return null;
  if (half) hour = (hour % 12) + (half === 'pm' || half === '오후' ? 12 : 0);
  return (hour % 24) * 60 + minute;
}

/**
 * The instant nearest to `near` at which the zone's clock reads as typed, or null if the text is no time.
 * `known` instants (the field's old value, a neighbouring stay's edge) keep their seconds when the text
 * names their minute.
 */
export function readTypedTime(
  text: string,
  timezone: string,
  near: Moment,
  known: Instant[] = [],
): Instant | null {
  const minute = minuteOfDay(text);
  if (minute === null) return null;
  const anchor = toMs(near);
  const midnight = Math.floor(wallClock(anchor, timezone) / DAY) * DAY;
  const offsets = [-DAY, DAY].map((shift) => anchor + shift - wallClock(anchor + shift, timezone));
  const walls = [-DAY, 0, DAY].map((shift) => midnight + shift + minute * MINUTE);
  const [nearest] = walls
    .flatMap((wall) => {
      // The night that clocks go back has a time twice; the night that they go forward skips one.
      const real = offsets.map((offset) => wall + offset).filter((ms) => wallClock(ms, timezone) === wall);
      return real.length > 0 ? real : [wall + Math.max(...offsets)];
    })
    .sort((a, b) => Math.abs(a - anchor) - Math.abs(b - anchor));
  if (nearest === undefined) return null;
  return known.find((at) => toMs(at) >= nearest && toMs(at) < nearest + MINUTE) ?? toInstant(nearest);
}

/**
 * A typed end, from 4 hours before `startAt` (a slip, which the rules refuse) to 20 hours after it. It
 * takes the start's seconds, so that 23:40 to 00:20 is billed as the 40 minutes that it reads as.
 */
export function readTypedEnd(
  text: string,
  timezone: string,
  startAt: Instant,
  known: Instant[] = [],
): Instant | null {
  const start = toMs(startAt);
  const near = start + 8 * HOUR;
  const end = readTypedTime(text, timezone, near, known);
  return end === null || known.includes(end) ? end : toInstant(toMs(end) + (start % MINUTE));
}
