import { createUnpacker, intent, parseOp } from '@sro/domain';
import { randomUUID as id } from 'node:crypto';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createStores } from '.';
import { startTestServer } from '../testing';
import { rowsOf } from '../testing/chat';
import { setUpVenue } from '../testing/venue';

// The clock stands still, so two processes that start from one commit choose the same stamp for the next.
const now = () => Date.parse('2027-01-08T13:00:00Z');
let server;
beforeAll(async () => void (server = await startTestServer({ now })));
afterAll(() => server.close());

/** A second process that has the store in memory, and hears nothing of the first one's commits. */
async function setUp() {
  const venue = await setUpVenue(server);
  const deaf = await createStores({ ...server.services.database, listen: async () => {} }, now);
  onTestFinished(deaf.close);
  await deaf.delta(venue.manager, {});
  const submit = async (op, clientId = id()) =>
    (await deaf.submit(venue.manager, [parseOp({ clientId, ...op }).op]))[0];
  const override = (amount, previous) =>
    intent('assignments', 'override', { id: venue.stayId, amount, previous, reason: 'Agreed' });
  const amount = async () =>
    (await rowsOf(venue.owner, 'assignments')).find((stay) => stay.id === venue.stayId).overrideAmount;
  return { ...venue, deaf, submit, override, amount };
}

test('an op that stale rows would allow is refused', async () => {
  const { owner, submit, override, amount } = await setUp();
  await owner.send(override(1000, null));
  expect(await submit(override(2000, null))).toMatchObject({ ok: false, code: 'override_changed' });
  expect(await amount()).toBe(1000);
});

test('frames packed for a commit that fails are never sent', async () => {
  const { deaf, owner, submit, override } = await setUp();
  const [frames, unpack] = [[], createUnpacker()];
  deaf.subscribe(owner, {}, { packed: true, send: (bytes) => frames.push(unpack(bytes)), close() {} });
  await expect.poll(() => frames).toHaveLength(1);
  await owner.send(override(1000, null));
  await submit(override(2000, null));
  const stays = frames
    .slice(1)
    .flatMap(({ changes }) => changes.filter(({ table }) => table === 'assignments'));
  expect(stays.map(({ row }) => row.overrideAmount)).toEqual([1000]);
});

test('an op that stale rows would refuse is taken', async () => {
  const { owner, submit, override, amount } = await setUp();
  await owner.send(override(1000, null));
  expect(await submit(override(2000, 1000))).toMatchObject({ ok: true });
  expect(await amount()).toBe(2000);
});

test('a member who was removed meanwhile writes nothing', async () => {
  const { owner, manager, submit, override, amount } = await setUp();
  await owner.send(intent('memberships', 'deactivate', { id: manager.id }));
  await expect(submit(override(2000, null))).rejects.toMatchObject({ status: 403 });
  expect(await amount()).toBe(null);
});

test('a repeat that the rules would take again is not applied again', async () => {
  const { submit, override, amount } = await setUp();
  const clientId = id();
  const first = await submit(override(1000), clientId);
  await submit(override(2000));
  expect(await submit(override(1000), clientId)).toEqual(first);
  expect(await amount()).toBe(2000);
});
