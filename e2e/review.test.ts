import { randomUUID } from 'node:crypto';
import { intent } from '@sro/domain';
import { expect, test } from 'vitest';
import { useApp } from './harness';
import { storeTaps } from './harness/stored-taps';

const app = useApp();
const ago = (minutes: number) => app.clock.minutesAgo(minutes);
const button = (within, name) => within.getByRole('button', { name, exact: true });
const itemOf = (page, text) => page.getByTestId('review-item').filter({ hasText: text });

async function reopenWithQueue({ page }, member, taps) {
  await storeTaps(page, member, taps);
  await page.goto('/review');
}

async function amountsOf(store) {
  return (await store.rows('assignments')).map(({ computedAmount }) => computedAmount).sort((a, b) => a - b);
}

test.each(['phone', 'counter'])(
  'late work is recorded and an earlier check-out taken, on the %s',
  async (size) => {
    const store = await app.createStore();
    const [mina, yuna] = [await store.addStaff('Mina'), await store.addStaff('Yuna')];
    const stay = await store.assign(yuna, await store.startRoom(3, { minutesAgo: 100 }), { minutesAgo: 95 });
    await store.owner.send(intent('assignments', 'check_out', { id: stay }));
    await store.startRoom(4);
    const device = await app.open(store.owner, { size });
    const { page } = device;
    const sessionId = randomUUID();
    await reopenWithQueue(device, store.owner, [
      [
        intent('room_sessions', 'start', {
          id: sessionId,
          roomId: store.roomId(4),
          headcount: 2,
          at: ago(95),
        }),
        { room: '4' },
      ],
      [
        intent('assignments', 'assign', { id: randomUUID(), sessionId, staffProfileId: mina, at: ago(95) }),
        { name: 'Mina', room: '4' },
      ],
      [intent('assignments', 'check_out', { id: stay, at: ago(50) }), { name: 'Yuna', room: '3' }],
      [intent('room_sessions', 'check_out', { id: sessionId, at: ago(20) }), { room: '4' }],
    ]);

    const party = itemOf(page, 'Start room 4');
    await expect(party).toContainText('Room 4 is already occupied.');
    await expect(party).toContainText('Assign Mina to room 4');
    await expect(party).toContainText('75 min');
    await button(party, 'Record as it happened').click();
    await button(itemOf(page, 'Check out Yuna from room 3'), 'Use the earlier time').click();
    await expect(page.getByText('Nothing to review')).toBeVisible();
    await expect.poll(() => amountsOf(store), { timeout: 30_000 }).toEqual([100_000, 150_000]);
  },
);

test('a refusal comes back after Retry, and Fix says what is wrong until the times fit', async () => {
  const store = await app.createStore();
  const mina = await store.addStaff('Mina');
  const sessionId = await store.startRoom(3, { minutesAgo: 100 });
  await store.assign(mina, await store.startRoom(5), { minutesAgo: 5 });
  const device = await app.open(store.owner, { size: 'phone' });
  const { page } = device;
  const assign = intent('assignments', 'assign', {
    id: randomUUID(),
    sessionId,
    staffProfileId: mina,
    at: ago(90),
  });
  await reopenWithQueue(device, store.owner, [[assign, { name: 'Mina', room: '3' }]]);

  const item = itemOf(page, 'Mina is already in room 5.');
  await expect(item).toBeVisible();
  await Promise.all([page.waitForResponse(/\/ops$/), button(item, 'Retry').click()]);
  await button(item, 'Fix').click();
  const sheet = page.getByRole('dialog', { name: 'Fix the times' });
  await button(sheet, 'Save').click();
  await expect(sheet).toContainText('Mina is already in room 5.');
  await sheet.getByLabel('End').fill('9pm?');
  await button(sheet, 'Save').click();
  await expect(sheet).toContainText('Enter a time such as');
  await sheet.getByLabel('Start').fill('2030');
  await sheet.getByLabel('End').fill('21:31');
  await button(sheet, 'Save').click();
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await expect.poll(() => amountsOf(store), { timeout: 30_000 }).toEqual([0, 150_000]);
});

test('a change that five attempts could not send is flagged, and discarding it lets the next one go', async () => {
  const store = await app.createStore({ teams: [] });
  const device = await app.open(store.owner, { context: { serviceWorkers: 'block' } });
  const { page } = device;
  await page.route(/\/ops(\/batch)?$/, (route) =>
    route.request().postData().includes('Stuck') ? route.abort() : route.continue(),
  );
  const team = (name) => [intent('teams', 'create', { id: randomUUID(), name, at: ago(1) }), { name }];
  await reopenWithQueue(device, store.owner, [team('Stuck'), team('Next')]);

  await expect(page.getByText('Add the team Next')).toBeVisible();
  const item = itemOf(page, 'Add the team Stuck');
  await expect(item).toContainText('Not sent');
  expect(await store.rows('teams')).toEqual([]);
  await button(item, 'Discard').click();
  await button(page.getByRole('dialog').or(page.getByRole('alertdialog')), 'Discard').click();
  await expect(page.getByText('Nothing to review')).toBeVisible();
  expect(await store.rows('teams')).toMatchObject([{ name: 'Next' }]);
});

test('a sign-out in one tab signs out the other, and takes the rows off the device', async () => {
  const store = await app.createStore();
  await store.addStaff('Mina');
  const { page, context } = await app.open(store.owner, { path: '/more', insecure: true });
  const tab = await context.newPage();
  await tab.goto('/review');
  await expect(tab.getByText('Nothing to review')).toBeVisible();
  const holdsRows = () => tab.evaluate(() => JSON.stringify(localStorage).includes('Mina'));
  await expect.poll(holdsRows, { timeout: 30_000 }).toBe(true);

  await button(page, 'Sign out').click();
  await expect(button(tab, 'Sign in')).toBeVisible();
  await expect.poll(holdsRows, { timeout: 30_000 }).toBe(false);
});
