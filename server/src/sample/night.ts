import { intent, MINUTE, toInstant, type Intent, type Dice } from '@sro/domain';
import type { Words } from './words';

/** The ids that a night is played with. The first person is the one with the staff login. */
export interface Cast {
  roomIds: string[];
  staffIds: string[];
  handlerIds: string[];
}

export interface Tap {
  at: number;
  op: Intent;
}

interface Stay {
  id: string;
  staffProfileId: string;
}

interface Party {
  id: string;
  leavesAt: number;
  /** How many more staff it asks for. */
  wants: number;
  stays: Stay[];
}

interface Room {
  id: string;
  party?: Party;
  /** Set while the room is being cleaned. */
  readyAt?: number;
}

const ARRIVAL_MINUTES = 90;
const FULL_NIGHT_MINUTES = 480;
const LAST_ENTRY_MINUTE = 330;
/** How far into tonight the sample store is. */
export const TONIGHT_MINUTES = 210;

/** A store's floor, which turns what happens on it into a manager's taps. */
function openFloor(cast: Cast, dice: Dice, words: Words, opensAt: number) {
  const taps: Tap[] = [];
  const rooms: Room[] = cast.roomIds.map((id) => ({ id }));
  const waiting: string[] = [];
  const shifts = cast.staffIds
    .filter((_, index) => index === 0 || dice.chance(0.88))
    .map((id) => ({ id, startsAt: dice.between(0, ARRIVAL_MINUTES) }));
  const parties = (): Party[] => rooms.flatMap((room) => room.party ?? []);
  let minute = 0;

  function tap(op: Intent): void {
    const at = opensAt + minute * MINUTE + dice.between(0, 50_000);
    taps.push({ at: Math.max(at, (taps.at(-1)?.at ?? 0) + 1), op });
  }

  function start(room: Room): void {
    const headcount = dice.between(2, 6);
    const id = dice.id();
    room.party = { id, leavesAt: minute + dice.between(70, 150), wants: Math.ceil(headcount / 2), stays: [] };
    const handlerMembershipId = dice.pick(cast.handlerIds);
    tap(intent('room_sessions', 'start', { id, roomId: room.id, handlerMembershipId, headcount }));
  }

  function assign(party: Party, staffProfileId: string): Stay {
    const stay = { id: dice.id(), staffProfileId };
    waiting.splice(waiting.indexOf(staffProfileId), 1);
    party.stays.push(stay);
    party.wants--;
    tap(intent('assignments', 'assign', { ...stay, sessionId: party.id }));
    return stay;
  }

  function takeOut(party: Party, stay: Stay): void {
    party.stays.splice(party.stays.indexOf(stay), 1);
    party.wants++;
  }

  function release(party: Party, stay: Stay, op: Intent): void {
    takeOut(party, stay);
    waiting.push(stay.staffProfileId);
    tap(op);
  }

  function move(party: Party, stay: Stay): void {
    const target = parties().find((other) => other !== party && other.wants > 0);
    if (!target) return;
    const newId = dice.id();
    takeOut(party, stay);
    target.stays.push({ ...stay, id: newId });
    target.wants--;
    tap(intent('assignments', 'move', { id: stay.id, newId, sessionId: target.id }));
  }

  function override({ id }: Stay): void {
    const amount = dice.between(8, 15) * 10_000;
    tap(intent('assignments', 'override', { id, amount, reason: dice.pick(words.overrideReasons) }));
  }

  function makeVoid(party: Party, stay: Stay): void {
    release(
      party,
      stay,
      intent('assignments', 'void', { id: stay.id, reason: dice.pick(words.voidReasons) }),
    );
  }

  function checkOut(room: Room): void {
    if (!room.party) return;
    tap(intent('room_sessions', 'check_out', { id: room.party.id }));
    waiting.push(...room.party.stays.map((stay) => stay.staffProfileId));
    room.party = undefined;
    room.readyAt = minute + dice.between(5, 15);
  }

  function tend(party: Party): void {
    const someStillWait = waiting.length > cast.staffIds.length * 0.18;
    if (party.wants > 0 && someStillWait && dice.chance(0.4)) return void assign(party, waiting[0]!);
    if (party.stays.length === 0) return;
    const stay = dice.pick(party.stays);
    if (dice.chance(0.002)) release(party, stay, intent('assignments', 'check_out', { id: stay.id }));
    else if (dice.chance(0.002)) move(party, stay);
    else if (dice.chance(0.0005)) override(stay);
    else if (dice.chance(0.0002)) makeVoid(party, stay);
  }

  /** Plays on until a minute of the night, filling at most the share `busy` of the rooms. */
  function playUntil(end: number, busy: number): void {
    for (; minute < end; minute++) {
      for (const { id } of shifts.filter(({ startsAt }) => startsAt === minute)) {
        waiting.push(id);
        tap(intent('staff_profiles', 'clock_in', { id, shiftId: dice.id() }));
      }
      for (const room of rooms) {
        if (room.party) {
          if (minute < room.party.leavesAt) tend(room.party);
          else checkOut(room);
        } else if (room.readyAt !== undefined) {
          if (minute < room.readyAt) continue;
          room.readyAt = undefined;
          tap(intent('rooms', 'ready', { id: room.id }));
        } else if (minute > 20 && minute < LAST_ENTRY_MINUTE && dice.chance(minute < 100 ? 0.015 : 0.08)) {
          if (parties().length < rooms.length * busy) start(room);
        }
      }
    }
  }

  return { taps, rooms, waiting, parties, tap, assign, override, makeVoid, checkOut, playUntil };
}

function stamped(taps: Tap[]): Tap[] {
  return taps.map(({ at, op }) => ({
    at,
    op: { ...op, payload: { ...op.payload, at: toInstant(at) } } as Intent,
  }));
}

/** A whole night, which ends with every room ready and everybody clocked out. */
export function playPastNight(cast: Cast, dice: Dice, words: Words, opensAt: number): Tap[] {
  const floor = openFloor(cast, dice, words, opensAt);
  const isWeekend = [5, 6].includes(new Date(opensAt).getUTCDay());
  floor.playUntil(FULL_NIGHT_MINUTES + 15, dice.between(30, 50) / 100 + (isWeekend ? 0.25 : 0));
  for (const id of floor.waiting) floor.tap(intent('staff_profiles', 'clock_out', { id }));
  return stamped(floor.taps);
}

/** A night at its height, with at least one of everything that the board can show. */
export function playTonight(cast: Cast, dice: Dice, words: Words, opensAt: number): Tap[] {
  const floor = openFloor(cast, dice, words, opensAt);
  floor.playUntil(TONIGHT_MINUTES - 2, 0.78);

  const [leaving, ...others] = floor.parties().sort((a, b) => a.leavesAt - b.leavesAt);
  floor.checkOut(floor.rooms.find((room) => room.party === leaving)!);
  const quietest = others.reduce((best, party) => (party.stays.length < best.stays.length ? party : best));
  floor.makeVoid(quietest, floor.assign(quietest, floor.waiting[0]!));
  if (floor.waiting.includes(cast.staffIds[0]!)) floor.assign(quietest, cast.staffIds[0]!);
  floor.override(others.flatMap((party) => party.stays)[0]!);
  return stamped(floor.taps);
}
