import { useDeferredValue, useMemo, useState, useSyncExternalStore } from 'react';
import type { Rows } from '@sro/domain';
import { afterFrame, type Subscribe } from '@/lib/after-frame';
import { createSelection, type Selector } from './selection';
import { ticker } from './ticker';
import { useEngine } from './use-store';

function useSelection<T>(select: Selector<T>, isLive: boolean, isLate: boolean): T {
  const engine = useEngine();
  const [selection] = useState(createSelection<T>);
  const subscribe = useMemo((): Subscribe => {
    const toRows = isLate ? afterFrame(engine.subscribe) : engine.subscribe;
    if (!isLive) return toRows;
    return (listener) => {
      const stops = [toRows(listener), afterFrame(ticker.subscribe)(listener)];
      return () => stops.forEach((stop) => stop());
    };
  }, [engine, isLive, isLate]);
  return useSyncExternalStore(subscribe, () => selection(engine, select, isLive ? ticker.count() : 0));
}

/** Plain data read from the rows. The component draws again only when that data differs. */
export function useRows<T>(select: (rows: Rows) => T): T {
  return useSelection(select, false, false);
}

/** `useRows` for what also follows the server's time. Return minutes and amounts, never `now` itself. */
export function useLive<T>(select: Selector<T>): T {
  return useSelection(select, true, false);
}

/** `useRows` for what may follow a tap by a frame or two. It is read and drawn between frames. */
export function useLateRows<T>(select: (rows: Rows) => T): T {
  return useDeferredValue(useSelection(select, false, true));
}

/** `useLive`, as late as `useLateRows`. */
export function useLateLive<T>(select: Selector<T>): T {
  return useDeferredValue(useSelection(select, true, true));
}
