import {
  compareNames,
  digestOf,
  personName,
  roomLabelOf,
  type BusinessDate,
  type Rows,
  type Settlement,
} from '@sro/domain';
import { settleDay, stayLines, staysOn, type StayLine } from './day';

export interface CloseDraft {
  totals: Settlement;
  digest: string;
  /** These block the close. */
  running: StayLine[];
  /** Still occupied with no staff inside; confirming checks them out. */
  idleRooms: string[];
  clockedIn: string[];
}

export function closeDraft(rows: Rows, date: BusinessDate, now: number): CloseDraft {
  const totals = settleDay(rows, date, now);
  const running = staysOn(rows, date).filter((stay) => stay.endAt === null);
  return {
    totals,
    digest: digestOf(totals),
    running: stayLines(rows, running, now),
    idleRooms: rows
      .by('room_sessions', 'businessDate', date)
      .filter(({ id, checkOutAt }) => checkOutAt === null && !running.some((stay) => stay.sessionId === id))
      .map((session) => roomLabelOf(rows, session.id))
      .sort(compareNames),
    clockedIn: rows
      .all('shifts')
      .filter((shift) => shift.endAt === null && !shift.forgotten && shift.businessDate <= date)
      .map((shift) => personName(rows, shift.staffProfileId))
      .sort(compareNames),
  };
}
