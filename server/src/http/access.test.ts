import { ACTION_LIST, createDice, ROLES, TABLES } from '@sro/domain';
import { randomIntent } from '@sro/domain/testing';
import { once } from 'node:events';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { ok, setUpStore, signUp, startTestServer } from '../testing';
import { requestOf } from '../testing/raw-request';
import { CALLS, listRoutes, signIn } from '../testing/route-calls';
import { SECRET, setUpVenue } from '../testing/venue';
import { RECEIPT_TABLES, watchWrites } from '../testing/write-watch';

/**
 * Every call is about the venue's rows. `removed` was its manager. `intruder` owns another store and names the
 * venue in X-Store-Id; `neighbour` is the same person naming their own store.
 */
const CALLERS = [...ROLES, 'signed out', 'no store', 'removed', 'intruder', 'neighbour'];

const ANYONE = [200, 200, 200, 200, 200, 200, 200, 200, 200, 200];
const ACCOUNTS = [200, 200, 200, 200, 200, 401, 200, 200, 200, 200];
const members = (neighbour) => [200, 200, 200, 200, 200, 401, 403, 403, 403, neighbour];
const managers = (neighbour) => [200, 200, 409, 409, 409, 401, 403, 403, 403, neighbour];

const EXPECTED = {
  'GET /health': ANYONE,
  'GET /openapi.json': ANYONE,
  'POST /auth/register': ANYONE,
  'POST /auth/login': ANYONE,
  'POST /auth/reset': ANYONE,
  'POST /auth/logout': ACCOUNTS,
  'POST /auth/password': ACCOUNTS,
  'GET /me': ACCOUNTS,
  'POST /me': ACCOUNTS,
  'POST /stores': ACCOUNTS,
  'POST /invites/redeem': [409, 409, 409, 409, 409, 401, 200, 200, 200, 409],
  'POST /invites': managers(404),
  'POST /members/:id/reset-code': managers(404),
  'POST /ops': managers(409),
  'POST /ops/batch': members(200),
  'POST /ops/discard': members(200),
  'GET /state': members(200),
  'GET /changes': members(200),
  'GET /ws': members(200),
  'GET /assignments': members(200),
  'GET /days/:date': members(200),
  'GET /reports/days/:date': members(200),
  'GET /reports/period': members(200),
  'GET /reports/unclosed-days': managers(200),
  'GET /reports/absent-devices': managers(200),
  'GET /audit': managers(200),
  'GET /chats/:id/messages': members(404),
  'GET /chats/:id/messages/:messageId': members(404),
  'POST /media': members(200),
  'GET /media/:key': members(404),
};
/** An invite lets an outsider in, and a reset code acts for the member who holds it. */
const BY_CODE = ['POST /invites/redeem', 'POST /auth/reset'];

/** Who may take an action, where that is not owners and managers. */
const ACTION_ROLES = [
  [/^(rate_tables\.|day_closes\.reopen)/, ['owner']],
  [/^queue_entries\.(add|update|cancel)/, ['owner', 'manager', 'sales']],
  [/^quick_requests\.done/, ['owner', 'manager', 'team_lead']],
  [/^(chat_rooms|messages|reactions|blocks|reports|quick_requests)\.|\.clock_(in|out)$/, ROLES],
];

const now = Date.parse('2027-01-08T13:00:00Z');
let server, written, cast;

async function setUpCast() {
  const [venue, other, nobody] = [await setUpVenue(server), await setUpStore(server), await signUp(server)];
  const outsiders = {
    'signed out': nobody,
    'no store': nobody,
    intruder: other.owner,
    neighbour: other.owner,
  };
  return { venue, other, accounts: { ...venue.members, ...outsiders, removed: venue.removed } };
}

beforeAll(async () => {
  server = await startTestServer({ now: () => now });
  written = await watchWrites(server);
});
afterAll(() => server.close());

/** A socket that opens counts as a 200, with its first frame as the answer. */
async function send({ method, target, headers: all, body }) {
  const headers = Object.fromEntries(
    Object.entries(all).filter(([name, value]) => value && !/^(connection|upgrade|sec-)/.test(name)),
  );
  if (!all.upgrade) {
    const response = await fetch(server.url + target, {
      method,
      headers,
      body: body.length ? body : undefined,
    });
    return { status: response.status, text: await response.text() };
  }
  const socket = new WebSocket(server.url + target, { headers }).on('error', () => {});
  return Promise.race([
    once(socket, 'message').then(([frame]) => ({ status: 200, text: String(frame) })),
    once(socket, 'unexpected-response').then(async ([, response]) => ({
      status: response.statusCode,
      text: (await response.toArray()).join(''),
    })),
  ]).finally(() => socket.terminate());
}

/** The venue's words and ids that are in an answer and were not in its request, and any amount. */
async function leaksIn(text, request, venue) {
  const rows = await venue.rows();
  const secrets = [SECRET, ...TABLES.flatMap((table) => rows.all(table).map(({ id }) => id))];
  const asked = request.target + request.body;
  return [
    ...secrets.filter((it) => text.includes(it) && !asked.includes(it)),
    ...(text.match(/[:,]\d+0000\b/g) ?? []),
  ];
}

test('the table of answers has every route', async () => {
  expect(Object.keys(EXPECTED).sort()).toEqual([...(await listRoutes(server.services)).keys()].sort());
});

test.each(Object.keys(EXPECTED))(
  '%s answers each caller as listed, and gives outsiders nothing',
  async (route) => {
    const { venue, other, accounts } = (cast ??= await setUpCast());
    if (/^POST \/(stores|invites\/redeem)/.test(route)) cast = undefined;
    const statuses = {};
    for (const caller of CALLERS) {
      const account = accounts[caller];
      const call = (await CALLS[route]?.(venue, account)) ?? {};
      const token = caller === 'signed out' ? undefined : await signIn(venue, account);
      const request = requestOf(route, call, token, (caller === 'neighbour' ? other : venue).storeId);
      await written();
      const { status, text } = await send(request);
      statuses[caller] = status;
      if (status !== 200)
        expect(JSON.parse(text), caller).toMatchObject({
          code: expect.any(String),
          reason: expect.any(String),
        });
      if (route === 'GET /state' && caller === 'owner')
        expect(await leaksIn(text, request, venue)).toEqual(
          expect.arrayContaining([SECRET, venue.stayId, ':50000']),
        );
      if (ROLES.includes(caller) || BY_CODE.includes(route) || route === 'GET /openapi.json') continue;
      expect(
        (await written()).filter(({ storeId }) => storeId === venue.storeId),
        caller,
      ).toEqual([]);
      expect(await leaksIn(text, request, venue), caller).toEqual([]);
    }
    expect(statuses).toEqual(
      Object.fromEntries(CALLERS.map((caller, index) => [caller, EXPECTED[route][index]])),
    );
  },
);

test("every action is closed to the roles that lack it, and to another store's owner with this store's ids", async () => {
  const { venue, other } = await setUpCast();
  const [rows, dice] = [await venue.rows(), createDice(1)];
  const actor = rows.get('memberships', venue.owner.id);
  expect(TABLES.filter((table) => rows.all(table).length === 0)).toEqual([]);
  const ops = [...ACTION_LIST].map(([name, { roles }]) => {
    const allowed = ACTION_ROLES.find(([pattern]) => pattern.test(name))?.[1] ?? ['owner', 'manager'];
    expect([...roles].sort(), name).toEqual([...allowed].sort());
    return { allowed, op: { ...randomIntent(name, { rows, actor, now, dice }), clientId: dice.id() } };
  });

  await written();
  for (const role of ROLES) {
    const closed = ops.flatMap(({ allowed, op }) => (allowed.includes(role) ? [] : op));
    const { outcomes } = await ok(venue.members[role].api.post('/ops/batch', { ops: closed }));
    expect(
      outcomes.map(({ code }) => code),
      role,
    ).toEqual(closed.map(() => 'forbidden'));
  }
  expect((await written()).filter(({ place }) => !RECEIPT_TABLES.includes(place))).toEqual([]);

  const request = requestOf('POST /ops/batch', { body: { ops: ops.map(({ op }) => op) } }, other.owner.token);
  const { status, text } = await send(request);
  expect(status).toBe(200);
  expect((await written()).filter(({ storeId }) => storeId !== other.storeId)).toEqual([]);
  const { changes } = await ok(other.owner.api.get('/state'));
  expect(await leaksIn(text, request, venue)).toEqual([]);
  expect(JSON.stringify(changes)).not.toContain(SECRET);
});
