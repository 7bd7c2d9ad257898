import { intent } from '@sro/domain';
import { ok } from '@sro/server/testing/index';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { drag, keepToasts, longPress, useApp } from './harness';
import { card, chip, place, tapRoom, undo, waiter } from './harness/board';

const app = useApp();

/** The topmost sheet holds the last button of a name. */
const press = (page, name) => page.getByRole('button', { name, exact: true }).last().click();
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Mina, Sora and Yuna on duty and parties in rooms 3 and 5, on the counter and on a manager's phone. */
async function night({ minaInFor = undefined as number | undefined } = {}) {
  const store = await app.createStore();
  const manager = await store.addMember('manager', { name: 'Kim' });
  const [mina] = await Promise.all(['Mina', 'Sora', 'Yuna'].map((name) => store.addStaff(name)));
  const room3 = await store.startRoom(3, { minutesAgo: 120 });
  await store.startRoom(5, { minutesAgo: 120 });
  const stayId = minaInFor && (await store.assign(mina, room3, { minutesAgo: minaInFor }));
  const devices = await Promise.all([
    app.open(store.owner, { size: 'counter' }),
    app.open(manager, { size: 'phone' }),
  ]);
  const [counter, phone] = devices.map(({ page }) => page);
  await Promise.all([counter, phone].map(keepToasts));
  const stay = async () => (await store.rows('assignments')).find(({ id }) => id === stayId);
  return { store, devices, counter, phone, mina, room3, stayId, stay };
}

test('acceptance check 3: two taps place a person, at 0 min and in_room, and Undo restores the wait', async () => {
  const { store, counter, phone, mina } = await night();
  const profile = async () => (await store.rows('staff_profiles')).find(({ id }) => id === mina);
  const { waitingSince } = await profile();
  await place(phone, 'Mina', 3);
  await expect(chip(phone, 3, 'Mina')).toContainText('0 min');
  await expect(chip(counter, 3, 'Mina')).toContainText('0 min');
  expect((await profile()).dutyState).toBe('in_room');

  await undo(phone, 'Mina placed');
  await expect(waiter(counter, 'Mina')).toBeVisible();
  expect(await profile()).toMatchObject({ dutyState: 'waiting', waitingSince });
});

test('acceptance check 4: 61 minutes show ₩150,000 and the arithmetic; acceptance check 5: an override needs a reason and is audited', async () => {
  const { store, counter, phone, stayId } = await night({ minaInFor: 61 });
  for (const page of [counter, phone]) await expect(chip(page, 3, 'Mina')).toContainText('₩150,000');
  await longPress(chip(phone, 3, 'Mina'));
  await expect(phone.getByTestId('stay-arithmetic')).toContainText(/6\d min, 3 blocks × ₩50,000/);

  await press(phone, 'Override amount');
  await field(phone, 'Amount').fill('120,000');
  await expect(phone.getByRole('button', { name: 'Save' })).toBeDisabled();
  await field(phone, 'Reason').fill('Regular');
  await press(phone, 'Save');
  await expect(card(counter, 3).getByTestId('room-total')).toHaveText('₩120,000');
  await expect(counter.getByText(/running ₩120,000/)).toBeVisible();
  const { rows } = await ok(store.owner.api.get(`/audit?entityId=${stayId}`));
  expect(rows.map(({ after }) => after)).toContainEqual(
    expect.objectContaining({ overrideAmount: 120_000, overrideReason: 'Regular' }),
  );

  await undo(phone, '₩120,000');
  await expect(card(counter, 3).getByTestId('room-total')).toHaveText('₩150,000');
});

test('field case 3: an end typed past midnight; field case 5: a risen rate never reprices the stay', async () => {
  app.clock.set(Date.parse('2027-01-09T01:00:00+09:00'));
  const { store, counter, phone, stay } = await night({ minaInFor: 100 });
  const terms = {
    name: 'Standard',
    blockMinutes: 30,
    pricePerBlock: 60_000,
    graceMinutes: 5,
    minimumBlocks: 1,
  };
  await store.owner.send(
    intent('rate_tables', 'revise', { id: store.rateId, newId: randomUUID(), ...terms }),
  );
  await chip(counter, 3, 'Mina').click({ button: 'right' });
  await press(counter, 'Edit times');
  await field(counter, 'Start').fill('23:40');
  await field(counter, 'End').fill('0020');
  await expect(counter.getByTestId('after-saving')).toContainText('40 min · ₩100,000');
  await press(counter, 'Save');
  await expect(waiter(phone, 'Mina')).toBeVisible();
  expect((await stay()).computedAmount).toBe(100_000);

  await tapRoom(counter, 3);
  for (let saves = 0; saves < 2; saves++) {
    await counter.getByTestId('room-sheet').getByText('Mina').click();
    await press(counter, 'Edit times');
    await field(counter, 'End').fill('00:42');
    await press(counter, 'Save');
    await expect(counter.getByTestId('stay-sheet')).toBeHidden();
  }
  await expect(card(phone, 3).getByTestId('room-total')).toHaveText('₩150,000');
});

test('field case 6: a move bills two legs that meet exactly; Wrong room, Check out and Void, each undone where it can be', async () => {
  const { store, counter, phone, stay, stayId } = await night({ minaInFor: 15 });
  const menu = async (room, action) => {
    await chip(counter, room, 'Mina').click();
    await press(counter, action);
  };
  await menu(3, 'Move');
  await expect(counter.getByText(/two stays come to ₩100,000; without the move, ₩50,000/)).toBeVisible();
  await press(counter, 'Room 5, Occupied');
  await expect(chip(phone, 5, 'Mina')).toContainText('0 min');
  const second = (await store.rows('assignments')).find(({ id }) => id !== stayId);
  expect(await stay()).toMatchObject({ computedAmount: 50_000, endAt: second.startAt });
  await undo(counter, 'Mina moved');
  await expect(chip(phone, 3, 'Mina')).toContainText('₩50,000');

  await menu(3, 'Wrong room');
  await press(counter, 'Room 1, Empty');
  await press(counter, 'Start room');
  await expect(chip(phone, 1, 'Mina')).toContainText('₩50,000');
  await undo(counter, 'Mina corrected');
  await expect(card(phone, 1)).toContainText('Empty');

  await menu(3, 'Check out');
  await expect(waiter(phone, 'Mina')).toBeVisible();
  await undo(counter, 'Mina checked out');
  await expect(chip(phone, 3, 'Mina')).toContainText('₩50,000');

  await menu(3, 'Void');
  await field(counter, 'Reason').fill('Never went in');
  await press(counter, 'Void');
  await expect(card(phone, 3).getByTestId('room-total')).toHaveText('₩0');
});

test('field case 9: two devices fill one room, and only one seats a party in another', async () => {
  const { store, devices, counter, phone } = await night();
  for (const partyName of ['Han', 'Oh'])
    await store.owner.send(intent('queue_entries', 'add', { id: randomUUID(), partyName, headcount: 3 }));
  await card(phone, 4).getByText('Seat Han').click();
  await phone.getByRole('radio', { name: 'Oh' }).click();
  await devices[1].goOffline();
  await press(phone, 'Start room');
  await place(phone, 'Sora', 3);
  await place(counter, 'Mina', 3);
  await card(counter, 4).getByText('Seat Han').click();
  await press(counter, 'Start room');
  const queue = async () =>
    Object.fromEntries((await store.rows('queue_entries')).map((e) => [e.partyName, e.status]));
  await expect.poll(queue, { timeout: 30_000 }).toMatchObject({ Han: 'seated' });

  await devices[1].goOnline();
  await expect(phone.getByTestId('toast').filter({ hasText: 'Room 4 is already occupied.' })).toBeVisible();
  for (const page of [counter, phone]) await expect(card(page, 3).getByTestId('chip')).toHaveCount(2);
  expect(await queue()).toEqual({ Han: 'seated', Oh: 'waiting' });
});

test('names are dragged by mouse and by finger, alone or together, and typed in either script', async () => {
  const { store, counter, phone } = await night();
  await drag(waiter(phone, 'Mina'), card(phone, 3));
  await expect(chip(counter, 3, 'Mina')).toBeVisible();
  await waiter(counter, 'Sora').click();
  await drag(waiter(counter, 'Yuna'), card(counter, 5));
  await expect(card(phone, 5).getByTestId('chip')).toHaveCount(2);
  await undo(counter, 'placed in room 5');
  await expect(waiter(counter, 'Sora')).toBeVisible();

  await counter.keyboard.type('sor\n1\n');
  await expect(counter.getByTestId('start-room-sheet')).toContainText('With Sora');
  await counter.keyboard.type('6\n');
  await expect(card(phone, 1)).toContainText(/6 · .*Sora/);

  await store.addStaff('김하나');
  await expect(waiter(counter, '김하나')).toBeVisible();
  const ime = await counter.context().newCDPSession(counter);
  await counter.keyboard.insertText('하');
  await ime.send('Input.imeSetComposition', { text: '나', selectionStart: 1, selectionEnd: 1 });
  await ime.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Process',
    code: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await ime.send('Input.insertText', { text: '나' });
  await ime.send('Input.dispatchKeyEvent', { type: 'keyUp', key: 'Enter', code: 'Enter' });
  await counter.keyboard.type('5\n');
  await expect(chip(phone, 5, '김하나')).toBeVisible();
});

test('a party moves, is edited, gains a missed stay and checks out, and its room is made ready', async () => {
  const { counter, phone } = await night({ minaInFor: 40 });
  await tapRoom(counter, 3);
  await press(counter, 'Move party');
  await press(counter, 'Room 2, Empty');
  await expect(chip(phone, 2, 'Mina')).toContainText('₩100,000');
  await undo(counter, 'moved');
  await expect(card(phone, 2)).toContainText('Empty');

  await tapRoom(counter, 3);
  await press(counter, 'Edit party');
  await field(counter, 'Headcount').fill('7');
  await press(counter, 'Save');
  await expect(card(phone, 3)).toContainText('7 · ');
  await press(counter, 'Record a missed stay');
  await counter.getByRole('radio', { name: 'Sora' }).click();
  await field(counter, 'Start').fill('2010');
  await field(counter, 'End').fill('20:30');
  await press(counter, 'Save');
  await expect(card(phone, 3).getByTestId('room-total')).toHaveText('₩150,000');

  await press(counter, 'Check out room');
  await expect(card(phone, 3)).toContainText('Cleaning');
  await undo(counter, 'checked out');
  await expect(chip(phone, 3, 'Mina')).toContainText('₩100,000');
  await tapRoom(counter, 3);
  await press(counter, 'Check out room');
  await press(phone, 'Ready');
  await expect(card(counter, 3)).toContainText('Empty');
});

test('a team lead and a sales handler see only their own, and can change nothing', async () => {
  const store = await app.createStore();
  const [lead, sales] = [await store.addMember('team_lead'), await store.addMember('sales')];
  await store.assign(await store.addStaff('Mina'), await store.startRoom(1), { minutesAgo: 10 });
  const handled = await store.startRoom(2, { handler: sales });
  await store.assign(await store.addStaff('Rina', { team: 'Team B' }), handled, { minutesAgo: 40 });

  for (const [member, room, name, total] of [
    [lead, 1, 'Mina', 'your team ₩50,000'],
    [sales, 2, 'Rina', 'your guests ₩100,000'],
  ]) {
    const { page } = await app.open(member, { size: 'counter' });
    await expect(page.getByText(total)).toBeVisible();
    await expect(page.getByTestId('chip')).toHaveCount(1);
    await expect(card(page, 3 - room)).toHaveText(`${3 - room} Occupied`);
    await chip(page, room, name).click();
    await expect(page.getByTestId('stay-sheet').getByRole('button')).toHaveCount(1);
  }
});

test('30 rooms, with four people in every line of them, fit 1920×1080', async () => {
  const store = await app.createStore({ rooms: 30 });
  for (const room of [1, 7, 13, 19, 30]) {
    const session = await store.startRoom(room);
    for (const seat of [1, 2, 3, 4])
      await store.assign(await store.addStaff(`Staff ${room}.${seat}`), session);
  }
  const { page } = await app.open(store.owner, { size: 'wideCounter' });
  await expect(page.getByTestId('chip')).toHaveCount(20);
  expect(await page.getByTestId('room-grid').evaluate((grid) => grid.scrollHeight - grid.clientHeight)).toBe(
    0,
  );
});

test('26 waiting people fit the drawer at 1920×1080, and a longer list is drawn as it is scrolled', async () => {
  const store = await app.createStore({ rooms: 30 });
  const hire = (from, to) =>
    store.owner.send(
      ...Array.from({ length: to - from }, (_, index) => ({
        id: randomUUID(),
        displayName: `Staff ${from + index}`,
      })).flatMap((person) => [
        intent('staff_profiles', 'create', person),
        intent('staff_profiles', 'clock_in', { id: person.id }),
      ]),
    );
  await hire(0, 26);
  const { page } = await app.open(store.owner, { size: 'wideCounter' });
  const [list, names] = [page.getByTestId('waiting-list'), page.getByTestId('waiter')];
  await expect(names).toHaveCount(26);
  expect(await list.evaluate((node) => node.scrollHeight - node.clientHeight)).toBe(0);

  await hire(26, 90);
  await expect(page.getByText('Waiting · 90')).toBeVisible();
  expect(await names.count()).toBeLessThan(90);
  await names.last().scrollIntoViewIfNeeded();
  await expect(names).toHaveCount(90);
});
