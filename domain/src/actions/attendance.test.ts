import { expect, test } from 'vitest';
import { waitingOrder } from '../order';
import { seoul, World } from '../testing';
import { minutesBetween } from '../time';

test('field case 2: a shift across midnight and the start hour is one shift of its first day', () => {
  const world = new World().at('01-31 19:30');
  const id = world.hire('Mina');
  world.at('02-01 06:10').do('staff_profiles', 'clock_out', { id });
  const shifts = world.rows.all('shifts');
  expect(shifts.map((shift) => [shift.businessDate, minutesBetween(shift.startAt, shift.endAt!)])).toEqual([
    ['2027-01-31', 640],
  ]);
});

test('field case 4: clocking in over a forgotten shift starts a new one and flags the old', () => {
  const world = new World().at('19:00');
  const id = world.hire('Mina');
  const friday = world.row('staff_profiles', id).shiftId!;
  expect(world.at('01-09 10:00').refusal('staff_profiles', 'clock_in', { id })?.code).toBe('already_on_duty');
  world.at('01-09 18:00').hire('Sora');
  expect(
    waitingOrder(world.rows.all('staff_profiles'), world.now).map((person) => person.displayName),
  ).toEqual(['Sora', 'Mina']);

  const shiftId = world.newId();
  world.at('01-09 19:00').do('staff_profiles', 'clock_in', { id, shiftId });
  expect(world.row('shifts', friday)).toMatchObject({ forgotten: true, endAt: null });
  expect(world.refusal('staff_profiles', 'clock_out', { id, shiftId: friday })?.code).toBe('shift_changed');

  const correct = (end: string) =>
    world
      .at('01-09 20:00')
      .refusal('shifts', 'edit_times', { id: friday, startAt: seoul('19:00'), endAt: seoul(end) });
  expect(correct('01-09 19:30')?.code).toBe('shift_overlap');
  expect(correct('01-09 04:00')).toBeUndefined();
  expect(world.row('shifts', friday).forgotten).toBe(false);
  expect(world.row('staff_profiles', id)).toMatchObject({ shiftId, dutyState: 'waiting' });
});

test('nobody clocks out or is archived while in a room', () => {
  const world = new World();
  const id = world.hire('Mina');
  world.assign(id, world.start(5));
  expect(world.refusal('staff_profiles', 'clock_out', { id })?.reason).toBe('Mina is still in room 5.');
  expect(world.refusal('staff_profiles', 'archive', { id })?.code).toBe('still_in_room');
});

test('staff clock only themselves, and learn nothing of others by trying', () => {
  const world = new World();
  world.do('staff_profiles', 'clock_in', { id: world.member('staff').staffProfileId! }, 'staff');
  const tries = [world.hire('Mina'), world.newId()].map(
    (id) => world.refusal('staff_profiles', 'clock_out', { id }, 'staff')?.code,
  );
  expect(tries).toEqual(['forbidden', 'forbidden']);
});
