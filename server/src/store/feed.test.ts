import { intent, parseOp } from '@sro/domain';
import { randomUUID as id } from 'node:crypto';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createStores } from '.';
import { startTestServer } from '../testing';
import { setUpVenue } from '../testing/venue';

const now = () => Date.parse('2027-01-08T13:00:00Z');
let server;
beforeAll(async () => void (server = await startTestServer({ now })));
afterAll(() => server.close());

/** A store whose bursts end only when the test says so. */
async function setUp() {
  const venue = await setUpVenue(server);
  const timers = [];
  const database = { ...server.services.database, listen: async () => {} };
  const stores = await createStores(database, now, (_, task) => timers.push(task));
  onTestFinished(stores.close);
  await stores.delta(venue.owner, {});

  async function open(member) {
    const frames = [];
    stores.subscribe(member, {}, { send: (text) => frames.push(JSON.parse(text)), close() {} });
    await expect.poll(() => frames).toHaveLength(1);
    return frames;
  }
  async function override(...amounts) {
    for (const amount of amounts) {
      const op = intent('assignments', 'override', { id: venue.stayId, amount, reason: 'Agreed' });
      await stores.submit(venue.manager, [parseOp({ clientId: id(), ...op }).op]);
    }
  }
  return { ...venue, stores, open, override, endBurst: () => timers.shift()() };
}

const amounts = (frames) =>
  frames.map(({ changes }) => changes.find(({ row }) => row?.overrideAmount)?.row.overrideAmount);

function expectChain(frames) {
  expect(frames.slice(1).map(({ from }) => from)).toEqual(frames.slice(0, -1).map((each) => each.updatedAt));
}

test('the first commit of a burst goes out at once, and the rest as one delta with every outcome', async () => {
  const { manager, open, override, endBurst } = await setUp();
  const frames = await open(manager);
  await override(1, 2, 3);
  expect(amounts(frames.slice(1))).toEqual([1]);
  endBurst();
  expect(amounts(frames.slice(1))).toEqual([1, 3]);
  expect(frames[2].outcomes).toHaveLength(2);
  expectChain(frames);
});

test('a socket that opens during a burst gets each commit once', async () => {
  const { owner, manager, open, override, endBurst } = await setUp();
  const early = await open(owner);
  await override(1, 2);
  const late = await open(manager);
  await override(3);
  endBurst();
  expect(amounts(early.slice(1))).toEqual([1, 2, 3]);
  expect(amounts(late)).toEqual([2, 3]);
  [early, late].forEach(expectChain);
});

test('a notice comes after the delta that it tells of', async () => {
  const { stores, owner, open, override } = await setUp();
  const frames = await open(owner);
  await override(1);
  stores.onCommit(({ notify }) => notify(owner.id, { body: 'Changed' }));
  await override(2);
  expect(frames.slice(2).map(({ type }) => type)).toEqual(['delta', 'notify']);
});
