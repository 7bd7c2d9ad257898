import { randomUUID } from 'node:crypto';
import { DAY, intent, MINUTE } from '@sro/domain';
import { ok } from '@sro/server/testing/index';
import { expect, test } from 'vitest';
import { useApp } from './harness';
import { chip, place } from './harness/board';
import { storeTaps } from './harness/stored-taps';

const app = useApp();
const offline = (page) => page.getByText(/^Offline – /).filter({ visible: true });

async function goOfflineWithAppStored(device) {
  await device.appIsStored();
  await device.page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.startsWith('sro:rows:')),
  );
  await device.goOffline();
  await expect(offline(device.page)).toHaveText('Offline – 0 changes pending');
}

/** A manager's phone with no network, on which Mina was placed in room 3 forty minutes ago. */
async function placeOffline() {
  const store = await app.createStore();
  await store.addStaff('Mina');
  await store.startRoom(3, { minutesAgo: 60 });
  const device = await app.open(await store.addMember('manager'), { size: 'phone' });
  await goOfflineWithAppStored(device);
  await place(device.page, 'Mina', 3);
  await expect(offline(device.page)).toHaveText('Offline – 1 change pending');
  app.clock.set(app.clock.now() + 40 * MINUTE);
  return { store, device };
}

test('acceptance check 6: an offline assignment shows at once, and reaches the counter on reconnect', async () => {
  const store = await app.createStore();
  await store.addStaff('Mina');
  await store.startRoom(3);
  const counter = await app.open(store.owner);
  const phone = await app.open(await store.addMember('manager'), { size: 'phone' });
  const { page } = phone;
  const chipOn = (device) => device.page.getByTestId('room-3').getByTestId('chip');
  const pendingChip = page.getByRole('button', { name: /^Mina, .*Waiting to be sent$/ });
  await goOfflineWithAppStored(phone);

  await page.getByTestId('waiter').filter({ hasText: 'Mina' }).click();
  await page.getByRole('button', { name: 'Room 3, Occupied' }).click();
  await expect(chipOn(phone)).toContainText('Mina');
  await expect(offline(page)).toHaveText('Offline – 1 change pending');
  await page.reload();
  await expect(pendingChip).toBeVisible();
  await expect(chipOn(counter)).toBeHidden();

  await phone.goOnline();
  await expect(chipOn(counter)).toContainText('Mina');
  await expect(offline(page)).toBeHidden();
  await expect(pendingChip).toBeHidden();
  await expect(chipOn(phone)).toHaveCount(1);
});

test('a clock-in with no network shows at once, survives a reload, and is sent on reconnect', async () => {
  const store = await app.createStore();
  const device = await app.open(await store.addMember('staff', { name: 'Mina' }), { size: 'phone' });
  const { page } = device;
  await goOfflineWithAppStored(device);
  await page.getByRole('button', { name: 'Clock in' }).click();
  await expect(offline(page)).toHaveText('Offline – 1 change pending');

  await page.reload();
  const mark = page.getByRole('img', { name: 'Waiting to be sent' });
  await expect(page.getByRole('button', { name: 'Clock out' })).toBeVisible();
  await expect(mark).toBeVisible();
  expect(await store.rows('shifts')).toEqual([]);

  await device.goOnline();
  await expect(offline(page)).toBeHidden();
  await expect(mark).toBeHidden();
  expect(await store.rows('shifts')).toHaveLength(1);
});

test('after a reload with no network, a queued stay’s amount keeps running by the server’s clock', async () => {
  const store = await app.createStore();
  const staffProfileId = await store.addStaff('Mina');
  const sessionId = await store.startRoom(3, { minutesAgo: 60 });
  const device = await app.open(store.owner, { path: '/settlement' });
  await goOfflineWithAppStored(device);
  const stay = { id: randomUUID(), sessionId, staffProfileId, at: app.clock.minutesAgo(45) };
  await storeTaps(device.page, store.owner, [
    [intent('assignments', 'assign', stay), { name: 'Mina', room: '3' }],
  ]);
  await device.page.reload();
  await expect(offline(device.page)).toHaveText('Offline – 1 change pending');
  await expect(device.page.getByText('₩100,000')).toBeVisible();
  await device.context.clock.setSystemTime(Date.now() + 20 * MINUTE);
  await expect(device.page.getByText('₩150,000')).toBeVisible();
});

test('field case 7: a second tab and a lost first answer leave one assignment, audited once', async () => {
  const { store, device } = await placeOffline();
  const tab = await device.context.newPage();
  await tab.goto('/board');
  await expect(offline(tab)).toHaveText('Offline – 1 change pending');
  await expect(chip(tab, 3, 'Mina')).toBeVisible();

  let sends = 0;
  await device.context.route(/\/ops$/, async (route) => {
    if (sends++ > 0) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await device.goOnline();
  for (const page of [device.page, tab]) {
    await expect(offline(page)).toBeHidden();
    await expect(page.getByRole('button', { name: /Waiting to be sent$/ })).toHaveCount(0);
    await expect(chip(page, 3, 'Mina')).toContainText('₩100,000');
  }
  expect(sends).toBeGreaterThan(0);
  for (const page of [device.page, tab]) {
    await page.goto('/review');
    await expect(page.getByText('Nothing to review')).toBeVisible();
  }
  const stays = await store.rows('assignments');
  expect(stays).toHaveLength(1);
  expect((await ok(store.owner.api.get(`/audit?entityId=${stays[0].id}`))).rows).toHaveLength(1);
});

test('field case 8: an assignment that arrives after its day was closed waits for the reopening, and counts once on that day', async () => {
  const { store, device } = await placeOffline();
  await device.context.clock.setSystemTime(Date.now() + 40 * MINUTE);
  await chip(device.page, 3, 'Mina').click();
  await device.page.getByRole('button', { name: 'Check out', exact: true }).click();
  await expect(offline(device.page)).toHaveText('Offline – 2 changes pending');
  const { owner } = store;
  const [{ businessDate }] = await store.rows('room_sessions');
  const report = () => ok(owner.api.get(`/reports/days/${businessDate}`));
  const { digest } = await report();
  await owner.send(intent('day_closes', 'confirm', { id: randomUUID(), businessDate, digest }));
  app.clock.set(app.clock.now() + DAY / 2);

  await device.goOnline();
  await device.page.getByRole('button', { name: '2 changes to review' }).click();
  const item = device.page.getByTestId('review-item');
  await expect(item).toContainText('Assign Mina to room 3');
  await expect(item).toContainText('is closed. The owner can reopen it.');
  expect(await report()).toMatchObject({ status: 'confirmed', total: 0 });

  await owner.send(intent('day_closes', 'reopen', { id: store.id, businessDate, reason: 'A late stay' }));
  await item.getByRole('button', { name: 'Retry' }).click();
  await expect(device.page.getByText('Nothing to review')).toBeVisible();
  await expect.poll(report).toMatchObject({ total: 100_000, byStaff: [{ name: 'Mina', amount: 100_000 }] });
  expect((await ok(owner.api.get('/assignments'))).rows).toMatchObject([{ businessDate }]);
});
