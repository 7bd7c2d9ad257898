import { toMs } from '@sro/domain';
import type { Disk } from './disk';
import type { Timers } from './ports';

/** A frame that seems to be older than this was held up, or the device's clock has been moved on. */
const DOUBT_MS = 3000;

/** The server's time, as far as the device can know it. */
export interface Clock {
  now(): number;
  load(): Promise<void>;
  /** Learns from the server's time in an answer to a call made at `askedAt` by the device's clock. */
  measure(serverTime: string, askedAt: number): void;
  /** Learns from a frame. False if only a round trip can tell whether the offset still holds. */
  observe(serverTime: string): boolean;
}

// The server's time is old by the time that it is read, so a reading is a lower bound on the offset. Only a
// round trip gives an upper bound. The offset moves only when it breaks a bound, so a delay never shifts it.
export function createClock(timers: Timers, disk: Disk): Clock {
  let offset = 0;

  function set(value: number): void {
    offset = Math.round(value);
    disk.writeOffset(offset).catch(() => {});
  }

  return {
    now: () => timers.now() + offset,
    async load() {
      offset = await disk.readOffset();
    },
    measure(serverTime, askedAt) {
      const least = toMs(serverTime) - timers.now();
      if (offset < least || offset > toMs(serverTime) - askedAt) set(least);
    },
    observe(serverTime) {
      const least = toMs(serverTime) - timers.now();
      if (offset < least) set(least);
      return offset - least < DOUBT_MS;
    },
  };
}
