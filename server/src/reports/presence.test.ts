import { intent } from '@sro/domain';
import { once } from 'node:events';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createClock, TONIGHT } from '../sample/clock';
import { ok, startTestServer, type TestServer } from '../testing';
import { setUpStore, type Member } from '../testing/set-up-store';
import { createPresence } from './presence';

const clock = createClock(TONIGHT);
let server: TestServer;

beforeAll(async () => void (server = await startTestServer({ now: clock.now })));
afterAll(() => server.close());

async function connect({ token }: { token: string }, options = {}) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`, ['bearer', token], options);
  await once(socket, 'message');
  return socket;
}

async function hangUp(socket: WebSocket) {
  socket.close();
  await once(socket, 'close');
}

const expectAbsent = (asker: Member, members: Member[]) =>
  vi.waitFor(
    async () => {
      await server.services.presence.beat();
      const { devices } = await ok(
        asker.api.get<{ devices: { membershipId: string }[] }>('/reports/absent-devices'),
      );
      expect(devices.map(({ membershipId }) => membershipId)).toEqual(members.map(({ id }) => id));
    },
    { timeout: 30_000 },
  );

test("a manager's device is absent while its last tab is closed, and until it signs out", async () => {
  const { owner, join } = await setUpStore(server);
  const [manager, staff] = [await join('manager'), await join('staff')];
  const [tab, otherTab] = [await connect(manager), await connect(manager)];
  await hangUp(await connect(staff));
  await hangUp(await connect(owner));
  await hangUp(tab);
  await expectAbsent(manager, [owner]);
  await expectAbsent(owner, []);

  await hangUp(otherTab);
  await expectAbsent(owner, [manager]);
  const again = await connect(manager);
  await expectAbsent(owner, []);
  await hangUp(again);
  await expectAbsent(owner, [manager]);
  await ok(manager.api.post('/auth/logout'));
  await expectAbsent(owner, []);
});

test('a link that falls silent counts as absent, and one that answers does not', async () => {
  const { owner, join } = await setUpStore(server);
  const [silent, promoted] = [await join('manager'), await join('sales')];
  const sockets = [await connect(silent, { autoPong: false }), await connect(promoted)];
  await owner.send(intent('memberships', 'set_role', { id: promoted.id, role: 'manager' }));
  clock.advance(1);
  await expectAbsent(owner, [silent]);
  await Promise.all(sockets.map(hangUp));
});

test("another server process sees this one's devices, and misses them when this one stops writing", async () => {
  const { owner, storeId, join } = await setUpStore(server);
  const manager = await join('manager');
  const socket = await connect(manager);
  await server.services.presence.beat();
  let lead = 0;
  const other = createPresence(server.services.database.pool, () => clock.now() + lead);

  expect(await other.absent(storeId, owner.id)).toEqual([]);
  lead = 10 * 60_000;
  expect(await other.absent(storeId, owner.id)).toMatchObject([{ membershipId: manager.id }]);
  await other.close();
  await hangUp(socket);
});
