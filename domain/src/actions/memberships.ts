import type { Draft } from '../draft';
import { MANAGERS, roleField, type Role } from '../fields';
import { derivedId } from '../ids';
import { refuse } from '../refusals';
import { storeOf } from '../rows';
import type { Membership } from '../tables';
import { addProfile, endShift } from './attendance';
import { defineAction } from './define';

export interface Account {
  userId: string;
  displayName: string;
}

export interface Invitation {
  role: Role;
  staffProfileId: string | null;
  teamId: string | null;
}

/** Whether the actor may give this role, take it away, or invite to it. */
export function mayGrant(actor: Membership, role: Role): boolean {
  return actor.role === 'owner' || (actor.role === 'manager' && role !== 'owner');
}

export function needActiveMember(draft: Draft, id: string): Membership {
  const member = draft.need('memberships', id);
  return member.active ? member : refuse('not_a_member', { name: member.displayName });
}

/** What goes with giving up a role: the store keeps an owner, and the member's teams lose their lead. */
function leaveRole(draft: Draft, actor: Membership, member: Membership, next: Role | null): void {
  if (!mayGrant(actor, member.role) || (next && !mayGrant(actor, next))) refuse('forbidden');
  if (next === member.role) return;
  const owners = draft.by('memberships', 'role', 'owner').filter((owner) => owner.active);
  if (member.role === 'owner' && owners.length === 1) refuse('last_owner');
  if (next === 'team_lead') return;
  for (const team of draft.by('teams', 'leadMembershipId', member.id)) {
    draft.update('teams', team.id, { leadMembershipId: null });
  }
}

/** Staff clock in and are paid through a profile, so that role always has one. */
function ensureProfile(draft: Draft, member: Membership, teamId: string | null): Membership {
  if (member.role !== 'staff' || member.staffProfileId) return member;
  const id = derivedId('profile', member.id);
  addProfile(draft, { id, displayName: member.displayName, teamId, userId: member.userId });
  return draft.update('memberships', member.id, { staffProfileId: id });
}

/** Redeems an invitation. A removed member gets their old membership back, and with it their history. */
export function joinStore(draft: Draft, account: Account, invitation: Invitation, newId: string): Membership {
  const { userId, displayName } = account;
  const [earlier] = draft.by('memberships', 'userId', userId);
  if (earlier?.active) refuse('already_member');
  const team = draft.get('teams', invitation.teamId);
  const teamId = team && !team.archived ? team.id : null;
  const staffProfileId = invitation.staffProfileId ?? earlier?.staffProfileId ?? null;

  if (staffProfileId) {
    const person = draft.need('staff_profiles', staffProfileId);
    if (person.userId !== null && person.userId !== userId) refuse('code_invalid');
    draft.update('staff_profiles', person.id, { userId, archived: false, teamId: teamId ?? undefined });
  }
  const fields = { displayName, role: invitation.role, staffProfileId, active: true };
  const member = earlier
    ? draft.update('memberships', earlier.id, fields)
    : draft.insert('memberships', { ...fields, id: newId, storeId: storeOf(draft).id, userId });
  if (teamId && member.role === 'team_lead') draft.update('teams', teamId, { leadMembershipId: member.id });
  return ensureProfile(draft, member, teamId);
}

export const memberships = {
  set_role: defineAction({
    roles: MANAGERS,
    online: true,
    fields: { role: roleField },
    run(draft, { id, role }, { actor }) {
      leaveRole(draft, actor, needActiveMember(draft, id), role);
      ensureProfile(draft, draft.update('memberships', id, { role }), null);
    },
  }),

  /** Access ends at once. Someone who is waiting is clocked out; a running stay goes on until checked out. */
  deactivate: defineAction({
    roles: MANAGERS,
    online: true,
    fields: {},
    run(draft, op, { actor, now }) {
      const member = needActiveMember(draft, op.id);
      leaveRole(draft, actor, member, null);
      draft.update('memberships', member.id, { active: false });
      const person = draft.get('staff_profiles', member.staffProfileId);
      if (person?.dutyState === 'waiting') endShift(draft, person, now);
    },
  }),
};
