import { describe, expect, test } from 'vitest';
import { intent } from '@sro/domain';
import { addTeam, checkOut, failing, watch } from '../testing/engine-helpers';
import { launch, newId, pass, passMinutes, setUpNight, withVirtualNight } from '../testing/night';

withVirtualNight();

describe('answers and frames', () => {
  test('field case 13: the chip never flickers when the answer comes well before its delta', async () => {
    const { server, device, engine, assign } = await setUpNight();
    const id = newId();
    const shown = watch(engine, () => engine.rows().get('assignments', id) !== undefined);
    device.link.heldFrames = [];
    server.run(addTeam('A'));
    await engine.submit([assign(id)]);
    await pass(10_000);
    expect(engine.status().pending).toBe(0);
    device.releaseFrames();
    await pass();
    expect(shown).toEqual([false, true]);
    expect(engine.rows().get('assignments', id)).toEqual(server.rows().get('assignments', id));
  });

  test('an accepted op still shows after a kill that came before the cache was written', async () => {
    const { device, engine, assign } = await setUpNight();
    await engine.submit([assign(newId())]);
    await pass();
    await device.close();
    device.goOffline();
    const { engine: again } = await launch(device);
    expect(again.rows().all('assignments')).toHaveLength(1);
    expect(again.status().pending).toBe(0);
  });

  test('a gap in the frames causes a pull', async () => {
    const { server, device, engine } = await setUpNight();
    device.link.heldFrames = [];
    server.run(addTeam('A'), addTeam('B'));
    device.link.heldFrames.shift();
    device.releaseFrames();
    await pass();
    expect(engine.rows().all('teams')).toHaveLength(2);
  });

  test('an answer that frames have overtaken takes nothing back', async () => {
    const { server, device, engine, mina, room3 } = await setUpNight();
    device.link.heldFrames = [];
    const id = server.assign(mina, room3);
    device.link.beforeAnswer = () => new Promise((resolve) => setTimeout(resolve, 5000));
    engine.wake();
    await pass();
    server.run(checkOut(id));
    device.releaseFrames();
    const duty = watch(engine, () => engine.rows().get('staff_profiles', mina).dutyState);
    await pass(6000);
    expect(duty).toEqual(['waiting']);
  });

  test('field case 15: silently dropped packets show the banner within 45 s, and it catches up after', async () => {
    const { server, device, engine, assign, sora, room3 } = await setUpNight();
    device.link.network = 'silent';
    await engine.submit([assign(newId())]);
    server.assign(sora, room3);
    await pass(45_000);
    expect(engine.status()).toEqual({ online: false, pending: 1, review: 0 });

    await passMinutes(10);
    expect(engine.status().review).toBe(0);
    device.link.network = 'up';
    await pass(30_000);
    expect(engine.status()).toEqual({ online: true, pending: 0, review: 0 });
    expect([engine, server].map((side) => side.rows().all('assignments').length)).toEqual([2, 2]);
  });

  test('rows that did not change keep their identity through a replay and a whole state', async () => {
    const { server, engine, assign, sora } = await setUpNight();
    server.routes['/ops'] = failing;
    const id = newId();
    await engine.submit([assign(id)]);
    const read = () => [engine.rows().get('assignments', id), engine.rows().get('staff_profiles', sora)];
    const [stay, person] = read();
    server.run(addTeam('A'));
    server.backUp()();
    await pass(2000);
    expect(engine.rows().all('teams')).toHaveLength(1);
    expect(read()[0]).toBe(stay);
    expect(read()[1]).toBe(person);
  });
});

describe('actions that need a connection', () => {
  const promote = ({ member }) => intent('memberships', 'set_role', { id: member.id, role: 'sales' });

  test('are refused offline, and show as soon as they return online', async () => {
    const { server, device, engine } = await setUpNight();
    const nari = server.addMember('staff', 'Nari');
    device.goOffline();
    expect(await engine.submit([promote(nari)])).toMatchObject({ refusal: { code: 'needs_connection' } });
    expect(engine.records()).toEqual([]);

    device.goOnline();
    await pass();
    device.link.heldFrames = [];
    device.link.beforeAnswer = (path) => path === '/ops' && Promise.reject(new Error('lost'));
    expect(await engine.submit([promote(nari)])).toEqual({ ok: true });
    expect(engine.rows().get('memberships', nari.member.id).role).toBe('sales');
  });

  test('are on record in a slow storage by the time that they return', async () => {
    const { server, device, engine } = await setUpNight();
    const nari = server.addMember('staff', 'Nari');
    const { multiSet, items } = device.storage;
    device.storage.multiSet = (pairs) =>
      new Promise((wake) => setTimeout(wake, 100)).then(() => multiSet(pairs));
    const stored = engine.submit([promote(nari)]).then(() => [...items.values()].join());
    await pass(1000);
    expect(await stored).toContain('set_role');
  });

  test('a day is not confirmed while this device has board ops to send', async () => {
    const { server, engine, assign } = await setUpNight();
    server.routes['/ops'] = failing;
    await engine.submit([assign(newId())]);
    const confirm = intent('day_closes', 'confirm', { id: newId(), businessDate: '2027-01-08', digest: '' });
    expect(await engine.submit([confirm])).toMatchObject({ refusal: { code: 'changes_pending' } });
  });
});

describe('two tabs', () => {
  test('field case 7: both show one queue, and a lost answer makes one assignment', async () => {
    const { server, device, engine, assign, sora } = await setUpNight();
    device.goOffline();
    await engine.submit([assign(newId())]);
    const { engine: second } = await launch(device);
    await second.submit([assign(newId(), sora)]);
    await pass();
    for (const tab of [engine, second]) expect(tab.rows().all('assignments')).toHaveLength(2);

    let lost = false;
    device.link.beforeAnswer = (path) =>
      path === '/ops/batch' && !lost && (lost = true) && Promise.reject(new Error('lost'));
    device.goOnline();
    await pass(5000);
    expect(lost).toBe(true);
    expect(server.rows().all('assignments')).toHaveLength(2);
    for (const tab of [engine, second]) expect(tab.status()).toEqual({ online: true, pending: 0, review: 0 });
  });

  test('a refused op that both retry is sent under one new id', async () => {
    const { server, device, engine, assign, mina } = await setUpNight();
    const { engine: second } = await launch(device);
    device.goOffline();
    await engine.submit([assign(newId())]);
    const other = server.assign(mina, server.startRoom(5));
    device.goOnline();
    await pass();
    server.run(intent('assignments', 'void', { id: other, reason: 'Mistake' }));
    const [{ clientId }] = engine.records();
    await Promise.all([engine.retry([clientId]), second.retry([clientId])]);
    await pass();
    for (const tab of [engine, second]) expect(tab.records()).toMatchObject([{ state: 'accepted' }]);
  });
});

describe('a restored server', () => {
  test('field case 17: the device takes its state, and offers the missing ops again', async () => {
    const { server, engine, assign } = await setUpNight();
    const id = newId();
    await engine.submit([assign(id)]);
    await passMinutes(61);
    const restore = server.backUp();
    await engine.submit([checkOut(id)]);
    await passMinutes(30);
    restore();
    await pass(2000);

    expect(engine.rows().get('assignments', id).endAt).toBeNull();
    expect(engine.records().map(({ state }) => state)).toEqual(['accepted', 'lost']);
    await engine.retry([engine.records()[1].clientId]);
    await pass();
    expect(server.rows().get('assignments', id).computedAmount).toBe(150_000);
    expect(engine.status()).toEqual({ online: true, pending: 0, review: 0 });
  });

  test('a whole state that was cut just before an op is no sign of a restore', async () => {
    const { server, device, engine, assign, manager } = await setUpNight();
    device.link.heldFrames = [];
    server.run(intent('stores', 'update', { id: server.storeId, businessDayStartHour: 23 }));
    await engine.submit([assign(newId())]);
    await pass();
    const reviews = watch(engine, () => engine.status().review);
    device.releaseFrames();
    await pass();
    expect(engine.position().scope).toContain('2027-01-06');
    expect([reviews, engine.seat().me.userId]).toEqual([[0], manager.userId]);
  });

  test('accepted ops are forgotten after 48 hours', async () => {
    const { server, device, engine } = await setUpNight();
    await engine.submit([addTeam('A')]);
    await passMinutes(47 * 60);
    expect(engine.records()).toHaveLength(1);
    await passMinutes(61);
    server.run(addTeam('B'));
    await pass();
    expect([...device.storage.items.keys()].filter((key) => key.startsWith('sro:op:'))).toEqual([]);
  });
});
