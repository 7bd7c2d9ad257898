import {
  addDays,
  businessDateOf,
  businessDayStart,
  HOUR,
  intent,
  MINUTE,
  toInstant,
  type Delta,
  type Intent,
  createDice,
  type Dice,
} from '@sro/domain';
import { ok } from '../testing/client';
import type { SettableClock } from './clock';
import { playPastNight, playTonight, TONIGHT_MINUTES } from './night';
import { setUpStore, type SampleStore, type Size } from './set-up';
import { nth, WORDS, type Language, type Words } from './words';
import { zoneWhereItIsNight } from './zone';

export { SAMPLE_PASSWORD, type SampleStore } from './set-up';

export const SAMPLE_SIZES = {
  small: { rooms: 12, staff: 30, teams: 3 },
  normal: { rooms: 30, staff: 80, teams: 4 },
  large: { rooms: 300, staff: 800, teams: 8 },
} satisfies Record<string, Size>;

export interface SampleOptions {
  size?: keyof typeof SAMPLE_SIZES;
  /** How many closed days lie before tonight. */
  days?: number;
  /** The language of names and messages. */
  language?: Language;
  seed?: number;
  /** Added to every username, for a second sample store on one server. */
  usernameSuffix?: string;
  onDayClosed?: (closed: number, days: number) => void;
}

/** A running server that was started with `now: clock.now`. */
export interface SampleHost {
  url: string;
  setupCode: string;
  clock: SettableClock;
}

const DAY_START_HOUR = 6;
const OPENING_HOUR = 19;
const HALF_HOUR = 30 * MINUTE;
/** Tonight's taps reach the server in steps of this length, so that its audit log reads like a night. */
const STEP = 10 * MINUTE;

function queue(store: SampleStore, dice: Dice, words: Words, now: number): Intent[] {
  const nextSlot = Math.ceil(now / HALF_HOUR) * HALF_HOUR;
  return [null, null, 0, 1, 3].map((slot, index) =>
    intent('queue_entries', 'add', {
      id: dice.id(),
      at: toInstant(now - (25 - index * 5) * MINUTE),
      partyName: words.party(nth(words.families, index + 5)),
      headcount: dice.between(2, 7),
      handlerMembershipId: nth(store.handlerIds, index),
      reservedAt: slot === null ? null : toInstant(nextSlot + slot * HALF_HOUR),
    }),
  );
}

/** A few messages in the store's room. */
async function chat({ logins }: SampleStore, dice: Dice, words: Words, clock: SettableClock): Promise<void> {
  const speakers = [logins.manager, logins.sales, logins.team_lead, logins.staff, logins.owner];
  const { changes } = await ok(logins.owner.api.get<Delta>('/state'));
  for (const { id: roomId } of changes.filter(({ row }) => row && 'kind' in row && row.kind === 'store')) {
    for (const [index, body] of words.chat.entries()) {
      clock.advance(1);
      await nth(speakers, index).send(
        intent('messages', 'send', { id: dice.id(), roomId, kind: 'text', body }),
      );
    }
  }
}

/**
 * Makes the sample store through the API, as its people would have: closed days, then a night that is at
 * its height by the clock. The clock is wound back meanwhile, so nothing else should use the server.
 */
export function createSampleStore(host: SampleHost, options: SampleOptions = {}): Promise<SampleStore> {
  const { size = 'normal', days = 60, language = 'en', seed = 1, usernameSuffix = '' } = options;
  const { clock } = host;
  const [now, dice, words] = [clock.now(), createDice(seed), WORDS[language]];
  const calendar = { timezone: zoneWhereItIsNight(now), businessDayStartHour: DAY_START_HOUR };
  const dateOf = (daysAgo: number): string => addDays(businessDateOf(now, calendar), -daysAgo);

  async function closePastDay(store: SampleStore, businessDate: string): Promise<void> {
    const { manager } = store.logins;
    const opensAt = businessDayStart(businessDate, calendar) + (OPENING_HOUR - DAY_START_HOUR) * HOUR;
    const taps = playPastNight(store, dice, words, opensAt);
    clock.set(taps.at(-1)!.at + MINUTE);
    await manager.send(...taps.map(({ op }) => op));
    const { digest } = await ok(manager.api.get<{ digest: string }>(`/reports/days/${businessDate}`));
    await manager.send(intent('day_closes', 'confirm', { id: dice.id(), businessDate, digest }));
  }

  async function playUpToNow(store: SampleStore): Promise<void> {
    const { manager } = store.logins;
    const opensAt = now - TONIGHT_MINUTES * MINUTE;
    const taps = playTonight(store, dice, words, opensAt);
    for (let end = opensAt + STEP; end <= now; end += STEP) {
      if (end === now) await chat(store, dice, words, clock);
      clock.set(end);
      await manager.send(...taps.filter(({ at }) => at >= end - STEP && at < end).map(({ op }) => op));
    }
    await manager.send(...queue(store, dice, words, now));
  }

  return clock.excursion(async () => {
    clock.set(businessDayStart(dateOf(days), calendar));
    const store = await setUpStore({
      ...host,
      calendar,
      size: SAMPLE_SIZES[size],
      dice,
      words,
      usernameSuffix,
    });
    for (let closed = 0; closed < days; closed++) {
      await closePastDay(store, dateOf(days - closed));
      options.onDayClosed?.(closed + 1, days);
    }
    await playUpToNow(store);
    return store;
  });
}
