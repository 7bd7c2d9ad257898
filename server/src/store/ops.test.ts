import { intent, type Delta, type Intent, type Outcome } from '@sro/domain';
import { STANDARD_RATE } from '@sro/domain/testing';
import { randomUUID as id } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok, setUpStore, startTestServer, type TestServer } from '../testing';

const DAY = 86_400_000;
let server: TestServer;
let now = Date.parse('2027-01-08T13:00:00Z');
beforeAll(async () => void (server = await startTestServer({ now: () => now })));
afterAll(() => server.close());

async function night() {
  const store = await setUpStore(server);
  const { api, send } = store.owner;
  const [roomId, sessionId, staffProfileId] = [id(), id(), id()];
  await send(
    intent('rate_tables', 'create', { id: id(), ...STANDARD_RATE }),
    intent('rooms', 'create', { id: roomId, label: '3', sortOrder: 3 }),
    intent('staff_profiles', 'create', { id: staffProfileId, displayName: 'Mina' }),
    intent('staff_profiles', 'clock_in', { id: staffProfileId }),
    intent('room_sessions', 'start', { id: sessionId, roomId, headcount: 2 }),
  );
  const wire = (op: Intent) => ({ ...op, clientId: id() });
  const assign = (stay: string = id()) =>
    wire(intent('assignments', 'assign', { id: stay, sessionId, staffProfileId }));
  const state = () => ok(api.get<Delta>('/state'));
  const stays = async () => (await state()).changes.filter(({ table }) => table === 'assignments');
  return { store, api, send, wire, assign, state, stays, roomId, sessionId };
}

test('twenty simultaneous assigns of one person leave exactly one', async () => {
  const { api, assign, stays } = await night();
  const answers = await Promise.all(Array.from({ length: 20 }, () => api.post<Outcome>('/ops', assign())));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
  expect(answers.find(({ status }) => status === 409)?.body).toMatchObject({
    reason: 'Mina is already in room 3.',
  });
  expect(await stays()).toHaveLength(1);
});

test('a repeat gets its first answer, a refusal included, and a discarded op never lands', async () => {
  const { api, send, assign, stays } = await night();
  const [first, second, third] = [assign(), assign(), assign()];
  const post = async (op: object) => (await api.post('/ops', op)).body;
  const answers = [await post(first), await post(second)];
  await send(intent('assignments', 'check_out', { id: first.payload.id }));
  expect([await post(first), await post(second)]).toEqual(answers);
  await api.post('/ops/discard', { clientId: third.clientId });
  expect(await post(third)).toMatchObject({ ok: false, code: 'discarded' });
  expect(await stays()).toHaveLength(1);
});

test('bad input gets a 400 with a reason and changes nothing', async () => {
  const { api, state, roomId } = await night();
  const before = await state();
  for (const fields of [
    { label: 'a\0' },
    { label: '\ud83d' },
    { sortOrder: 3e9 },
    { status: 'empty' },
    { action: 'x' },
  ]) {
    const op = { clientId: id(), table: 'rooms', payload: { action: 'update', id: roomId, ...fields } };
    expect(await api.post('/ops', op)).toMatchObject({ status: 400, body: { reason: expect.any(String) } });
  }
  expect(await state()).toEqual(before);
});

test('an id that only history holds is refused without failing its neighbours or hiding that history', async () => {
  const { api, send, wire, assign, roomId, sessionId } = await night();
  const old = assign();
  await ok(api.post('/ops', old));
  await send(
    intent('room_sessions', 'check_out', { id: sessionId }),
    intent('rooms', 'ready', { id: roomId }),
  );
  now += 5 * DAY;
  await ok(api.get('/state'));
  const ops = [
    intent('teams', 'create', { id: sessionId, name: 'A' }),
    intent('room_sessions', 'start', { id: sessionId, roomId, headcount: 1 }),
    intent('teams', 'create', { id: id(), name: 'B' }),
  ].map(wire);
  const { outcomes } = await ok(api.post<{ outcomes: Outcome[] }>('/ops/batch', { ops }));
  expect(outcomes).toMatchObject([{ ok: true }, { code: 'duplicate_id' }, { ok: true }]);
  await send(intent('room_sessions', 'void', { id: sessionId, reason: 'mistake' }));
  expect((await api.get('/assignments')).body).toMatchObject({
    rows: [{ id: old.payload.id, voidReason: 'mistake' }],
  });
});

test('a cursor gives only what changed, until the day turns', async () => {
  const { api, assign, state } = await night();
  const { updatedAt, scope } = await state();
  await ok(api.post('/ops', assign()));
  const changes = () => ok(api.get<Delta>(`/changes?since=${updatedAt}&scope=${scope}`));
  expect((await changes()).changes.map(({ table }) => table).sort()).toEqual([
    'assignments',
    'staff_profiles',
  ]);
  now += DAY;
  expect((await changes()).from).toBeNull();
});
