import { MINUTE, type Rows } from '@sro/domain';
import { useCallback } from 'react';
import { useLateRows, useLive } from '@/lib/store';

/**
 * For what reads everybody's rows. The selector runs once a minute and on a change, not on every tick, and
 * its result is drawn between frames.
 */
export function useCalm<T>(select: (rows: Rows, minute: number) => T): T {
  const minute = useLive((_rows, now) => now - (now % MINUTE));
  return useLateRows(useCallback((rows) => select(rows, minute), [select, minute]));
}
