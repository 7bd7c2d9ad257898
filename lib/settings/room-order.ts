import type { Room } from '@sro/domain';

type Placed = Pick<Room, 'id' | 'sortOrder'>;

/** The gap left between rooms, so that moving one rarely renumbers the others. */
export const ORDER_STEP = 100;

/** The new sort orders that put a room at `index` of the ordered rooms. */
export function placeRoom(ordered: readonly Placed[], id: string, index: number): Placed[] {
  const moved = ordered.find((room) => room.id === id);
  if (!moved || ordered[index] === moved) return [];
  const others = ordered.filter((room) => room !== moved);
  const before = others[index - 1]?.sortOrder;
  const after = others[index]?.sortOrder;
  if (before === undefined) return [{ id, sortOrder: (after ?? 0) - ORDER_STEP }];
  if (after === undefined) return [{ id, sortOrder: before + ORDER_STEP }];
  if (after - before > 1) return [{ id, sortOrder: Math.floor((before + after) / 2) }];
  return [...others.slice(0, index), moved, ...others.slice(index)].flatMap((room, place) => {
    const sortOrder = (place + 1) * ORDER_STEP;
    return sortOrder === room.sortOrder ? [] : [{ id: room.id, sortOrder }];
  });
}
