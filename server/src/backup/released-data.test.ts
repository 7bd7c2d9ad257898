import { storeChatId } from '@sro/domain';
import { cpSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { connectDatabase } from '../database';
import * as embedded from '../database/embedded';
import { appliedMigrations } from '../database/migrate';
import { migrations } from '../database/migrations';
import { startServer } from '../server';
import { createClient, createTestConfig, ok } from '../testing';
import { restore } from './restore';

// The samples are made-up data, as the first release stored it. Every later one must open them, so never edit them.
const SAMPLE = resolve(import.meta.dirname, '../../samples/release-1');
const QUEUE = resolve(import.meta.dirname, '../../../lib/sync/samples/format-1.json');
const held = JSON.parse(readFileSync(join(SAMPLE, 'held-by-users.json'), 'utf8'));
const device = JSON.parse(readFileSync(QUEUE, 'utf8'));
const now = () => Date.parse('2027-01-08T14:01:30Z');

const SOURCES = {
  async database(config) {
    const database = await connectDatabase(config);
    await database.pool.query(readFileSync(join(SAMPLE, 'database.sql'), 'utf8'));
    cpSync(join(SAMPLE, 'backup/media'), join(config.dataDir, 'media'), { recursive: true });
    // Creating a database on disk takes many seconds, so the server is handed the one in memory.
    vi.spyOn(embedded, 'openEmbedded').mockResolvedValueOnce(database);
    if (config.databaseUrl) await database.close();
    return startServer({ ...config, now });
  },
  async backup(config) {
    const server = await startServer({ ...config, now });
    await restore(server.services, join(SAMPLE, 'backup'));
    return server;
  },
};

describe.each(Object.keys(SOURCES))("the first release's %s", (source) => {
  let server, fresh, manager;
  const signIn = async (username) => {
    const { token } = await ok(
      createClient(server.url).post('/auth/login', { username, password: held.password }),
    );
    return createClient(server.url, token);
  };
  const payOn = async (date, api = manager) => {
    const { status, total, byStaff } = await ok(api.get(`/reports/days/${date}`));
    return { status, total, ...Object.fromEntries(byStaff.map(({ name, amount }) => [name, amount])) };
  };

  beforeAll(async () => {
    fresh = await createTestConfig();
    server = await SOURCES[source](fresh.config);
    manager = createClient(server.url, held.managerToken);
  });
  afterAll(() => server.close().then(fresh.remove));

  test('is migrated, and its passwords, sign-ins and invites still work', async () => {
    expect(await appliedMigrations(server.services.database.db)).toEqual(Object.keys(migrations));
    expect(await ok(manager.get('/me'))).toMatchObject({ userId: device.identity.userId });
    expect((await (await signIn('owner')).get('/audit')).status).toBe(200);
    const removed = await signIn('removed');
    expect((await removed.get('/state')).status).toBe(403);
    expect(await ok(removed.post('/invites/redeem', { code: held.inviteCode }))).toMatchObject({
      role: 'staff',
      storeId: device.identity.storeId,
    });
  });

  test('has the same amounts, and each role its own share', async () => {
    const closed = { status: 'confirmed', total: 350_000, Mina: 150_000, Sora: 80_000, 박지우: 120_000 };
    expect(await payOn('2027-01-06')).toEqual(closed);
    expect(await payOn('2027-01-07')).toEqual({ status: 'draft', total: 150_000, Mina: 150_000 });
    expect(await payOn('2027-01-08')).toEqual({ status: 'draft', total: 150_000, Mina: 150_000 });
    for (const [username, total] of Object.entries({ staff: 120_000, lead: 120_000, sales: 400_000 })) {
      const api = await signIn(username);
      expect(await ok(api.get('/reports/period?from=2027-01-01&to=2027-01-08'))).toMatchObject({ total });
    }
  });

  test('has its messages, which can be searched, and their files', async () => {
    const chat = `/chats/${storeChatId(device.identity.storeId)}/messages`;
    expect(await ok(manager.get(`${chat}?q=얼음`))).toMatchObject({
      rows: [{ body: 'Sample data: 얼음이요 🧊' }],
      reactions: [{ emoji: '👍' }],
    });
    const [voice, photo] = (await ok(manager.get(chat))).rows;
    expect(await ok(manager.get(`/media/${voice.mediaKey}`))).toMatch(/^RIFF.{4}WAVE/s);
    expect(await ok(manager.get(`/media/${photo.mediaKey}`))).toMatch(/^.PNG/);
    expect(await ok(manager.get(`/media/${photo.mediaKey}?size=small`))).toMatch(/^RIFF.{4}WEBP/s);
  });

  test("takes that release's device queue, counting each op once, and brings the device up to date", async () => {
    const ops = Object.entries(device.items)
      .filter(([key]) => key.startsWith('sro:op:'))
      .map(([, record]) => JSON.parse(record))
      .map(({ clientId, table, payload }) => ({ clientId, table, payload }));
    const { outcomes } = await ok(manager.post('/ops/batch', { ops }));
    expect(outcomes.map(({ code }) => code ?? 'ok')).toEqual(['ok', 'room_occupied', 'ok', 'ok']);
    expect(await payOn('2027-01-08')).toMatchObject({ total: 270_000, Mina: 120_000, Sora: 150_000 });

    const { changes } = await ok(manager.get(`/changes?${new URLSearchParams(held.managerCursor)}`));
    expect(changes.map(({ id }) => id)).toEqual(
      expect.arrayContaining(ops.slice(2).map((op) => op.payload.id)),
    );
  });
});
