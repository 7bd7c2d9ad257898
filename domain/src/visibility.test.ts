import { expect, test } from 'vitest';
import type { Role } from './fields';
import { stateOf } from './journal';
import type { TableName } from './tables';
import { World } from './testing';
import { viewerOf } from './visibility';
import { windowAt } from './window';

function night() {
  const world = new World();
  const own = world.do('staff_profiles', 'clock_in', { id: world.member('staff').staffProfileId! });
  const [mate, other] = [world.hire('Mate'), world.hire('Other', world.teams[1])];
  const [shared, handled] = [world.start(1), world.start(2, world.members.sales)];
  const stays = [world.assign(own, shared), world.assign(mate, shared), world.assign(other, handled)];
  world.do('queue_entries', 'add', { id: world.newId(), partyName: 'Kim', headcount: 2 });
  const rowsOf = (role: Role, table: TableName) =>
    stateOf(world.rows, windowAt(world.rows, world.now), viewerOf(world.rows, world.member(role)), [
      table,
    ]).map(({ row }) => row!);
  const idsOf = (role: Role, table: TableName) => rowsOf(role, table).map((row) => row.id);
  return { world, own, mate, other, shared, handled, stays, rowsOf, idsOf };
}

test('staff read their own records, and of a session only its room and date', () => {
  const { own, stays, rowsOf, idsOf } = night();
  expect(idsOf('staff', 'assignments')).toEqual([stays[0]]);
  expect(idsOf('staff', 'staff_profiles')).toEqual([own]);
  expect(rowsOf('staff', 'room_sessions').map(Object.keys)).toEqual([
    ['id', 'updatedAt', 'roomId', 'businessDate'],
  ]);
  expect(rowsOf('staff', 'memberships').filter((row) => 'userId' in row)).toHaveLength(1);
  expect([...idsOf('staff', 'queue_entries'), ...idsOf('staff', 'rate_tables')]).toEqual([]);
  expect(idsOf('staff', 'rooms')).toHaveLength(5);
});

test('a lead reads their team and the sessions that it is in', () => {
  const { own, mate, shared, stays, idsOf } = night();
  expect(idsOf('team_lead', 'staff_profiles')).toEqual([own, mate]);
  expect(idsOf('team_lead', 'assignments')).toEqual(stays.slice(0, 2));
  expect(idsOf('team_lead', 'room_sessions')).toEqual([shared]);
});

test("a stay remains its first team's, whose lead keeps only the name", () => {
  const { world, mate, stays, rowsOf, idsOf } = night();
  world.do('staff_profiles', 'update', { id: mate, teamId: world.teams[1] });
  expect(idsOf('team_lead', 'assignments')).toContain(stays[1]);
  expect(Object.keys(rowsOf('team_lead', 'staff_profiles')[1]!)).toEqual([
    'id',
    'updatedAt',
    'storeId',
    'displayName',
  ]);
});

test('sales read the queue and the rooms that they handle, with names and no more', () => {
  const { world, handled, stays, rowsOf, idsOf } = night();
  expect(idsOf('sales', 'assignments')).toEqual([stays[2]]);
  expect(rowsOf('sales', 'staff_profiles').map((row) => 'dutyState' in row)).toEqual([false]);
  expect(idsOf('sales', 'queue_entries')).toHaveLength(1);
  world.do('room_sessions', 'update', { id: handled, handlerMembershipId: world.members.staff });
  expect(idsOf('sales', 'staff_profiles')).toEqual([]);
  expect(idsOf('staff', 'assignments')).toEqual([stays[0]]);
});

test('the turn of the day takes nothing off the board, and an open room stays for good', () => {
  const { world, handled, stays, idsOf } = night();
  world.do('room_sessions', 'check_out', { id: handled });
  world.at('01-09 06:01');
  expect(idsOf('manager', 'assignments')).toEqual(stays);
  world.at('01-12 06:01');
  expect(idsOf('manager', 'assignments')).toEqual(stays.slice(0, 2));
});
