import {
  billOf,
  compareNames,
  personName,
  roomLabelOf,
  settle,
  type Assignment,
  type BusinessDate,
  type DayClose,
  type DayTotal,
  type Rows,
  type Settlement,
  totalOf,
} from '@sro/domain';

export const GROUPINGS = ['byStaff', 'byTeam', 'byRoom'] as const;
export type Grouping = (typeof GROUPINGS)[number];

export function staysOn(rows: Rows, date: BusinessDate): Assignment[] {
  return rows.by('assignments', 'businessDate', date);
}

export function closeOf(rows: Rows, date: BusinessDate): DayClose | undefined {
  return rows.by('day_closes', 'businessDate', date)[0];
}

export function settleDay(rows: Rows, date: BusinessDate, now: number): Settlement {
  return settle(rows, staysOn(rows, date), now);
}

export function dayTotal(rows: Rows, businessDate: BusinessDate, now: number): DayTotal {
  const stays = staysOn(rows, businessDate).filter((stay) => stay.voidReason === null);
  return { businessDate, total: totalOf(stays, now), stays: stays.length };
}

export interface StayLine {
  stay: Assignment;
  name: string;
  room: string;
  minutes: number;
  amount: number;
}

/** The stays as lines, earliest first. Void ones are kept, at no amount. */
export function stayLines(rows: Rows, stays: readonly Assignment[], now: number): StayLine[] {
  return stays
    .map((stay) => {
      const { minutes, amount } = billOf(stay, now);
      const name = personName(rows, stay.staffProfileId);
      return { stay, name, room: roomLabelOf(rows, stay.sessionId), minutes, amount };
    })
    .sort((a, b) => a.stay.startAt.localeCompare(b.stay.startAt) || compareNames(a.name, b.name));
}

const LINE_OF: Record<Grouping, (stay: Assignment, rows: Rows) => string | null> = {
  byStaff: (stay) => stay.staffProfileId,
  byTeam: (stay) => stay.teamId,
  byRoom: (stay, rows) => rows.get('room_sessions', stay.sessionId)?.roomId ?? null,
};

/** The stays that make up one line of a day's settlement. */
export function staysOfLine(
  rows: Rows,
  date: BusinessDate,
  grouping: Grouping,
  id: string | null,
): Assignment[] {
  return staysOn(rows, date).filter((stay) => LINE_OF[grouping](stay, rows) === id);
}

/** The teams under which a person worked that day, which tell two people of one name apart. */
export function teamsWorked(rows: Rows, date: BusinessDate): Record<string, string[]> {
  const teams: Record<string, string[]> = {};
  for (const { staffProfileId, teamId, voidReason } of staysOn(rows, date)) {
    const name = rows.get('teams', teamId)?.name;
    const names = (teams[staffProfileId] ??= []);
    if (name && voidReason === null && !names.includes(name)) names.push(name);
  }
  return teams;
}
