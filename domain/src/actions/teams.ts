import type { Draft } from '../draft';
import { idField, MANAGERS, nameField } from '../fields';
import { needTeam, requireFreeName } from './checks';
import { defineAction } from './define';
import { needActiveMember } from './memberships';
import { requireRateChoice } from './rate-tables';

function requireFreeTeamName(draft: Draft, id: string, name: string): void {
  const others = draft.all('teams').filter((team) => !team.archived && team.id !== id);
  requireFreeName(
    others.map((team) => team.name),
    name,
  );
}

export const teams = {
  create: defineAction({
    roles: MANAGERS,
    fields: { name: nameField },
    run(draft, { id, name }, { actor }) {
      requireFreeTeamName(draft, id, name);
      const { storeId } = actor;
      draft.insert('teams', {
        id,
        storeId,
        name,
        leadMembershipId: null,
        rateTableId: null,
        archived: false,
      });
    },
  }),

  update: defineAction({
    roles: MANAGERS,
    fields: {
      name: nameField.optional(),
      leadMembershipId: idField.nullish(),
      rateTableId: idField.nullish(),
    },
    run(draft, { id, name, leadMembershipId, rateTableId }, { actor }) {
      requireRateChoice(draft, actor, needTeam(draft, id).rateTableId, rateTableId);
      if (name) requireFreeTeamName(draft, id, name);
      if (leadMembershipId) needActiveMember(draft, leadMembershipId);
      draft.update('teams', id, { name, leadMembershipId, rateTableId });
    },
  }),

  /** Its people are left without a team. */
  archive: defineAction({
    roles: MANAGERS,
    fields: {},
    run(draft, op) {
      draft.update('teams', op.id, { archived: true, leadMembershipId: null });
      for (const person of draft.by('staff_profiles', 'teamId', op.id)) {
        draft.update('staff_profiles', person.id, { teamId: null });
      }
    },
  }),
};
