import { World } from '@sro/domain/testing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { editsOf, inputOf, partySchema } from './party-form';
import { anchorFor, placeAt } from './places';
import { queueView } from './queue-view';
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

function lineOf(...names: string[]) {
  const world = new World();
  const ids = names.map((partyName) =>
    world.do('queue_entries', 'add', { id: world.newId(), partyName, headcount: 2 }),
  );
  return {
    world,
    ids,
    order: () =>
      queueView(world.rows)
        .waiting.map(({ entry }) => entry.partyName)
        .join(''),
  };
}

test('two devices that reorder the same line, unaware of each other, lose nobody', () => {
  const move = fc.tuple(fc.nat(4), fc.nat(4));
  fc.assert(
    fc.property(fc.array(move, { minLength: 2, maxLength: 6 }), fc.nat(4), (moves, cancelled) => {
      const { world, ids, order } = lineOf(...'ABCDE');
      world.do('queue_entries', 'cancel', { id: ids[cancelled]! });
      world.do('queue_entries', 'add', { id: world.newId(), partyName: 'F', headcount: 2 });
      for (const [from, to] of moves) {
        const beforeId = anchorFor(ids, ids[from]!, to);
        if (beforeId !== undefined) world.refusal('queue_entries', 'reorder', { id: ids[from]!, beforeId });
      }
      expect([...order()].sort()).toEqual([...'ABCDEF'].filter((_, index) => index !== cancelled));
    }),
    { seed: 5, numRuns: 50 },
  );
});

test("an edit sends only what was changed, so another device's edit stands", () => {
  const { world, ids, order } = lineOf(...'ABC');
  const shown = world.row('queue_entries', ids[2]!);
  world.do('queue_entries', 'update', { id: shown.id, headcount: 9 });
  const typed = { ...inputOf(shown, 3, seoul), partyName: ' Z ', time: '0020', place: 1 };
  const values = partySchema(seoul, () => world.now, null).parse(typed);
  for (const op of editsOf(shown, 3, values, ids)) world.send(op);

  expect(order()).toBe('ZAB');
  expect(world.row('queue_entries', shown.id)).toMatchObject({ headcount: 9, reservedAt: at('09T00:20') });
});
