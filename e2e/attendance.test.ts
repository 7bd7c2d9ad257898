import { intent } from '@sro/domain';
import { expect, test } from 'vitest';
import { attendanceOf, openAttendance } from './attendance-page';
import { keepToasts, useApp } from './harness';

const app = useApp();

test('a night from clock-in to clock-out shows in the tag, the ring and the lane of a second browser', async () => {
  const store = await app.createStore();
  await store.addStaff('Mina', { onDuty: false });
  await store.addStaff('Sora');
  await Promise.all([store.startRoom(3), store.startRoom(5)]);
  const phone = await openAttendance(app, await store.addMember('manager'), { size: 'phone' });
  const counter = await openAttendance(app, store.owner);
  await expect(counter.tag('Mina, off')).toBeVisible();
  await expect(counter.ring('Team A, 1 of 2 on duty, 0 in room, 1 waiting, 1 off')).toBeVisible();

  await phone.choose('Mina', 'Clock in');
  await expect(counter.tag('Mina, waiting 2nd')).toContainText('2nd');
  await expect(counter.ring('Team A, 2 of 2 on duty, 0 in room, 2 waiting')).toBeVisible();
  await expect(counter.lane('Shifts and stays of Mina, Shift 22:\\d\\d – now')).toBeVisible();

  await phone.choose('Mina', 'Assign to a room');
  await phone.press(/^Room 3\b/);
  await expect(counter.tag('Mina, in room 3')).toHaveText(/^Mina 3 \d min$/);
  await expect(counter.ring('Team A, 2 of 2 on duty, 1 in room, 1 waiting')).toBeVisible();
  await expect(counter.lane('Mina, room 3, 22:\\d\\d to now')).toBeVisible();

  await phone.choose('Mina', 'Move or check out');
  await phone.press('Move');
  await phone.press(/^Room 5\b/);
  await expect(counter.tag('Mina, in room 5')).toBeVisible();
  await expect(counter.ring('Team A, 2 of 2 on duty, 1 in room, 1 waiting')).toBeVisible();
  await expect(counter.lane('Mina, room 3, 22:\\d\\d to 22:\\d\\d')).toBeVisible();
  await expect(counter.lane('Mina, room 5, 22:\\d\\d to now')).toBeVisible();

  await phone.press('Move or check out');
  await phone.press('Check out');
  await expect(counter.tag('Mina, waiting 2nd')).toBeVisible();
  await expect(counter.ring('Team A, 2 of 2 on duty, 0 in room, 2 waiting')).toBeVisible();
  await expect(counter.lane('Mina, room 5, 22:\\d\\d to 22:\\d\\d')).toBeVisible();

  await phone.press('Clock out');
  await expect(counter.tag('Mina, off')).toBeVisible();
  await expect(counter.ring('Team A, 1 of 2 on duty, 0 in room, 1 waiting, 1 off')).toBeVisible();
  await expect(counter.lane('Shifts and stays of Mina, Shift 22:\\d\\d – 22:\\d\\d')).toBeVisible();
});

test('acceptance check 2: a name-only profile is linked by its invite, with no duplicate', async () => {
  const store = await app.createStore();
  const board = await openAttendance(app, store.owner);
  await board.button('Add name').click();
  await board.page.getByLabel('Name', { exact: true }).fill(' Mina ');
  await board.press('Add');
  await expect(board.sheet()).toContainText('Mina added');
  await board.press('Close');
  await expect(board.tag('Mina, off, name only$')).toBeVisible();
  await board.choose('Mina', /^Invite/);
  await board.press('Create code');
  const code = await board.page.getByTestId('issued-code').innerText();

  const account = await app.createAccount('Kim Mina');
  const { page } = await app.open(account, { size: 'phone' });
  await page.getByLabel('Invite code').fill(code);
  await page.getByRole('button', { name: 'Join', exact: true }).click();
  await page.getByRole('button', { name: 'Clock in' }).click();

  await expect(board.tag('Mina, waiting 1st, \\d min$')).toBeVisible();
  expect(await store.rows('staff_profiles')).toMatchObject([{ displayName: 'Mina', userId: account.userId }]);
});

test('field case 2: a shift over the turn of the day and the month is one shift of its first day', async () => {
  app.clock.set('2027-02-01T06:20:00+09:00');
  const store = await app.createStore();
  const id = await store.addStaff('Mina', { onDuty: false });
  await store.owner.send(intent('staff_profiles', 'clock_in', { id, at: '2027-01-31T19:30:00+09:00' }));
  await store.assign(id, await store.startRoom(3, { minutesAgo: 80 }), { minutesAgo: 70 });
  const board = await openAttendance(app, store.owner);
  await expect(board.page.getByTestId('tonight')).toContainText('Sun 31 Jan');
  await expect(board.lane('Mina, room 3, 05:10 to now')).toBeVisible();

  const [stay] = await store.rows('assignments');
  await store.owner.send(intent('assignments', 'check_out', { id: stay.id, at: app.clock.minutesAgo(15) }));
  await board.choose('Mina', 'Correct');
  await board.page.getByLabel('Clocked out').fill('half six');
  await board.press('Save');
  await expect(board.sheet()).toContainText('Enter a time such as');
  await board.page.getByLabel('Clocked out').fill('0610');
  await expect(board.sheet()).toContainText('Sun 31 Jan 19:30 to Mon 1 Feb 06:10: 640 min');
  await board.press('Save');
  await expect(board.tag('Mina, off')).toBeVisible();
  await expect(board.page.getByRole('dialog', { name: 'Correct the shift' })).toBeHidden();
  await board.press('Close');

  await expect(board.page.getByTestId('tonight')).toContainText('No one on duty');
  await board.button('Earlier day').click();
  await board.lane('Shifts and stays of Mina, Shift 19:30 – 06:10$').click();
  await expect(board.sheet()).toContainText(/Sun 31 Jan.*640 min/);
  await expect
    .poll(() => store.rows('shifts'), { timeout: 30_000 })
    .toMatchObject([{ businessDate: '2027-01-31', endAt: '2027-01-31T21:10:00.000Z' }]);
});

test("field case 4: clocking in over Friday's open shift starts a new one and flags Friday's", async () => {
  app.clock.set('2027-01-09T19:00:00+09:00');
  const store = await app.createStore();
  const mina = await store.addMember('staff', { name: 'Mina' });
  const [{ id }] = await store.rows('staff_profiles');
  await store.owner.send(intent('staff_profiles', 'clock_in', { id, at: '2027-01-08T19:00:00+09:00' }));
  await store.addStaff('Sora');
  const board = await openAttendance(app, store.owner);
  await expect(board.tag('Mina, waiting 2nd, .* clock-out probably forgotten')).toContainText('24 h');

  const phone = attendanceOf((await app.open(mina, { size: 'phone' })).page);
  await phone.button('Clock in').click();
  await expect(phone.page.getByText('Your shift from Fri 8 Jan 19:00 has no clock-out')).toBeVisible();
  await expect(board.tag('Mina, waiting 2nd, \\d min, clock-out probably forgotten')).toBeVisible();
  expect(
    (await store.rows('shifts', mina)).map((shift) => `${shift.businessDate} ${shift.forgotten}`).sort(),
  ).toEqual(['2027-01-08 true', '2027-01-09 false']);

  await board.tag('Mina,').click();
  await board.sheet().getByRole('button', { name: 'Correct' }).first().click();
  await board.page.getByLabel('Clocked out').fill('4:00');
  await board.press('Save');
  await expect(board.tag('Mina, waiting 2nd, \\d min$')).toBeVisible();
  await expect(phone.page.getByText('has no clock-out')).toBeHidden();
});

test('a roster, a change of team, an archive and a team clock-out all work offline', async () => {
  const store = await app.createStore();
  await store.assign(await store.addStaff('Mina'), await store.startRoom(3));
  await store.addStaff('Sora');
  const board = await openAttendance(app, store.owner);
  await board.goOffline();

  await board.button('Add name').click();
  await board.sheet().getByRole('tab', { name: 'Paste a roster' }).click();
  await board.page
    .getByLabel('Roster')
    .fill('이름\t팀\n김미나 \tB\n\n김미나\tTeam B\nmina\tA팀\nYuna\tNight\nHana\nTypo');
  await board.press('Leave out Typo');
  await expect(board.page.getByTestId('roster-preview')).toContainText('3 to add, 2 skipped');
  await board.press('Add 3 names');
  await expect(board.tag('김미나, off, name only, Waiting to be sent')).toBeVisible();
  await expect(board.ring('No team, 0 of 1')).toBeVisible();

  await board.choose('Hana', 'Rename or change team');
  await board.page.getByLabel('Name', { exact: true }).fill('Hana Lee');
  await board.sheet().getByRole('radio', { name: 'Night' }).click();
  await board.press('Save');
  await expect(board.ring('Night, 0 of 2')).toBeVisible();
  await keepToasts(board.page);
  await board.press('Archive');
  await board.page.getByTestId('dialog').getByRole('button', { name: 'Archive' }).click();
  await expect(board.tag('Hana Lee')).toBeHidden();
  await board.button('Undo').click();

  await board.ring('Night').click();
  await board.sheet().getByRole('checkbox', { name: 'Yuna' }).click();
  await board.press('Clock in 1');
  await board.ring('Team A').click();
  await board.press('Clock out the team');
  await expect(board.page.getByTestId('dialog')).toContainText('checked out first: Mina');
  await board.press('Check out and clock out');
  await expect(board.ring('Team A, 0 of 2')).toBeVisible();

  await board.goOnline();
  await expect(board.tag('.*Waiting to be sent')).toBeHidden();
  const people = await store.rows('staff_profiles');
  expect(
    people.map((person) => `${person.displayName} ${person.dutyState} ${person.archived}`).sort(),
  ).toEqual([
    'Hana Lee off false',
    'Mina off false',
    'Sora off false',
    'Yuna waiting false',
    '김미나 off false',
  ]);
});

test('a team lead sees only their team, and can change nothing', async () => {
  const store = await app.createStore();
  await store.assign(await store.addStaff('Mina'), await store.startRoom(3));
  await store.addStaff('Sora', { team: 'Team B' });
  const board = await openAttendance(app, await store.addMember('team_lead'));

  await board.tag('Mina, in room 3').click();
  await expect(board.sheet().getByRole('button')).toHaveCount(2);
  await expect(board.sheet()).toContainText('Room 3');
  await board.press('Close');
  await board.button('Show as a list').click();
  await expect(board.page.getByTestId('person-row')).toHaveCount(1);
  await expect(board.page.getByText(/Sora|Team B/)).toBeHidden();
  await expect(board.button(/Add name|Clock|Team A/)).toBeHidden();
});

test('My Shift clocks in offline, then shows the room, the time and how the amount comes about', async () => {
  const store = await app.createStore();
  const device = await app.open(await store.addMember('staff', { name: 'Mina' }), { size: 'smallPhone' });
  const { page, button, press } = attendanceOf(device.page);
  const card = page.getByTestId('my-shift');
  await expect(card).toContainText('Off duty');
  await device.goOffline();
  await button('Clock in').click();
  await expect(card).toContainText('Waiting');
  await expect(card.getByLabel('Waiting to be sent')).toBeVisible();
  await device.goOnline();
  await expect(card.getByLabel('Waiting to be sent')).toBeHidden();

  const [{ id }] = await store.rows('staff_profiles');
  const stay = await store.assign(id, await store.startRoom(5, { minutesAgo: 70 }), { minutesAgo: 61 });
  await expect(card).toContainText(/Room 5.*6\d min.*₩150,000/);
  await expect(card).toContainText('3 blocks × ₩50,000');
  await expect(button('Clock out')).toBeHidden();

  await store.owner.send(intent('assignments', 'check_out', { id: stay }));
  await button('Clock out').click();
  await press('Clock out');
  await expect(card).toContainText(/Off duty.*Tonight so far ₩150,000/);
});
