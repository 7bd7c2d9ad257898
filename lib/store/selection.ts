import { replaceEqualDeep } from '@tanstack/query-core';
import type { Rows } from '@sro/domain';
import type { Engine } from '@/lib/sync';
import type { Reading } from '@/lib/sync/watched-rows';

export type Selector<T> = (rows: Rows, now: number) => T;
export type Selection<T> = (engine: Engine, select: Selector<T>, tick: number) => T;

/** Remembers a selector's result, and runs it again only for a new tick or a change in what it read. */
export function createSelection<T>(): Selection<T> {
  let last: { engine: Engine; select: Selector<T>; tick: number; reading: Reading; value: T } | undefined;
  return (engine, select, tick) => {
    if (last?.engine !== engine || last.select !== select || last.tick !== tick || last.reading.isStale()) {
      const reading = engine.read();
      const value = replaceEqualDeep(last?.value, select(reading.rows, engine.now()));
      last = { engine, select, tick, reading, value };
    }
    return last.value;
  };
}
