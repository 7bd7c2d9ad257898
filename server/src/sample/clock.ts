/** A Friday in Seoul, eight hours before the business day turns. */
export const TONIGHT = '2026-03-13T22:00:00+09:00';

export interface SettableClock {
  now(): number;
  /** The time so many minutes ago, as the API writes it. */
  minutesAgo(minutes: number): string;
  set(time: string | number): void;
  advance(minutes: number): void;
  /** Runs work that sets the clock as it likes, and then goes on from where it would have been. */
  excursion<T>(work: () => Promise<T>): Promise<T>;
}

/** A clock for `startServer` that keeps running from wherever it is set. It starts at the real time. */
export function createClock(start?: string | number): SettableClock {
  let offset = 0;
  const now = (): number => Date.now() + offset;
  const set = (time: string | number): void => void (offset = new Date(time).getTime() - Date.now());
  if (start !== undefined) set(start);
  return {
    now,
    set,
    minutesAgo: (minutes) => new Date(now() - minutes * 60_000).toISOString(),
    advance: (minutes) => void (offset += minutes * 60_000),
    excursion(work) {
      const home = offset;
      return work().finally(() => (offset = home));
    },
  };
}
