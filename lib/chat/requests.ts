import { answersFor, requestRecipients, type Membership, type QuickRequest, type Rows } from '@sro/domain';

export const byAge = (a: QuickRequest, b: QuickRequest): number =>
  Date.parse(a.createdAt) - Date.parse(b.createdAt);

/** The open requests that this member may mark as done, oldest first. */
export function openRequests(rows: Rows, me: Membership): QuickRequest[] {
  return rows
    .held('quick_requests', 'status', 'open')
    .filter((request) => answersFor(rows, me, request.teamId))
    .sort(byAge);
}

/** How many of them wait for this member in particular, and not for a lead under them. */
export function requestsAwaiting(rows: Rows, me: Membership): number {
  return openRequests(rows, me).filter(({ senderId, teamId }) =>
    requestRecipients(rows, senderId, teamId).some(({ id }) => id === me.id),
  ).length;
}
