import { HOUR, intent, MINUTE, toInstant } from '@sro/domain';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { startServer } from '../server';
import { createClient, startTestServer } from '../testing';
import { block, rowsOf, say, setUpChatStore, stateOf, tryOp } from '../testing/chat';
import { listen } from '../testing/notices';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const ago = (ms) => toInstant(Date.now() - ms);
const clockIn = ({ staffProfileId: id }, at) =>
  intent('staff_profiles', 'clock_in', { id, shiftId: randomUUID(), at });
const request = (more) => intent('quick_requests', 'create', { id: randomUUID(), type: 'supplies', ...more });
const heard = async (socket) => (await socket.notices()).map((notice) => notice.body);

describe('notifications', () => {
  it('acceptance check 8: staff hear only while on duty, once, and nothing is held back', async () => {
    const { owner, manager, mina, hall } = await setUpChatStore(server);
    const [staff, boss, sender] = await Promise.all(
      [mina, manager, owner].map((it) => listen(server.url, it)),
    );
    const mention = (body) => say(owner, hall, body, { mentions: [mina.id, mina.id] });
    await mention('before');
    await mina.send(clockIn(mina));
    const messageId = await mention('during');
    await mina.send(intent('staff_profiles', 'clock_out', { id: mina.staffProfileId }));
    await mention('after');
    expect(await staff.notices()).toMatchObject([
      { title: 'Owner · Test Store', body: 'during', chatRoomId: hall, messageId, cause: 'mention' },
    ]);
    expect(await heard(boss)).toEqual(['before', 'during', 'after']);
    expect(await heard(sender)).toEqual([]);
  });

  it('skip a forgotten clock-out, a blocker, and a mention of someone outside the chat', async () => {
    const { owner, manager, lead, mina, jun, chatA } = await setUpChatStore(server);
    await owner.send(clockIn(mina, ago(17 * HOUR)), clockIn(jun));
    await block(lead, owner);
    const sockets = await Promise.all([mina, lead, jun, manager].map((it) => listen(server.url, it)));
    await say(owner, chatA, 'hello', { mentions: [mina.id, lead.id, jun.id] });
    expect(await Promise.all(sockets.map(heard))).toEqual([[], [], [], ['hello']]);
  });

  it.runIf(process.env.TEST_DATABASE_URL)('reach another process’s sockets, and never late', async () => {
    const { owner, manager, hall } = await setUpChatStore(server);
    const second = await startServer(server.config);
    onTestFinished(() => second.close());
    await stateOf({ api: createClient(second.url, manager.token) });
    await say(owner, hall, 'before the socket');
    const socket = await listen(second.url, manager);
    await say(owner, hall, 'after it');
    expect(await heard(socket)).toEqual(['after it']);
  });
});

describe('quick requests', () => {
  it('acceptance check 9: go to the lead alone, tagged with the room that they were made in', async () => {
    const { owner, manager, lead, mina } = await setUpChatStore(server);
    const [rateId, stayId, five, six] = Array.from({ length: 4 }, () => randomUUID());
    const terms = { blockMinutes: 30, pricePerBlock: 50_000, graceMinutes: 5, minimumBlocks: 1 };
    const at = ago(30 * MINUTE);
    const party = (id, label) => [
      intent('rooms', 'create', { id, label, sortOrder: 1 }),
      intent('room_sessions', 'start', { id, roomId: id, handlerMembershipId: owner.id, headcount: 2, at }),
    ];
    await owner.send(
      intent('rate_tables', 'create', { id: rateId, name: 'Standard', ...terms }),
      ...party(five, '5'),
      ...party(six, '6'),
      clockIn(mina, ago(HOUR)),
      intent('assignments', 'assign', {
        id: stayId,
        sessionId: five,
        staffProfileId: mina.staffProfileId,
        at,
      }),
      intent('assignments', 'move', {
        id: stayId,
        newId: randomUUID(),
        sessionId: six,
        at: ago(10 * MINUTE),
      }),
    );
    const [leads, managers] = await Promise.all([lead, manager].map((it) => listen(server.url, it)));
    await mina.send(request({ at: ago(20 * MINUTE) }), request({ type: 'other', note: '얼음' }));
    await mina.send(request({ type: 'call', at: ago(40 * MINUTE) }));

    const texts = ['Supplies – room 5', 'Other – room 6: 얼음', 'Call lead'];
    expect(await heard(leads)).toEqual(texts);
    expect((await rowsOf(lead, 'messages')).map((message) => message.body)).toEqual(texts);
    expect(await heard(managers)).toEqual([]);
    expect(await rowsOf(manager, 'messages')).toEqual([]);
  });

  it('go to the managers with no lead, and to the owners with no manager', async () => {
    const { owner, manager, jun } = await setUpChatStore(server);
    const counts = () =>
      Promise.all([manager, owner].map(async (it) => (await rowsOf(it, 'messages')).length));
    await jun.send(request());
    expect(await counts()).toEqual([1, 0]);
    await owner.send(intent('memberships', 'set_role', { id: manager.id, role: 'sales' }));
    await jun.send(request());
    expect(await counts()).toEqual([1, 1]);
  });

  it('stay in the lead’s list when the sender is blocked, and are closed to other teams', async () => {
    const { lead, mina, jun } = await setUpChatStore(server);
    await block(lead, mina);
    const [own, other] = [request(), request()];
    await mina.send(own);
    await jun.send(other);
    expect(await rowsOf(lead, 'messages')).toEqual([]);
    expect(await rowsOf(lead, 'quick_requests')).toMatchObject([{ id: own.payload.id, status: 'open' }]);

    const done = ({ payload: { id } }) => intent('quick_requests', 'done', { id });
    expect(await tryOp(lead, done(other))).toEqual(await tryOp(lead, done(request())));
    expect(await tryOp(mina, done(own))).toMatchObject({ code: 'forbidden' });
    await lead.send(done(own));
    expect(await rowsOf(mina, 'quick_requests')).toMatchObject([{ status: 'done', doneBy: lead.id }]);
  });
});
