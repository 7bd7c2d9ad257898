import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { loadConfig, type Config } from '../config';
import { startServer, type RunningServer } from '../server';
import { createClient, type Client } from './client';

export interface TestServer extends RunningServer {
  config: Config;
  client(token?: string, storeId?: string): Client;
}

async function onCluster(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * Settings with a folder and a database of their own: in memory, or a new one on the cluster that
 * TEST_DATABASE_URL names. `remove` deletes both.
 */
export async function createTestConfig(): Promise<{ config: Config; remove(): Promise<void> }> {
  const dataDir = await mkdtemp(join(tmpdir(), 'sro-test-'));
  const config: Config = {
    ...loadConfig({ DATA_DIR: dataDir, PORT: '0', LOG_LEVEL: 'error', DAILY_BACKUPS: '0' }),
    inMemory: true,
    passwordCost: { memoryCost: 8, timeCost: 1 },
  };
  const cluster = process.env.TEST_DATABASE_URL;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (cluster) {
    await onCluster(cluster, `create database ${name}`);
    config.databaseUrl = Object.assign(new URL(cluster), { pathname: name }).href;
  }
  return {
    config,
    async remove() {
      if (cluster) await onCluster(cluster, `drop database ${name} with (force)`);
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

/** The real server on a free port. Starting takes a second or more, so a test file shares one. */
export async function startTestServer(
  overrides: Partial<Config> & { now?: () => number } = {},
): Promise<TestServer> {
  const fresh = await createTestConfig();
  const config = { ...fresh.config, ...overrides };
  const server = await startServer(config);
  return {
    ...server,
    config,
    client: (token, storeId) => createClient(server.url, token, storeId),
    close: () => server.close().then(fresh.remove),
  };
}
