import {
  businessDateOf,
  compareNames,
  isOverlong,
  matchesName,
  roomLabelOf,
  storeOf,
  toMs,
  type Assignment,
  type BusinessDate,
  type Membership,
  type Rows,
  type Shift,
  type StaffProfile,
} from '@sro/domain';
import { watchesTeam } from './counts';
import { byName, NO_TEAM, type Filter } from './rails';

/** The business dates that a drawing covers. Only tonight is `live`, and has all that is still running. */
export interface Night {
  first: BusinessDate;
  last: BusinessDate;
  live: boolean;
}

type Timed = Shift | Assignment;

/** Open, and not for so long that its end was probably forgotten. */
function isRunning(row: Timed, now: number): boolean {
  return row.endAt === null && !('forgotten' in row && row.forgotten) && !isOverlong(row.startAt, now);
}

/** The day's start hour ends nobody's night: it lasts until the last of its people has left. */
export function tonightOf(rows: Rows, now: number): Night {
  const today = businessDateOf(now, storeOf(rows));
  let first = today;
  for (const row of [...rows.all('shifts'), ...rows.all('assignments')]) {
    if (row.businessDate < first && isRunning(row, now)) first = row.businessDate;
  }
  return { first, last: today, live: true };
}

export function pastNight(date: BusinessDate): Night {
  return { first: date, last: date, live: false };
}

const isDated = (row: Timed, night: Night): boolean =>
  row.businessDate >= night.first && row.businessDate <= night.last;
const byStart = (a: Timed, b: Timed): number => toMs(a.startAt) - toMs(b.startAt);

export function shiftsOf(rows: Rows, personId: string, night: Night): Shift[] {
  return rows
    .held('shifts', 'staffProfileId', personId)
    .filter((shift) => isDated(shift, night) || (night.live && shift.endAt === null && !shift.forgotten))
    .sort(byStart);
}

export function staysOf(rows: Rows, personId: string, night: Night): Assignment[] {
  return rows
    .held('assignments', 'staffProfileId', personId)
    .filter((stay) => stay.voidReason === null)
    .filter((stay) => isDated(stay, night) || (night.live && stay.endAt === null))
    .sort(byStart);
}

export interface Span {
  id: string;
  start: number;
  /** Null while it is open. */
  end: number | null;
}

export interface Lane {
  name: string;
  shifts: (Span & { doubtful: boolean })[];
  stays: (Span & { room: string })[];
}

function spanOf({ id, startAt, endAt }: Timed): Span {
  return { id, start: toMs(startAt), end: endAt === null ? null : toMs(endAt) };
}

export function laneOf(rows: Rows, personId: string, night: Night, now: number): Lane {
  return {
    name: rows.get('staff_profiles', personId)?.displayName ?? '',
    shifts: shiftsOf(rows, personId, night).map((shift) => ({
      ...spanOf(shift),
      doubtful: shift.endAt === null && !isRunning(shift, now),
    })),
    stays: staysOf(rows, personId, night).map((stay) => ({
      ...spanOf(stay),
      room: roomLabelOf(rows, stay.sessionId),
    })),
  };
}

export interface LaneGroup {
  key: string;
  name: string | null;
  personIds: string[];
}

export interface Lanes {
  groups: LaneGroup[];
  /** The first and last instants to draw, or null with nobody to draw. */
  extent: { from: number; to: number } | null;
}

/** Everyone who worked that night, under the team that they last worked for. */
export function lanesOf(rows: Rows, me: Membership, night: Night, now: number, filter: Filter): Lanes {
  const groups = new Map<string, { name: string | null; people: StaffProfile[] }>();
  let [from, to] = night.live ? [now, now] : [Infinity, -Infinity];

  for (const person of rows.all('staff_profiles')) {
    const shifts = shiftsOf(rows, person.id, night);
    const worked = [...staysOf(rows, person.id, night), ...shifts];
    const latest = worked.findLast((row) => watchesTeam(me, rows.get('teams', row.teamId)));
    if (!latest) continue;
    for (const row of worked) {
      if (isDated(row, night)) from = Math.min(from, toMs(row.startAt));
      to = Math.max(to, isRunning(row, now) ? now : toMs(row.endAt ?? row.startAt));
    }
    const key = latest.teamId ?? NO_TEAM;
    if (filter.teamKey !== null && filter.teamKey !== key) continue;
    if (filter.query !== '' && !matchesName(person.displayName, filter.query)) continue;
    const group = groups.get(key) ?? { name: rows.get('teams', latest.teamId)?.name ?? null, people: [] };
    group.people.push(person);
    groups.set(key, group);
  }

  return {
    groups: [...groups]
      .map(([key, { name, people }]) => ({ key, name, personIds: people.sort(byName).map(({ id }) => id) }))
      .sort(
        (a, b) =>
          Number(a.name === null) - Number(b.name === null) || compareNames(a.name ?? '', b.name ?? ''),
      ),
    extent: groups.size > 0 ? { from, to } : null,
  };
}
