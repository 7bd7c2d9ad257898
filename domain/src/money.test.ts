import fc from 'fast-check';
import { expect, test } from 'vitest';
import { billOf, blockProgress, formatWon, priceFor, readTypedWon } from './money';
import { STANDARD_RATE, World } from './testing';

test.each([
  [0, 0],
  [5 * 60, 0],
  [5 * 60 + 59, 0],
  [6 * 60, 50_000],
  [30 * 60, 50_000],
  [31 * 60, 100_000],
  [60 * 60, 100_000],
  [61 * 60, 150_000],
])('field case 1: %i seconds cost %i, running and ended alike', (seconds, amount) => {
  const world = new World();
  const id = world.assign(world.hire('Mina'), world.start(3));
  world.now += seconds * 1000;
  expect(billOf(world.row('assignments', id), world.now).amount).toBe(amount);
  world.do('assignments', 'check_out', { id });
  expect(world.row('assignments', id).computedAmount).toBe(amount);
  expect(billOf(world.row('assignments', id), world.at(500).now).amount).toBe(amount);
});

test('the minimum applies only past the grace', () => {
  const terms = { ...STANDARD_RATE, minimumBlocks: 2 };
  expect([5, 6, 60, 61].map((minutes) => priceFor(minutes, terms))).toEqual([0, 100_000, 100_000, 150_000]);
});

test('the warning covers the last five minutes of a block', () => {
  const warned = Array.from({ length: 62 }, (_, minutes) => minutes).filter(
    (m) => blockProgress(m, STANDARD_RATE).warning,
  );
  expect(warned).toEqual([26, 27, 28, 29, 30, 56, 57, 58, 59, 60]);
});

test('the amount rises exactly when the progress says that it will', () => {
  const terms = fc.record({
    blockMinutes: fc.integer({ min: 1, max: 90 }),
    pricePerBlock: fc.integer({ min: 1, max: 100_000 }),
    graceMinutes: fc.nat(100),
    minimumBlocks: fc.integer({ min: 1, max: 4 }),
  });
  fc.assert(
    fc.property(terms, fc.nat(600), (rate, minutes) => {
      const { minutesLeft, fraction } = blockProgress(minutes, rate);
      expect(priceFor(minutes + minutesLeft - 1, rate)).toBe(priceFor(minutes, rate));
      expect(priceFor(minutes + minutesLeft, rate)).toBeGreaterThan(priceFor(minutes, rate));
      expect(fraction >= 0 && fraction <= 1).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  '120000',
  '120,000',
  '₩120000',
  '120000원',
  ' ￦ １２０，０００ ',
  '\\120,000',
  '12만',
  '12만 원',
  '120\u00a0000',
])('reads %j as 120,000 won', (text) => expect(readTypedWon(text)).toBe(120_000));

test.each(['', '-5', '1.5', '120.000', '12,00', '1e5', 'abc', '3000000000'])(
  'refuses the amount %j',
  (text) => expect(readTypedWon(text)).toBeNull(),
);

test('writes won with separators', () => {
  expect([0, 999, 1_250_000, -50_000].map(formatWon)).toEqual(['₩0', '₩999', '₩1,250,000', '−₩50,000']);
});
