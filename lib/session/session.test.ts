import { expect, test } from 'vitest';
import { intent } from '@sro/domain';
import { launch, newId, pass, setUpNight, withVirtualNight } from '../testing/night';
import { createStandInServer, PASSWORD } from '../testing/stand-in-server';
import { createTestDevice } from '../testing/test-device';

withVirtualNight();

const statusOf = (session) => session.state.get().status;
const stored = (device) => [...device.storage.items.values()].join();

async function signIn(session, username) {
  await session.verbs.signIn({ username, password: PASSWORD });
  await pass(5000);
}

test('field case 14: A’s override waits for A, and B sees none of A’s rows', async () => {
  const { server, device, session, engine, mina, room3 } = await setUpNight();
  server.addMember('staff', 'Nari');
  const id = server.assign(mina, room3);
  await pass(5000);
  expect(stored(device)).toContain('Sora');
  device.goOffline();
  await engine.submit([
    intent('assignments', 'override', { id, amount: 120_000, reason: 'VIP', previous: null }),
  ]);
  await session.verbs.signOut();
  expect(stored(device)).not.toContain('Sora');

  device.goOnline();
  await signIn(session, 'nari');
  const theirs = session.state.get().open.engine;
  expect([theirs.records(), theirs.rows().all('assignments'), server.received]).toEqual([[], [], []]);

  await session.verbs.signOut();
  await signIn(session, 'kim');
  expect(server.rows().get('assignments', id).overrideAmount).toBe(120_000);
});

test('a 401 leads to Sign in, costs no attempt and keeps the queue', async () => {
  const { server, device, session, engine, manager, assign } = await setUpNight();
  device.link.heldFrames = [];
  server.revoke(manager);
  await engine.submit([assign(newId())]);
  await pass();
  expect(statusOf(session)).toBe('signed_out');
  expect(engine.records()).toMatchObject([{ state: 'pending', attempts: 0 }]);
  expect(session.state.get().open.engine.seat().store.name).toBe('Test Store');

  device.link.heldFrames = null;
  await signIn(session, 'kim');
  expect(server.rows().all('assignments')).toHaveLength(1);
});

test('a 403 leads to Join Store, clears the rows and parks the queue until the member is back', async () => {
  const { server, device, session, engine, manager, assign } = await setUpNight();
  device.goOffline();
  await engine.submit([assign(newId())]);
  server.run(intent('memberships', 'deactivate', { id: manager.member.id }));
  device.goOnline();
  await pass(5000);
  expect(statusOf(session)).toBe('no_store');
  expect(stored(device)).not.toContain('Sora');

  await session.state.get().api.post('/invites/redeem', { code: server.invite('manager') });
  await session.verbs.refresh();
  await pass();
  expect(statusOf(session)).toBe('ready');
  expect(server.rows().all('assignments')).toHaveLength(1);
});

test('a member who is removed or signed out while connected leaves at once', async () => {
  const { server, session, manager } = await setUpNight();
  const { session: owners } = await launch(createTestDevice(server, server.owner));
  server.run(intent('memberships', 'deactivate', { id: manager.member.id }));
  server.revoke(server.owner);
  await pass();
  expect([session, owners].map(statusOf)).toEqual(['no_store', 'signed_out']);
});

test('a lower role takes rows off the screen, out of storage and out of cached answers', async () => {
  const { server, device, session, engine, manager } = await setUpNight();
  session.queryClient.setQueryData(['report'], { total: 1 });
  server.run(intent('memberships', 'set_role', { id: manager.member.id, role: 'staff' }));
  await pass(1);
  expect(
    engine
      .rows()
      .all('staff_profiles')
      .map(({ displayName }) => displayName),
  ).toEqual(['Kim']);
  expect(stored(device)).not.toContain('Sora');
  expect(session.queryClient.getQueryData(['report'])).toBeUndefined();
});

test('a late 401 for the last account does not sign out the next', async () => {
  const { session } = await setUpNight();
  const { api } = session.state.get();
  await session.verbs.signOut();
  await signIn(session, 'owner');
  await expect(api.get('/state')).rejects.toMatchObject({ status: 401 });
  expect(statusOf(session)).toBe('ready');
});

test('another tab follows a sign-out and a sign-in', async () => {
  const { device, session } = await setUpNight();
  const { session: tab } = await launch(device);
  await session.verbs.signOut();
  await tab.reload();
  expect(statusOf(tab)).toBe('signed_out');
  await signIn(session, 'owner');
  await tab.reload();
  expect(tab.state.get()).toMatchObject({ status: 'ready', user: { username: 'owner' } });
});

test('a first start with no network shows an error, and recovers on retry', async () => {
  const server = createStandInServer();
  const device = createTestDevice(server, server.owner);
  device.goOffline();
  const { session } = await launch(device);
  expect(statusOf(session)).toBe('error');
  device.goOnline();
  session.verbs.retry();
  await pass();
  expect(statusOf(session)).toBe('ready');
});

test('a start in the background sends the queue', async () => {
  const { server, device, engine, assign } = await setUpNight();
  device.goOffline();
  await engine.submit([assign(newId())]);
  await device.close();
  const session = device.launch();
  await session.start();
  expect(await session.engine().syncNow()).toBe(false);
  device.link.network = 'up';
  expect(await session.engine().syncNow()).toBe(true);
  expect(server.rows().all('assignments')).toHaveLength(1);
});
