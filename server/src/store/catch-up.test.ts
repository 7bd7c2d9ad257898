import { intent } from '@sro/domain';
import { randomUUID as id } from 'node:crypto';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startServer } from '../server';
import { createClient, ok, startTestServer } from '../testing';
import { say, stateOf } from '../testing/chat';
import { applyDelta, follow, noise, stallUntilDropped } from '../testing/follower';
import { setUpVenue } from '../testing/venue';

const now = () => Date.parse('2027-01-08T13:00:00Z');
let server;
beforeAll(async () => void (server = await startTestServer({ now })));
afterAll(() => server.close());

async function expectCaughtUp(follower, member) {
  const state = applyDelta(new Map(), await stateOf(member));
  await expect.poll(() => follower.socket() && follower.rows).toEqual(state);
}

function following(member, nextUrl) {
  const follower = follow(member, nextUrl);
  onTestFinished(follower.close);
  return follower;
}

test('a socket that stops reading is dropped, and catches up on its return', async () => {
  const { owner, manager, hall } = await setUpVenue(server);
  const stalled = following(manager, () => server.url);
  await expectCaughtUp(stalled, manager);
  // Storing megabytes of messages would take many seconds, so each short one brings a long notice.
  const body = noise(100_000);
  server.services.stores.onCommit(({ notify }) => notify(manager.id, { body }));
  await stallUntilDropped(stalled.socket(), () =>
    say(owner, hall, 'More').then(() => Buffer.byteLength(body)),
  );
  await expectCaughtUp(stalled, manager);
  expect(stalled.counts).toMatchObject({ connections: 2, gaps: 0 });
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'two servers act as one, and the sockets of one that stops catch up on the other from their cursors',
  async () => {
    const venue = await setUpVenue(server);
    const second = await startServer({ ...server.config, now });
    const through = ({ url }, member) => createClient(url, member.token);
    const members = Object.values(venue.members);
    let url = second.url;
    const followers = members.map((member) => following(member, () => url));
    const allCaughtUp = () =>
      Promise.all(members.map((member, index) => expectCaughtUp(followers[index], member)));
    let amount = 0;
    const override = (host) => {
      const op = intent('assignments', 'override', { id: venue.stayId, amount: ++amount, reason: 'Agreed' });
      return ok(through(host, venue.manager).post('/ops', { clientId: id(), ...op }));
    };
    await allCaughtUp();

    await Promise.all(Array.from({ length: 20 }, (_, index) => override(index % 2 ? server : second)));
    await allCaughtUp();
    expect(await ok(through(second, venue.lead).get(`/media/${venue.mediaKey}`))).toBe('Venue file');

    await second.close();
    await override(server);
    url = server.url;
    await allCaughtUp();
    for (const { rows, counts } of followers) {
      expect(rows.get(`assignments ${venue.stayId}`).overrideAmount).toBe(21);
      expect(counts).toMatchObject({ wholeStates: 1, gaps: 0 });
    }
  },
);
