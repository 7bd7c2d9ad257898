import { readTypedEnd, readTypedTime, type Instant, type Shift } from '@sro/domain';

export interface TypedShift {
  /** Null where the text is no time. */
  startAt: Instant | null;
  endAt: Instant | null;
  /** The end was left empty on a shift that has none. */
  staysOpen: boolean;
}

/** A corrected shift: the start is the one nearest the old start, and the end follows it. */
export function readTypedShift(shift: Shift, start: string, end: string, timezone: string): TypedShift {
  const startAt = readTypedTime(start, timezone, shift.startAt, [shift.startAt]);
  // An end left as it was stays, even where it lies further from the start than a typed one could.
  const kept = shift.endAt && readTypedTime(end, timezone, shift.endAt, [shift.endAt]) === shift.endAt;
  return {
    startAt,
    endAt: kept ? shift.endAt : readTypedEnd(end, timezone, startAt ?? shift.startAt),
    staysOpen: shift.endAt === null && end.trim() === '',
  };
}
