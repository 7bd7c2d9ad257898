import { afterAll, beforeAll, expect, test } from 'vitest';
import { loadConfig } from './config';
import { createClient, createTestConfig, ok, setUpStore, signUp, spawnServer } from './testing';

let fresh, env, server;
beforeAll(async () => {
  fresh = await createTestConfig();
  env = { DATA_DIR: fresh.config.dataDir, DATABASE_URL: fresh.config.databaseUrl };
  server = await spawnServer(env);
});
afterAll(async () => {
  await server.stop();
  await fresh.remove();
});

test('with no settings the server keeps to loopback and makes daily backups; an empty setting is unset', () => {
  const config = loadConfig({ DATA_DIR: env.DATA_DIR, HOST: '', DATABASE_URL: ' ', SETUP_CODE: '' });
  expect(config).toMatchObject({ host: '127.0.0.1', port: 3000, databaseUrl: undefined, dailyBackups: 14 });
  expect(config.setupCode).toBe(server.config.setupCode);
});

test('a wrong setting is named', () => {
  expect(() => loadConfig({ PORT: 'eighty' })).toThrow(/PORT/);
  expect(() => loadConfig({ TRUST_PROXY: 'true' })).toThrow(/TRUST_PROXY/);
  expect(() => loadConfig({ DATABASE_URL: 'mysql://x' })).toThrow(/DATABASE_URL/);
});

test.skipIf(process.env.TEST_DATABASE_URL)(
  'a second server on the same folder exits with a message',
  async () => {
    await expect(spawnServer(env)).rejects.toThrow(/^Exit code 1: Another server is already using/);
    await signUp(server);
  },
);

test.each([
  ['SIGTERM', 0],
  ['SIGKILL', null],
])('tokens, stores and the set-up code outlast %s', async (signal, exitCode) => {
  const { owner } = await setUpStore(server);
  const { setupCode } = server.config;
  expect(await server.stop(signal)).toBe(exitCode);

  server = await spawnServer(env);
  const me = await ok(createClient(server.url, owner.token).get('/me'));
  expect(me.memberships).toMatchObject([{ id: owner.id, role: 'owner' }]);
  expect(server.config.setupCode).toBe(setupCode);
});
