import {
  compareNames,
  isManager,
  type Membership,
  type Rows,
  type StaffProfile,
  type Team,
} from '@sro/domain';

export interface DutyCounts {
  inRoom: number;
  waiting: number;
  off: number;
  onDuty: number;
  total: number;
}

export function dutyCounts(people: readonly Pick<StaffProfile, 'dutyState'>[]): DutyCounts {
  const count = (state: StaffProfile['dutyState']): number =>
    people.filter((person) => person.dutyState === state).length;
  const [inRoom, waiting, off] = [count('in_room'), count('waiting'), count('off')];
  return { inRoom, waiting, off, onDuty: inRoom + waiting, total: inRoom + waiting + off };
}

export interface Crew {
  /** Null for the people without a team. */
  team: Team | null;
  people: StaffProfile[];
}

type Member = Pick<Membership, 'id' | 'role'>;

/** Managers watch every team and the people without one; a lead watches the teams that they lead. */
export function watchesTeam(me: Member, team: Team | null | undefined): boolean {
  return isManager(me.role) || (me.role === 'team_lead' && team?.leadMembershipId === me.id);
}

/** The teams that this member watches, by name, then the people without a team if there are any. */
export function crewsOf(rows: Rows, me: Member): Crew[] {
  const teams = rows
    .all('teams')
    .filter((team) => !team.archived)
    .sort((a, b) => compareNames(a.name, b.name));
  const crews = new Map(teams.map((team): [string | null, Crew] => [team.id, { team, people: [] }]));
  const teamless: Crew = { team: null, people: [] };
  for (const person of rows.all('staff_profiles')) {
    // A profile that is held only for its name has no duty state.
    if (person.dutyState && !person.archived) (crews.get(person.teamId) ?? teamless).people.push(person);
  }
  return [...crews.values(), ...(teamless.people.length > 0 ? [teamless] : [])].filter(({ team }) =>
    watchesTeam(me, team),
  );
}

export interface TeamCounts extends DutyCounts {
  /** The id and the name are null for the people without a team. */
  teamId: string | null;
  name: string | null;
}

export function teamCounts(rows: Rows, me: Member): TeamCounts[] {
  return crewsOf(rows, me).map(({ team, people }) => ({
    teamId: team?.id ?? null,
    name: team?.name ?? null,
    ...dutyCounts(people),
  }));
}

export function totalCounts(teams: readonly DutyCounts[]): DutyCounts {
  const sum = (key: keyof DutyCounts): number => teams.reduce((total, team) => total + team[key], 0);
  return {
    inRoom: sum('inRoom'),
    waiting: sum('waiting'),
    off: sum('off'),
    onDuty: sum('onDuty'),
    total: sum('total'),
  };
}
