import { intent } from '@sro/domain';
import { randomUUID } from 'node:crypto';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { drag, useApp, type TestStore } from './harness';

const app = useApp();

const party = (page: Page, name: string) =>
  page.getByTestId('party').filter({ has: page.getByText(name, { exact: true }) });
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const addParties = (store: TestStore, ...names: string[]) =>
  store.owner.send(
    ...names.map((partyName) =>
      intent('queue_entries', 'add', { id: randomUUID(), partyName, headcount: 2 }),
    ),
  );

/** Top to bottom as drawn, since the list reuses its rows in any order. */
const expectOrder = (page: Page, names: string[]) =>
  expect
    .poll(
      () =>
        page
          .getByTestId('party-name')
          .evaluateAll((all) =>
            all
              .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
              .map((each) => each.textContent),
          ),
      { timeout: 60_000 },
    )
    .toEqual(names);

test('a sales handler adds, edits and cancels a reservation, but not the parties of others', async () => {
  const store = await app.createStore();
  const sales = await store.addMember('sales', { name: 'Park' });
  const { page } = await app.open(sales, { size: 'phone', path: '/queue' });
  await expect(page.getByText('Queue is empty')).toBeVisible();

  await button(page, 'Add party').click();
  await page.getByLabel('Reservation time').fill('soon');
  await button(page, 'Save').click();
  await expect(page.getByText('Fill this in.')).toBeVisible();
  await expect(page.getByText('Enter a time such as 23:40 or 0020.')).toBeVisible();
  await page.getByLabel('Party name').fill('Kim');
  await page.getByLabel('Reservation time').fill('0020');
  await button(page, 'Save').click();
  await expect(party(page, 'Kim')).toContainText('2 guests · Park Reserved 00:20');

  await party(page, 'Kim').getByRole('button').click();
  await button(page, 'Increase Headcount').click();
  await page.getByLabel('Business day').fill('2026-03-20');
  await button(page, 'Save').click();
  await expect(party(page, 'Kim')).toContainText('3 guests · Park Reserved 21 Mar 00:20');

  await addParties(store, 'Lee');
  await expect(party(page, 'Lee')).toBeVisible();
  await expect(party(page, 'Lee').getByRole('button')).toHaveCount(0);

  await party(page, 'Kim').getByRole('button').click();
  await button(page, 'Cancel party').click();
  await page.getByTestId('dialog').getByRole('button', { name: 'Cancel party' }).click();
  await expect(page.getByTestId('gone-party')).toContainText('Cancelled');
  await expectOrder(page, ['Lee']);
});

test('two devices drag the queue, one of them offline, and nobody is lost', async () => {
  const store = await app.createStore();
  await addParties(store, 'Ahn', 'Bae', 'Cho', 'Do');
  const counter = await app.open(store.owner, { path: '/queue' });
  const phone = await app.open(await store.addMember('manager'), { size: 'phone', path: '/queue' });
  const move = (page: Page, name: string, onto: string) =>
    drag(party(page, name).getByTestId('drag-handle'), party(page, onto));

  await expectOrder(phone.page, ['Ahn', 'Bae', 'Cho', 'Do']);
  await phone.goOffline();
  await move(phone.page, 'Do', 'Bae');
  await expectOrder(phone.page, ['Ahn', 'Do', 'Bae', 'Cho']);
  await move(counter.page, 'Ahn', 'Cho');
  await expectOrder(counter.page, ['Bae', 'Cho', 'Ahn', 'Do']);

  await phone.goOnline();
  for (const { page } of [counter, phone]) await expectOrder(page, ['Do', 'Bae', 'Cho', 'Ahn']);
});

test('a party held at the edge scrolls a long queue to its end', async () => {
  const store = await app.createStore();
  await addParties(store, ...Array.from({ length: 25 }, (_, index) => `Party ${index + 1}`));
  const { page } = await app.open(store.owner, { path: '/queue' });
  await party(page, 'Party 1').getByTestId('drag-handle').hover();
  await page.mouse.down();
  await page.mouse.move(400, 800, { steps: 10 });
  await expect(page.locator('[aria-hidden=true] > [data-testid=party]')).toContainText(/^25 Party 1 /);
  await page.mouse.up();
  await expect
    .poll(
      async () => (await store.rows('queue_entries')).sort((a, b) => b.position - a.position)[0]?.partyName,
      { timeout: 60_000 },
    )
    .toBe('Party 1');
});

test('Seat is offered as soon as a room is empty, and starts that room with the party', async () => {
  const store = await app.createStore({ rooms: 1 });
  const sessionId = await store.startRoom(1);
  await addParties(store, 'Kim');
  const { page } = await app.open(store.owner, { size: 'phone', path: '/queue' });
  await expect(page.getByText('No room is empty yet.')).toBeVisible();
  await expect(button(page, 'Seat Kim')).toBeHidden();

  await store.owner.send(
    intent('room_sessions', 'check_out', { id: sessionId }),
    intent('rooms', 'ready', { id: store.roomId(1) }),
  );
  await button(page, 'Seat Kim').click();
  await button(page, /^Room 1/).click();
  await button(page, 'Start room').click();
  await expect(page.getByTestId('gone-party')).toContainText('Seated in room 1');
  await expect
    .poll(async () => (await store.rows('room_sessions')).filter(({ checkOutAt }) => !checkOutAt), {
      timeout: 60_000,
    })
    .toMatchObject([{ headcount: 2, queueEntryId: expect.any(String) }]);
});
