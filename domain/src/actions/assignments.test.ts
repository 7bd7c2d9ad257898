import { beforeEach, expect, test } from 'vitest';
import { billOf, totalOf } from '../money';
import { waitingOrder } from '../order';
import { seoul, STANDARD_RATE, World } from '../testing';

let world: World, mina: string, room3: string, id: string;
const stay = (which = id) => world.row('assignments', which);
const total = () => totalOf(world.rows.all('assignments'), world.now);
const waiting = () =>
  waitingOrder(world.rows.all('staff_profiles'), world.now).map((person) => person.displayName);
const assignAgain = (more = {}) =>
  world.refusal('assignments', 'assign', {
    id: world.newId(),
    sessionId: room3,
    staffProfileId: mina,
    ...more,
  });

beforeEach(() => {
  world = new World();
  mina = world.at('19:00').hire('Mina');
  world.at('20:00').hire('Sora');
  room3 = world.at('22:00').start(3);
  id = world.assign(mina, room3);
});

test('a person is in one room at a time, and the refusal says which', () => {
  expect(world.row('staff_profiles', mina).dutyState).toBe('in_room');
  expect(assignAgain()?.reason).toBe('Mina is already in room 3.');
});

test('field case 5: a rate that rises mid-stay reprices nothing', () => {
  const newId = world.newId();
  world
    .at('22:30')
    .do('rate_tables', 'revise', { id: world.rate, newId, ...STANDARD_RATE, pricePerBlock: 60_000 });
  world.at('23:01').do('assignments', 'check_out', { id });
  const edit = { id, startAt: seoul('22:00'), endAt: seoul('23:02') };
  world.at('23:10').do('assignments', 'edit_times', edit);
  world.do('assignments', 'edit_times', edit);
  expect(stay().computedAmount).toBe(150_000);
  expect(stay(world.assign(mina, room3))).toMatchObject({ rateTableId: newId, pricePerBlock: 60_000 });
});

test("the rate is the picked one, even if replaced since, else the team's, else the default", () => {
  const vip = world.do('rate_tables', 'create', {
    id: world.newId(),
    ...STANDARD_RATE,
    pricePerBlock: 90_000,
  });
  world.do('teams', 'update', { id: world.teams[1], rateTableId: vip });
  expect(stay(world.assign(world.hire('B', world.teams[1]), room3)).pricePerBlock).toBe(90_000);
  expect(stay(world.assign(world.hire('None', null), room3)).pricePerBlock).toBe(50_000);
  world.do('rate_tables', 'archive', { id: vip });
  const picked = { id: world.newId(), sessionId: room3, staffProfileId: world.hire('C'), rateTableId: vip };
  expect(stay(world.do('assignments', 'assign', picked)).pricePerBlock).toBe(90_000);
  world.do('rate_tables', 'archive', { id: world.rate });
  expect(assignAgain({ staffProfileId: world.hire('D') })?.reason).toContain('Store Settings');
});

test('field case 6: a move ends one leg and starts the next at the same instant', () => {
  const newId = world.newId();
  world.do('assignments', 'override', { id, amount: 70_000, reason: 'regular' });
  world.at('22:30:40').do('assignments', 'move', { id, newId, sessionId: world.start(4) });
  expect(stay()).toMatchObject({ endAt: seoul('22:30:40'), computedAmount: 50_000, overrideAmount: 70_000 });
  expect(stay(newId)).toMatchObject({ startAt: seoul('22:30:40'), endAt: null, overrideAmount: null });
  expect(world.row('staff_profiles', mina).dutyState).toBe('in_room');
});

test.each([
  [31, 29, 150_000],
  [5, 5, 0],
])('legs of %i and %i minutes cost %i', (first, second, amount) => {
  world.at(first).do('assignments', 'move', { id, newId: world.newId(), sessionId: world.start(4) });
  world.at(second);
  expect(total()).toBe(amount);
});

test('wrong room keeps the clock', () => {
  const sessionId = world.start(4);
  world.at(31).do('assignments', 'correct_room', { id, sessionId });
  expect(stay()).toMatchObject({ sessionId, startAt: seoul('22:00'), endAt: null });
});

test('an override needs a reason, may be 0, guards against a stale tap and can be removed', () => {
  world.at(61);
  expect(world.refusal('assignments', 'override', { id, amount: 0, reason: ' a ' })?.code).toBe(
    'reason_needed',
  );
  world.do('assignments', 'override', { id, amount: 0, reason: '서비스', previous: null });
  expect(total()).toBe(0);
  const stale = { id, amount: 1, reason: 'late', previous: null };
  expect(world.refusal('assignments', 'override', stale)?.code).toBe('override_changed');
  world.do('assignments', 'override', { id, amount: null, previous: 0 });
  expect(total()).toBe(150_000);
});

test('undoing an assign or a check-out restores the waiting order', () => {
  world.at(10).do('assignments', 'check_out', { id });
  expect(waiting()).toEqual(['Sora', 'Mina']);
  world.do('assignments', 'resume', { id });
  expect(billOf(stay(), world.at(21).now).minutes).toBe(31);
  world.do('assignments', 'override', { id, amount: 70_000, reason: 'regular' });
  world.do('assignments', 'void', { id, reason: 'Undo' });
  expect(waiting()).toEqual(['Mina', 'Sora']);
  expect(total()).toBe(0);
});

test('work is billed from the tap, and a tap in the future counts as now', () => {
  world.at('23:30').do('assignments', 'check_out', { id, at: seoul('22:40') });
  expect(stay().computedAmount).toBe(100_000);
  const next = world.newId();
  assignAgain({ id: next, at: seoul('01-20 10:00') });
  expect(stay(next).startAt).toBe(seoul('23:30'));
});

test('a tap up to a minute before the previous end starts there; an earlier one is refused', () => {
  world.at('23:00').do('assignments', 'check_out', { id });
  expect(assignAgain({ at: seoul('22:58:59') })?.reason).toBe('Mina was in room 3 from 22:00 to 23:00.');
  const next = world.newId();
  assignAgain({ id: next, at: seoul('22:59') });
  expect(stay(next).startAt).toBe(seoul('23:00'));
});

test('an edit may not run backwards, lie ahead or overlap', () => {
  world.at('22:30').do('assignments', 'check_out', { id });
  world.at('22:40').assign(mina, room3);
  const edit = (start: string, end: string) =>
    world.at('23:00').refusal('assignments', 'edit_times', { id, startAt: seoul(start), endAt: seoul(end) })
      ?.code;
  expect(edit('22:20', '22:10')).toBe('ends_before_start');
  expect(edit('22:00', '23:05')).toBe('in_future');
  expect(edit('22:00', '22:41')).toBe('already_in_room');
  expect(edit('21:00', '22:40')).toBeUndefined();
});

test('a finished stay can be recorded whatever the person and the room are doing now', () => {
  world.at('22:10').do('room_sessions', 'check_out', { id: room3 });
  world.do('staff_profiles', 'clock_out', { id: mina });
  const record = (start: string, end: string) =>
    world.refusal('assignments', 'record', {
      id: world.newId(),
      sessionId: room3,
      staffProfileId: mina,
      startAt: seoul(start),
      endAt: seoul(end),
    });
  expect(record('21:00', '22:01')?.code).toBe('overlap');
  expect(record('21:00', '22:00')).toBeUndefined();
  expect(total()).toBe(150_000);
  expect(world.row('staff_profiles', mina).dutyState).toBe('off');
});

test('a client cannot set what the rules derive', () => {
  expect(assignAgain({ computedAmount: 1 })?.code).toBe('malformed');
});
