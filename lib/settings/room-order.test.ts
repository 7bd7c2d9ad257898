import fc from 'fast-check';
import { expect, test } from 'vitest';
import { placeRoom } from './room-order';

test('a room lands where it was put and the others keep their order, ties included', () => {
  const orders = fc.array(fc.integer({ min: 0, max: 12 }), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(orders, fc.nat(), fc.nat(), (numbers, pick, place) => {
      const rooms = numbers
        .sort((a, b) => a - b)
        .map((sortOrder, index) => ({ id: String(index), sortOrder }));
      const { id } = rooms[pick % rooms.length];
      const index = place % rooms.length;
      const changes = placeRoom(rooms, id, index);
      const result = rooms
        .map((room) => changes.find((change) => change.id === room.id) ?? room)
        .sort((a, b) => a.sortOrder - b.sortOrder);
      const others = rooms.map((room) => room.id).filter((other) => other !== id);
      expect(result.map((room) => room.id)).toEqual(others.toSpliced(index, 0, id));
    }),
    { seed: 1, numRuns: 500 },
  );
});
