import type { Room } from '@sro/domain';
import type { Tone } from '@/lib/theme';

export const STATUS_TONES: Record<Room['status'], Tone> = {
  empty: 'green',
  occupied: 'crimson',
  cleaning: 'amber',
};
