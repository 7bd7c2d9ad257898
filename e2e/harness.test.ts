import { expect, test } from 'vitest';
import { useApp } from './harness';

const app = useApp();
const ask = (page) =>
  page.evaluate(() =>
    fetch('/health', { signal: AbortSignal.timeout(3000), cache: 'no-store' }).then(
      (answer) => answer.status,
      (error) => error.name,
    ),
  );

test('going offline ends the socket, and lost packets end nothing', async () => {
  const { owner } = await app.createStore();
  const device = await app.open(owner, { size: 'phone', path: '/more' });
  const banner = device.page.getByText(/^Offline/);

  await device.goOffline();
  await expect(banner).toBeVisible();
  expect(await ask(device.page)).toBe('TypeError');
  await device.goOnline();
  await expect(banner).toBeHidden();

  device.dropPackets();
  expect(await ask(device.page)).toBe('TimeoutError');
  await device.goOnline();
  await expect.poll(() => ask(device.page)).toBe(200);
});

test('an error in the page and a call to another host are both noticed', async () => {
  const { page, problems } = await app.open(null, { insecure: true });
  expect(await page.evaluate(() => isSecureContext)).toBe(false);

  // The server's own port is another host to a device, which knows only its relay.
  await page.evaluate((url) => {
    setTimeout(() => {
      throw new Error('Thrown on purpose');
    });
    fetch(url).catch(() => {});
  }, `${app.server.url}/health`);

  await expect.poll(() => problems.join()).toContain('Thrown on purpose');
  await expect.poll(() => problems.join()).toContain(app.server.url);
  await page.close();
  problems.length = 0;
});
