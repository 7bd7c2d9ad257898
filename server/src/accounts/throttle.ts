import { LRUCache } from 'lru-cache';
import { setTimeout as delay } from 'node:timers/promises';
import { HttpError, tooManyRequests } from '../http/errors';

const FREE_FAILURES = 5;
const FIRST_DELAY_MS = 250;
const LONGEST_DELAY_MS = 2000;
const LONGEST_QUEUE_MS = 10_000;
const FORGET_AFTER_MS = 15 * 60_000;

/** Runs one try at an account's secret, from an address. A refusal that it throws counts as a failure. */
export type Throttle = <T>(account: string, address: string, attempt: () => Promise<T>) => Promise<T>;

/**
 * Slows guessing without a lockout: after a few failures each try at the account waits a moment, and the
 * right secret still works. Tries from one address take turns, so that sending many at once gains nothing.
 */
export function createThrottle(now: () => number, sleep: (ms: number) => Promise<unknown> = delay): Throttle {
  const failures = new LRUCache<string, number>({ max: 10_000, ttl: FORGET_AFTER_MS });
  const queues = new Map<string, Promise<unknown>>();

  async function run<T>(account: string, arrived: number, attempt: () => Promise<T>): Promise<T> {
    const excess = (failures.get(account) ?? 0) - FREE_FAILURES;
    if (excess >= 0) {
      if (now() - arrived > LONGEST_QUEUE_MS) throw tooManyRequests(LONGEST_DELAY_MS);
      await sleep(Math.min(FIRST_DELAY_MS * 2 ** excess, LONGEST_DELAY_MS));
    }
    try {
      const result = await attempt();
      failures.delete(account);
      return result;
    } catch (error) {
      if (error instanceof HttpError) failures.set(account, (failures.get(account) ?? 0) + 1);
      throw error;
    }
  }

  return (account, address, attempt) => {
    const queue = `${address} ${account}`;
    const arrived = now();
    const result = (queues.get(queue) ?? Promise.resolve()).then(() => run(account, arrived, attempt));
    const done: Promise<unknown> = result
      .catch(() => {})
      .then(() => queues.get(queue) === done && queues.delete(queue));
    queues.set(queue, done);
    return result;
  };
}
