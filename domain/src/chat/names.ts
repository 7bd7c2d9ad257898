import { compareNames } from '../names';
import { storeOf, type Rows } from '../rows';
import type { Membership } from '../tables';
import { seatsIn } from './chats';
import type { ChatRoom } from './tables';

export function memberName(rows: Rows, membershipId: string | null): string {
  return rows.get('memberships', membershipId)?.displayName ?? '';
}

/** A chat's members other than the reader, by name. */
export function othersIn(rows: Rows, roomId: string, readerId: string): Membership[] {
  return seatsIn(rows, roomId)
    .flatMap(({ membershipId }) =>
      membershipId === readerId ? [] : (rows.get('memberships', membershipId) ?? []),
    )
    .sort((a, b) => compareNames(a.displayName, b.displayName));
}

/** The store's name, the team's, or those of the other people in it. */
export function chatTitle(rows: Rows, room: ChatRoom, readerId: string): string {
  if (room.kind === 'store') return storeOf(rows).name;
  if (room.kind === 'team') return rows.get('teams', room.teamId)?.name ?? '';
  return othersIn(rows, room.id, readerId)
    .map((member) => member.displayName)
    .join(', ');
}
