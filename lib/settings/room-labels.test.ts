import { expect, test } from 'vitest';
import { readRoomLabels } from './room-labels';

test.each([
  ['1-3', ['1', '2', '3']],
  ['1~3, VIP', ['1', '2', '3', 'VIP']],
  [' 9 – 11 ,', ['9', '10', '11']],
  ['１～３，ＶＩＰ', ['1', '2', '3', 'VIP']],
  ['08-10', ['08', '09', '10']],
  ['A1-a3', ['A1', 'A2', 'A3']],
  ['VIP 1 - 2', ['VIP 1', 'VIP 2']],
  ['B-1~B-2', ['B-1', 'B-2']],
  ['1번~2번, 특실', ['1번', '2번', '특실']],
  ['101-102호', ['101호', '102호']],
  ['1 2 5-6', ['1', '2', '5', '6']],
  ['1\t2\r\nRose Room', ['1', '2', 'Rose Room']],
  ['B-1, 2F-3', ['B-1', '2F-3']],
  ['1-2, 2, vip, VIP', ['1', '2', 'vip']],
])('%j names %j', (text, labels) => {
  expect(readRoomLabels(text, [])).toEqual({ ok: true, labels, existing: [] });
});

test('rooms that exist are set apart', () => {
  expect(readRoomLabels('1-3, vip', ['2', 'VIP'])).toEqual({
    ok: true,
    labels: ['1', '3'],
    existing: ['2', 'vip'],
  });
});

test.each([
  [' , ', 'empty'],
  ['30-1', 'backwards'],
  ['1-999999999', 'tooMany'],
  ['1-150, 201-350', 'tooMany'],
  ['x'.repeat(21), 'badLabel'],
  ['a\0b', 'badLabel'],
])('%j is refused as %s', (text, problem) => {
  expect(readRoomLabels(text, [])).toMatchObject({ ok: false, problem });
});
