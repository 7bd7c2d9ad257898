import { beforeEach, expect, test } from 'vitest';
import { totalOf } from '../money';
import { queueOrder } from '../order';
import { digestOf, settle } from '../settlement';
import { seoul, World } from '../testing';

const FRIDAY = '2027-01-08';
let world: World, mina: string, id: string, stay: string;
const status = (room: number) => world.row('rooms', world.rooms[room - 1]!).status;
const addParty = (partyName: string) =>
  world.do('queue_entries', 'add', { id: world.newId(), partyName, headcount: 2 });
const line = () => queueOrder(world.rows.all('queue_entries')).map((entry) => entry.partyName);
const seat = (queueEntryId: string, id = world.newId()) =>
  world.refusal('room_sessions', 'start', { id, roomId: world.rooms[3]!, headcount: 2, queueEntryId });
const draft = () =>
  digestOf(settle(world.rows, world.rows.by('assignments', 'businessDate', FRIDAY), world.now));
const confirm = (digest = draft()) =>
  world.refusal('day_closes', 'confirm', { id: world.newId(), businessDate: FRIDAY, digest }, 'manager');

beforeEach(() => {
  world = new World();
  mina = world.hire('Mina');
  id = world.start(3);
  stay = world.assign(mina, id);
});

test('a check-out ends the stays and leaves the room to be cleaned; Ready empties it', () => {
  world.at(61).do('room_sessions', 'check_out', { id });
  expect([status(3), world.row('assignments', stay).computedAmount]).toEqual(['cleaning', 150_000]);
  expect(() => world.start(3)).toThrow('still being cleaned');
  world.do('rooms', 'ready', { id: world.rooms[2]!, sessionId: id });
  world.do('room_sessions', 'check_out', { id: world.start(3) });
  expect(world.refusal('rooms', 'ready', { id: world.rooms[2]!, sessionId: id })?.code).toBe('room_changed');
});

test('a check-out dated well before an open stay began is refused whole', () => {
  world.at('22:30').assign(world.hire('Sora'), id);
  expect(world.refusal('room_sessions', 'check_out', { id, at: seoul('22:20') })?.code).toBe('later_stay');
  expect(world.row('assignments', stay).endAt).toBeNull();
  expect(world.refusal('room_sessions', 'check_out', { id, at: seoul('22:29:30') })).toBeUndefined();
});

test('undoing a check-out resumes only the stays that it ended', () => {
  const early = world.assign(world.hire('Sora'), id);
  const gone = world.hire('Yuna');
  const goneStay = world.assign(gone, id);
  world.at(10).do('assignments', 'check_out', { id: early });
  world.do('room_sessions', 'check_out', { id });
  world.assign(gone, world.start(4));
  world.do('room_sessions', 'resume', { id });
  expect([stay, early, goneStay].map((each) => world.row('assignments', each).endAt === null)).toEqual([
    true,
    false,
    false,
  ]);
  expect(status(3)).toBe('occupied');
});

test('a party changes rooms with every clock running', () => {
  world.at(31).do('room_sessions', 'move', { id, roomId: world.rooms[4]! });
  expect([status(3), status(5)]).toEqual(['cleaning', 'occupied']);
  expect(world.row('assignments', stay)).toMatchObject({ startAt: seoul('22:00'), endAt: null });
});

test("undoing a room's start never voids a stay that the device had not seen", () => {
  const unseen = world.assign(world.hire('Sora'), id);
  expect(world.refusal('room_sessions', 'void', { id, reason: 'Undo', stayIds: [stay] })?.code).toBe(
    'stays_changed',
  );
  world.at(31).do('room_sessions', 'void', { id, reason: 'Undo', stayIds: [stay, unseen] });
  expect([status(3), totalOf(world.rows.all('assignments'), world.now)]).toEqual(['empty', 0]);
});

test('field case 9: of two parties seated in one room, the second is still queued', () => {
  const [kim, lee] = [addParty('Kim'), addParty('Lee')];
  const session = world.newId();
  expect(seat(kim, session)).toBeUndefined();
  expect(seat(lee)?.code).toBe('room_occupied');
  expect(line()).toEqual(['Lee']);
  world.do('room_sessions', 'void', { id: session, reason: 'Undo' });
  expect(line()).toEqual(['Kim', 'Lee']);
});

test('reordering before a party that has left takes its place', () => {
  const [, b, , d] = ['A', 'B', 'C', 'D'].map(addParty);
  world.do('queue_entries', 'cancel', { id: b! });
  world.do('queue_entries', 'reorder', { id: d!, beforeId: b! });
  expect(line()).toEqual(['A', 'D', 'C']);
  expect(world.refusal('queue_entries', 'cancel', { id: d! }, 'sales')?.code).toBe('forbidden');
});

test("stays follow their session's date, which a new start hour does not change", () => {
  const late = world.at('01-09 06:30').assign(world.hire('Sora'), id);
  expect(world.row('assignments', late).businessDate).toBe(FRIDAY);
  world.do('stores', 'update', { id: world.member('owner').storeId, businessDayStartHour: 23 });
  world.do('room_sessions', 'update', { id, checkInAt: seoul('21:50') });
  expect(world.row('room_sessions', id).businessDate).toBe(FRIDAY);
  world.do('room_sessions', 'update', { id, checkInAt: seoul('01-07 22:00') });
  expect(world.row('assignments', late).businessDate).toBe('2027-01-06');
});

test('a close waits for open stays and for the totals shown, then locks the day', () => {
  expect(confirm()?.reason).toBe('Staff are still in rooms: Mina.');
  world.at(31).do('assignments', 'check_out', { id: stay });
  const shown = draft();
  world.do('assignments', 'override', { id: stay, amount: 120_000, reason: 'regular' });
  expect(confirm(shown)?.code).toBe('totals_changed');
  expect(confirm()).toBeUndefined();
  expect(world.rows.all('day_closes')).toMatchObject([{ status: 'confirmed', totals: { total: 120_000 } }]);
  expect(world.refusal('assignments', 'void', { id: stay, reason: 'oops' })?.code).toBe('day_closed');
  expect(() => world.start(4)).toThrow('is closed');
  world.do('rooms', 'ready', { id: world.rooms[2]! });
  world.do('staff_profiles', 'clock_out', { id: mina });
});

test('field case 8: an assignment that arrives after the close counts once the day is reopened', () => {
  world.at('22:10').do('assignments', 'check_out', { id: stay });
  world.at('01-09 07:00');
  confirm();
  const late = { id: world.newId(), sessionId: id, staffProfileId: mina, at: seoul('23:00') };
  expect(world.refusal('assignments', 'assign', late)?.code).toBe('day_closed');
  const reopen = { id: world.newId(), businessDate: FRIDAY, reason: 'late sync' };
  expect(world.refusal('day_closes', 'reopen', reopen, 'manager')?.code).toBe('forbidden');
  world.do('day_closes', 'reopen', reopen);
  world.do('assignments', 'assign', late);
  world.do('assignments', 'check_out', { id: late.id, at: seoul('23:31') });
  confirm();
  expect(world.rows.all('day_closes')).toMatchObject([{ businessDate: FRIDAY, totals: { total: 150_000 } }]);
});
