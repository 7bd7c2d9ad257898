import type { IconName } from '@/components/ui';
import type { TabName } from '@/lib/account/access';

export const TABS = [
  { name: 'board', label: 'board', icon: 'grid' },
  { name: 'queue', label: 'queue', icon: 'list' },
  { name: 'settlement', label: 'settlement', icon: 'bar-chart-2' },
  { name: 'my-shift', label: 'myShift', icon: 'clock' },
  { name: 'my-settlement', label: 'mySettlement', icon: 'bar-chart-2' },
  { name: 'chat', label: 'chat', icon: 'message-circle' },
  { name: 'more', label: 'more', icon: 'menu' },
] as const satisfies readonly { name: TabName; label: string; icon: IconName }[];
