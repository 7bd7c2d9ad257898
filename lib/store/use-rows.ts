import { useCallback, useState, useSyncExternalStore } from 'react';
import type { Rows } from '@sro/domain';
import { createSelection, type Selector } from './selection';
import { ticker } from './ticker';
import { useEngine } from './use-store';

/** Plain data read from the rows. The component draws again only when that data differs. */
export function useRows<T>(select: (rows: Rows) => T): T {
  const engine = useEngine();
  const [selection] = useState(createSelection<T>);
  return useSyncExternalStore(engine.subscribe, () => selection(engine, select, 0));
}

/** `useRows` for what also follows the server's time. Return minutes and amounts, never `now` itself. */
export function useLive<T>(select: Selector<T>): T {
  const engine = useEngine();
  const [selection] = useState(createSelection<T>);
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = [engine.subscribe(listener), ticker.subscribe(listener)];
      return () => stops.forEach((stop) => stop());
    },
    [engine],
  );
  return useSyncExternalStore(subscribe, () => selection(engine, select, ticker.count()));
}
