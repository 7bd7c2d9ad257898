import type { Role } from '@sro/domain';

export type BoardView = 'rooms' | 'attendance' | 'overview';

export function viewsFor(role: Role): BoardView[] {
  return role === 'sales' ? ['rooms', 'overview'] : ['rooms', 'attendance', 'overview'];
}

/** Whose stays the board's running amount adds up, as the key of its label. */
export function runningLabelFor(role: Role): 'team_lead' | 'sales' | 'running' {
  return role === 'team_lead' || role === 'sales' ? role : 'running';
}
