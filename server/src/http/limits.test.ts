import { intent, MAX_BATCH, storeChatId } from '@sro/domain';
import { randomUUID as id } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { promisify } from 'node:util';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { ok, setUpStore, startTestServer } from '../testing';
import { text, tryOp } from '../testing/chat';
import { bytesOf, RawJson, requestOf, sendRaw } from '../testing/raw-request';
import {
  BODY_BYTES,
  HEADER_BYTES,
  JSON_DEPTH,
  JSON_VALUES,
  SIGN_INS_PER_MINUTE,
  SOCKET_MESSAGE_BYTES,
  UPLOADS_PER_MINUTE,
} from './limits';

let server, client, store;
beforeAll(async () => {
  server = await startTestServer({ logLevel: 'silent' });
  client = server.client();
  store = await setUpStore(server);
});
afterEach(() => vi.useRealTimers());
afterAll(() => server.close());

/** A sound call that carries something more, in a field that the route ignores. */
const carrying = (json) =>
  requestOf('POST /ops/batch', { body: { ops: [], more: new RawJson(json) } }, store.owner.token);
const withHeader = (bytes) => ({ ...requestOf('GET /health', {}), headers: { cookie: 'x'.repeat(bytes) } });
const answerTo = async (request) => {
  const { status, text } = await sendRaw(server.url, request);
  return [status, JSON.parse(text).code];
};

test.each([
  [
    'bytes',
    (more) => carrying(`"${'x'.repeat(BODY_BYTES - carrying('""').body.length + more)}"`),
    [413, 'too_large'],
  ],
  [
    'nesting',
    (more) => carrying('['.repeat(JSON_DEPTH - 1 + more) + ']'.repeat(JSON_DEPTH - 1 + more)),
    [400, 'invalid'],
  ],
  ['values', (more) => carrying(`[${Array(JSON_VALUES - 4 + more).fill(0)}]`), [413, 'too_large']],
  ['headers', (more) => withHeader(HEADER_BYTES - 200 + 200 * more), [413, 'too_large']],
])('a request at the limit on %s is taken, and one past it is refused', async (_name, request, refusal) => {
  expect(await answerTo(request(0))).toEqual([200, undefined]);
  expect(await answerTo(request(1))).toEqual(refusal);
});

test('brackets, commas and quotes in text count for nothing', async () => {
  expect(await answerTo(carrying(JSON.stringify(['\\', '"[{,'.repeat(JSON_VALUES)])))).toEqual([
    200,
    undefined,
  ]);
});

test('a body that is too large is refused before it is sent, and also heard by one who sends it all first', async () => {
  const request = carrying(`"${'x'.repeat(10 * BODY_BYTES)}"`);
  const announced = { ...request.headers, 'content-length': String(request.body.length) };
  expect(await answerTo({ ...request, headers: announced, body: Buffer.alloc(0) })).toEqual([
    413,
    'too_large',
  ]);

  const socket = connect(new URL(server.url).port, '127.0.0.1').pause();
  await promisify(socket.write.bind(socket))(bytesOf(request));
  expect(String(await once(socket.resume(), 'data'))).toMatch(/^HTTP.1.1 413/);
  socket.destroy();
});

test('a full batch of the largest board ops is within the limits, and one more op is refused', async () => {
  const at = new Date().toISOString();
  const op = () => ({
    clientId: id(),
    ...intent('assignments', 'override', {
      id: id(),
      at,
      amount: 1e9,
      previous: 1e9,
      reason: '😀'.repeat(200),
    }),
  });
  const batch = (length) => store.owner.api.post('/ops/batch', { ops: Array.from({ length }, op) });
  expect((await ok(batch(MAX_BATCH))).outcomes.map(({ code }) => code)).toEqual(
    Array(MAX_BATCH).fill('not_found'),
  );
  expect(await batch(MAX_BATCH + 1)).toMatchObject({ status: 400, body: { code: 'invalid' } });
});

test.each([
  [64, '', 200],
  [65, '', 400],
  [65, '\u200b', 400],
])('a message with %i accents on one letter, parted by %j, gets %i', async (count, between, status) => {
  const body = `a${Array(count).fill('\u0301').join(between)}`;
  expect(await tryOp(store.owner, text(storeChatId(store.storeId), body))).toMatchObject({ status });
});

test.each([
  ['a broken path', '/ws%', {}],
  ['an unknown path', '/nothing', {}],
  ['no token', '/ws', { authorization: undefined }],
  ['a bad cursor', '/ws?since=x', {}],
  ['a bad key', '/ws', { 'sec-websocket-key': 'x' }],
])(
  'the server hangs up after refusing a socket with %s, or it could never stop',
  async (_name, target, more) => {
    const request = requestOf('GET /ws', { upgrade: true }, store.owner.token);
    const socket = connect(new URL(server.url).port, '127.0.0.1');
    socket.write(bytesOf({ ...request, target, headers: { ...request.headers, ...more } }));
    expect((await socket.toArray()).join('')).toMatch(/^HTTP.1.1 40[014].*"reason"/s);
  },
);

test('a socket that is sent a large message is closed', async () => {
  const socket = new WebSocket(`${server.url}/ws`, ['bearer', store.owner.token]);
  await once(socket, 'message');
  socket.send('x'.repeat(SOCKET_MESSAGE_BYTES + 1));
  expect((await once(socket, 'close'))[0]).toBe(1009);
});

test('an account that goes past its limit is told to wait, and a colleague at the same address is not', async () => {
  const colleague = await store.join('staff');
  const upload = async ({ api }) => (await api.post('/media', {})).status;
  vi.useFakeTimers({ toFake: ['Date'] });
  for (let i = 0; i < UPLOADS_PER_MINUTE; i++) expect(await upload(store.owner)).toBe(400);
  expect([await upload(store.owner), await upload(colleague)]).toEqual([429, 400]);
  vi.advanceTimersByTime(61_000);
  expect(await upload(store.owner)).toBe(400);
});

test('an address that goes past its limit is told to wait, and others are not', async () => {
  const from = (address) => client.post('/auth/register', {}, { 'x-forwarded-for': address });
  vi.useFakeTimers({ toFake: ['Date'] });
  for (let i = 0; i < SIGN_INS_PER_MINUTE; i++) expect((await from('192.0.2.1')).status).toBe(400);
  const refused = await from('192.0.2.1');
  expect(refused).toMatchObject({ status: 429, body: { code: 'too_many_requests' } });
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await from('192.0.2.2')).status).toBe(400);
});
