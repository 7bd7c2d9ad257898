import { intent, type DayReport, type Intent } from '@sro/domain';
import { ok } from '@sro/server/testing/index';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { useApp, type TestStore } from './harness';

const app = useApp();
const TODAY = '2026-03-13';
const DAY = 24 * 60;

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const total = (page: Page) => page.getByTestId('settlement-total');
const lines = (page: Page) => page.getByTestId('settlement-line');
const report = (store: TestStore, date = TODAY) =>
  ok(store.owner.api.get<DayReport>(`/reports/days/${date}`));

/** A finished party in room 1, with one stay of 61 minutes. */
function pastStay(store: TestStore, staffProfileId: string, minutesAgo: number): Intent[] {
  const [sessionId, startAt, endAt] = [
    randomUUID(),
    app.clock.minutesAgo(minutesAgo),
    app.clock.minutesAgo(minutesAgo - 61.5),
  ];
  return [
    intent('room_sessions', 'record', {
      id: sessionId,
      roomId: store.roomId(1),
      headcount: 2,
      checkInAt: startAt,
      checkOutAt: endAt,
    }),
    intent('assignments', 'record', { id: randomUUID(), sessionId, staffProfileId, startAt, endAt }),
  ];
}

async function confirmDraft(page: Page) {
  await button(page, 'Confirm').click();
  await button(page, 'Confirm and lock').click();
}

test('each role sees its own share, live, and the three views add up to it', async () => {
  const store = await app.createStore();
  const [lead, sales] = [await store.addMember('team_lead'), await store.addMember('sales')];
  const mina = await store.assign(
    await store.addStaff('Mina'),
    await store.startRoom(1, { minutesAgo: 70 }),
    { minutesAgo: 61 },
  );
  const handled = await store.startRoom(2, { handler: sales, minutesAgo: 70 });
  await store.assign(await store.addStaff('Sora', { team: 'Team B' }), handled, { minutesAgo: 31 });
  const open = async (member: typeof lead) =>
    (await app.open(member, { size: 'phone', path: '/settlement' })).page;
  const [owner, leading, selling] = [await open(store.owner), await open(lead), await open(sales)];

  await expect(total(owner)).toHaveText('₩250,000');
  for (const [view, first, second] of [
    ['Team', 'Team A', 'Team B'],
    ['Room', 'Room 1', 'Room 2'],
    ['Staff', 'Mina', 'Sora'],
  ]) {
    await owner.getByRole('tab', { name: view, exact: true }).click();
    await expect(lines(owner).first()).toContainText(new RegExp(`^${first} .*₩150,000`));
    await expect(lines(owner).last()).toContainText(new RegExp(`^${second} .*₩100,000`));
  }
  await expect(total(leading)).toHaveText('₩150,000');
  await expect(total(selling)).toHaveText('₩100,000');
  for (const page of [leading, selling]) {
    await expect(lines(page)).toHaveCount(1);
    await expect(button(page, 'Close day')).toBeHidden();
  }

  await store.owner.send(intent('assignments', 'override', { id: mina, amount: 120_000, reason: 'Regular' }));
  await expect(total(owner)).toHaveText('₩220,000');
  await expect(total(leading)).toHaveText('₩120,000');
  await lines(leading).click();
  await expect(leading.getByTestId('stay-row')).toContainText('₩120,000 Fixed');
  await leading.getByTestId('stay-row').click();
  await expect(leading.getByText(/Regular/)).toBeVisible();
});

test('acceptance check 10: closing is blocked until everyone is checked out, and then locks the day', async () => {
  const store = await app.createStore();
  const stay = await store.assign(
    await store.addStaff('Mina'),
    await store.startRoom(3, { minutesAgo: 70 }),
    { minutesAgo: 61 },
  );
  const { page } = await app.open(await store.addMember('manager', { name: 'Manager Han' }), {
    path: '/settlement',
  });
  const draft = page.getByTestId('close-sheet');

  await button(page, 'Close day').click();
  await expect(draft).toContainText('Blocked: 1 person is still in a room.');
  await expect(button(page, 'Confirm')).toBeDisabled();
  await expect(draft.getByTestId('stay-row')).toContainText('Mina · Room 3');
  await draft.getByTestId('stay-row').click();
  await button(page, 'Check out').click();
  await expect(draft).toContainText('Confirming checks out these rooms: 3.');
  await expect(draft).toContainText('Still clocked in: Mina.');

  await button(page, 'Confirm').click();
  await expect(page.getByTestId('dialog')).toContainText(
    'Close Fri 13 Mar at ₩150,000? No more rooms can be started',
  );
  await store.owner.send(intent('assignments', 'override', { id: stay, amount: 120_000, reason: 'Regular' }));
  await button(page, 'Confirm and lock').click();
  await expect(draft).toContainText('The totals have changed since this draft was shown.');

  await confirmDraft(page);
  await expect(page.getByTestId('day-card')).toContainText(/₩120,000 .*Closed Confirmed by Manager Han/);
  await expect(button(page, 'Reopen day')).toBeHidden();
  expect(await report(store)).toMatchObject({ status: 'confirmed', total: 120_000 });
  await expect(
    store.owner.send(intent('assignments', 'void', { id: stay, reason: 'Too late' })),
  ).rejects.toThrow('day_closed');
});

test("the draft names a manager's device that is away, and the owner's reopen is audited", async () => {
  const store = await app.createStore();
  const phone = await app.open(await store.addMember('manager', { name: 'Manager Han' }), {
    size: 'phone',
    path: '/settlement',
  });
  const { page } = await app.open(store.owner, { path: '/settlement' });

  await button(phone.page, 'Close day').click();
  await phone.goOffline();
  await expect(phone.page.getByText('Blocked: confirming needs a connection.')).toBeVisible();
  await button(page, 'Close day').click();
  await expect(page.getByTestId('close-sheet')).toContainText(/not connected.*Manager Han/);
  await confirmDraft(page);
  await button(page, 'Reopen day').click();
  await page.getByLabel('Reason').fill('A late assignment');
  await page.getByTestId('reopen-sheet').getByRole('button', { name: 'Reopen day' }).click();
  await expect(page.getByTestId('day-card')).toContainText('Reopened: A late assignment');

  await page.goto('/audit-log');
  await expect(page.getByTestId('deed').filter({ hasText: 'Reopened a day' })).toContainText(
    /Owner Seo .*Status: Closed → Reopened Reason: none → A late assignment/,
  );
});

test('an earlier day is named until it is closed, and a period is charted and downloaded', async () => {
  const store = await app.createStore();
  const [mina, formula] = [await store.addStaff('김미나, A팀'), await store.addStaff('=1+1')];
  await store.owner.send(...pastStay(store, mina, 4 * DAY), ...pastStay(store, formula, 100));
  const { page } = await app.open(store.owner, { path: '/settlement' });

  await page.getByTestId('unclosed-days').getByRole('button', { name: 'Mon 9 Mar' }).click();
  await expect(lines(page)).toContainText(/김미나, A팀 .*₩150,000/);
  await button(page, 'Close day').click();
  await confirmDraft(page);
  await expect(page.getByTestId('day-card')).toContainText('Closed');
  await expect(page.getByTestId('unclosed-days')).toBeHidden();

  await page.getByRole('tab', { name: 'Period' }).click();
  await expect(total(page)).toHaveText('₩300,000');
  await expect(
    page.getByRole('img', { name: /^Totals per day from 7 Mar to 13 Mar/ }).locator('circle'),
  ).toHaveCount(7);
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Download CSV').click()]);
  expect(file.suggestedFilename()).toBe('settlement-2026-03-07-2026-03-13.csv');
  expect(await readFile(await file.path(), 'utf8')).toMatch(
    /^\ufeffDate,.*\r\n2026-03-09,"김미나, A팀",Team A,1,61,150000,.*\r\n2026-03-13,'=1\+1,Team A,1,61,150000,/,
  );

  await page.getByLabel('From', { exact: true }).fill('2025-01-01');
  await expect(page.getByText('A period is at most 366 days.')).toBeVisible();
});

test("My Settlement groups a staff member's own stays by day, and keeps tonight's when offline", async () => {
  const store = await app.createStore();
  const mina = await store.addMember('staff', { name: 'Mina' });
  const own = mina.staffProfileId!;
  await store.owner.send(
    ...pastStay(store, own, 100),
    ...pastStay(store, own, 4 * DAY),
    ...pastStay(store, own, 20 * DAY),
    ...pastStay(store, await store.addStaff('Sora'), 4 * DAY),
  );
  const phone = await app.open(mina, { size: 'phone', path: '/my-settlement' });
  const { page } = phone;

  await expect(total(page)).toHaveText('₩300,000');
  await expect(page.getByTestId('stay-row')).toContainText(/Room 1 .*61 min ₩150,000/);
  await page.getByTestId('day-total').click();
  await expect(page.getByTestId('line-sheet').getByTestId('stay-row')).toHaveCount(1);
  await button(page, 'Close').click();
  await button(page, 'Previous month').click();
  await expect(page.getByTestId('day-total')).toContainText('Sat 21 Feb 1 stay ₩150,000');

  await phone.appIsStored();
  await phone.goOffline();
  await page.reload();
  await expect(page.getByTestId('stay-row')).toContainText('₩150,000');
  await expect(page.getByText('Earlier days could not be loaded.')).toBeVisible();
  await expect(total(page)).toBeHidden();
});

test("an open period keeps yesterday's latest total when that day is closed elsewhere", async () => {
  const store = await app.createStore();
  const mina = await store.addStaff('Mina');
  await store.owner.send(...pastStay(store, mina, DAY));
  const { page } = await app.open(store.owner, { path: '/settlement' });
  await page.getByRole('tab', { name: 'Period' }).click();
  await expect(total(page)).toHaveText('₩150,000');
  await store.owner.send(...pastStay(store, mina, DAY - 120));
  await expect(total(page)).toHaveText('₩300,000');

  const businessDate = '2026-03-12';
  const { digest } = await report(store, businessDate);
  const askedAgain = page.waitForResponse(/\/reports\/period/);
  await store.owner.send(intent('day_closes', 'confirm', { id: randomUUID(), businessDate, digest }));
  await askedAgain;
  await expect(total(page)).toHaveText('₩300,000');
});
