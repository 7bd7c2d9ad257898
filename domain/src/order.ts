import type { Instant } from './fields';
import { compareNames } from './names';
import type { QueueEntry, Room, StaffProfile } from './tables';
import { HOUR, toMs } from './time';

const LONGEST_SHIFT = 16 * HOUR;

function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

/** A shift open this long is probably a forgotten clock-out. */
export function isOverlong(clockedInAt: Instant | null, now: number): boolean {
  return clockedInAt !== null && now - toMs(clockedInAt) > LONGEST_SHIFT;
}

/** Those who are waiting, longest wait first and probably forgotten clock-outs last. */
export function waitingOrder(people: readonly StaffProfile[], now: number): StaffProfile[] {
  const waiting = people.filter((person) => person.dutyState === 'waiting');
  const overlong = new Set(waiting.filter((person) => isOverlong(person.clockedInAt, now)));
  return waiting.sort(
    (a, b) =>
      Number(overlong.has(a)) - Number(overlong.has(b)) ||
      compareText(a.waitingSince ?? '', b.waitingSince ?? '') ||
      compareNames(a.displayName, b.displayName) ||
      compareText(a.id, b.id),
  );
}

/** The rooms in use, in board order. */
export function roomOrder(rooms: readonly Room[]): Room[] {
  return rooms
    .filter((room) => !room.archived)
    .sort((a, b) => a.sortOrder - b.sortOrder || compareNames(a.label, b.label));
}

/** The waiting parties, first in line first. */
export function queueOrder(entries: readonly QueueEntry[]): QueueEntry[] {
  return entries
    .filter((entry) => entry.status === 'waiting')
    .sort((a, b) => a.position - b.position || compareText(a.createdAt + a.id, b.createdAt + b.id));
}
