import { businessDateOf, intent, storeChatId, teamChatId } from '@sro/domain';
import { block, openDirect, pageOf, say, text } from '@sro/server/testing/chat';
import { expect, it } from 'vitest';
import { longPress, useApp } from './harness';

const app = useApp();

const button = (page, name) => page.getByRole('button', { name, exact: true }).filter({ visible: true });
const input = (page) => page.getByRole('textbox', { name: 'Message', exact: true });
const message = (page, hasText) => page.getByTestId('message').filter({ hasText });
const chatTab = (page, name = /^Chat/) => page.getByRole('tab', { name, exact: true });
const inChat = async (person, id, size = 'phone') =>
  (await app.open(person, { size, path: `/chat/${id}` })).page;

async function write(page, words) {
  await input(page).fill(words);
  await input(page).press('Enter');
}
async function choose(page, hasText, option) {
  await button(message(page, hasText).first(), 'Message options').click();
  await page.getByRole('dialog').getByText(option, { exact: true }).click();
}

function expectInView(page, words) {
  const isInView = async () => {
    const [row, list] = await Promise.all(
      [message(page, words), page.getByTestId('messages')].map((it) => it.boundingBox()),
    );
    return row.y >= list.y - 1 && row.y + row.height <= list.y + list.height + 1;
  };
  return expect.poll(isInView).toBe(true);
}

/** Scrolls as a reader does, pressing for more wherever that comes into view, and polls every text passed. */
function expectPassed(page, side) {
  const seen = new Set();
  const step = async () => {
    for (const words of await page.getByTestId('message').allInnerTexts())
      seen.add(/(line|Note) \d+|미나2|김미나|얼음/.exec(words)?.[0]);
    await page.getByTestId('messages').hover();
    await page.mouse.wheel(0, side === 'Later' ? 300 : -300);
    await button(page, `${side} messages`).evaluateAll(([more]) => {
      const top = more?.getBoundingClientRect().top;
      if (top > 0 && top < innerHeight) more.click();
    });
    return [...seen];
  };
  return expect.poll(step, { timeout: 90_000, interval: 100 });
}

async function setUp() {
  const store = await app.createStore();
  const lead = await store.addMember('team_lead', { name: 'Lead Han' });
  const mina = await store.addMember('staff', { name: 'Mina' });
  return { store, lead, mina, owner: store.owner, hall: storeChatId(store.id) };
}

/** Opens a page whose browser allows notifications, and records those that it is asked to show. */
async function withNotifications(person) {
  const { page } = await app.open(person, { size: 'phone', path: '/more' });
  await chatTab(page).waitFor();
  await page.evaluate(() => {
    window.shown = [];
    window.Notification = class {
      static permission = 'granted';
      constructor(title, { body }) {
        window.shown.push(body);
      }
    };
  });
  return { page, shown: () => expect.poll(() => page.evaluate(() => window.shown), { timeout: 30_000 }) };
}

it('acceptance check 8: a mention notifies staff only while they are clocked in', async () => {
  const { store, owner, mina, hall } = await setUp();
  const staff = await withNotifications(mina);
  const counter = await inChat(owner, hall, 'counter');
  async function mention(words) {
    await input(counter).fill('@mi');
    await button(counter, 'Mention Mina').click();
    await input(counter).pressSequentially(words);
    await button(counter, 'Send').click();
  }
  await mention('off duty');
  await expect(chatTab(staff.page, 'Chat, 1 unread')).toBeVisible();
  await store.clockIn(mina.staffProfileId);
  await mention('on duty');
  await staff.shown().toEqual(['@Mina on duty']);
  expect((await pageOf(owner, hall)).rows.map((row) => row.mentions)).toEqual([[mina.id], [mina.id]]);

  await button(staff.page, 'Notification settings').click();
  await staff.page.getByRole('radio', { name: /^Mentions/ }).click();
  await say(owner, hall, 'to all');
  await mention('again');
  await staff.shown().toEqual(['@Mina on duty', '@Mina again']);
});

it('acceptance check 9: Supplies reaches the lead with the room, and Done reaches the sender', async () => {
  const { store, lead, mina } = await setUp();
  await store.clockIn(mina.staffProfileId);
  await store.assign(mina.staffProfileId, await store.startRoom(5, { minutesAgo: 9 }), { minutesAgo: 8 });
  const leader = await withNotifications(lead);
  const { page } = await app.open(mina, { size: 'phone' });
  await button(page, 'Supplies').dblclick();

  await leader.shown().toEqual(['Supplies – room 5']);
  await button(leader.page, 'Open').click();
  await expect(message(leader.page, 'Supplies – room 5')).toHaveCount(1);
  await button(leader.page, '1 open request').click();
  await button(leader.page, 'Done').click();
  await expect(button(leader.page, '1 open request')).toBeHidden();
  await expect(page.getByTestId('request')).toContainText('Done');

  await button(page, 'Other').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('More ice');
  await button(page, 'Send').click();
  await expect(message(leader.page, 'Other – room 5: More ice')).toBeVisible();
});

it('acceptance check 10: a closed day is shared as a card that shows each reader their own part', async () => {
  const { store, owner, mina } = await setUp();
  await store.clockIn(mina.staffProfileId);
  const session = await store.startRoom(1, { minutesAgo: 70 });
  await store.assign(mina.staffProfileId, session, { minutesAgo: 65 });
  await store.assign(await store.addStaff('Jun', { team: 'Team B' }), session, { minutesAgo: 10 });
  const { page } = await app.open(owner, { path: '/settlement' });
  await button(page, 'Close day').click();
  await expect(button(page, 'Confirm')).toBeDisabled();
  await owner.send(intent('room_sessions', 'check_out', { id: session }));
  await button(page, 'Confirm').click();
  await button(page, 'Confirm and lock').click();
  await button(page, 'Share to chat').click();
  await page.getByRole('dialog').getByText('Team A').click();
  await button(page, 'Open').click();
  await expect(page.getByTestId('report-card')).toContainText('₩200,000');

  const card = (await inChat(mina, teamChatId(store.teamId('Team A')))).getByTestId('report-card');
  await expect(card).toContainText('₩150,000');
  expect(await card.innerText()).not.toMatch(/200,000|Team B/);
  const businessDate = businessDateOf(app.clock.now(), (await store.rows('stores'))[0]);
  await owner.send(intent('day_closes', 'reopen', { id: store.id, businessDate, reason: 'A mistake' }));
  await expect(card).toContainText('This day was reopened');
});

it('acceptance check 12: a blocked person cannot open a direct chat, and their messages are hidden', async () => {
  const { owner, lead, mina, hall } = await setUp();
  await say(lead, hall, 'rude words');
  await say(owner, hall, 'kind words');
  const page = await inChat(mina, hall);
  await choose(page, 'rude words', 'Report');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Insult');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await choose(page, 'rude words', 'Profile of Lead Han');
  await button(page, 'Block').click();
  await expect(page.getByText('Block Lead Han?')).toBeVisible();
  await page.getByTestId('dialog').getByRole('button', { name: 'Block', exact: true }).click();
  await expect(message(page, 'rude words')).toBeHidden();
  await expect(message(page, 'kind words')).toBeVisible();

  const blocked = (await app.open(lead, { size: 'phone', path: '/chat' })).page;
  await button(blocked, 'New chat').click();
  await blocked.getByRole('checkbox', { name: /Mina/ }).click();
  await button(blocked, 'Start chat').click();
  await expect(blocked.getByText('You cannot start a chat with Mina.')).toBeVisible();
  await expect(blocked.getByTestId('chat-row').filter({ hasText: 'Mina' })).toBeHidden();

  await blocked.getByRole('checkbox', { name: /Owner Seo/ }).click();
  await button(blocked, 'Start group of 3').click();
  await expect(blocked.getByText('No messages yet')).toBeVisible();

  const counter = (await app.open(owner, { path: '/reported-messages' })).page;
  await expect(counter.locator('body')).toContainText(/rude words.*Insult/);
  await page.goto('/blocked-people');
  await button(page, 'Unblock').click();
  await page.goto(`/chat/${hall}`);
  await expect(message(page, 'rude words')).toBeVisible();
});

it('field case 18: the badge leaves out a blocked sender, and clears on every device', async () => {
  const { owner, lead, mina, hall } = await setUp();
  await say(owner, hall, 'one');
  await lead.send(text(hall, 'two'), text(hall, 'three'));
  const pages = [];
  for (const size of ['phone', 'counter']) pages.push((await app.open(mina, { size, path: '/chat' })).page);
  await expect(chatTab(pages[0], 'Chat, 3 unread')).toBeVisible();
  await block(mina, lead);
  for (const page of pages) await expect(chatTab(page, 'Chat, 1 unread')).toBeVisible();
  await pages[0].getByTestId('chat-row').filter({ hasText: 'Owner Seo: one' }).click();
  await expect(chatTab(pages[1], 'Chat')).toBeVisible();
  await button(pages[0], 'Back').click();
  await expect(chatTab(pages[0], 'Chat')).toBeVisible();
});

it('field case 19: Enter on a composing syllable sends one whole message', async () => {
  const { owner, hall } = await setUp();
  const page = await inChat(owner, hall, 'counter');
  await input(page).fill('안녕하세');
  const keys = await page.context().newCDPSession(page);
  const enter = (type, windowsVirtualKeyCode, more) =>
    keys.send('Input.dispatchKeyEvent', {
      type,
      key: 'Enter',
      code: 'Enter',
      windowsVirtualKeyCode,
      ...more,
    });
  await keys.send('Input.imeSetComposition', { text: '요', selectionStart: 1, selectionEnd: 1 });
  await enter('rawKeyDown', 229);
  await keys.send('Input.insertText', { text: '요' });
  await enter('keyDown', 13, { text: '\r' });
  await enter('keyUp', 13);
  await expect(input(page)).toHaveValue('');
  await write(page, 'next');
  const sent = async () => (await pageOf(owner, hall)).rows.map((row) => row.body);
  await expect.poll(sent, { timeout: 30_000 }).toEqual(['next', '안녕하세요']);
});

it('field case 20: search finds old messages inside words, and history pages back with no hole', async () => {
  const { owner, mina, hall } = await setUp();
  const filler = (from, count) =>
    Array.from({ length: count }, (_, index) => text(hall, `line ${from + index}.`));
  await owner.send(...['김미나', '미나2', '얼음이요'].map((body) => text(hall, body)), ...filler(1, 70));
  const page = await inChat(mina, hall);
  await expectInView(page, 'line 70.');
  for (const op of filler(71, 25)) await owner.send(op);
  await expectInView(page, 'line 95.');

  await expectPassed(page, 'Earlier').toHaveLength(98);

  await button(page, 'Search messages').click();
  const search = page.getByRole('textbox', { name: 'Search messages' });
  await search.fill('미나');
  await expect(page.getByTestId('message')).toHaveCount(2);
  for (const found of ['김미나', '미나2']) await expect(message(page, found)).toBeVisible();
  await search.fill('얼음');
  await choose(page, '얼음이요', 'Reply');
  await write(page, 'coming');
  await expect(message(await inChat(owner, hall), 'coming')).toContainText('Owner Seo: 얼음이요');
});

it('shows read counts, reactions and the pinned notice to the other side', async () => {
  const { lead, mina } = await setUp();
  const roomId = await openDirect(lead, mina);
  const counter = await inChat(lead, roomId, 'counter');
  await write(counter, 'Meeting at 9');
  const phone = await inChat(mina, roomId);
  await expect(message(counter, 'Meeting at 9')).toContainText('Read 1');
  await longPress(phone.getByText('Meeting at 9'));
  await phone.getByRole('checkbox', { name: '👍' }).click();
  await counter.getByRole('checkbox', { name: '👍 1' }).click();
  await phone.getByRole('checkbox', { name: '👍 2' }).click();
  await expect(counter.getByRole('checkbox', { name: '👍 1' })).toBeChecked();
  await choose(counter, 'Meeting at 9', 'Pin as notice');
  await expect(phone.getByTestId('pinned')).toContainText('Meeting at 9');
  await choose(counter, 'Meeting at 9', 'Copy');
  await input(counter).press('ControlOrMeta+v');
  await expect(input(counter)).toHaveValue('Meeting at 9');
});

const numbered = (roomId, from, count) =>
  Array.from({ length: count }, (_, index) => text(roomId, `Note ${from + index}.`));

it('opens a search result at its place, pages on from there, and returns to the latest', async () => {
  const { owner, mina, hall } = await setUp();
  await owner.send(...numbered(hall, 1, 70), text(hall, 'The ice is late'), ...numbered(hall, 72, 130));
  const page = await inChat(mina, hall);
  await button(page, 'Search messages').click();
  await page.getByRole('textbox', { name: 'Search messages' }).fill('ice');
  await button(page, 'Show in the chat').click();

  await expect(page.getByTestId('found')).toContainText('The ice is late');
  for (const words of ['The ice is late', 'Note 72.']) await expectInView(page, words);
  await expect(message(page, 'Note 70.')).toBeVisible();

  await expectPassed(page, 'Later').toContain('Note 122');
  await button(page, 'Go to the latest').click();
  await expect(message(page, 'Note 201.')).toBeVisible();
});

it("counts an unread message that lies behind twenty of a blocked sender's", async () => {
  const { owner, lead, mina, hall } = await setUp();
  await block(mina, lead);
  await say(owner, hall, 'Meeting at nine');
  await lead.send(...numbered(hall, 1, 25));
  const { page } = await app.open(mina, { size: 'phone', path: '/chat' });
  const row = page.getByTestId('chat-row').filter({ hasText: 'Meeting at nine' });
  await expect(row.getByRole('img', { name: '1 unread' })).toBeVisible();

  await row.click();
  await expect(message(page, 'Meeting at nine')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row).toBeVisible();
  await expect(row.getByRole('img', { name: '1 unread' })).toBeHidden();
});
