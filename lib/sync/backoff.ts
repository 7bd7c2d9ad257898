const FIRST_MS = 500;

/** The wait after so many failures in a row: it doubles up to `maxMs`, less up to a half at random. */
export function backoff(failures: number, maxMs: number, random: number): number {
  return Math.round(Math.min(maxMs, FIRST_MS * 2 ** failures) * (1 - random / 2));
}
