import { isManager, type Role } from '@sro/domain';

export type BoardView = 'rooms' | 'attendance' | 'overview';

export function viewsFor(role: Role): BoardView[] {
  if (isManager(role)) return ['rooms', 'attendance', 'overview'];
  return role === 'team_lead' ? ['rooms', 'attendance'] : ['rooms'];
}
