import { describe, expect, test } from 'vitest';
import { billOf, HOUR, intent, MINUTE, openStayOf } from '@sro/domain';
import { at, launch, newId, pass, passMinutes, setUpNight, withVirtualNight } from '../testing/night';

withVirtualNight();

const checkOut = (id) => intent('assignments', 'check_out', { id });
const addTeam = (name) => intent('teams', 'create', { id: newId(), name });
const actionsOf = (ops) => ops.map(({ payload }) => payload.action);
const failing = () => [503, { code: 'unavailable', reason: 'Down.' }];

function watch(engine, read) {
  const seen = [read()];
  engine.subscribe(() => seen.at(-1) !== read() && seen.push(read()));
  return seen;
}

describe('time', () => {
  test('field case 10: a slow phone bills from the true time of its tap, also after a restart', async () => {
    const { server, device, assign } = await setUpNight({ skewMs: -10 * MINUTE });
    device.goOffline();
    await device.close();
    const { engine } = await launch(device);
    const id = newId();
    await engine.submit([assign(id)]);
    await passMinutes(40);
    device.goOnline();
    await pass();

    const stay = server.rows().get('assignments', id);
    expect(stay.startAt.slice(0, 19)).toBe(at('22:00').slice(0, 19));
    expect(billOf(stay, Date.now()).amount).toBe(100_000);
  });

  test('field case 11: a phone an hour fast shows ₩150,000 for 61 minutes', async () => {
    const { server, engine, mina, room3 } = await setUpNight({ skewMs: HOUR });
    const id = server.assign(mina, room3, { minutesAgo: 61 });
    await pass();
    expect(billOf(engine.rows().get('assignments', id), engine.now())).toMatchObject({
      minutes: 61,
      amount: 150_000,
    });
  });

  test('frames that were held up do not move the clock', async () => {
    const { server, device, engine } = await setUpNight({ skewMs: HOUR });
    device.link.heldFrames = [];
    server.run(addTeam('A'));
    await pass(25_000);
    device.releaseFrames();
    await pass();
    expect(engine.now()).toBe(Date.now());
  });

  test.each([-HOUR, HOUR])('a clock that is moved by %i ms is corrected at the next ping', async (skewMs) => {
    const { device, engine } = await setUpNight();
    device.link.skewMs = skewMs;
    await pass(15_000);
    expect(engine.now()).toBe(Date.now());
  });
});

describe('the queue', () => {
  test('field case 12: three ops survive a kill, and each is sent once, in order', async () => {
    const { server, device, engine, assign, start, mina } = await setUpNight();
    const [sessionId, id] = [newId(), newId()];
    device.goOffline();
    await engine.submit([start(sessionId, 4)]);
    await engine.submit([assign(id, mina, sessionId)]);
    device.link.skewMs = -1000;
    await engine.submit([checkOut(id)]);
    await device.close();

    const { engine: again } = await launch(device);
    expect(again.status()).toEqual({ online: false, pending: 3, review: 0 });
    expect(again.rows().get('assignments', id).endAt).not.toBeNull();
    device.goOnline();
    await pass();
    expect(actionsOf(server.received)).toEqual(['start', 'assign', 'check_out']);
    expect(again.status()).toEqual({ online: true, pending: 0, review: 0 });
  });

  test('intents of one tap are queued together or not at all', async () => {
    const { server, engine, assign, start, mina } = await setUpNight();
    const sessionId = newId();
    const result = await engine.submit([
      start(sessionId, 4),
      assign(newId(), mina, sessionId),
      assign(newId()),
    ]);
    await pass();
    expect(result).toMatchObject({ refusal: { reason: 'Mina is already in room 4.' } });
    expect(engine.rows().get('room_sessions', sessionId)).toBeUndefined();
    expect(server.received).toEqual([]);
  });

  test('of two quick taps on one person, the second is refused on the device', async () => {
    const { engine, assign } = await setUpNight();
    const results = await Promise.all([engine.submit([assign(newId())]), engine.submit([assign(newId())])]);
    expect(results.map(({ ok }) => ok)).toEqual([true, false]);
  });

  test('a refusal rolls back, says what won, and stays for review across a restart', async () => {
    const { server, device, engine, assign, mina, room3 } = await setUpNight();
    const events = [];
    engine.onEvent((event) => events.push(event));
    device.goOffline();
    await engine.submit([assign(newId())]);
    const winner = server.assign(mina, server.startRoom(5));
    device.goOnline();
    await pass();

    expect(engine.rows().by('assignments', 'sessionId', room3)).toEqual([]);
    expect(openStayOf(engine.rows(), mina).id).toBe(winner);
    expect(events).toMatchObject([{ records: [{ refusal: { reason: 'Mina is already in room 5.' } }] }]);
    await device.close();
    expect((await launch(device)).engine.status()).toMatchObject({ pending: 0, review: 1 });
  });

  test('1,200 ops go in three batches', async () => {
    const { server, device, engine } = await setUpNight();
    device.goOffline();
    const person = (index) => intent('staff_profiles', 'create', { id: newId(), displayName: `P${index}` });
    await engine.submit(Array.from({ length: 1200 }, (_, index) => person(index)));
    device.link.heldFrames = [];
    device.goOnline();
    await pass();
    expect(device.link.calls.filter((path) => path.startsWith('/ops'))).toEqual(Array(3).fill('/ops/batch'));
    expect(server.rows().all('staff_profiles')).toHaveLength(1202);
  });

  test('time offline costs no attempt; five failed sends flag the head, which nothing overtakes', async () => {
    const { server, device, engine } = await setUpNight();
    device.goOffline();
    await engine.submit([addTeam('A'), addTeam('B')]);
    await passMinutes(60);
    expect(engine.records().map(({ attempts }) => attempts)).toEqual([0, 0]);

    Object.assign(server.routes, { '/ops': failing, '/ops/batch': failing });
    device.goOnline();
    await pass(14_000);
    expect(engine.status().review).toBe(0);
    await pass(2000);
    expect(engine.records().map(({ attempts }) => attempts)).toEqual([5, 0]);
    expect(engine.status()).toEqual({ online: true, pending: 2, review: 1 });

    delete server.routes['/ops'];
    device.goOffline();
    device.goOnline();
    await pass();
    expect(server.received.map(({ payload }) => payload.name)).toEqual(['A', 'B']);
    expect(engine.status()).toEqual({ online: true, pending: 0, review: 0 });
  });

  test('a batch that is too large is split, and refuses nothing', async () => {
    const { server, engine } = await setUpNight();
    server.routes['/ops/batch'] = () => [413, { code: 'too_large', reason: 'Too large.' }];
    await engine.submit(['A', 'B', 'C'].map(addTeam));
    await pass();
    expect(server.rows().all('teams')).toHaveLength(3);
  });

  test("a Wi-Fi portal's refusal ends no op and signs nobody out", async () => {
    const { server, session, engine } = await setUpNight();
    const statuses = [400, 401, 403, 200];
    server.routes['/ops'] = () => [statuses.shift() ?? 409, { portal: true }];
    await engine.submit([addTeam('A')]);
    await pass(20_000);
    expect(engine.records()).toMatchObject([{ state: 'pending', attempts: 5 }]);
    expect(session.state.get().status).toBe('ready');
  });

  test('a stuck upload holds up neither the board nor its own order', async () => {
    const { server, engine } = await setUpNight();
    await engine.submit([addTeam('With a file')], { attachment: { uri: 'file:///photo.jpg' } });
    await engine.submit([addTeam('Board')]);
    await pass();
    expect(server.received.map(({ payload }) => payload.name)).toEqual(['Board']);
    expect(engine.status().pending).toBe(1);
  });
});

describe('discarding', () => {
  test('needs a connection, and then makes sure that the op never lands', async () => {
    const { server, device, engine, assign, manager } = await setUpNight();
    server.routes['/ops'] = failing;
    await engine.submit([assign(newId())]);
    const [op] = engine.records();
    device.goOffline();
    expect(await engine.discard([op.clientId])).toMatchObject({ refusal: { code: 'needs_connection' } });

    device.goOnline();
    await pass();
    expect(await engine.discard([op.clientId])).toEqual({ ok: true, landed: false });
    expect([engine.records(), engine.rows().all('assignments')]).toEqual([[], []]);
    delete server.routes['/ops'];
    expect(server.answer('/ops', {}, op, manager.token)[1]).toMatchObject({ code: 'discarded' });
  });

  test('leaves an op standing that had landed', async () => {
    const { device, engine, assign } = await setUpNight();
    device.link.heldFrames = [];
    device.link.beforeAnswer = (path) => path === '/ops' && Promise.reject(new Error('lost'));
    await engine.submit([assign(newId())]);
    await pass();
    expect(await engine.discard([engine.records()[0].clientId])).toEqual({ ok: true, landed: true });
    expect(engine.rows().all('assignments')).toHaveLength(1);
  });
});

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
