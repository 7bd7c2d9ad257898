import {
  businessDateOf,
  compareNames,
  isOverlong,
  later,
  matchesName,
  roomLabelOf,
  storeOf,
  toInstant,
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

const isOpen = (row: Timed): boolean => row.endAt === null && !('forgotten' in row && row.forgotten);

/** Open, and not for so long that its end was probably forgotten. */
function isRunning(row: Timed, now: number): boolean {
  return isOpen(row) && !isOverlong(row.startAt, now);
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

function isShown(row: Timed, night: Night): boolean {
  if ('voidReason' in row && row.voidReason !== null) return false;
  return isDated(row, night) || (night.live && isOpen(row));
}

export function shiftsOf(rows: Rows, personId: string, night: Night): Shift[] {
  return rows
    .held('shifts', 'staffProfileId', personId)
    .filter((shift) => isShown(shift, night))
    .sort(byStart);
}

export function staysOf(rows: Rows, personId: string, night: Night): Assignment[] {
  return rows
    .held('assignments', 'staffProfileId', personId)
    .filter((stay) => isShown(stay, night))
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
  const watched = new Set(
    [null, ...rows.all('teams')].filter((team) => watchesTeam(me, team)).map((team) => team?.id ?? null),
  );
  const latestOf = new Map<string, Timed>();
  let [from, to] = night.live ? [toInstant(now), toInstant(now)] : ['9999', ''];
  for (const row of [...rows.all('assignments'), ...rows.all('shifts')]) {
    if (!isShown(row, night) || !watched.has(row.teamId)) continue;
    if (isDated(row, night) && row.startAt < from) from = row.startAt;
    to = later(to, row.endAt ?? (!night.live && isRunning(row, now) ? toInstant(now) : row.startAt));
    // A shift goes with a person to their new team, and a stay does not.
    const other = latestOf.get(row.staffProfileId);
    if (!other || !('forgotten' in other) || row.startAt > other.startAt)
      latestOf.set(row.staffProfileId, row);
  }

  const groups = new Map<string, { name: string | null; people: StaffProfile[] }>();
  for (const person of rows.all('staff_profiles')) {
    const latest = latestOf.get(person.id);
    if (!latest) continue;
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
    extent: groups.size > 0 ? { from: toMs(from), to: toMs(to) } : null,
  };
}
