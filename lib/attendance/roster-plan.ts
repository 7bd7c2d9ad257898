import { compact, intent, type Intent, type StaffProfile, type Team } from '@sro/domain';
import { teamKeyOf, type RosterRow } from './roster';

export interface PlannedRow {
  line: number;
  name: string;
  /** As the store spells it; null for no team. */
  teamName: string | null;
  /** Null for no team, and for one that has yet to be made. */
  teamId: string | null;
  /** `repeat`: earlier in the same paste. `exists`: already on the board. */
  status: 'new' | 'repeat' | 'exists';
}

export interface RosterPlan {
  rows: PlannedRow[];
  newTeams: string[];
}

type Teams = readonly Pick<Team, 'id' | 'name'>[];
type People = readonly Pick<StaffProfile, 'displayName' | 'teamId'>[];

/**
 * What adding the rows would do. Rows without a team join `defaultTeamId`. One name in two teams is two
 * people, but a name without a team is taken for whoever already has it.
 */
export function planRoster(
  roster: readonly RosterRow[],
  teams: Teams,
  people: People,
  defaultTeamId: string | null,
): RosterPlan {
  const newTeams = new Map<string, string>();
  function teamFor(typed: string): Pick<PlannedRow, 'teamId' | 'teamName'> {
    const key = teamKeyOf(typed);
    const alike = teams.filter(({ name }) => teamKeyOf(name) === key);
    const team =
      typed === ''
        ? teams.find(({ id }) => id === defaultTeamId)
        : (alike.find(({ name }) => compact(name) === compact(typed)) ?? alike[0]);
    if (team || typed === '') return { teamId: team?.id ?? null, teamName: team?.name ?? null };
    if (!newTeams.has(key)) newTeams.set(key, typed);
    return { teamId: null, teamName: newTeams.get(key) ?? typed };
  }

  const taken = new Map<string, PlannedRow['status']>();
  const entry = (name: string, team: string | null): string => `${compact(name)}\n${team ?? ''}`;
  function take(name: string, team: string | null, status: PlannedRow['status']): void {
    for (const key of [entry(name, team), entry(name, null)]) if (!taken.has(key)) taken.set(key, status);
  }
  for (const person of people) take(person.displayName, person.teamId, 'exists');

  const rows = roster.map(({ line, name, team: typed }): PlannedRow => {
    const team = teamFor(typed);
    const status = taken.get(entry(name, team.teamId ?? team.teamName)) ?? 'new';
    take(name, team.teamId ?? team.teamName, 'repeat');
    return { line, name, ...team, status };
  });
  return { rows, newTeams: [...newTeams.values()] };
}

export function rosterIntents({ rows, newTeams }: RosterPlan, newId: () => string): Intent[] {
  const made = new Map<string | null, string>(newTeams.map((name) => [name, newId()]));
  return [
    ...[...made].map(([name, id]) => intent('teams', 'create', { id, name: name ?? '' })),
    ...rows
      .filter((row) => row.status === 'new')
      .map(({ name, teamId, teamName }) =>
        intent('staff_profiles', 'create', {
          id: newId(),
          displayName: name,
          teamId: teamId ?? made.get(teamName) ?? null,
        }),
      ),
  ];
}
