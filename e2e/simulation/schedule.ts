import { createDice, MINUTE, PING_MS, settle, toInstant, type Change, type Delta } from '@sro/domain';
import type { Database } from '../../server/src/database';
import { check, DAY_TOTALS, DOUBLE_BOOKED } from './checks';
import { Device } from './device';
import type { World } from './network';
import { DAY_TURNS, Timeline } from './timeline';
import { Venue } from './venue';

const LONGEST_PAUSE_MS = 8000;

/** Every tenth schedule is a long one. */
const tapsOf = (seed: number): number => (seed % 10 === 0 ? 120 : 40);

/** What a schedule did. `won` is the pay that it came to. */
export type Tally = Record<'ops' | 'refusals' | 'kills' | 'restarts' | 'won', number>;

const byKey = (changes: Iterable<Change>): object =>
  Object.fromEntries([...changes].map(({ table, id, row }) => [`${table}/${id}`, row]));

async function checkDevice(
  { venue, outcomes }: World,
  { engine, cache, member, promised }: Device,
): Promise<void> {
  // A removed member's queue is parked, not sent.
  if (!(await venue.stores.read(venue.storeId, ({ rows }) => rows.get('memberships', member.id)?.active)))
    return;
  check('ops still queued', engine.status().pending, 0);
  const held = new Map(engine.records().map(({ clientId, state }) => [clientId, state]));
  for (const [clientId, action] of promised) {
    check(`an op that never reached the server (${action})`, outcomes.has(clientId), true);
    check(
      `the device's record of an op (${action})`,
      held.get(clientId),
      outcomes.get(clientId)?.ok ? 'accepted' : 'refused',
    );
  }
  const fresh = JSON.parse(await venue.stores.delta(member, {})) as Delta;
  const confirmed = cache.getQueryData<{ rows: Map<string, Change> }>(['confirmed-rows']);
  check('stored rows against a fresh state', byKey(confirmed?.rows.values() ?? []), byKey(fresh.changes));
  const shown = fresh.changes.map((change) => ({
    ...change,
    row: engine.rows().get(change.table, change.id) ?? null,
  }));
  check('shown rows against a fresh state', byKey(shown), byKey(fresh.changes));
}

async function checkMoney({ venue, time }: World, { pool }: Database): Promise<number> {
  check('someone in two rooms at once', (await pool.query(DOUBLE_BOOKED, [venue.storeId])).rows, []);
  const days = await pool.query<{ date: string; total: number }>(DAY_TOTALS, [
    venue.storeId,
    toInstant(time.now),
  ]);
  for (const day of days.rows) {
    const { total } = await venue.stores.read(venue.storeId, ({ rows }) =>
      settle(rows, rows.by('assignments', 'businessDate', day.date), time.now),
    );
    check("a day's pay", day, { date: day.date, total, wrong: 0 });
  }
  return days.rows.reduce((sum, day) => sum + day.total, 0);
}

/** Some bad minutes for seven devices, then a calm network, and then every promise is checked. */
export async function runSchedule(database: Database, seed: number): Promise<Tally> {
  const dice = createDice(seed * 7919);
  const taps = tapsOf(seed);
  // The business day turns about midway.
  const time = new Timeline(DAY_TURNS - (taps * LONGEST_PAUSE_MS) / 4);
  const venue = new Venue(database, time, dice);
  const world: World = { time, dice, venue, calm: false, outcomes: new Map() };
  await venue.open();
  const devices = venue.members.map((member) => new Device(world, member));
  for (const device of devices) device.launch();

  async function tick(): Promise<void> {
    time.after(PING_MS, tick);
    await venue.stores.tick();
    await venue.settle();
  }
  await tick();

  let [kills, restarts] = [0, 0];
  for (let tap = 0; tap < taps; tap++) {
    const device = dice.pick(dice.chance(0.6) ? devices.slice(0, 3) : devices);
    device.tap();
    // A kill often comes while the tap is still being stored or sent.
    await time.pass(dice.between(0, 150));
    if (dice.chance(0.08)) {
      kills++;
      device.launch();
    }
    if (dice.chance(device.up ? 0.05 : 0.25)) device.up = !device.up;
    if (dice.chance(0.02)) {
      restarts++;
      await venue.restart();
    }
    await time.pass(dice.between(0, LONGEST_PAUSE_MS));
  }

  world.calm = true;
  await time.pass(2.5 * MINUTE);
  for (const device of devices) await checkDevice(world, device);
  const won = await checkMoney(world, database);
  await venue.stores.close();
  const refusals = [...world.outcomes.values()].filter(({ ok }) => !ok).length;
  return { ops: world.outcomes.size, refusals, kills, restarts, won };
}
