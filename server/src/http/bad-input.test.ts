import { ACTION_LIST, createDice, TABLES } from '@sro/domain';
import { randomIntent } from '@sro/domain/testing';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ANNOUNCE_RESTORE } from '../database/channels';
import { ok, signUp, startTestServer } from '../testing';
import { spoilField, spoilRequest } from '../testing/bad-input';
import { requestOf, sendRaw } from '../testing/raw-request';
import { CALLS, listRoutes } from '../testing/route-calls';
import { setUpVenue } from '../testing/venue';
import { RECEIPT_TABLES, watchWrites } from '../testing/write-watch';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEEDS = Array.from({ length: Number(process.env.FUZZ_ROUNDS ?? 1) }, (_, index) => FIRST_SEED + index);
const TRIES_A_FIELD = 4;
const TRIES_A_ROUTE = 16;
/** These end the caller's sign-in or change their stores, so each try is made by a new account. */
const ON_THE_ACCOUNT = /^POST \/(auth|stores|invites\/redeem)/;
const now = Date.parse('2027-01-08T13:00:00Z');
let server, written, routes;
let sent = 0;

async function start() {
  server = await startTestServer({ now: () => now });
  // The waits that slow guessing have tests of their own.
  server.services.accounts.throttle = (_account, _address, attempt) => attempt();
  written = await watchWrites(server);
  routes = await listRoutes(server.services);
  return () => server.close();
}
afterAll(() => {
  if (SEEDS.length > 1) console.log(`${sent} requests`);
});

function refusalIn(text) {
  try {
    const { code, reason } = JSON.parse(text);
    return typeof code === 'string' && typeof reason === 'string' && reason ? code : undefined;
  } catch {
    return undefined;
  }
}

/** Sends a request, holds its answer to what is promised of any input, and gives its status. */
async function judge(request) {
  await written();
  const { status, text } = await sendRaw(server.url, request);
  sent++;
  const places = (await written()).map(({ place }) => place);
  const changed = places.filter((place) => status !== 409 || !RECEIPT_TABLES.includes(place));
  const faults = [
    (status < 100 || status >= 500) && 'failed',
    // An op gets this code when its rule throws or the database rejects it.
    text.includes('"not_stored"') && 'was not stored',
    status >= 400 && !refusalIn(text) && 'has no code and reason',
    status >= 400 && changed.length > 0 && `changed ${changed}`,
  ].filter(Boolean);
  if (faults.length > 0) {
    const shown = JSON.stringify({ ...request, body: String(request.body) }).replace(
      /(.{1,6}?)\1{30,}/gu,
      '$1…',
    );
    expect.soft(faults, `${status} ${text.slice(0, 200)} for ${shown.slice(0, 900)}`).toEqual([]);
  }
  return status;
}

/** Whatever was let in, the store must still be readable, and the same once it is loaded from the database. */
async function expectSound(venue, reader) {
  const read = async (path) => ok(server.client(reader.token, venue.storeId).get(path));
  const rows = async () =>
    Object.fromEntries((await read('/state')).changes.map(({ table, id, row }) => [table + id, row]));
  const inMemory = await rows();
  await server.services.database.pool.query(
    `update store_clocks set epoch = gen_random_uuid() where store_id = '${venue.storeId}'; ${ANNOUNCE_RESTORE}`,
  );
  expect(await rows()).toEqual(inMemory);
  const reports = [
    `/reports/days/${venue.today}`,
    '/reports/period?from=2026-06-01&to=2027-05-31&format=csv',
  ];
  for (const path of ['/audit', '/assignments', '/reports/unclosed-days', ...reports]) await read(path);
}

const idsIn = (rows) => TABLES.flatMap((table) => rows.all(table).map(({ id }) => id));

describe.each(SEEDS)(
  'bad input from seed %i gets no 500, and a refusal has a reason and changes nothing',
  (seed) => {
    beforeAll(start);

    test('on every route', async () => {
      const [dice, venue] = [createDice(seed), await setUpVenue(server)];
      const knownIds = idsIn(await venue.rows());
      for (const [route, parts] of routes) {
        const fields = Object.entries(parts).flatMap(([part, names]) => names.map((name) => [part, name]));
        const tries = [...Array(TRIES_A_FIELD).fill(fields).flat(), ...Array(TRIES_A_ROUTE).fill([])];
        let newcomer;
        for (const [part, field] of tries) {
          const caller = ON_THE_ACCOUNT.test(route)
            ? (newcomer ??= await signUp(server))
            : dice.pick([venue.owner, venue.owner, dice.pick(Object.values(venue.members))]);
          const call = (await CALLS[route]?.(venue, caller)) ?? {};
          if (part) call[part] = spoilField(dice, call[part] ?? {}, field, knownIds);
          const request = requestOf(route, call, caller.token);
          if ((await judge(part ? request : spoilRequest(dice, request))) === 200) newcomer = undefined;
        }
      }
      await expectSound(venue, venue.owner);
    });

    test('in every field of every action', async () => {
      const [dice, venue] = [createDice(seed), await setUpVenue(server)];
      const members = Object.values(venue.members);
      const statuses = new Set();
      const tries = [...ACTION_LIST].flatMap(([name, { schema, roles }]) =>
        Object.keys(schema.shape).map((field) => ({ name, field, roles })),
      );
      let rows = await venue.rows();
      const inRoles = (roles) =>
        members.filter(
          ({ id }) => rows.get('memberships', id).active && roles.includes(rows.get('memberships', id).role),
        );
      for (let round = 0; round < TRIES_A_FIELD; round++) {
        for (const { name, field, roles } of tries) {
          const caller = dice.pick(inRoles(roles));
          const op = randomIntent(name, { rows, actor: rows.get('memberships', caller.id), now, dice });
          const sound = field === 'at' ? { ...op.payload, at: new Date(now).toISOString() } : op.payload;
          const payload = spoilField(dice, sound, field, idsIn(rows));
          const status = await judge(
            requestOf('POST /ops', { body: { ...op, payload, clientId: dice.id() } }, caller.token),
          );
          statuses.add(status);
          if (status === 200) rows = await venue.rows();
        }
      }
      expect([...statuses].sort()).toEqual([200, 400, 409]);
      await expectSound(venue, inRoles(['owner'])[0]);
    });
  },
);
