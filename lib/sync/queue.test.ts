import { describe, expect, test } from 'vitest';
import { billOf, HOUR, intent, MINUTE, openStayOf } from '@sro/domain';
import { addTeam, checkOut, failing } from '../testing/engine-helpers';
import { at, launch, newId, pass, passMinutes, setUpNight, withVirtualNight } from '../testing/night';

withVirtualNight();

const actionsOf = (ops) => ops.map(({ payload }) => payload.action);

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
