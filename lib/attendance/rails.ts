import {
  billOf,
  blockProgress,
  compareNames,
  isOverlong,
  matchesName,
  minutesBetween,
  openStayOf,
  roomLabelOf,
  waitingOrder,
  type Membership,
  type Rows,
  type StaffProfile,
} from '@sro/domain';
import { crewsOf, dutyCounts, type DutyCounts } from './counts';

/** Stands for the people without a team wherever a team's id is a key. */
export const NO_TEAM = 'none';

export interface Filter {
  query: string;
  /** A team's id, `NO_TEAM`, or null for every team. */
  teamKey: string | null;
}

export const EVERYONE: Filter = { query: '', teamKey: null };

export interface Rail {
  key: string;
  /** Null for the people without a team. */
  name: string | null;
  leadName: string | null;
  /** Of the whole team, whatever the search. */
  counts: DutyCounts;
  /** In hanging order. `place` counts from 1 in the team's waiting order, and is 0 for the others. */
  tags: { id: string; place: number }[];
}

export function byName(a: StaffProfile, b: StaffProfile): number {
  return compareNames(a.displayName, b.displayName) || (a.id < b.id ? -1 : 1);
}

/** Those in rooms, longest there first; then the waiting order; then those who are off, by name. */
function hangingOrder(rows: Rows, people: StaffProfile[], now: number): [StaffProfile, number][] {
  const inRooms = people
    .filter((person) => person.dutyState === 'in_room')
    .map((person) => ({ person, since: Date.parse(openStayOf(rows, person.id)?.startAt ?? '') || now }))
    .sort((a, b) => a.since - b.since || byName(a.person, b.person));
  const off = people.filter((person) => person.dutyState === 'off').sort(byName);
  return [
    ...inRooms.map(({ person }): [StaffProfile, number] => [person, 0]),
    ...waitingOrder(people, now).map((person, index): [StaffProfile, number] => [person, index + 1]),
    ...off.map((person): [StaffProfile, number] => [person, 0]),
  ];
}

export function railsOf(rows: Rows, me: Membership, now: number, { query, teamKey }: Filter): Rail[] {
  const searching = query.trim() !== '';
  return crewsOf(rows, me)
    .filter(({ team }) => teamKey === null || teamKey === (team?.id ?? NO_TEAM))
    .map(({ team, people }) => ({
      key: team?.id ?? NO_TEAM,
      name: team?.name ?? null,
      leadName: rows.get('memberships', team?.leadMembershipId)?.displayName ?? null,
      counts: dutyCounts(people),
      tags: hangingOrder(rows, people, now)
        .filter(([person]) => !searching || matchesName(person.displayName, query))
        .map(([{ id }, place]) => ({ id, place })),
    }))
    .filter((rail) => !searching || rail.tags.length > 0);
}

/** A person's place in their team's waiting order, from 1; 0 unless they are waiting. */
export function placeOf(rows: Rows, id: string, now: number): number {
  const teamId = rows.get('staff_profiles', id)?.teamId;
  const team = rows.all('staff_profiles').filter((person) => person.teamId === teamId);
  return waitingOrder(team, now).findIndex((person) => person.id === id) + 1;
}

/** Whoever has waited longest of all the teams that this member watches. */
export function nextUp(rows: Rows, me: Membership, now: number): StaffProfile | undefined {
  const waiting = crewsOf(rows, me).flatMap(({ people }) => waitingOrder(people, now).slice(0, 1));
  return waitingOrder(waiting, now).find((person) => !isOverlong(person.clockedInAt, now));
}

/** All that a tag shows but its place in the order. */
export interface TagFacts {
  name: string;
  state: StaffProfile['dutyState'];
  nameOnly: boolean;
  overlong: boolean;
  /** The running shift is overlong, or an earlier one was left open. */
  forgotten: boolean;
  /** In the room, or waited. */
  minutes: number;
  /** Null unless in a room. A lead does not read a stay that began in another team. */
  stay: { id: string; room: string; fraction: number; warning: boolean } | null;
}

export function tagFactsOf(rows: Rows, id: string, now: number): TagFacts | null {
  const person = rows.get('staff_profiles', id);
  if (!person?.dutyState) return null;
  const stay = person.dutyState === 'in_room' ? openStayOf(rows, id) : undefined;
  const minutes = stay ? billOf(stay, now).minutes : minutesBetween(person.waitingSince ?? now, now);
  const progress = stay && blockProgress(minutes, stay);
  const overlong = isOverlong(person.clockedInAt, now);
  return {
    name: person.displayName,
    state: person.dutyState,
    nameOnly: person.userId === null,
    overlong,
    forgotten: overlong || rows.held('shifts', 'staffProfileId', id).some((shift) => shift.forgotten),
    minutes,
    stay:
      stay && progress
        ? {
            id: stay.id,
            room: roomLabelOf(rows, stay.sessionId),
            fraction: progress.fraction,
            warning: progress.warning,
          }
        : null,
  };
}
