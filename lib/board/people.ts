import { compareNames, type Membership, type Role, type Rows } from '@sro/domain';

/** A person's name, with the team added where somebody else has the same name. */
export function distinctName(rows: Rows, staffProfileId: string): string {
  const person = rows.get('staff_profiles', staffProfileId);
  if (!person) return '';
  const shared = rows
    .held('staff_profiles', 'displayName', person.displayName)
    .some((other) => other.id !== person.id && !other.archived);
  const team = shared ? rows.get('teams', person.teamId) : undefined;
  return team ? `${person.displayName} (${team.name})` : person.displayName;
}

export function namesOf(rows: Rows, staffProfileIds: readonly string[]): string {
  return staffProfileIds.map((id) => distinctName(rows, id)).join(', ');
}

const HANDLER_ROLES: readonly Role[] = ['sales', 'manager', 'owner'];

/** Who can be named as a guest handler, sales handlers first. `current` is offered whatever its role. */
export function handlersOf(rows: Rows, current?: string | null): Membership[] {
  return rows
    .all('memberships')
    .filter(({ id, active, role }) => id === current || (active && HANDLER_ROLES.includes(role)))
    .sort(
      (a, b) =>
        Number(b.role === 'sales') - Number(a.role === 'sales') || compareNames(a.displayName, b.displayName),
    );
}
