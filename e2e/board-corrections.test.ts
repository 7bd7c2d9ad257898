import { intent } from '@sro/domain';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { openAttendance } from './attendance-page';
import { keepToasts, TONIGHT, useApp } from './harness';
import { card, chip, tapRoom, undo, waiter } from './harness/board';

const app = useApp();

/** The topmost sheet holds the last button of a name. */
const press = (page, name) => page.getByRole('button', { name, exact: true }).last().click();
const total = (page, room) => card(page, room).getByTestId('room-total');
const staysOf = (store) => () => store.rows('assignments');

async function save(page, action, fields, button = 'Save') {
  if (action) await press(page, action);
  for (const [name, text] of Object.entries(fields))
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  await press(page, button);
}

/** Mina and Sora on duty, and parties in rooms 3 and 5 since 20:00. */
async function night() {
  const store = await app.createStore();
  const [mina, sora] = [await store.addStaff('Mina'), await store.addStaff('Sora')];
  const room3 = await store.startRoom(3, { minutesAgo: 120 });
  const room5 = await store.startRoom(5, { minutesAgo: 120 });
  return { store, mina, sora, room3, room5 };
}

async function openCounter(store) {
  const { page } = await app.open(store.owner, { size: 'counter' });
  await keepToasts(page);
  return page;
}

const addRate = (store, name, pricePerBlock) =>
  store.owner.send(
    intent('rate_tables', 'create', {
      id: randomUUID(),
      name,
      pricePerBlock,
      blockMinutes: 30,
      graceMinutes: 5,
      minimumBlocks: 1,
    }),
  );

test('a rate picked on the board prices that placing and not the next', async () => {
  const { store, mina, sora } = await night();
  await addRate(store, 'VIP', 80_000);
  const { page } = await app.open(store.owner, { size: 'phone' });
  await waiter(page, 'Mina').click();
  await press(page, 'Rate: Usual rate');
  await page.getByRole('radio', { name: 'VIP' }).click();
  await expect(page.getByTestId('pick-line')).toContainText('Rate: VIP');
  await tapRoom(page, 3);
  await expect(chip(page, 3, 'Mina')).toBeVisible();
  await waiter(page, 'Sora').click();
  await tapRoom(page, 3);
  const prices = async () =>
    Object.fromEntries((await store.rows('assignments')).map((s) => [s.staffProfileId, s.pricePerBlock]));
  await expect.poll(prices).toEqual({ [mina]: 80_000, [sora]: 50_000 });
});

test("a person's attendance sheet starts an empty room for them, at a picked rate", async () => {
  const { store, mina } = await night();
  await addRate(store, 'VIP', 80_000);
  const phone = await openAttendance(app, store.owner, { size: 'phone' });
  const { page } = phone;
  await phone.choose('Mina', 'Assign to a room');
  await page.getByRole('radio', { name: 'VIP' }).click();
  await press(page, 'Room 1, Empty');
  await expect(page.getByTestId('start-room-sheet')).toContainText('With Mina');
  await press(page, 'Start room');
  await expect.poll(staysOf(store)).toMatchObject([{ staffProfileId: mina, pricePerBlock: 80_000 }]);
  const [{ sessionId }] = await store.rows('assignments');
  expect((await store.rows('rooms')).find(({ label }) => label === '1')).toMatchObject({ sessionId });
  await expect(page.getByText('Place Mina')).toBeHidden();
});

test('a missed party is recorded with its stay, beside the party that is in the room now', async () => {
  const { store, mina, room3, room5 } = await night();
  const page = await openCounter(store);
  await tapRoom(page, 3);
  await save(page, 'Record a missed party', {
    Headcount: '6',
    'Check-in time': '19:05',
    'Check-out time': '1950',
  });
  await expect(page.getByTestId('room-sheet')).toContainText('6 guests');
  await press(page, 'Record a missed stay');
  await page.getByRole('radio', { name: 'Mina' }).click();
  await save(page, null, { Start: '19:10' });
  await expect.poll(staysOf(store)).toMatchObject([{ staffProfileId: mina, computedAmount: 100_000 }]);

  const missed = (await store.rows('room_sessions')).find(({ id }) => id !== room3 && id !== room5);
  expect(missed).toMatchObject({ roomId: store.roomId(3), headcount: 6 });
  expect(await store.rows('assignments')).toMatchObject([{ sessionId: missed.id, endAt: missed.checkOutAt }]);
  await expect(total(page, 3)).toHaveText('₩0');
});

test('Undo voids a recorded party, but not one that has since been given a stay', async () => {
  const { store, mina, room3, room5 } = await night();
  const page = await openCounter(store);
  const recorded = async () =>
    (await store.rows('room_sessions')).filter(({ id }) => id !== room3 && id !== room5);
  const record = () =>
    save(page, 'Record a missed party', {
      Headcount: '6',
      'Check-in time': '19:05',
      'Check-out time': '1950',
    });
  await tapRoom(page, 3);
  await record();
  await expect.poll(recorded).toMatchObject([{ headcount: 6, voidReason: null }]);
  await undo(page, 'recorded');
  await expect.poll(recorded).toMatchObject([{ voidReason: 'Undone' }]);
  await expect(page.getByTestId('room-sheet')).toContainText('4 guests');
  await expect(page.getByTestId('room-sheet').getByText('6 guests')).toBeHidden();
  await expect(card(page, 3)).toContainText('Occupied');

  await record();
  await expect.poll(recorded).toHaveLength(2);
  const { id: sessionId, checkInAt, checkOutAt } = (await recorded()).find(({ voidReason }) => !voidReason);
  const stay = { id: randomUUID(), sessionId, staffProfileId: mina, startAt: checkInAt, endAt: checkOutAt };
  await store.owner.send(intent('assignments', 'record', stay));
  await expect(page.getByTestId('room-sheet').getByText('Mina')).toBeVisible();
  await undo(page, 'recorded');
  await expect(page.getByRole('alert')).toBeVisible();
  expect(await store.rows('assignments')).toMatchObject([{ voidReason: null }]);
});

test('Void party takes its stays out of the totals and sends its staff back to wait', async () => {
  const { store, mina, room3 } = await night();
  await store.assign(mina, room3, { minutesAgo: 40 });
  const page = await openCounter(store);
  await tapRoom(page, 3);
  await press(page, 'Void party');
  await expect(page.getByText('all its stays, ₩100,000, will count nowhere')).toBeVisible();
  await save(page, null, { Reason: 'Entered twice' }, 'Void');
  await expect.poll(staysOf(store)).toMatchObject([{ voidReason: 'Entered twice' }]);
  await expect(page.getByTestId('room-sheet')).toBeHidden();
  await expect(waiter(page, 'Mina')).toBeVisible();
  await expect(page.getByText(/1 of 6 rooms.*running ₩0/)).toBeVisible();
});

test('Wrong room carries a finished stay and its amount to another party, and Undo brings it back', async () => {
  const { store, mina, room3, room5 } = await night();
  await store.assign(mina, room3, { minutesAgo: 40 });
  const page = await openCounter(store);
  await chip(page, 3, 'Mina').click();
  await press(page, 'Check out');
  await expect(waiter(page, 'Mina')).toBeVisible();
  await tapRoom(page, 3);
  await page.getByTestId('room-sheet').getByText('Mina').click();
  await press(page, 'Wrong room');
  await page.getByText('Room 5', { exact: true }).last().click();
  await expect.poll(staysOf(store)).toMatchObject([{ sessionId: room5, computedAmount: 100_000 }]);
  await undo(page, 'Mina corrected to room 5');
  await expect.poll(staysOf(store)).toMatchObject([{ sessionId: room3, computedAmount: 100_000 }]);
  await expect(total(page, 5)).toHaveText('₩0');
});

test('Undo takes back Edit times, Edit party and a recorded stay', async () => {
  const { store, mina, sora, room3 } = await night();
  await store.assign(mina, room3, { minutesAgo: 40 });
  const [{ startAt }] = await store.rows('assignments');
  const party = async () => (await store.rows('room_sessions')).find(({ id }) => id === room3);
  const { checkInAt } = await party();
  const page = await openCounter(store);

  await chip(page, 3, 'Mina').click();
  await save(page, 'Edit times', { Start: '20:30', End: '21:45' });
  await expect.poll(staysOf(store)).toMatchObject([{ computedAmount: 150_000 }]);
  await undo(page, 'Times of Mina saved');
  await expect.poll(staysOf(store)).toMatchObject([{ startAt, endAt: null }]);
  await expect(chip(page, 3, 'Mina')).toContainText('₩100,000');

  await tapRoom(page, 3);
  await save(page, 'Edit party', { Headcount: '9', 'Check-in time': '19:30' });
  await expect.poll(party).toMatchObject({ headcount: 9 });
  await undo(page, 'Room 3 saved');
  await expect.poll(party).toMatchObject({ headcount: 4, checkInAt });

  await press(page, 'Record a missed stay');
  await page.getByRole('radio', { name: 'Sora' }).click();
  await save(page, null, { Start: '20:10', End: '20:30' });
  await expect(total(page, 3)).toHaveText('₩150,000');
  await undo(page, 'Stay of Sora recorded');
  await expect(total(page, 3)).toHaveText('₩100,000');
  await expect
    .poll(staysOf(store))
    .toContainEqual(expect.objectContaining({ staffProfileId: sora, voidReason: expect.any(String) }));
});

test("a small phone's drawer finds a name and closes on it, and a large amount is shown whole", async () => {
  const { store, room3 } = await night();
  const name = 'Alexandria Montgomery-Kim';
  const id = await store.addStaff(name);
  await store.addStaff('Bartholomea Featherstonehaugh', { team: 'Team B' });
  await store.assign(id, room3, { minutesAgo: 10 });
  app.clock.set(Date.parse(TONIGHT) + 12 * 3_600_000);
  const { page } = await app.open(store.owner, { size: 'smallPhone' });
  const amount = chip(page, 3, 'Alexandria').getByText('₩1,250,000');
  await expect(amount).toBeVisible();
  for (const text of [amount, total(page, 3), card(page, 3).getByText('Room total')])
    expect(await text.evaluate((node) => node.scrollWidth - node.clientWidth)).toBe(0);

  await press(page, 'Show everyone waiting');
  const search = page.getByLabel('Find a name', { exact: true });
  const drawer = page.getByTestId('waiting').filter({ has: search }).last();
  await expect(drawer.getByTestId('waiter')).toHaveCount(3);
  const waitHeight = async (person) =>
    (
      await drawer
        .getByTestId('waiter')
        .filter({ hasText: person })
        .getByText(/\d min/)
        .boundingBox()
    ).height;
  await expect
    .poll(async () => (await waitHeight('Bartholomea')) / (await waitHeight('Sora')))
    .toBeCloseTo(1);
  await search.fill('sor');
  await expect(drawer.getByTestId('waiter')).toHaveCount(1);
  await drawer.getByTestId('waiter').click();
  await expect(search).toBeHidden();
  await tapRoom(page, 3);
  await expect(chip(page, 3, 'Sora')).toBeVisible();
});

test('a store with no rooms, and one with nobody on duty, say so and lead to the remedy', async () => {
  const bare = await app.createStore({ rooms: 0 });
  const { page } = await app.open(bare.owner, { size: 'phone' });
  await expect(page.getByText('No rooms – add rooms in Store Settings')).toBeVisible();
  await press(page, 'Open Store Settings');
  await page.waitForURL(/\/settings\/rooms/);

  const store = await app.createStore();
  await store.addStaff('Mina', { onDuty: false });
  const { page: phone } = await app.open(store.owner, { size: 'smallPhone' });
  await expect(phone.getByText('No one on duty')).toBeVisible();
  await press(phone, 'Clock people in');
  await expect(phone.getByRole('button', { name: /^Mina, off/ })).toBeVisible();
});
