import { MAX_FILE_BYTES, storeChatId } from '@sro/domain';
import { pageOf } from '@sro/server/testing/chat';
import { randomUUID } from 'node:crypto';
import { readFile, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { useApp } from './harness';

const app = useApp();

const button = (page, name) => page.getByRole('button', { name, exact: true }).filter({ visible: true });
const eventually = (read) => expect.poll(read, { timeout: 30_000 });

async function setUp(permissions = []) {
  const store = await app.createStore();
  const hall = storeChatId(store.id);
  const mina = await store.addMember('staff', { name: 'Mina' });
  const path = `/chat/${hall}`;
  const phone = await app.open(mina, { size: 'phone', path, context: { permissions } });
  return { store, hall, path, phone, page: phone.page };
}

async function attach(page, choice, file) {
  await button(page, 'Attach').click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, choice).click()]);
  await chooser.setFiles(file);
}

const filmWithCamera = (page) =>
  page.evaluate(async () => {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    const recorder = new MediaRecorder(stream, { mimeType: 'video/webm' });
    const parts = [];
    await new Promise((resolve) => {
      recorder.ondataavailable = ({ data }) => parts.push(data) === 10 && resolve();
      recorder.start(100);
    });
    recorder.stop();
    stream.getTracks().forEach((track) => track.stop());
    return [...new Uint8Array(await new Blob(parts).arrayBuffer())];
  });

it('sends a photo, a video, a file and a voice message, and opens each in another browser', async () => {
  const { store, hall, path, page } = await setUp(['camera', 'microphone']);
  const counter = (await app.open(store.owner, { path })).page;
  const addresses = [];
  counter.on('request', (request) => addresses.push(request.url()));
  const viewer = counter.getByTestId('media-viewer');

  const create = { width: 1200, height: 900, channels: 3, background: 'teal' };
  const buffer = await sharp({ create }).png().toBuffer();
  await attach(page, 'Take photo', { name: 'room.png', mimeType: 'image/png', buffer });
  await eventually(() =>
    button(counter, 'Open photo')
      .locator('img')
      .evaluate((it) => it.naturalWidth),
  ).toBe(640);
  await button(counter, 'Open photo').click();
  await eventually(() => viewer.locator('img').evaluate((it) => it.naturalWidth)).toBe(1200);
  await button(counter, 'Close').click();

  const film = Buffer.from(await filmWithCamera(page));
  await attach(page, 'Photo or video', { name: 'hall.webm', mimeType: 'video/webm', buffer: film });
  await button(counter, 'Play video').click();
  await eventually(() => viewer.locator('video').evaluate((it) => it.currentTime)).toBeGreaterThan(0);
  await button(counter, 'Close').click();

  const html = '<script>document.title = "ran"</script>';
  await attach(page, 'File', { name: '근무표.html', mimeType: 'text/html', buffer: Buffer.from(html) });
  const [saved] = await Promise.all([
    counter.waitForEvent('download'),
    button(counter, 'Download 근무표.html').click(),
  ]);
  expect(await readFile(await saved.path(), 'utf8')).toBe(html);

  await button(page, 'Attach').click();
  await button(page, 'Record voice').click();
  await page.getByText(/Recording 0:(0[4-9]|[1-5]\d)/).waitFor();
  await button(page, 'Send').first().click();
  await button(counter, 'Play voice message').click();
  await expect(counter.getByTestId('message').last()).toContainText(/0:(0[1-9]|[1-5]\d) \/ 0:\d\d/);
  await expect(button(counter, 'Play voice message')).toBeVisible();

  const { rows } = await pageOf(store.owner, hall);
  expect(rows.map((row) => row.kind)).toEqual(['voice', 'file', 'video', 'image']);
  expect(addresses.filter((address) => address.includes('/media/'))).toHaveLength(5);
  expect(addresses.join()).not.toContain(store.owner.token);
});

it('keeps a message and an upload through a restart with no network, and sends each once', async () => {
  const { store, hall, phone, page } = await setUp();
  await button(page, 'Attach').waitFor();
  await phone.appIsStored();
  await phone.goOffline();
  await attach(page, 'File', { name: 'list.txt', mimeType: 'text/plain', buffer: Buffer.from('ice') });
  await expect(page.getByTestId('upload')).toContainText('list.txt');
  await page.getByRole('textbox', { name: 'Message' }).fill('written offline');
  await button(page, 'Send').click();
  await expect(page.getByText('Offline – 2 changes pending')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('upload')).toContainText('list.txt');
  await expect(page.getByTestId('message').getByLabel('Waiting to be sent')).toBeVisible();

  await phone.goOnline();
  await expect(button(page, 'Download list.txt')).toBeVisible();
  await expect(page.getByLabel('Waiting to be sent')).toBeHidden();
  const { rows } = await pageOf(store.owner, hall);
  expect(rows.map((row) => row.body || row.file.name).sort()).toEqual(['list.txt', 'written offline']);
});

it('lets an upload that hangs hold up neither a message nor a clock-in, and cancels it', async () => {
  const store = await app.createStore();
  const mina = await store.addMember('staff');
  const hall = storeChatId(store.id);
  const { page } = await app.open(mina, {
    size: 'phone',
    path: `/chat/${hall}`,
    context: { serviceWorkers: 'block' },
  });
  await page.route('**/media', () => {});
  await attach(page, 'File', { name: 'slow.txt', mimeType: 'text/plain', buffer: Buffer.from('slow') });
  await expect(page.getByTestId('upload')).toContainText('Uploading');
  await page.getByRole('textbox', { name: 'Message' }).fill('quick');
  await button(page, 'Send').click();
  await button(page, 'Back').click();
  await button(page, 'Clock in').click();
  await eventually(async () => (await store.rows('staff_profiles'))[0].dutyState).toBe('waiting');
  await page.getByRole('tab', { name: 'Chat' }).click();
  await page.getByTestId('chat-row').filter({ hasText: 'quick' }).click();
  await button(page, 'Cancel upload').click();
  await expect(page.getByTestId('upload')).toBeHidden();
  expect((await pageOf(mina, hall)).rows.map((row) => row.body)).toEqual(['quick']);
});

it('refuses a file over 50 MB on the device, and explains a refused microphone', async () => {
  const { page } = await setUp();
  const large = join(app.server.config.dataDir, 'large.zip');
  await writeFile(large, '').then(() => truncate(large, MAX_FILE_BYTES + 1));
  await attach(page, 'File', large);
  await expect(page.getByText('large.zip is too large. A file can be up to 50 MB.')).toBeVisible();
  await expect(page.getByTestId('upload')).toBeHidden();
  await button(page, 'Record voice').click();
  await expect(page.getByRole('dialog')).toContainText(/Microphone access is off.*voice messages.*Settings/);
});

it('uploads a file again when the server has dropped it before its message came', async () => {
  const store = await app.createStore();
  const hall = storeChatId(store.id);
  const context = { serviceWorkers: 'block' };
  const { page } = await app.open(store.owner, { size: 'phone', path: `/chat/${hall}`, context });
  await page.route('**/media', (route) => route.fulfill({ json: { mediaKey: randomUUID() } }), { times: 1 });
  await attach(page, 'File', { name: 'late.txt', mimeType: 'text/plain', buffer: Buffer.from('late') });
  await page
    .getByRole('button', { name: /review/i })
    .first()
    .click();
  await button(page, 'Retry').click();
  await eventually(async () => (await pageOf(store.owner, hall)).rows[0]?.file).toMatchObject({
    name: 'late.txt',
    size: 4,
  });
});
