import { compareNames, isOverlong, minutesBetween, waitingOrder, type Rows } from '@sro/domain';

export interface Waiter {
  id: string;
  name: string;
  /** The place in the team's waiting order, from 1. */
  rank: number;
  /** Null for a probably forgotten clock-out. */
  minutes: number | null;
}

export interface WaitingTeam {
  id: string | null;
  name: string | null;
  people: Waiter[];
}

/** Those who are waiting, by team and longest wait first. People without a team come last. */
export function waitingTeams(rows: Rows, now: number): WaitingTeam[] {
  const teams = new Map<string | null, WaitingTeam>();
  for (const person of waitingOrder(rows.held('staff_profiles', 'dutyState', 'waiting'), now)) {
    const { id, displayName, teamId, clockedInAt, waitingSince } = person;
    const team = teams.get(teamId) ?? {
      id: teamId,
      name: rows.get('teams', teamId)?.name ?? null,
      people: [],
    };
    const minutes = isOverlong(clockedInAt, now) ? null : minutesBetween(waitingSince ?? now, now);
    team.people.push({ id, name: displayName, rank: team.people.length + 1, minutes });
    teams.set(teamId, team);
  }
  return [...teams.values()].sort(
    (a, b) => Number(a.id === null) - Number(b.id === null) || compareNames(a.name ?? '', b.name ?? ''),
  );
}

export function isWaiting(rows: Rows, staffProfileId: string): boolean {
  return rows.get('staff_profiles', staffProfileId)?.dutyState === 'waiting';
}

export function countOf(teams: readonly WaitingTeam[]): number {
  return teams.reduce((count, { people }) => count + people.length, 0);
}

/** The start of the list: its first `count` people, under their teams. */
export function firstWaiting(teams: readonly WaitingTeam[], count: number): WaitingTeam[] {
  return teams
    .map((team, index) => {
      const left = Math.max(0, count - countOf(teams.slice(0, index)));
      return { ...team, people: team.people.slice(0, left) };
    })
    .filter(({ people }) => people.length > 0);
}
