import {
  businessDayStart,
  HOUR,
  readTypedTime,
  type BusinessDate,
  type Calendar,
  type Instant,
} from '@sro/domain';

/** With no day picked, a time is read as up to 3 hours ago or 21 hours ahead. */
const LOOK_AHEAD = 9 * HOUR;

/** The instant of a typed reservation time, or null if the text is no time. */
export function readReservation(
  text: string,
  day: BusinessDate | null,
  store: Calendar,
  now: number,
  known: Instant | null = null,
): Instant | null {
  const near = day ? businessDayStart(day, store) + 12 * HOUR - 1 : now + LOOK_AHEAD;
  return readTypedTime(text, store.timezone, near, known ? [known] : []);
}
