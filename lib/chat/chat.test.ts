import { storeChatId, storeOf } from '@sro/domain';
import { World } from '@sro/domain/testing';
import { describe, expect, it } from 'vitest';
import { chatLines } from './chat-list';
import { conversationOf } from './conversation';
import { mentionOffers, mentionsIn, withMention } from './mentions';
import { openRequests, requestsAwaiting } from './requests';

function chatOf(count) {
  const world = new World();
  const roomId = storeChatId(storeOf(world.rows).id);
  const ids = Array.from({ length: count }, () =>
    world.do('messages', 'send', { id: world.newId(), roomId, kind: 'text', body: 'hi' }),
  );
  return { world, roomId, ids };
}

it('counts the unread among the latest 20, and says when there are more', () => {
  const { world, roomId, ids } = chatOf(25);
  const lineOf = (role) => chatLines(world.rows, world.members[role])[0];
  const read = (index) => world.do('chat_rooms', 'read', { id: roomId, messageId: ids[index] }, 'staff');
  expect(lineOf('owner')).toMatchObject({ unread: 0, moreUnread: false });
  expect(lineOf('staff')).toMatchObject({ unread: 20, moreUnread: true });
  read(4);
  expect(lineOf('staff')).toMatchObject({ unread: 20, moreUnread: false });
  read(22);
  expect(lineOf('staff').unread).toBe(2);
});

it('hides a sender as soon as the block is on the device', () => {
  const { world, roomId } = chatOf(2);
  world.do('blocks', 'add', { id: world.newId(), blockedId: world.members.owner }, 'staff');
  expect(conversationOf(world.rows, roomId)).toEqual([]);
  expect(chatLines(world.rows, world.members.staff)[0]).toMatchObject({ unread: 0, latest: undefined });
});

it('shows no old message beyond a hole that the pages have not covered', () => {
  const { world, roomId, ids } = chatOf(30);
  for (const index of [1, 2, 3, 19]) world.rows.put('messages', ids[index], null);
  const oldest = (pagedTo) => conversationOf(world.rows, roomId, pagedTo)[0].seq;
  expect([oldest(), oldest(3), oldest(0)]).toEqual([5, 5, 1]);
});

it('shows the request banner to the lead, and to managers only when there is none', () => {
  const world = new World();
  world.do('quick_requests', 'create', { id: world.newId(), type: 'call' }, 'staff');
  const roles = ['team_lead', 'manager', 'owner', 'staff'];
  const awaiting = () => roles.map((role) => requestsAwaiting(world.rows, world.member(role)));
  expect(roles.map((role) => openRequests(world.rows, world.member(role)).length)).toEqual([1, 1, 1, 0]);
  expect(awaiting()).toEqual([1, 0, 0, 0]);
  world.do('teams', 'update', { id: world.teams[0], leadMembershipId: null });
  expect(awaiting()).toEqual([0, 1, 0, 0]);
});

describe('mentions', () => {
  const people = ['Min', 'Mina', 'Mina Kim', '미나', '미나'].map((displayName, id) => ({ id, displayName }));

  it.each([
    ['@mina come', [], [1]],
    ['@Mina Kim and @Min.', [], [2, 0]],
    ['@미나님'.normalize('NFD'), [], [3, 4]],
    ['＠미나', [4], [4]],
    ['Mina, @Minato', [1], []],
  ])('%s', (text, picked, named) => expect(mentionsIn(text, people, picked)).toEqual(named));

  it('are offered by initial consonants, and not inside an address', () => {
    expect(mentionOffers('hi @ㅁㄴ', people).map(({ id }) => id)).toEqual([3, 4]);
    expect(mentionOffers('me@m', people)).toEqual([]);
    expect(withMention('hi @ㅁㄴ', people[3])).toBe('hi @미나 ');
  });
});
