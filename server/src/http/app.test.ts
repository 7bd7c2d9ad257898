import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import pg from 'pg';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer } from '../testing';

const BUNDLE = `/_expo/entry-${'0a'.repeat(16)}.js`;
const PAGE = { accept: 'text/html,*/*' };
const webDir = mkdtempSync(join(tmpdir(), '.sro-web-'));
let server, client;

beforeAll(async () => {
  mkdirSync(join(webDir, '_expo'));
  for (const name of ['index.html', 'sw.js', '.stamp', BUNDLE]) writeFileSync(join(webDir, name), name);
  writeFileSync(join(webDir, `${BUNDLE}.br`), brotliCompressSync('the compressed copy'));
  server = await startTestServer({ webDir, logLevel: 'silent' });
  client = server.client();
});
afterAll(async () => {
  await server.close();
  rmSync(webDir, { recursive: true });
});

test.each(['/', '/chat/x', '/audit-log', '/settings/rooms', '/create-store?code=1'])(
  'loading the page %s gives the app, never cached',
  async (path) => {
    const { status, body, headers } = await client.get(path, PAGE);
    expect([status, body, headers.get('cache-control')]).toEqual([200, 'index.html', 'no-cache']);
  },
);

test('a hashed file is cached for good and sent from its compressed copy; the service worker is not cached', async () => {
  const bundle = await client.get(BUNDLE, { 'accept-encoding': 'br' });
  expect(bundle.body).toBe('the compressed copy');
  expect(bundle.headers.get('cache-control')).toContain('immutable');
  expect((await client.get('/sw.js')).headers.get('cache-control')).toBe('no-cache');
});

test.each(['/missing.js', '/.stamp', '/_expo', '/auth/nothing'])(
  'fetching %s is a 404 with a reason',
  async (path) => {
    expect(await client.get(path)).toMatchObject({ status: 404, body: { code: 'not_found' } });
  },
);

test('the OpenAPI document describes routes from their schemas', async () => {
  const { paths } = (await client.get('/openapi.json')).body;
  expect(paths['/auth/login'].post.requestBody.content['application/json'].schema.required).toEqual([
    'username',
    'password',
  ]);
  expect(paths['/state'].get.security).toEqual([{ bearer: [] }]);
});

test('docs/openapi.json is current; `npm run openapi` writes it', async () => {
  const committed = readFileSync(new URL('../../../docs/openapi.json', import.meta.url), 'utf8');
  expect(JSON.parse(committed)).toEqual((await client.get('/openapi.json')).body);
});

test('pages may load only from this server, and plain HTTP is not upgraded', async () => {
  const policy = (await client.get('/', PAGE)).headers.get('content-security-policy');
  expect(policy).toContain("default-src 'self';");
  expect(policy).not.toMatch(/upgrade-insecure|https:/);
});

test('the answer to a POST is JSON that no browser may take for a page', async () => {
  for (const path of ['/ops', '/board']) {
    const { headers } = await fetch(server.url + path, { method: 'POST', headers: { accept: 'text/html' } });
    expect(headers.get('content-type')).toMatch(/^application\/json/);
    expect(headers.get('x-content-type-options')).toBe('nosniff');
  }
});

test.each([
  ['broken JSON', 'application/json', '{"username":', 400],
  ['no body', 'application/json', '', 400],
  ['a prototype key', 'application/json', '{"__proto__":{}}', 400],
  ['another content type', 'application/xml', '<a/>', 400],
])('%s is refused with a code and a reason', async (_name, type, body, status) => {
  const response = await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': type },
    body,
  });
  expect(response.status).toBe(status);
  expect(await response.json()).toEqual({ code: expect.any(String), reason: expect.any(String) });
});

test.each(['/%zz', '/%00', `/${'x'.repeat(5000)}`, '/..%2f..%2fetc'])(
  'an odd path is refused with a reason (%#)',
  async (path) => {
    const { status, body } = await client.get(path);
    expect([400, 404]).toContain(status);
    expect(Object.keys(body)).toEqual(['code', 'reason']);
  },
);

test.each([
  new Error('Connection terminated unexpectedly'),
  Object.assign(new Error(''), { code: 'ECONNREFUSED' }),
  Object.assign(new pg.DatabaseError('disk full', 0, 'error'), { code: '53100', severity: 'ERROR' }),
])('a database outage is a 503 (%#)', async (error) => {
  vi.spyOn(server.services.database.pool, 'query').mockRejectedValueOnce(error);
  expect(await client.get('/health')).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  expect((await client.get('/health')).status).toBe(200);
});
