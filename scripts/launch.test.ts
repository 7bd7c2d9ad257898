import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { root } from './lib/paths.mjs';

const dataDir = mkdtempSync(join(tmpdir(), 'sro-launch-'));
afterAll(() => rmSync(dataDir, { recursive: true }));

// Each start also shows that the one before it let go of the data folder.
test.each(['SIGINT', 'SIGTERM', 'SIGKILL'])('%s to npm alone stops the server', async (signal) => {
  const env = {
    ...process.env,
    PORT: '0',
    HOST: '',
    DATA_DIR: dataDir,
    DATABASE_URL: '',
    DAILY_BACKUPS: '0',
  };
  const npm = spawn('npm', ['run', 'server'], { cwd: root, env, stdio: ['ignore', 'pipe', 'inherit'] });
  // `close` waits for every process that holds the output open, the server included.
  const closed = once(npm, 'close');
  let output = '';
  npm.stdout.on('data', (chunk) => (output += chunk));
  try {
    await expect.poll(() => output, { timeout: 90_000 }).toContain('create-store');
    expect((await fetch(`${/http:\S+/.exec(output)[0]}/health`)).status).toBe(200);
  } finally {
    npm.kill(signal);
    await closed;
  }
  await expect(fetch(`${/http:\S+/.exec(output)[0]}/health`)).rejects.toThrow();
});
