import { intent } from '@sro/domain';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { administer } from '../admin/administer';
import { ok, runProgram, setUpStore, signUp, startTestServer } from '../testing';
import { backUp } from './backup';
import { backUpIfDue } from './daily';
import { readTables } from './format';
import { restore } from './restore';

const HOUR = 3_600_000;
let server, store, stay, folder;
let time = Date.parse('2027-03-05T13:00:00Z');

const state = (member = store.owner) => ok(member.api.get('/state'));
const rowOf = ({ changes }, id) => changes.find((change) => change.id === id)?.row;
const backUpNow = async () =>
  (
    await administer(server.config, { name: 'backup', into: join(server.config.dataDir, randomUUID()) })
  ).replace('Backed up to ', '');

/** Runs the command as `npm run` does: in another process, while the server is up. */
async function command(...args) {
  const program = runProgram('admin/main.ts', args, {
    DATA_DIR: server.config.dataDir,
    DATABASE_URL: server.config.databaseUrl,
  });
  return { code: await program.ended, output: program.output() };
}

async function everyRow({ services }) {
  const client = await services.database.pool.connect();
  const all = {};
  for (const table of (await readTables(client)).keys())
    all[table] = (await client.query(`select * from ${table} t order by t::text collate "C"`)).rows;
  client.release();
  for (const clock of all.store_clocks) delete clock.epoch;
  return all;
}

beforeAll(async () => {
  server = await startTestServer({ inMemory: false, now: () => ++time });
  store = await setUpStore(server, `달빛 "1호" \\ 'x' 🌙`);
  const [roomId, sessionId, staffProfileId] = [randomUUID(), randomUUID(), randomUUID()];
  stay = randomUUID();
  await store.owner.send(
    intent('rate_tables', 'create', {
      id: randomUUID(),
      name: 'Standard',
      blockMinutes: 30,
      pricePerBlock: 50_000,
      graceMinutes: 5,
      minimumBlocks: 1,
    }),
    intent('rooms', 'create', { id: roomId, label: '3', sortOrder: 3 }),
    intent('staff_profiles', 'create', { id: staffProfileId, displayName: '김미나', teamId: null }),
    intent('staff_profiles', 'clock_in', { id: staffProfileId, shiftId: randomUUID() }),
    intent('room_sessions', 'start', {
      id: sessionId,
      roomId,
      handlerMembershipId: store.owner.id,
      headcount: 4,
    }),
    intent('assignments', 'assign', { id: stay, sessionId, staffProfileId }),
    ...Array.from({ length: 600 }, (_, index) =>
      intent('staff_profiles', 'create', { id: randomUUID(), displayName: `null ${index}`, teamId: null }),
    ),
  );
  fs.mkdirSync(join(server.config.dataDir, 'media/ab'), { recursive: true });
  fs.writeFileSync(join(server.config.dataDir, 'media/ab/photo'), 'a photo');
  folder = await backUpNow();
});
afterAll(() => server.close());

test('a backup fills an empty embedded database with the same rows and media, and comes back from there', async () => {
  const original = await everyRow(server);
  const embedded = await startTestServer({ databaseUrl: undefined, now: () => ++time });
  await restore(embedded.services, folder);
  expect(await everyRow(embedded)).toEqual(original);
  expect(fs.readFileSync(join(embedded.config.dataDir, 'media/ab/photo'), 'utf8')).toBe('a photo');

  // With TEST_DATABASE_URL set, this is the move from the embedded database to PostgreSQL.
  const moved = await startTestServer({ now: () => ++time });
  await backUp(embedded.services, join(embedded.config.dataDir, 'out'));
  await restore(moved.services, join(embedded.config.dataDir, 'out'));
  expect(await everyRow(moved)).toEqual(original);
  const checkOut = { clientId: randomUUID(), ...intent('assignments', 'check_out', { id: stay }) };
  await ok(moved.client(store.owner.token).post('/ops', checkOut));
  await Promise.all([embedded.close(), moved.close()]);
});

test('field case 17: restored to before a check-out, the running server resets its devices and takes the op again', async () => {
  time += HOUR;
  const checkOut = { clientId: randomUUID(), ...intent('assignments', 'check_out', { id: stay }) };
  await ok(store.owner.api.post('/ops', checkOut));
  const { updatedAt, scope } = await state();
  const frames = [];
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws?since=${updatedAt}&scope=${scope}`, [
    'bearer',
    store.owner.token,
  ]);
  socket.on('message', (data) => frames.push(JSON.parse(data)));
  await vi.waitFor(() => expect(frames).not.toEqual([]), 30_000);

  const { code, output } = await command('restore', folder);
  expect([code, output]).toEqual([0, expect.stringContaining('before-restore-')]);
  await vi.waitFor(() => expect(frames.find(({ from }) => from === null)).toBeDefined(), 30_000);
  socket.close();
  expect(
    rowOf(
      frames.find(({ from }) => from === null),
      stay,
    ).endAt,
  ).toBeNull();
  const changes = await ok(store.owner.api.get(`/changes?since=${updatedAt}&scope=${scope}`));
  expect(changes.from).toBeNull();
  expect(changes.outcomes.map(({ clientId }) => clientId)).not.toContain(checkOut.clientId);

  await ok(store.owner.api.post('/ops', checkOut));
  expect(rowOf(await state(), stay).endAt).not.toBeNull();
});

test('a restore can be undone, and brings back neither an old password nor a signed-out device', async () => {
  const manager = await store.join('manager');
  const login = (password) => server.client().post('/auth/login', { username: manager.username, password });
  const earlier = await backUpNow();
  const newPhone = server.client((await ok(login(manager.password))).token);
  await ok(newPhone.post('/auth/password', { current: manager.password, next: 'a new password' }));
  const latecomer = await store.join('sales');

  const { replaced } = await restore(server.services, earlier);
  expect((await manager.api.get('/me')).status).toBe(401);
  expect((await login(manager.password)).status).toBe(401);
  await ok(newPhone.get('/state'));
  expect((await latecomer.api.get('/state')).status).toBe(403);
  const op = { clientId: randomUUID(), ...intent('rooms', 'ready', { id: randomUUID() }) };
  expect((await latecomer.api.post('/ops', op)).status).toBe(403);

  await restore(server.services, replaced);
  await state(latecomer);
});

test('a backup taken under writes holds one instant', async () => {
  let writing = true;
  const writer = (async () => {
    while (writing)
      await store.owner.send(intent('teams', 'create', { id: randomUUID(), name: randomUUID() }));
  })();
  const taken = await backUpNow().finally(() => (writing = false));
  await writer;
  await restore(server.services, taken);
  const rows = await everyRow(server);
  const audited = rows.audit_entries
    .filter(({ entity }) => entity === 'teams')
    .map((entry) => entry.entity_id);
  expect(audited.sort()).toEqual(rows.teams.map(({ id }) => id).sort());
});

test('calls made during a restore wait for it, and none is told that its store is gone', async () => {
  const recent = await backUpNow();
  const statuses = new Set();
  let calling = true;
  const write = () =>
    store.owner.api.post('/ops', {
      clientId: randomUUID(),
      ...intent('teams', 'create', { id: randomUUID(), name: randomUUID() }),
    });
  const read = () =>
    server.services.stores.read(store.storeId, () => ({ status: 200 })).catch((error) => error);
  for (const call of [write, read, () => store.owner.api.get('/state')]) {
    calling = true;
    const caller = (async () => {
      while (calling) statuses.add((await call()).status);
    })();
    await restore(server.services, recent).finally(() => (calling = false));
    await caller;
  }
  expect([...statuses]).toEqual([200]);
});

test('a restore takes a database back from a newer release, with all that its migrations made', async () => {
  const { pool } = server.services.database;
  const recent = await backUpNow();
  await pool.query(`
    insert into kysely_migration values ('999-future', '2999-01-01T00:00:00.000Z');
    create type mood as enum ('calm');
    create table future (mood mood);
    create function future() returns int language sql return 1`);
  await restore(server.services, recent);
  const { rows } = await pool.query(
    `select to_regtype('mood') as a, to_regclass('future') as b, to_regproc('future') as c`,
  );
  expect(rows).toEqual([{ a: null, b: null, c: null }]);
  await state();
});

describe('a restore changes nothing', () => {
  const edit = (name, change) => (copy) =>
    fs.writeFileSync(join(copy, name), change(fs.readFileSync(join(copy, name))));
  test.each([
    ['from a folder that is no backup', (copy) => fs.rmSync(join(copy, 'backup.json')), /is not a backup/],
    [
      'from a newer release',
      edit('backup.json', (bytes) => JSON.stringify({ ...JSON.parse(bytes), migration: '999' })),
      /newer release/,
    ],
    ['with no rows file', (copy) => fs.rmSync(join(copy, 'rows.jsonl.gz')), /damaged/],
    ['with its rows cut short', edit('rows.jsonl.gz', (bytes) => bytes.subarray(0, -20)), /damaged/],
    [
      'with a line missing',
      edit('rows.jsonl.gz', (bytes) => gzipSync(String(gunzipSync(bytes)).replace(/^.*\n/, ''))),
      /damaged/,
    ],
  ])('%s', async (_name, spoil, message) => {
    const copy = join(server.config.dataDir, randomUUID());
    fs.cpSync(folder, copy, { recursive: true });
    spoil(copy);
    const before = await state();
    await expect(administer(server.config, { name: 'restore', from: copy })).rejects.toThrow(message);
    expect(await state()).toEqual({ ...before, serverTime: expect.any(String) });
  });
});

test('daily backups are made once a day, and only the oldest daily ones are deleted', async () => {
  const backupDir = join(server.config.dataDir, 'daily');
  for (const name of ['manual-2020', 'daily-2020-01-01T000000.000Z.partial'])
    fs.mkdirSync(join(backupDir, name), { recursive: true });
  const config = { ...server.config, backupDir, dailyBackups: 2 };
  for (const at of ['01T09', '02T08', '02T09', '02T20', '03T10']) {
    await backUpIfDue({ ...server.services, config, now: () => Date.parse(`2027-04-${at}:00:00Z`) });
  }
  expect(fs.readdirSync(backupDir).sort()).toEqual([
    'daily-2027-04-02T090000.000Z',
    'daily-2027-04-03T100000.000Z',
    'manual-2020',
  ]);
});

test('reset-owner gives a new password and signs the account out of the running server', async () => {
  const { owner } = await setUpStore(server);
  expect(await command('reset-owner', 'nobody')).toEqual({
    code: 1,
    output: expect.stringContaining(owner.username),
  });
  const { output } = await command('reset-owner', owner.username.toUpperCase());
  const [, password] = /new password is (\S+)/.exec(output);
  await vi.waitFor(async () => expect((await owner.api.get('/me')).status).toBe(401), 30_000);
  await ok(server.client().post('/auth/login', { username: owner.username, password }));
});

test('with the server stopped, a restore makes the database, and a backup of none is refused', async () => {
  const config = {
    ...server.config,
    databaseUrl: undefined,
    dataDir: join(server.config.dataDir, 'elsewhere'),
  };
  await expect(administer(config, { name: 'backup' })).rejects.toThrow(/There is no database/);
  await administer(config, { name: 'restore', from: folder });
  const started = await startTestServer({ ...config, now: () => ++time });
  expect(rowOf(await ok(started.client(store.owner.token).get('/state')), stay)).toMatchObject({
    endAt: null,
  });
  await signUp(started);
  await started.close();
});
