import {
  billOf,
  businessDateOf,
  createDice,
  ROLES,
  RowSet,
  stateOf,
  storeOf,
  viewerOf,
  windowAt,
} from '@sro/domain';
import { randomIntent, World } from '@sro/domain/testing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cardOf } from '@/lib/board/cards';
import { overviewOf } from '@/lib/overview/overview';
import { closeDraft } from './close-draft';
import { dayTotal, GROUPINGS, settleDay, stayLines, staysOfLine } from './day';
import { axisTicks, monthBefore, monthOf, sumsOf, withLiveDays } from './period';

const TODAY = '2027-01-08';
const sum = (lines: { amount: number }[]) => lines.reduce((total, line) => total + line.amount, 0);

const STAY_ACTIONS = [
  'assign',
  'assign',
  'assign',
  'check_out',
  'move',
  'correct_room',
  'edit_times',
  'override',
  'void',
  'resume',
];

/** Five parties that stay all night, so that every stay is still on a card. */
function randomNight(seed: number): World {
  const [world, dice] = [new World(seed), createDice(seed + 1)];
  world.do('staff_profiles', 'clock_in', { id: world.member('staff').staffProfileId! });
  for (const team of [...world.teams, ...world.teams, null]) world.hire('Mina', team);
  for (const room of [1, 2, 3, 4, 5]) world.start(room, room % 2 ? world.members.sales : null);
  for (let step = 0; step < 50; step++) {
    world.at(dice.between(0, 8));
    const scene = { rows: world.rows, actor: world.member('owner'), now: world.now, dice };
    world.send(randomIntent(`assignments.${dice.pick(STAY_ACTIONS)}`, scene));
  }
  return world;
}

test('staff, team and room totals agree with each other and with the board, for every role', () => {
  const seen = { overrides: 0, voids: 0, running: 0 };
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const world = randomNight(seed);
      const { now } = world;
      expect(businessDateOf(now, storeOf(world.rows))).toBe(TODAY);
      for (const stay of world.rows.all('assignments')) {
        seen.overrides += Number(stay.overrideAmount !== null);
        seen.voids += Number(stay.voidReason !== null);
        seen.running += Number(stay.endAt === null);
      }

      for (const role of ROLES) {
        const rows = new RowSet();
        const viewer = viewerOf(world.rows, world.member(role));
        for (const { table, id, row } of stateOf(world.rows, windowAt(world.rows, now), viewer))
          rows.put(table, id, row);
        const totals = settleDay(rows, TODAY, now);
        const counted = rows.all('assignments').filter((stay) => stay.voidReason === null);

        expect(totals.total).toBe(
          sum(counted.map((stay) => ({ amount: stay.overrideAmount ?? billOf(stay, now).computed }))),
        );
        expect(dayTotal(rows, TODAY, now).total).toBe(totals.total);
        expect(overviewOf(rows, viewer.member, now, false).running).toBe(totals.total);
        for (const grouping of GROUPINGS) {
          expect(sum(totals[grouping])).toBe(totals.total);
          for (const line of totals[grouping]) {
            expect(sum(stayLines(rows, staysOfLine(rows, TODAY, grouping, line.id), now))).toBe(line.amount);
          }
        }
        for (const id of world.rooms) {
          expect(totals.byRoom.find((line) => line.id === id)?.amount ?? 0).toBe(
            cardOf(rows, id, now)?.total,
          );
        }
      }
    }),
    { seed: 5, numRuns: 25 },
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(10);
});

test('the draft names who blocks the close, which rooms it ends and who is still clocked in', () => {
  const world = new World();
  const [mina, sora] = [world.hire('Mina'), world.hire('Sora')];
  const stay = world.assign(mina, world.start(1));
  world.start(2);
  world.at(61).do('staff_profiles', 'clock_out', { id: sora });
  const draft = () => closeDraft(world.rows, TODAY, world.now);

  expect(draft()).toMatchObject({
    running: [{ name: 'Mina', room: '1', amount: 150_000 }],
    idleRooms: ['2'],
    clockedIn: ['Mina'],
  });
  world.do('assignments', 'check_out', { id: stay });
  expect(draft()).toMatchObject({ running: [], idleRooms: ['1', '2'] });
  expect(
    world.refusal('day_closes', 'confirm', {
      id: world.newId(),
      businessDate: TODAY,
      digest: draft().digest,
    }),
  ).toBeUndefined();
});

test('months follow the calendar', () => {
  expect(monthOf('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(monthBefore('2027-01-31')).toEqual({ from: '2026-12-01', to: '2026-12-31' });
});

test("a period takes the device's live figures over the server's, within its dates", () => {
  const day = (date: number, total: number, stays = 1) => ({
    businessDate: `2027-01-0${date}`,
    total,
    stays,
  });
  const days = withLiveDays(
    { from: '2027-01-01', to: '2027-01-03' },
    [day(1, 100), day(2, 0, 0), day(3, 10)],
    [day(3, 51), day(4, 999)],
  );
  expect(sumsOf(days)).toEqual({ total: 151, average: 76, worked: [day(1, 100), day(3, 51)] });
});

test("the chart's axis runs from 0 past the highest day in a few whole steps", () => {
  expect(axisTicks(1_100_000)).toEqual([0, 500_000, 1_000_000, 1_500_000]);
  fc.assert(
    fc.property(fc.nat(2_000_000_000), (highest) => {
      const ticks = axisTicks(highest);
      return ticks[0] === 0 && ticks.at(-1)! >= highest && ticks.length <= 5 && ticks.every(Number.isInteger);
    }),
    { seed: 5 },
  );
});
