import { expect, test } from 'vitest';
import { anchorFor, placeAt } from './places';
import { readReservation } from './reservation';

const seoul = { timezone: 'Asia/Seoul', businessDayStartHour: 6 };
const at = (wall: string) => new Date(`2027-01-${wall}+09:00`).toISOString();

test.each([
  ['08T23:40', '0020', null, '09T00:20'],
  ['08T23:40', '23:30', null, '08T23:30'],
  ['09T05:30', '20:00', null, '09T20:00'],
  ['08T12:00', '1:00', null, '09T01:00'],
  ['08T23:40', '01:00', '2027-01-15', '16T01:00'],
  ['08T23:40', '06:00', '2027-01-15', '15T06:00'],
  ['08T23:40', '05:59', '2027-01-15', '16T05:59'],
])('at %s, a reservation typed as %s for day %s is %s', (now, text, day, meant) => {
  expect(readReservation(text, day, seoul, Date.parse(at(now)))).toBe(at(meant));
});

test('text that is no time is no reservation', () => {
  expect(readReservation('soon', null, seoul, Date.parse(at('08T23:40')))).toBeNull();
});

test.each([
  ['c', 0, 'a'],
  ['a', 1, 'c'],
  ['a', 2, null],
  ['a', 9, null],
  ['b', 1, undefined],
  ['a', -1, undefined],
])('moving %s to place %i goes before %s', (id, place, anchor) => {
  expect(anchorFor(['a', 'b', 'c'], id, place)).toBe(anchor);
});

test('a drop lands on the row under it, or on the nearest end', () => {
  expect([-50, 0, 79, 80, 999].map((y) => placeAt([0, 80, 200], y))).toEqual([0, 0, 0, 1, 2]);
});
