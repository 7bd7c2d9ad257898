import { createUnpacker, intent, PACKED } from '@sro/domain';
import { randomUUID as id } from 'node:crypto';
import { once } from 'node:events';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { startTestServer } from '../testing';
import { say, tryOp } from '../testing/chat';
import { setUpVenue } from '../testing/venue';

let server;
beforeAll(async () => void (server = await startTestServer({ now: () => Date.parse('2027-01-08T13:00Z') })));
afterAll(() => server.close());

async function listen({ token }, query, read) {
  const socket = new WebSocket(`${server.url}/ws?${query}`, ['bearer', token]);
  onTestFinished(() => socket.terminate());
  const heard = { frames: [], bytes: 0 };
  socket.on('message', (data: Buffer) => {
    const frame = read(data);
    if (frame.type !== 'ping') heard.frames.push(frame);
    heard.bytes += data.length;
  });
  await once(socket, 'message');
  return heard;
}

test('packed frames say what plain frames say, to every role, in under half the bytes', async () => {
  const { members, owner, manager, mina, jun, hall, stayId } = await setUpVenue(server);
  const pairs = await Promise.all(
    [...Object.values(members), jun].map(async (member) => ({
      plain: await listen(member, '', JSON.parse),
      packed: await listen(member, `frames=${PACKED}`, createUnpacker()),
    })),
  );

  const checkOut = intent('assignments', 'check_out', { id: stayId });
  await manager.send(checkOut);
  expect(await tryOp(manager, checkOut)).toMatchObject({ code: 'already_ended' });
  await say(jun, hall, 'The owner has blocked me');
  await say(mina, hall, '얼음 주세요 🧊');
  await owner.send(intent('memberships', 'set_role', { id: members.sales.id, role: 'manager' }));
  const rooms = Array.from({ length: 300 }, (_, n) => ({ id: id(), label: `방 ${n}`, sortOrder: n }));
  await owner.send(...rooms.map((room) => intent('rooms', 'create', room)));

  for (const { plain, packed } of pairs) {
    await expect.poll(() => JSON.stringify(plain.frames.at(-1))).toContain('방 299');
    await expect.poll(() => packed.frames.length).toBe(plain.frames.length);
    expect(packed.frames).toEqual(plain.frames);
    expect(packed.bytes).toBeLessThan(plain.bytes / 2);
  }
  const [ofOwner, ofManager] = pairs.map(({ packed }) => JSON.stringify(packed.frames));
  expect(ofManager).toContain('has blocked me');
  expect(ofOwner).not.toContain('has blocked me');
});
