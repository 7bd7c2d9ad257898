import { MINUTE, type Rows } from '@sro/domain';
import { useCallback, useDeferredValue } from 'react';
import { useLive, useRows } from '@/lib/store';

/**
 * For what reads everybody's rows. The selector runs once a minute and on a change, not on every tick, and
 * its result is drawn between frames.
 */
export function useCalm<T>(select: (rows: Rows, minute: number) => T): T {
  const minute = useLive((_rows, now) => now - (now % MINUTE));
  return useDeferredValue(useRows(useCallback((rows) => select(rows, minute), [select, minute])));
}
