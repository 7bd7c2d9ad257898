import {
  billOf,
  isOverlong,
  minutesBetween,
  roomLabelOf,
  type BusinessDate,
  type Instant,
  type Rows,
  type Shift,
} from '@sro/domain';
import { pastNight, shiftsOf, staysOf, tonightOf } from './night';

export interface BilledStay {
  id: string;
  room: string;
  startAt: Instant;
  endAt: Instant | null;
  minutes: number;
  amount: number;
  isFixed: boolean;
}

export interface PersonNight {
  stays: BilledStay[];
  minutes: number;
  amount: number;
  /** That night's shifts, and those of any night that need an end. `minutes` is null for the latter. */
  shifts: { shift: Shift; minutes: number | null }[];
}

/** One person's work tonight, or on a past date. */
export function personNightOf(rows: Rows, personId: string, now: number, date?: BusinessDate): PersonNight {
  const night = date ? pastNight(date) : tonightOf(rows, now);
  const stays = staysOf(rows, personId, night).map((stay) => {
    const { minutes, amount } = billOf(stay, now);
    const { id, startAt, endAt } = stay;
    return {
      id,
      startAt,
      endAt,
      minutes,
      amount,
      room: roomLabelOf(rows, stay.sessionId),
      isFixed: stay.overrideAmount !== null,
    };
  });
  const flagged = rows
    .held('shifts', 'staffProfileId', personId)
    .filter((shift) => night.live && shift.forgotten);
  return {
    stays,
    minutes: stays.reduce((sum, stay) => sum + stay.minutes, 0),
    amount: stays.reduce((sum, stay) => sum + stay.amount, 0),
    shifts: [...new Set([...flagged, ...shiftsOf(rows, personId, night)])].map((shift) => {
      const needsEnd = shift.endAt === null && (shift.forgotten || isOverlong(shift.startAt, now));
      return { shift, minutes: needsEnd ? null : minutesBetween(shift.startAt, shift.endAt ?? now) };
    }),
  };
}
