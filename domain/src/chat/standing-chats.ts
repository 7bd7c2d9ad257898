import type { Draft, RowChange } from '../draft';
import { isManager } from '../fields';
import { storeOf } from '../rows';
import type { Field, TableName } from '../tables';
import { addChat, setMembers, storeChatId, teamChatId } from './chats';

const DECIDING: { [T in TableName]?: Field<T>[] } = {
  memberships: ['active', 'role', 'staffProfileId'],
  teams: ['leadMembershipId'],
  staff_profiles: ['teamId'],
};

function decidesMembers({ table, before, after }: RowChange): boolean {
  const fields: string[] = DECIDING[table] ?? [];
  return fields.some((field) => Reflect.get(before ?? {}, field) !== Reflect.get(after ?? {}, field));
}

/** The store's chat holds every member. A team's holds its people, its lead, and the owners and managers. */
export function keepStandingChats(draft: Draft): void {
  if (!draft.changes().some(decidesMembers)) return;
  const members = draft.all('memberships').filter((member) => member.active);

  function keep(id: string, teamId: string | null, people: typeof members): void {
    if (!draft.peek('chat_rooms', id)) addChat(draft, id, teamId ? 'team' : 'store', teamId);
    setMembers(
      draft,
      id,
      people.map((member) => member.id),
    );
  }

  keep(storeChatId(storeOf(draft).id), null, members);
  for (const team of draft.all('teams')) {
    const people = members.filter(
      (member) =>
        isManager(member.role) ||
        member.id === team.leadMembershipId ||
        draft.get('staff_profiles', member.staffProfileId)?.teamId === team.id,
    );
    keep(teamChatId(team.id), team.id, people);
  }
}
