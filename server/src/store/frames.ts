import type { Instant } from '@sro/domain';
import { createCutter, deltaMembers } from './deltas';
import type { Commit } from './journal';
import { createDeltaPacker } from './packing';
import type { Reader } from './snapshot';

/** One commit's delta frame for each reader, or undefined where it holds nothing of theirs. */
export interface Frames {
  text(reader: Reader, since: Instant | null): string | undefined;
  packed(reader: Reader): Uint8Array | undefined;
}

export function createFrames(commit: Commit, clock: Instant, now: Instant): Frames {
  const cut = createCutter(commit, clock);
  const packDelta = createDeltaPacker(clock, now);
  // A commit that changes who sees what replaces the readers, so a frame made before it is never found again.
  const made = new Map<Reader, Uint8Array | undefined>();
  return {
    text({ viewer, scope }, since) {
      const lists = cut(viewer);
      return lists && `{"type":"delta",${deltaMembers(since, clock, scope, now, lists)}}`;
    },
    packed(reader) {
      if (!made.has(reader)) {
        const lists = cut(reader.viewer);
        made.set(reader, lists && packDelta(lists));
      }
      return made.get(reader);
    },
  };
}
