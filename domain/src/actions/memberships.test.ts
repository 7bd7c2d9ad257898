import { expect, test } from 'vitest';
import { STANDARD_RATE, World } from '../testing';

test('only an owner touches owners and rates, and the last owner stays', () => {
  const world = new World();
  const { owner, staff } = world.members;
  const byManager = [
    world.refusal('memberships', 'set_role', { id: staff, role: 'owner' }, 'manager'),
    world.refusal('memberships', 'deactivate', { id: owner }, 'manager'),
    world.refusal('rate_tables', 'create', { id: world.newId(), ...STANDARD_RATE }, 'manager'),
    world.refusal('teams', 'update', { id: world.teams[0], rateTableId: world.rate }, 'manager'),
  ];
  expect(byManager.map((refusal) => refusal?.code)).toEqual(Array(4).fill('forbidden'));
  expect(world.refusal('memberships', 'set_role', { id: owner, role: 'manager' })?.code).toBe('last_owner');
  world.do('memberships', 'set_role', { id: staff, role: 'owner' });
  expect(world.refusal('memberships', 'deactivate', { id: owner })).toBeUndefined();
});

test('a removed member who joins again has the same membership and profile', () => {
  const world = new World();
  const before = world.member('staff');
  expect(() => world.join('staff', null, before.userId)).toThrow('Already a member');
  world.do('memberships', 'deactivate', { id: before.id });
  expect(world.join('staff', null, before.userId)).toMatchObject({
    id: before.id,
    staffProfileId: before.staffProfileId,
    active: true,
  });
  expect(world.rows.all('staff_profiles')).toHaveLength(1);
});

test('a lead who becomes staff leads no team and gets a profile', () => {
  const world = new World();
  world.do('memberships', 'set_role', { id: world.members.team_lead, role: 'staff' });
  expect(world.row('teams', world.teams[0]).leadMembershipId).toBeNull();
  expect(world.row('staff_profiles', world.member('team_lead').staffProfileId!).dutyState).toBe('off');
});
