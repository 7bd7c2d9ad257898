import { expect, test } from 'vitest';
import { priceSteps } from './rate-example';

const usual = { blockMinutes: 30, pricePerBlock: 50_000, graceMinutes: 5, minimumBlocks: 1 };
const rows = (terms) =>
  priceSteps({ ...usual, ...terms }).map(({ from, to, amount }) => `${from}-${to} ${amount}`);

test('the example lists each step of the price', () => {
  expect(rows({})).toEqual(['0-5 0', '6-30 50000', '31-60 100000', '61-90 150000']);
  expect(rows({ minimumBlocks: 2 })).toEqual(['0-5 0', '6-60 100000', '61-90 150000', '91-120 200000']);
  expect(rows({ graceMinutes: 45 })).toEqual(['0-45 0', '46-60 100000', '61-90 150000', '91-120 200000']);
});
