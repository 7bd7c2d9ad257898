import { addDays, businessDateOf, formatClock, HOUR, ROLES } from '@sro/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok, startTestServer } from '../testing';
import { createSampleStore, SAMPLE_PASSWORD } from '.';
import { createClock, TONIGHT } from './clock';
import { staffName, WORDS } from './words';
import { zoneWhereItIsNight } from './zone';

const clock = createClock(TONIGHT);
let server;
beforeAll(async () => (server = await startTestServer({ now: clock.now })));
afterAll(() => server.close());

let made = 0;
async function sampleAt(time, options) {
  clock.set(time);
  const host = { url: server.url, setupCode: server.config.setupCode, clock };
  const store = await createSampleStore(host, { days: 0, usernameSuffix: `.${++made}`, ...options });
  const { changes } = await ok(store.logins.owner.api.get('/state'));
  const rows = (table) => changes.filter((change) => change.table === table).map(({ row }) => row);
  const count = (table, field, value) => rows(table).filter((row) => row[field] === value).length;
  return { ...store, rows, count };
}

test('the sample store has closed days, a busy night and a login for each role', async () => {
  const { logins, rows, count } = await sampleAt(TONIGHT, { days: 2 });

  expect(rows('stores')[0]).toMatchObject({
    name: expect.stringContaining('sample data'),
    timezone: 'Asia/Seoul',
  });
  expect([rows('rooms').length, rows('staff_profiles').length, rows('teams').length]).toEqual([30, 80, 4]);
  expect(count('rooms', 'status', 'occupied')).toBeGreaterThanOrEqual(18);
  for (const status of ['empty', 'cleaning']) expect(count('rooms', 'status', status)).toBeGreaterThan(0);
  for (const state of ['off', 'waiting', 'in_room'])
    expect(count('staff_profiles', 'dutyState', state)).toBeGreaterThan(4);
  expect(count('queue_entries', 'status', 'waiting')).toBe(5);
  expect(rows('assignments').some((stay) => stay.overrideAmount !== null)).toBe(true);
  expect(rows('assignments').some((stay) => stay.voidReason !== null)).toBe(true);

  for (const date of ['2026-03-11', '2026-03-12']) {
    const report = await ok(logins.owner.api.get(`/reports/days/${date}`));
    expect(report.status).toBe('confirmed');
    expect(report.total).toBeGreaterThan(0);
  }
  for (const role of ROLES) {
    const login = { username: logins[role].username, password: SAMPLE_PASSWORD };
    const { token } = await ok(server.client().post('/auth/login', login));
    expect((await ok(server.client(token).get('/me'))).memberships).toMatchObject([{ role }]);
  }
});

test.each(['06:01', '12:30', '01:59'])('it is a busy night when made at %s in Seoul', async (time) => {
  const seed = Number(time.replace(':', ''));
  const { rows, count } = await sampleAt(`2026-03-20T${time}:00+09:00`, {
    size: 'small',
    days: 1,
    seed,
    language: 'ko',
  });
  const today = businessDateOf(clock.now(), rows('stores')[0]);
  expect(count('rooms', 'status', 'occupied')).toBeGreaterThanOrEqual(5);
  expect(count('assignments', 'businessDate', addDays(today, -1))).toBe(0);
  expect(count('assignments', 'businessDate', today)).toBeGreaterThan(10);
});

test('at every hour there is a zone where it is night', () => {
  for (let now = Date.parse(TONIGHT), hour = 0; hour < 24; hour++, now += HOUR) {
    expect(formatClock(now, zoneWhereItIsNight(now))).toMatch(/^(22|23|00|01)/);
  }
});

test('no two of the large store’s staff share a name', () => {
  for (const words of Object.values(WORDS)) {
    expect(new Set(Array.from({ length: 800 }, (_, index) => staffName(words, index))).size).toBe(800);
  }
});
