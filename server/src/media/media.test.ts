import { DAY, MAX_FILE_BYTES } from '@sro/domain';
import { randomBytes, randomUUID } from 'node:crypto';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { ok, startTestServer } from '../testing';
import { block, pageOf, say, setUpChatStore, text, tryOp } from '../testing/chat';
import { wavOf, webmOf } from '../testing/sounds';
import { sweepUploads } from './sweep';

let server, store;
beforeAll(async () => {
  server = await startTestServer();
  store = await setUpChatStore(server);
});
afterAll(() => server.close());

function upload(member, bytes, { name = 'file.bin', type = '', ...fields } = {}) {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type }), name);
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  return member.api.post('/media', form);
}
const keyOf = async (...args) => (await ok(upload(...args))).mediaKey;
const get = (member, key, headers) =>
  fetch(`${server.url}/media/${key}`, { headers: { authorization: `Bearer ${member.token}`, ...headers } });
const bytesOf = async (response) => Buffer.from(await response.arrayBuffer());

it('serves a file to its uploader and its chat, and to nobody else', async () => {
  const { owner, lead, mina, jun, chatA, chatB } = await setUpChatStore(server);
  const mediaKey = await keyOf(mina, 'roster', { name: '근무표.txt'.normalize('NFD') });
  const readers = [mina, lead, owner, jun, store.owner, { token: 'none' }];
  const statuses = () => Promise.all(readers.map(async (it) => (await get(it, mediaKey)).status));
  expect(await statuses()).toEqual([200, 404, 404, 404, 404, 401]);

  await say(mina, chatA, '', { kind: 'file', mediaKey });
  expect(await tryOp(jun, text(chatB, '', { kind: 'file', mediaKey }))).toMatchObject({ code: 'no_media' });
  await block(owner, mina);
  expect(await statuses()).toEqual([200, 200, 404, 404, 404, 401]);
  expect((await pageOf(lead, chatA, { q: '근무' })).rows).toMatchObject([
    { file: { name: '근무표.txt', size: 6 } },
  ]);
  for (const key of [randomUUID(), '..%2Fsetup-code']) expect((await get(mina, key)).status).toBe(404);
});

it.each([
  ['page.html', 'text/html', '<!doctype html><script>alert(1)</script>'],
  ['photo.png', 'image/png', '<html><script>alert(1)</script></html>'],
  [
    'logo.svg',
    'image/svg+xml',
    '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>',
  ],
  ['empty', '', ''],
])('serves %s as bytes to be saved', async (name, type, content) => {
  const response = await get(store.mina, await keyOf(store.mina, content, { name, type }));
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': `attachment; filename*=UTF-8''${name}`,
    'content-security-policy': "default-src 'none'; sandbox",
    'x-content-type-options': 'nosniff',
  });
  expect(await response.text()).toBe(content);
});

it('serves a photo whole, and small and upright', async () => {
  const create = { width: 2000, height: 1000, channels: 3, background: 'red' };
  const photo = await sharp({ create }).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const key = await keyOf(store.mina, photo);
  const whole = await get(store.mina, key);
  expect(whole.headers.get('content-type')).toBe('image/jpeg');
  expect((await bytesOf(whole)).equals(photo)).toBe(true);
  const small = await bytesOf(await get(store.mina, `${key}?size=small`));
  expect(await sharp(small).metadata()).toMatchObject({ width: 320, height: 640 });
  expect((await upload(store.mina, photo.subarray(0, 200))).status).toBe(200);
});

it('serves ranges', async () => {
  const bytes = randomBytes(5000);
  const key = await keyOf(store.mina, bytes);
  for (const [range, start, end] of [
    ['10-2999', 10, 2999],
    ['4000-', 4000, 4999],
    ['-7', 4993, 4999],
    ['0-9999', 0, 4999],
  ]) {
    const response = await get(store.mina, key, { range: `bytes=${range}`, 'accept-encoding': 'gzip' });
    expect([response.status, response.headers.get('content-range')]).toEqual([
      206,
      `bytes ${start}-${end}/5000`,
    ]);
    expect(response.headers.get('content-encoding')).toBeNull();
    expect(await bytesOf(response)).toEqual(bytes.subarray(start, end + 1));
  }
  expect((await get(store.mina, key, { range: 'bytes=5000-' })).status).toBe(416);
});

it('takes 50 MB, refuses a byte more with a reason, and keeps nothing of it', async () => {
  const files = (folder) => readdir(join(server.config.dataDir, folder));
  expect((await upload(store.mina, Buffer.alloc(MAX_FILE_BYTES))).status).toBe(200);
  const before = await files('media');
  for (const extra of [1, 20_000_000]) {
    expect(await upload(store.mina, Buffer.alloc(MAX_FILE_BYTES + extra))).toMatchObject({
      status: 413,
      body: { reason: 'A file can be up to 50 MB.' },
    });
  }
  expect([await files('media'), await files('incoming')]).toEqual([before, []]);
});

it.each([wavOf, webmOf])(
  'measures a voice message itself, and refuses over 5 minutes (%#)',
  async (sound) => {
    const { mina, hall } = store;
    const send = async (seconds, kind) =>
      tryOp(mina, text(hall, '', { kind, mediaKey: await keyOf(mina, sound(seconds)) }));
    expect(await send(300, 'voice')).toEqual({ status: 200 });
    expect(await send(301, 'voice')).toMatchObject({ status: 409, code: 'voice_too_long' });
    expect(await send(301, 'file')).toEqual({ status: 200 });
    expect(await upload(mina, sound(301), { kind: 'voice' })).toMatchObject({ status: 413 });
  },
);

it('refuses a body that holds no file', async () => {
  const post = (type, body) =>
    fetch(`${server.url}/media`, {
      method: 'POST',
      headers: { authorization: `Bearer ${store.mina.token}`, 'content-type': type },
      body,
    });
  const cutShort = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
  const answers = [
    await post('application/json', '{}'),
    await post('multipart/form-data', 'abc'),
    await post('multipart/form-data; boundary=x', '--x--'),
    await post('multipart/form-data; boundary=x', cutShort),
  ];
  expect(answers.map(({ status }) => status)).toEqual([400, 400, 400, 400]);
});

it('deletes an upload that no message has used for 30 days, and keeps the rest', async () => {
  const { mina, chatA } = store;
  const { services, config } = server;
  const sweepAfter = (days) => sweepUploads({ ...services, now: () => services.now() + days * DAY });
  const [used, unused] = [await keyOf(mina, 'used'), await keyOf(mina, 'unused')];
  await say(mina, chatA, '', { kind: 'file', mediaKey: used });
  await writeFile(join(config.dataDir, 'incoming', 'cut-short'), 'half');
  const statuses = () => Promise.all([used, unused].map(async (key) => (await get(mina, key)).status));

  await sweepAfter(29);
  expect(await statuses()).toEqual([200, 200]);

  await sweepAfter(31);
  expect(await statuses()).toEqual([200, 404]);
  expect(await readdir(join(config.dataDir, 'media'))).not.toContain(unused);
  expect(await readdir(join(config.dataDir, 'incoming'))).toEqual([]);
  const late = text(chatA, '', { kind: 'file', mediaKey: unused });
  expect(await tryOp(mina, late)).toMatchObject({ code: 'no_media' });
});
