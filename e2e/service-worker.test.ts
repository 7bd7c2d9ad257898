import { cpSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { at, filesUnder } from '../scripts/lib/paths.mjs';
import { writeServiceWorker } from '../scripts/lib/service-worker.mjs';
import { useApp } from './harness';

const webDir = mkdtempSync(join(tmpdir(), 'sro-web-'));
const app = useApp({ webDir });

beforeEach(() => {
  rmSync(webDir, { recursive: true });
  cpSync(at('dist'), webDir, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
});
afterAll(() => rmSync(webDir, { recursive: true }));

/** Replaces the served build with one whose script has another name and sets `window.version`. */
async function release(version: number) {
  const page = join(webDir, 'index.html');
  const html = readFileSync(page, 'utf8');
  const oldScript = /\/_expo\/[^"]*entry-\w+\.js/.exec(html)[0];
  const newScript = oldScript.replace(/entry-\w+/, `entry-${String(version).repeat(32)}`);
  renameSync(join(webDir, oldScript), join(webDir, newScript));
  writeFileSync(join(webDir, newScript), `\n;window.version = ${version};`, { flag: 'a' });
  writeFileSync(page, html.replace(oldScript, newScript));
  await writeServiceWorker(webDir);
  return { oldScript };
}

test('the first version is stored without a word, and only the build is stored', async () => {
  const device = await app.open(null);
  await device.appIsStored();
  await device.page.evaluate(() => fetch('/health'));

  const stored = await device.page.evaluate(async () => {
    const opened = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(opened.map((cache) => cache.keys()));
    return requests.flat().map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)));
  });
  const built = filesUnder(webDir).map((file) => relative(webDir, file));
  expect(built).toEqual(expect.arrayContaining(stored));
  expect(stored).toEqual(expect.arrayContaining(built.filter((file) => /^(_expo|assets)\//.test(file))));
  await expect(device.page.getByText('A new version is ready.')).toBeHidden();

  expect(await (await device.page.goto('/health')).headerValue('content-type')).toContain('json');
});

test('a tab that is open during an upgrade keeps its files', async () => {
  const device = await app.open(null);
  const { page } = device;
  await device.appIsStored();
  const { oldScript } = await release(2);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByText('A new version is ready.')).toBeVisible();
  await device.appIsStored();
  await device.goOffline();
  expect(
    await page.evaluate(async (url) => (await fetch(url, { cache: 'no-store' })).status, oldScript),
  ).toBe(200);
  expect(await page.evaluate(() => window.version)).toBeUndefined();
  await page.reload();
  expect(await page.evaluate(() => window.version)).toBe(2);
});

test('with no network, a new tab shows the store on any route', async () => {
  const { owner } = await app.createStore({ rooms: 4 });
  const device = await app.open(owner, { path: '/more' });
  await device.appIsStored();
  await device.goOffline();
  await device.page.close();

  const page = await device.context.newPage();
  await page.goto('/settings/rooms');
  await expect(page.getByRole('button', { name: 'Room 4' })).toBeVisible();
  await expect(page.getByText(/^Offline/)).toBeVisible();
});

test('a change that is waiting to be sent outlives an upgrade', async () => {
  const store = await app.createStore({ rooms: 1 });
  const device = await app.open(store.owner, { path: '/settings/rooms' });
  const { page } = device;
  await device.appIsStored();
  await release(3);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByText('A new version is ready.')).toBeVisible();

  await device.goOffline();
  await page.getByRole('textbox', { name: 'Rooms to add' }).fill('VIP');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Offline – 1 change pending')).toBeVisible();
  await page.reload();
  expect(await page.evaluate(() => window.version)).toBe(3);
  await expect(page.getByText('Offline – 1 change pending')).toBeVisible();

  await device.goOnline();
  const labels = async () => (await store.rows('rooms')).map((room) => room.label).sort();
  await expect.poll(labels).toEqual(['1', 'VIP']);
});
