import { isManager, type Role } from '@sro/domain';
import type { SessionStatus } from '@/lib/session/session';

const MANAGER_TABS = ['board', 'queue', 'settlement', 'chat', 'more'] as const;

export const TABS_BY_ROLE = {
  owner: MANAGER_TABS,
  manager: MANAGER_TABS,
  team_lead: ['board', 'settlement', 'chat', 'more'],
  sales: MANAGER_TABS,
  staff: ['my-shift', 'my-settlement', 'chat', 'more'],
} as const satisfies Record<Role, readonly string[]>;

export type TabName = (typeof TABS_BY_ROLE)[Role][number];

type Audience = 'anyone' | 'visitor' | 'account' | 'member' | 'manager';

/** Who may open each screen of the root stack. One that is not listed is for the store's members. */
export const AUDIENCES: Record<string, Audience> = {
  index: 'anyone',
  'create-store': 'anyone',
  '+not-found': 'anyone',
  'sign-in': 'visitor',
  'sign-up': 'visitor',
  'reset-password': 'visitor',
  'join-store': 'account',
  '(tabs)': 'member',
  'audit-log': 'manager',
  'reported-messages': 'manager',
  'settings/index': 'manager',
  'settings/rooms': 'manager',
  'settings/teams': 'manager',
  'settings/rates': 'manager',
  'settings/members': 'manager',
  'settings/setup': 'manager',
};

export interface Standing {
  status: SessionStatus;
  /** Known once the store is ready. */
  role: Role | undefined;
}

/** `wait` keeps the address while the store opens, so that a link or a reload lands where it pointed. */
export function admission(route: string, { status, role }: Standing): 'open' | 'wait' | 'closed' {
  const audience = AUDIENCES[route] ?? 'member';
  if (audience === 'anyone') return 'open';
  if (audience === 'visitor') return status === 'signed_out' ? 'open' : 'closed';
  if (status === 'signed_out') return 'closed';
  if (audience === 'account') return 'open';
  if (status === 'no_store') return 'closed';
  if (!role) return 'wait';
  return audience === 'member' || isManager(role) ? 'open' : 'closed';
}
