import { ALL_DAYS, RowSet, stateOf, viewerOf } from '@sro/domain';
import { seoul, World } from '@sro/domain/testing';
import { expect, test } from 'vitest';
import { teamCounts } from './counts';
import { laneOf, lanesOf, pastNight, tonightOf } from './night';
import { personNightOf } from './person-night';
import { EVERYONE, nextUp, placeOf, railsOf, tagFactsOf } from './rails';
import { readTypedShift } from './shift-times';

const nameOf = (world: World, id: string) => world.row('staff_profiles', id).displayName;

function laneNames(world: World, night = tonightOf(world.rows, world.now)) {
  const { groups } = lanesOf(world.rows, world.member('owner'), night, world.now, EVERYONE);
  return groups.flatMap(({ personIds }) => personIds.map((id) => nameOf(world, id)));
}

test('tags hang in rooms first and then by longest wait, and a search keeps their places', () => {
  const world = new World();
  const [, team] = world.teams;
  const [mina, sora, hana] = ['김미나', 'Sora', 'Hana'].map((name) => world.at(1).hire(name, team));
  const first = world.at(1).assign(mina, world.start(3));
  world.at(1).assign(hana, world.start(4));
  world.at(1).do('assignments', 'check_out', { id: first });
  const rail = (query: string) =>
    railsOf(world.rows, world.member('owner'), world.now, { query, teamKey: team })[0];

  expect(rail('').tags).toEqual([
    { id: hana, place: 0 },
    { id: sora, place: 1 },
    { id: mina, place: 2 },
  ]);
  expect(rail('ㅁㄴ')).toMatchObject({ tags: [{ id: mina, place: 2 }], counts: { inRoom: 1, waiting: 2 } });
  expect(placeOf(world.rows, mina, world.now)).toBe(2);
  expect(nextUp(world.rows, world.member('owner'), world.now)?.id).toBe(sora);
  expect(tagFactsOf(world.rows, hana, world.at(27).now)).toMatchObject({
    minutes: 28,
    stay: { room: '4', fraction: 28 / 30, warning: true },
  });
});

test('a lead counts only their team, and has no tag for someone who has left it', () => {
  const world = new World();
  const [own, other] = world.teams;
  world.do('teams', 'update', { id: own, leadMembershipId: world.members.team_lead });
  const mina = world.hire('Mina');
  world.hire('Sora');
  world.assign(mina, world.start(1));
  world.do('staff_profiles', 'update', { id: mina, teamId: other });
  const lead = world.member('team_lead');
  const held = new RowSet();
  for (const { table, id, row } of stateOf(world.rows, ALL_DAYS, viewerOf(world.rows, lead)))
    held.put(table, id, row);

  expect(teamCounts(held, lead)).toMatchObject([{ name: 'A', inRoom: 0, waiting: 1 }]);
  expect(tagFactsOf(held, mina, world.now)).toBeNull();
});

test('06:00 takes nobody off Tonight until the last of them has left', () => {
  const world = new World().at('19:30');
  const [mina, sora] = [world.hire('Mina'), world.hire('Sora')];
  world.at('01-09 03:00').do('staff_profiles', 'clock_out', { id: sora });
  const stay = world.at('01-09 05:30').assign(mina, world.start(3));

  world.at('01-09 06:31');
  expect(laneNames(world)).toEqual(['Mina', 'Sora']);
  expect(personNightOf(world.rows, mina, world.now)).toMatchObject({ minutes: 61, amount: 150_000 });

  world.do('assignments', 'check_out', { id: stay });
  world.do('staff_profiles', 'clock_out', { id: mina });
  expect(laneNames(world)).toEqual([]);
  expect(laneNames(world, pastNight('2027-01-08'))).toEqual(['Mina', 'Sora']);
});

test('a forgotten clock-out is marked, and does not stretch the next night', () => {
  const world = new World().at('19:00');
  const mina = world.hire('Mina');
  world.at('01-09 19:00').hire('Sora');
  const night = tonightOf(world.rows, world.at(30).now);

  expect(night.first).toBe('2027-01-09');
  expect(lanesOf(world.rows, world.member('owner'), night, world.now, EVERYONE).extent?.from).toBe(
    Date.parse(seoul('01-09 19:00')),
  );
  expect(laneOf(world.rows, mina, night, world.now).shifts).toMatchObject([{ doubtful: true }]);

  world.do('staff_profiles', 'clock_in', { id: mina, shiftId: world.newId() });
  expect(tagFactsOf(world.rows, mina, world.now)).toMatchObject({ overlong: false, forgotten: true });
  expect(personNightOf(world.rows, mina, world.now).shifts.map(({ minutes }) => minutes)).toEqual([null, 0]);
});

test('a typed end follows the start, and an untouched one stays however late it is', () => {
  const world = new World().at('19:30');
  const mina = world.hire('Mina');
  const open = world.row('shifts', world.row('staff_profiles', mina).shiftId!);
  expect(readTypedShift(open, '19:30', '0610', 'Asia/Seoul').endAt).toBe(seoul('01-09 06:10'));
  expect(readTypedShift(open, '19:30', ' ', 'Asia/Seoul')).toMatchObject({ endAt: null, staysOpen: true });

  const long = { ...open, endAt: seoul('01-09 21:00') };
  expect(readTypedShift(long, '19:00', '21:00', 'Asia/Seoul')).toMatchObject({
    startAt: seoul('19:00'),
    endAt: long.endAt,
  });
  expect(readTypedShift(long, '19:30', '', 'Asia/Seoul')).toMatchObject({ endAt: null, staysOpen: false });
});
