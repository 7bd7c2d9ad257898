import { expect, test } from 'vitest';
import { ACTION_LIST, digestOf, intent, settle } from '@sro/domain';
import { i18n } from '../i18n';
import { at, newId, pass, passMinutes, setUpNight, withVirtualNight } from '../testing/night';
import { describeOp } from './describe';
import { fixesOf, sendTo } from './fixes';
import { clientIdsOf, reviewItems } from './items';
import { recordingOf } from './late-work';
import { timesSchema } from './times-form';

withVirtualNight();

const stay = (action, id, fields = {}) => intent('assignments', action, { id, ...fields });
const party = (action, id, fields = {}) => intent('room_sessions', action, { id, ...fields });

async function offlineNight() {
  const night = await setUpNight();
  const { server, device, engine } = night;
  const items = () => reviewItems(engine.records());
  const fixes = () => fixesOf(items()[0], engine.records(), engine.rows());
  return {
    ...night,
    items,
    fixes,
    tap: async (...intents) => expect(await engine.submit(intents)).toEqual({ ok: true }),
    reconnect: () => (device.goOnline(), pass()),
    async fixWith(intents = fixes().quick.intents) {
      expect(await engine.submit(intents, { replaces: clientIdsOf(items()[0]) })).toEqual({ ok: true });
      await pass();
    },
    /** The server's stay as `22:00–23:01 150000`. */
    billed(id) {
      const { startAt, endAt, overrideAmount, computedAmount } = server.rows().get('assignments', id);
      const clock = (time) =>
        time ? new Date(Date.parse(time) + 9 * 3_600_000).toISOString().slice(11, 16) : '';
      return `${clock(startAt)}–${clock(endAt)} ${overrideAmount ?? computedAmount}`;
    },
  };
}

test('field case 8: an assignment that arrives after the close is kept, and counts once after a reopen', async () => {
  const { server, device, engine, assign, tap, reconnect, items, fixes, billed } = await offlineNight();
  const [id, businessDate] = [newId(), '2027-01-08'];
  device.goOffline();
  await tap(assign(id));
  await passMinutes(61);
  await tap(stay('check_out', id));
  await passMinutes(8 * 60);
  const digest = digestOf(settle(server.rows(), [], Date.now()));
  server.run(intent('day_closes', 'confirm', { id: newId(), businessDate, digest }));
  await reconnect();
  expect(items()).toMatchObject([{ head: { refusal: { code: 'day_closed' } }, ops: { length: 2 } }]);
  expect(fixes()).toEqual({});

  await engine.retry(clientIdsOf(...items()));
  await pass();
  expect(items()).toHaveLength(1);
  server.run(intent('day_closes', 'reopen', { id: newId(), businessDate, reason: 'Late sync' }));
  await engine.retry(clientIdsOf(...items()));
  await pass();
  expect(items()).toEqual([]);
  expect(server.rows().all('assignments')).toMatchObject([{ businessDate }]);
  expect(billed(id)).toBe('22:00–23:01 150000');
});

test('a check-out that lost to a later one offers its earlier time', async () => {
  const { server, device, mina, room3, tap, reconnect, items, fixes, fixWith, billed } = await offlineNight();
  const id = server.assign(mina, room3);
  await passMinutes(60);
  device.goOffline();
  await tap(stay('check_out', id));
  await passMinutes(10);
  server.run(stay('check_out', id));
  await reconnect();

  expect([describeOp(items()[0].head), fixes().quick.kind]).toEqual([
    'Check out Mina from room 3',
    'earlier',
  ]);
  await fixWith();
  expect([billed(id), items()]).toEqual(['22:00–23:00 100000', []]);
});

test('a check-out that lost to an earlier one offers nothing', async () => {
  const { server, device, mina, room3, tap, reconnect, fixes } = await offlineNight();
  const id = server.assign(mina, room3);
  await passMinutes(30);
  device.goOffline();
  server.run(stay('check_out', id));
  await passMinutes(30);
  await tap(stay('check_out', id));
  await reconnect();
  expect(fixes()).toEqual({});
});

test('a stay that two devices entered is one stay, from the earlier tap', async () => {
  const { server, device, mina, room3, assign, tap, reconnect, fixes, fixWith, billed } =
    await offlineNight();
  device.goOffline();
  await tap(assign(newId()));
  await passMinutes(20);
  const id = server.assign(mina, room3);
  await reconnect();
  expect(fixes().quick.kind).toBe('earlier');
  await fixWith();
  expect([billed(id), server.rows().all('assignments').length]).toEqual(['22:00– 0', 1]);
});

test('a room’s check-out that lost corrects the stays that the later one ended, and no others', async () => {
  const { server, device, mina, sora, room3, tap, reconnect, fixWith, billed } = await offlineNight();
  const first = server.assign(mina, room3);
  await passMinutes(30);
  device.goOffline();
  await tap(party('check_out', room3));
  await passMinutes(10);
  const second = server.assign(sora, room3);
  await passMinutes(10);
  server.run(party('check_out', room3));
  await reconnect();
  await fixWith();
  expect([first, second].map(billed)).toEqual(['22:00–22:30 50000', '22:40–22:50 50000']);
});

test('a whole party that synced too late is one item, and is recorded with one tap', async () => {
  const night = await offlineNight();
  const { server, device, mina, sora, room3, start, assign, tap, reconnect, items, fixWith, billed } = night;
  const [sessionId, first, second, leg, mistake] = Array.from({ length: 5 }, () => newId());
  device.goOffline();
  await tap(
    start(sessionId, 4),
    assign(mistake, mina, sessionId),
    stay('void', mistake, { reason: 'Undone' }),
  );
  await tap(assign(first, mina, sessionId), assign(second, sora, sessionId));
  await passMinutes(31);
  await tap(stay('move', second, { newId: leg, sessionId: room3 }));
  await tap(stay('override', first, { amount: 120_000, reason: 'VIP', previous: null }));
  await passMinutes(30);
  await tap(party('check_out', sessionId), intent('rooms', 'ready', { id: server.roomId(4), sessionId }));
  await passMinutes(5);
  const present = server.startRoom(4);
  await reconnect();

  expect(items().map(({ ops }) => ops.length)).toEqual([9]);
  await fixWith();
  expect(items()).toEqual([]);
  expect([first, second, leg].map(billed)).toEqual(['22:00–23:01 120000', '22:00–22:31 100000', '22:31– 0']);
  expect(server.rows().get('assignments', mistake)).toBeUndefined();
  expect(server.rows().get('rooms', server.roomId(4))).toMatchObject({
    status: 'occupied',
    sessionId: present,
  });
});

test('a stay in a room that was checked out elsewhere ends at this device’s check-out, else at the room’s', async () => {
  const { server, device, sora, room3, assign, tap, reconnect, fixWith, billed } = await offlineNight();
  const [first, second] = [newId(), newId()];
  device.goOffline();
  await tap(assign(first), assign(second, sora));
  await passMinutes(20);
  await tap(stay('check_out', first));
  await passMinutes(41);
  server.run(party('check_out', room3));
  await reconnect();
  await fixWith();
  await fixWith();
  expect([first, second].map(billed)).toEqual(['22:00–22:20 50000', '22:00–23:01 150000']);
});

test('a move that lost to a check-out becomes its two legs', async () => {
  const { server, device, mina, room3, tap, reconnect, fixWith, billed } = await offlineNight();
  const [id, leg, sessionId] = [server.assign(mina, room3), newId(), server.startRoom(5)];
  await passMinutes(31);
  device.goOffline();
  await tap(stay('move', id, { newId: leg, sessionId }));
  await passMinutes(29);
  server.run(stay('check_out', id));
  await reconnect();
  await fixWith();
  expect([id, leg].map(billed)).toEqual(['22:00–22:31 100000', '22:31–23:00 50000']);
});

test.each([
  ['another room', '6', 3],
  ['the party that another device entered', '4', 2],
])('a party whose room was taken goes to %s with its clocks', async (_, label, sessions) => {
  const { server, device, engine, mina, start, assign, tap, reconnect, items, fixes, billed } =
    await offlineNight();
  const [sessionId, id] = [newId(), newId()];
  device.goOffline();
  await tap(start(sessionId, 4), assign(id, mina, sessionId));
  server.startRoom(4);
  await passMinutes(20);
  await reconnect();

  const { rooms, quick } = fixes();
  expect([rooms.map((room) => room.label), quick]).toEqual([['1', '2', '4', '5', '6'], undefined]);
  await engine.retry(
    clientIdsOf(items()[0]),
    sendTo(
      items()[0],
      rooms.find((room) => room.label === label),
    ),
  );
  await pass();
  expect([items(), billed(id)]).toEqual([[], '22:00– 0']);
  expect(server.rows().get('assignments', id).sessionId).toBe(
    server.rows().get('rooms', server.roomId(label)).sessionId,
  );
  expect(server.rows().all('room_sessions')).toHaveLength(sessions);
});

test('an overlapping stay is fixed by typing its times', async () => {
  const { server, device, engine, mina, assign, tap, reconnect, fixes, fixWith, billed } =
    await offlineNight();
  const id = newId();
  device.goOffline();
  await tap(assign(id));
  await pass(20 * 60_000 + 40_000);
  server.assign(mina, server.startRoom(5));
  await reconnect();

  const schema = timesSchema(fixes().work, engine.rows(), 'Asia/Seoul');
  const typed = (start, end) => schema.safeParse({ stays: [{ start, end }] });
  expect(typed('', '99:99').error.issues.map(({ message }) => message)).toEqual(['required', 'bad_time']);
  await fixWith(recordingOf(typed('22:00', '2220').data));
  expect(billed(id)).toBe('22:00–22:20 50000');
  expect(server.rows().get('assignments', id).startAt > at('22:00')).toBe(true);
});

test('an override that lost can be put on top of the one that won', async () => {
  const { server, device, mina, room3, tap, reconnect, items, fixWith, billed } = await offlineNight();
  const id = server.assign(mina, room3);
  const override = (amount) => stay('override', id, { amount, reason: 'VIP', previous: null });
  await pass();
  device.goOffline();
  await tap(override(120_000));
  server.run(override(90_000));
  await reconnect();
  expect(describeOp(items()[0].head)).toBe('Set the amount of Mina in room 3 to ₩120,000');
  await fixWith();
  expect(billed(id)).toBe('22:00– 120000');
});

test('every action has words of its own', () => {
  const unworded = [...ACTION_LIST.keys()].filter((name) => {
    const [table, action] = name.split('.');
    return describeOp({ table, payload: { action }, subject: {} }) === i18n.t('sync.tried.any');
  });
  expect(unworded).toEqual([]);
});
