import { intent } from '@sro/domain';
import { ok } from '@sro/server/testing/index';
import { expect, test } from 'vitest';
import { signIn, useApp } from './harness';

const app = useApp();

const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });
const field = (scope, label) => scope.getByLabel(label, { exact: true }).filter({ visible: true });
const tab = (page, name) => page.getByTestId('tab-bar').getByRole('tab', { name });
const tabNames = (page) =>
  page
    .getByTestId('tab-bar')
    .getByRole('tab')
    .evaluateAll((tabs) => tabs.map((one) => one.ariaLabel));
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const answer = (page, name) => button(page.getByTestId('dialog'), name).click();
const invite = async (store, details) => (await ok(store.owner.api.post('/invites', details))).code;

async function enter(page, label, text) {
  await field(page, label).fill(text);
  await field(page, label).press('Enter');
}

test('an owner goes from the printed link to a board with rooms, all by the screens', async () => {
  const { page } = await app.open(null, { path: `/create-store?code=${app.server.config.setupCode}` });
  await field(page, 'Your name').fill('Seo');
  await field(page, 'Username').fill('first.owner');
  await enter(page, 'Password', 'short');
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  await enter(page, 'Password', 'a long password');

  await field(page, 'Store name').fill('Moonlight');
  await expect(page.getByText('America/New York')).toBeVisible();
  await button(page, 'Change').click();
  await enter(page, 'Find a city', '서울');
  await button(page, 'Increase Business day starts at').click();
  await button(page, 'Create store').click();

  await enter(page, 'Rooms to add', '12-1');
  await expect(page.getByText('“12-1” counts down.')).toBeVisible();
  await enter(page, 'Rooms to add', '1~12, VIP');
  await expect(heading(page, '13 rooms')).toBeVisible();
  await button(page, 'Next').click();

  await enter(page, 'Team to add', 'Team A');
  await expect(heading(page, '1 team')).toBeVisible();
  await enter(page, 'Team to add', 'team a');
  await expect(page.getByText('team a already exists.')).toBeVisible();
  await field(page, 'Team to add').fill('Typed but not added');
  await button(page, 'Next').click();

  await button(page, 'Add a rate').click();
  await field(page, 'Price per block').fill('50,000원');
  await expect(page.getByTestId('rate-example')).toContainText('61–90 min ₩150,000');
  await button(page, 'Save').click();
  await button(page, 'Next').click();

  await button(page, 'Invite someone').click();
  await page.getByRole('radio', { name: 'Team A' }).click();
  await button(page, 'Create code').click();
  const code = await page.getByTestId('issued-code').innerText();
  await button(page, 'Close').click();
  await button(page, 'Open the board').click();
  await expect(tab(page, 'Board')).toBeVisible();

  const newcomer = await app.createAccount('Hana');
  await ok(newcomer.api.post('/invites/redeem', { code }));
  const { changes } = await ok(newcomer.api.get('/state'));
  const rows = (table) => changes.filter((change) => change.table === table).map((change) => change.row);
  expect(rows('stores')).toMatchObject([
    { name: 'Moonlight', timezone: 'Asia/Seoul', businessDayStartHour: 7 },
  ]);
  expect(rows('teams')).toHaveLength(2);
  expect(rows('rooms')).toHaveLength(13);
  expect(rows('staff_profiles')).toMatchObject([
    { displayName: 'Hana', teamId: rows('teams').find(({ name }) => name === 'Team A').id },
  ]);
  await expect(page.getByText('VIP', { exact: true })).toBeVisible();
});

test('a wrong set-up code is named, and keeps what was typed', async () => {
  const { page } = await app.open(await app.createAccount(), { path: '/create-store?code=stale' });
  await enter(page, 'Store name', 'Second Try');
  await expect(page.getByText('The set-up code is wrong.')).toBeVisible();
  await enter(page, 'Set-up code', app.server.config.setupCode);
  await expect(heading(page, 'Set up Second Try')).toBeVisible();
});

test('acceptance check 1: a new account joins with a staff invite, and gets My Shift and the store room', async () => {
  const store = await app.createStore({ name: 'Moonlight' });
  const code = await invite(store, { role: 'staff' });
  const { page } = await app.open(null, { size: 'phone' });
  await button(page, 'Create an account').click();
  await field(page, 'Your name').fill('Mina');
  await field(page, 'Username').fill('mina.new');
  await enter(page, 'Password', 'a long password');
  await enter(page, 'Invite code', ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());

  await expect(heading(page, 'My Shift')).toBeVisible();
  expect(await tabNames(page)).toEqual(['My Shift', 'My Settlement', 'Chat', 'More']);
  await tab(page, 'Chat').click();
  await expect(button(page, /Moonlight/)).toBeVisible();
});

test('Join Store names each refusal, and a second store can be joined and switched to', async () => {
  const [first, second] = [
    await app.createStore({ name: 'First' }),
    await app.createStore({ name: 'Second' }),
  ];
  const lapsing = await invite(second, { role: 'staff', expiresAt: app.clock.minutesAgo(-1) });
  const member = await first.addMember('staff');
  app.clock.set(app.clock.minutesAgo(-2));
  const { page } = await app.open(member, { size: 'phone', path: '/more' });
  await button(page, 'Join another store').click();

  const tries = [
    ['ZZZZ9999', 'Code invalid'],
    [lapsing, 'Code expired'],
    [await invite(first, { role: 'staff' }), 'Already a member'],
  ];
  for (const [code, message] of tries) {
    await enter(page, 'Invite code', code);
    await expect(page.getByRole('alert')).toHaveText(message);
    await expect(field(page, 'Invite code')).toHaveValue(code);
  }

  await enter(page, 'Invite code', await invite(second, { role: 'manager' }));
  await expect(tab(page, 'Queue')).toBeVisible();
  await tab(page, 'More').click();
  await expect(page.getByTestId('profile')).toContainText('Second');
  await button(page, 'Switch store').click();
  await button(page, /First/).click();
  await expect(tab(page, 'My Shift')).toBeVisible();
  await expect(tab(page, 'Queue')).toBeHidden();
});

test('a change of role moves an open device at once, and a removed member lands on Join Store', async () => {
  const store = await app.createStore();
  const member = await store.addMember('manager', { name: 'Jiho' });
  const jiho = (await app.open(member, { size: 'phone', path: '/settings/rates' })).page;
  await expect(jiho.getByText('Only an owner can change rates.')).toBeVisible();
  await expect(button(jiho, 'Edit')).toBeHidden();

  const { page } = await app.open(store.owner, { path: '/settings/members' });
  await button(page, /Jiho/).click();
  await page.getByRole('radio', { name: 'Team lead' }).click();
  await button(page, 'Change role').click();
  await expect(tab(jiho, 'Board')).toBeVisible();
  expect(await tabNames(jiho)).toEqual(['Board', 'Settlement', 'Chat', 'More']);

  await button(page, /Jiho/).click();
  await button(page, /Remove from store/).click();
  await answer(page, 'Remove from store');
  await expect(heading(jiho, 'Join Store')).toBeVisible();
  await expect(button(page, /Jiho/)).toBeHidden();
});

test('no screen opens by its address for someone whose role lacks it', async () => {
  const store = await app.createStore();
  const { page } = await app.open(null, { path: '/settings/members', size: 'phone' });
  await signIn(page, await store.addMember('staff'));
  for (const path of [
    '/board',
    '/queue',
    '/settlement',
    '/settings',
    '/settings/rates',
    '/audit-log',
    '/sign-in',
  ]) {
    await page.goto(path);
    await expect(heading(page, 'My Shift')).toBeVisible();
  }
});

test('rooms, teams and rates are renamed, moved, revised and archived', async () => {
  const store = await app.createStore({ rooms: 3 });
  const lead = await store.addMember('team_lead', { name: 'Taeyang' });
  const { page } = await app.open(store.owner, { size: 'phone', path: '/settings' });

  await button(page, /3 rooms/).click();
  await button(page, 'Room 3').click();
  await field(page, 'Room name').fill('VIP');
  await page.keyboard.press('Escape');
  await answer(page, 'Keep editing');
  await button(page, 'Decrease Place on the board').click();
  await button(page, 'Save').click();
  await button(page, 'Room 1').click();
  await button(page, 'Archive').click();
  await answer(page, 'Archive');
  await expect.poll(() => button(page, /^Room /).allInnerTexts(), { timeout: 30_000 }).toEqual(['VIP', '2']);
  await button(page, 'Back').click();

  await button(page, /Rate tables/).click();
  await button(page, 'Edit').click();
  await enter(page, 'Price per block', '6만');
  await expect(page.getByText('₩60,000 per 30 min')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /2 teams/).click();
  await button(page, /Team B/).click();
  await page.getByRole('radio', { name: 'Taeyang' }).click();
  await page.getByRole('radio', { name: 'Standard' }).press('Space');
  await button(page, 'Save').click();

  const teamB = async () => (await store.rows('teams')).find(({ name }) => name === 'Team B');
  await expect
    .poll(teamB, { timeout: 30_000 })
    .toMatchObject({ leadMembershipId: lead.id, rateTableId: expect.any(String) });
  const { rateTableId } = await teamB();
  expect((await store.rows('rate_tables')).filter(({ active }) => active)).toMatchObject([
    { id: rateTableId, pricePerBlock: 60_000 },
  ]);
});

test('a password is changed, and only the new one signs in', async () => {
  const { owner } = await app.createStore();
  const { page } = await app.open(owner, { size: 'phone', path: '/more' });
  await button(page, /Change password/).click();
  await field(page, 'Current password').fill('not my password');
  await enter(page, 'New password', 'my new password');
  await expect(page.getByText('The current password is wrong.')).toBeVisible();
  await field(page, 'Current password').fill(owner.password);
  await button(page, 'Save').click();
  await expect(page.getByText('Password changed')).toBeVisible();

  await button(page, /Sign out/).click();
  await field(page, 'Username').fill(owner.username);
  await enter(page, 'Password', owner.password);
  await expect(page.getByText('The username or password is wrong.')).toBeVisible();
  await signIn(page, { username: owner.username, password: 'my new password' });
  await expect(tab(page, 'Board')).toBeVisible();
});

test('a reset code signs the account out everywhere and lets it back in', async () => {
  const store = await app.createStore();
  const member = await store.addMember('staff', { name: 'Sora' });
  const oldPhone = (await app.open(member, { size: 'phone' })).page;
  const context = { permissions: ['clipboard-read'] };
  const { page } = await app.open(store.owner, { path: '/settings/members', context });
  await button(page, /Sora/).click();
  await button(page, /Issue a reset code/).click();
  await answer(page, 'Issue a reset code');
  await expect(page.getByText(`Username: ${member.username}`)).toBeVisible();
  await button(page, 'Copy code').click();
  const code = await page.evaluate(() => navigator.clipboard.readText());

  const newPhone = (await app.open(null, { size: 'phone' })).page;
  await button(newPhone, 'Forgot your password?').click();
  await field(newPhone, 'Reset code').fill(code);
  await field(newPhone, 'Username').fill(member.username);
  await enter(newPhone, 'New password', 'my new password');
  await expect(tab(newPhone, 'My Shift')).toBeVisible();
  await expect(heading(oldPhone, 'Sign in')).toBeVisible();
});

test('signing out with unsent work asks first', async () => {
  const store = await app.createStore();
  const device = await app.open(store.owner, { path: '/more' });
  const { page } = device;
  await button(page, /Store Settings/).click();
  await device.goOffline();
  await button(page, /6 rooms/).click();
  await enter(page, 'Rooms to add', '7');
  await expect(heading(page, '7 rooms')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, /Sign out/).click();
  await expect(page.getByTestId('dialog')).toContainText('1 change has not been sent');
  await answer(page, 'Cancel');
  await expect(page.getByTestId('profile')).toBeVisible();
});

test('a Korean device starts in Korean, takes Hangul with one Enter, and keeps a chosen language', async () => {
  const store = await app.createStore();
  await store.owner.send(intent('stores', 'update', { id: store.id, name: '달빛 라운지' }));
  const { page, context } = await app.open(store.owner, {
    size: 'phone',
    language: 'ko',
    path: '/settings/teams',
  });
  await field(page, '추가할 팀').pressSequentially('하나');
  const keyboard = await context.newCDPSession(page);
  await keyboard.send('Input.imeSetComposition', { text: '팀', selectionStart: 1, selectionEnd: 1 });
  await page.keyboard.down('Enter');
  await keyboard.send('Input.insertText', { text: '팀' });
  await page.keyboard.up('Enter');
  await expect(button(page, /하나팀/)).toBeVisible();
  await expect(field(page, '추가할 팀')).toHaveValue('');

  await page.goto('/more');
  await expect(page.getByTestId('profile')).toContainText('달빛 라운지');
  await button(page, /언어/).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(tab(page, 'More')).toBeVisible();
  await page.reload();
  await expect(tab(page, 'More')).toBeVisible();
});
