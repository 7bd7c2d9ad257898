import { intent, RECENT_MESSAGES } from '@sro/domain';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startServer } from '../server';
import { createClient, createTestConfig, ok, startTestServer } from '../testing';
import {
  block,
  directId,
  openDirect,
  pageOf,
  rowsOf,
  say,
  setUpChatStore,
  stateOf,
  text,
  tryOp,
} from '../testing/chat';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const ids = (rows) => rows.map((row) => row.id).sort();
const bodies = (rows) => rows.map((row) => row.body);
const many = (roomId, count) => Array.from({ length: count }, (_, index) => text(roomId, `n${index + 1}`));
const react = (messageId, id = randomUUID()) => intent('reactions', 'add', { id, messageId, emoji: '👍' });

describe('store and team chats', () => {
  it('make themselves, and follow teams, roles and membership', async () => {
    const { owner, manager, lead, mina, jun, hall, chatA, chatB, teamB } = await setUpChatStore(server);
    const chatsOf = async (member) => ids(await rowsOf(member, 'chat_rooms'));
    expect(await chatsOf(manager)).toEqual([hall, chatA, chatB].sort());
    expect(await chatsOf(lead)).toEqual([hall, chatA].sort());
    expect(await chatsOf(jun)).toEqual([hall, chatB].sort());

    await say(lead, chatA, 'for A');
    await say(jun, chatB, 'for B');
    const { updatedAt, scope } = await stateOf(mina);
    await owner.send(intent('staff_profiles', 'update', { id: mina.staffProfileId, teamId: teamB }));
    const delta = await ok(mina.api.get(`/changes?since=${updatedAt}&scope=${scope}`));
    expect(delta.from).toBeNull();
    expect(bodies(await rowsOf(mina, 'messages'))).toEqual(['for B']);
    expect((await mina.api.get(`/chats/${chatA}/messages`)).status).toBe(404);

    await owner.send(intent('memberships', 'set_role', { id: manager.id, role: 'sales' }));
    expect(await chatsOf(manager)).toEqual([hall]);
    await owner.send(intent('memberships', 'deactivate', { id: jun.id }));
    expect((await rowsOf(owner, 'chat_members')).map((seat) => seat.membershipId)).not.toContain(jun.id);
  });
});

describe('direct and group chats', () => {
  it('are closed to owners, and answer an outsider as if they did not exist', async () => {
    const { owner, mina, jun, lead, hall } = await setUpChatStore(server);
    const roomId = await openDirect(mina, jun);
    const messageId = await say(mina, roomId, 'secret');
    await jun.send(react(messageId));
    const seen = JSON.stringify([await stateOf(owner), (await owner.api.get('/audit')).body]);
    for (const hidden of [roomId, messageId, 'secret']) expect(seen).not.toContain(hidden);

    const answers = async (id, message) => [
      await tryOp(owner, text(id, 'hello')),
      await tryOp(owner, text(hall, 'hello', { replyToId: message })),
      await tryOp(owner, intent('chat_rooms', 'create', { id, kind: 'group', memberIds: [lead.id] })),
      await tryOp(owner, intent('chat_rooms', 'pin', { id, messageId: message })),
      await tryOp(owner, intent('chat_rooms', 'pin', { id: hall, messageId: message })),
      await tryOp(owner, intent('chat_rooms', 'read', { id, messageId: message })),
      await tryOp(owner, react(message)),
      await tryOp(owner, intent('reports', 'add', { id: randomUUID(), messageId: message, reason: 'why' })),
      await owner.api.get(`/chats/${id}/messages`).then(({ status, body }) => ({ status, body })),
      await owner.api
        .get(`/chats/${hall}/messages/${message}`)
        .then(({ status, body }) => ({ status, body })),
    ];
    const real = await answers(roomId, messageId);
    expect(real.map(({ status }) => status)).toEqual([...Array(8).fill(409), 404, 404]);
    expect(await answers(directId(mina, lead), randomUUID())).toEqual(real);
  });

  it('give two people one chat when both open it', async () => {
    const { mina, jun } = await setUpChatStore(server);
    expect(await openDirect(mina, jun)).toBe(await openDirect(jun, mina));
    expect((await rowsOf(mina, 'chat_rooms')).filter((room) => room.kind === 'direct')).toHaveLength(1);
    const alone = intent('chat_rooms', 'create', { id: randomUUID(), kind: 'group', memberIds: [mina.id] });
    expect(await tryOp(mina, alone)).toMatchObject({ code: 'chat_members' });
  });
});

describe('history', () => {
  it('stays out of the state but for the latest and the pinned, also after a restart', async () => {
    const { config, remove } = await createTestConfig();
    const settings = { ...config, inMemory: false };
    let running = await startServer(settings);
    const restart = async (member) => {
      await running.close();
      running = await startServer(settings);
      return { ...member, api: createClient(running.url, member.token) };
    };
    try {
      const store = await setUpChatStore({ url: running.url, config });
      const first = await say(store.mina, store.hall, 'notice');
      await store.jun.send(react(first));
      await store.mina.send(...many(store.hall, 30));
      expect(await rowsOf(store.mina, 'reactions')).toEqual([]);

      let mina = await restart(store.mina);
      expect(await rowsOf(mina, 'messages')).toHaveLength(RECENT_MESSAGES);
      const before = await stateOf(mina);
      await tryOp(mina, intent('chat_rooms', 'pin', { id: store.hall, messageId: first }));
      const delta = await ok(mina.api.get(`/changes?since=${before.updatedAt}&scope=${before.scope}`));
      expect(delta.changes.map(({ table }) => table).sort()).toEqual(['chat_rooms', 'messages', 'reactions']);

      mina = await restart(mina);
      expect(bodies(await rowsOf(mina, 'messages'))).toContain('notice');
      expect(await rowsOf(mina, 'reactions')).toHaveLength(1);
    } finally {
      await running.close().then(remove);
    }
  });

  it('comes in pages with no gap, by cursor or by message id', async () => {
    const { mina, jun, hall } = await setUpChatStore(server);
    await mina.send(...many(hall, 120));
    const pages = [await pageOf(jun, hall)];
    while (pages.at(-1).next) pages.push(await pageOf(jun, hall, { before: pages.at(-1).next }));
    expect(pages.flatMap((page) => bodies(page.rows)).reverse()).toEqual(
      many(hall, 120).map((op) => op.payload.body),
    );
    expect(await pageOf(jun, hall, { before: pages[0].rows.at(-1).id })).toEqual(pages[1]);
    const matches = await pageOf(jun, hall, { q: 'n1', limit: '20' });
    const rest = await pageOf(jun, hall, { q: 'n1', limit: '20', before: matches.next });
    expect([matches.rows.length, rest.rows.length, rest.next]).toEqual([20, 12, null]);
    for (const query of ['before=x', 'before=3000000000', 'q=%00', `q=${'a'.repeat(101)}`]) {
      expect((await jun.api.get(`/chats/${hall}/messages?${query}`)).status).toBe(400);
    }
  });

  it('field case 20: search matches inside words, however the text was typed', async () => {
    const { mina, hall, chatA } = await setUpChatStore(server);
    const said = ['김미나', '미나2', '얼음이요'.normalize('NFD'), '나미', 'More ICE 100%', 'ㅋㅋㅋ'];
    await mina.send(...said.map((body) => text(hall, body)), text(chatA, '미나'));
    const find = async (q) => bodies((await pageOf(mina, hall, { q })).rows);
    expect(await find('미나')).toEqual(['미나2', '김미나']);
    expect(await find('얼음')).toEqual(['얼음이요']);
    expect(await find(' 얼음\u200b'.normalize('NFD'))).toEqual(['얼음이요']);
    expect(await find('ㅋㅋ')).toEqual(['ㅋㅋㅋ']);
    for (const q of ['ice', 'ＩＣＥ', 'more  ice', '%']) expect(await find(q)).toEqual(['More ICE 100%']);
    expect(await find('_')).toEqual([]);
  });

  it('never moves a read mark back', async () => {
    const { mina, jun, hall } = await setUpChatStore(server);
    const [first, second] = [await say(mina, hall, '1'), await say(mina, hall, '2')];
    await jun.send(
      ...[second, first].map((messageId) => intent('chat_rooms', 'read', { id: hall, messageId })),
    );
    const marks = (await rowsOf(mina, 'chat_members')).filter((seat) => seat.lastReadMessageId);
    expect(marks).toMatchObject([{ membershipId: jun.id, lastReadMessageId: second }]);
  });
});

describe('blocking and reports', () => {
  it('hides all of a blocked member’s messages until the block is lifted', async () => {
    const { owner, mina, jun, hall } = await setUpChatStore(server);
    const earlier = await say(jun, hall, 'rude earlier');
    const blockId = await block(mina, jun);
    const { updatedAt, scope } = await stateOf(mina);
    await jun.send(react(await say(owner, hall, 'fine')), text(hall, 'rude later'));

    const seen = [
      await stateOf(mina),
      await ok(mina.api.get(`/changes?since=${updatedAt}&scope=${scope}`)),
      await pageOf(mina, hall),
      await pageOf(mina, hall, { q: 'rude' }),
      await mina.api.get(`/chats/${hall}/messages/${earlier}`),
    ];
    expect(JSON.stringify(seen)).not.toMatch(/rude|👍/);
    await expect(openDirect(jun, mina)).rejects.toThrow('You cannot start a chat with Mina.');
    for (const other of [jun, owner]) expect(await rowsOf(other, 'blocks')).toEqual([]);
    expect(await tryOp(jun, intent('blocks', 'remove', { id: blockId }))).toMatchObject({
      code: 'not_found',
    });

    await mina.send(intent('blocks', 'remove', { id: blockId }));
    expect(bodies((await pageOf(mina, hall)).rows)).toEqual(['rude later', 'fine', 'rude earlier']);
  });

  it('lists a reported message for managers, and not for its sender', async () => {
    const { manager, lead, mina, jun } = await setUpChatStore(server);
    const messageId = await say(jun, await openDirect(jun, mina), 'rude');
    await mina.send(intent('reports', 'add', { id: randomUUID(), messageId, reason: 'Insult' }));
    expect(await rowsOf(manager, 'reports')).toMatchObject([
      { body: 'rude', senderId: jun.id, reason: 'Insult' },
    ]);
    for (const other of [jun, lead]) expect(await rowsOf(other, 'reports')).toEqual([]);
  });
});

it('posts a report card only for a manager and a closed day, and with no figures', async () => {
  const { owner, mina, chatA } = await setUpChatStore(server);
  const businessDate = '2020-01-02';
  const card = () => text(chatA, '₩150,000', { kind: 'report_card', businessDate });
  expect(await tryOp(owner, card())).toMatchObject({ code: 'day_not_closed' });
  const { digest } = await ok(owner.api.get(`/reports/days/${businessDate}`));
  await owner.send(intent('day_closes', 'confirm', { id: randomUUID(), businessDate, digest }), card());
  expect(await tryOp(mina, card())).toMatchObject({ code: 'forbidden' });
  expect(await rowsOf(mina, 'messages')).toMatchObject([{ businessDate, body: 'Close report – 2020-01-02' }]);
});
