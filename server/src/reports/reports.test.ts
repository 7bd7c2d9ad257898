import {
  intent,
  type Assignment,
  type AuditPage,
  type Change,
  type DayReport,
  type PeriodReport,
} from '@sro/domain';
import { parse } from 'csv-parse/sync';
import { randomUUID as newId } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createClock, TONIGHT } from '../sample/clock';
import { ok, startTestServer, type TestServer } from '../testing';
import { setUpStore, type Member } from '../testing/set-up-store';
import { AUDIT_PAGE } from './audit';
import { STAYS_A_PAGE } from './stays';

const TODAY = '2026-03-13';
const DAY_MINUTES = 24 * 60;
const clock = createClock(TONIGHT);
let server: TestServer;

beforeAll(async () => void (server = await startTestServer({ now: clock.now })));
beforeEach(() => clock.set(TONIGHT));
afterAll(() => server.close());

async function venue() {
  const store = await setUpStore(server);
  const { owner } = store;
  const [roomId, teamId] = [newId(), newId()];
  const terms = { blockMinutes: 30, pricePerBlock: 50_000, graceMinutes: 5, minimumBlocks: 1 };
  await owner.send(
    intent('rooms', 'create', { id: roomId, label: '3', sortOrder: 1 }),
    intent('teams', 'create', { id: teamId, name: 'A' }),
    intent('rate_tables', 'create', { id: newId(), name: 'Standard', ...terms }),
  );

  async function hire(displayName: string) {
    const id = newId();
    await owner.send(intent('staff_profiles', 'create', { id, displayName, teamId }));
    return id;
  }

  /** A finished stay, in a party of its own, that began some minutes before 22:00 tonight. */
  function stay(staffProfileId: string, minutesAgo: number, minutes: number, handlerMembershipId?: string) {
    const [id, sessionId] = [newId(), newId()];
    const at = (ago: number) => new Date(Date.parse(TONIGHT) - ago * 60_000).toISOString();
    const [startAt, endAt] = [at(minutesAgo), at(minutesAgo - minutes)];
    const party = {
      id: sessionId,
      roomId,
      headcount: 2,
      handlerMembershipId,
      checkInAt: startAt,
      checkOutAt: endAt,
    };
    const ops = [
      intent('room_sessions', 'record', party),
      intent('assignments', 'record', { id, sessionId, staffProfileId, startAt, endAt }),
    ];
    return { id, sessionId, ops };
  }

  async function work(...details: Parameters<typeof stay>) {
    const made = stay(...details);
    await owner.send(...made.ops);
    return made;
  }

  const report = (date: string) => ok(owner.api.get<DayReport>(`/reports/days/${date}`));
  async function close(businessDate: string) {
    const { digest } = await report(businessDate);
    await owner.send(intent('day_closes', 'confirm', { id: newId(), businessDate, digest }));
  }
  return { ...store, roomId, teamId, hire, stay, work, report, close };
}

const staysFor = async (reader: Member, query = '') =>
  (await ok(reader.api.get<{ rows: Assignment[] }>(`/assignments${query}`))).rows;
const audit = (reader: Member, query = '') => ok(reader.api.get<AuditPage>(`/audit${query}`));

test("acceptance check 7: staff who ask for another's assignments get an empty result", async () => {
  const { owner, join, teamId, work } = await venue();
  const [mina, sora] = [await join('staff', { teamId }), await join('staff', { teamId })];
  const own = await work(mina.staffProfileId!, 100, 61);
  await work(sora.staffProfileId!, 100, 30);

  const hers = `?staffProfileId=${sora.staffProfileId}`;
  expect(await staysFor(mina, hers)).toEqual([]);
  expect(await staysFor(owner, hers)).toHaveLength(1);
  expect(await staysFor(mina, '?staffProfileId=&from=&to=')).toMatchObject([
    { id: own.id, computedAmount: 150_000 },
  ]);
});

test('a member of another store reads nothing', async () => {
  const { owner, storeId, hire, work } = await venue();
  const mina = await hire('Mina');
  const { id, sessionId } = await work(mina, DAY_MINUTES + 100, 61);
  const stranger = (await setUpStore(server)).owner;
  const period = '/reports/period?from=2026-03-01&to=2026-03-31';
  const paths = [
    `/assignments?staffProfileId=${mina}`,
    '/days/2026-03-12',
    '/reports/days/2026-03-12',
    period,
    `${period}&format=csv`,
    `/audit?entityId=${id}`,
    '/audit',
    '/reports/unclosed-days',
  ];
  const secrets = new RegExp(`${id}|${sessionId}|Mina|150000|"dates":\\["`);

  for (const path of paths) {
    expect(JSON.stringify(await ok(owner.api.get(path))), path).toMatch(secrets);
    expect(JSON.stringify(await ok(stranger.api.get(path))), path).not.toMatch(secrets);
    expect((await stranger.api.get(path, { 'x-store-id': storeId })).status, path).toBe(403);
  }
});

test('totals count overrides and running stays, and no void ones', async () => {
  const { owner, roomId, teamId, hire, work, report } = await venue();
  const [mina, sora] = [await hire('Mina'), await hire('Sora')];
  await work(mina, DAY_MINUTES + 100, 61);
  const [free, voided] = [await work(mina, 300, 45), await work(mina, 200, 45)];
  const [sessionId, at] = [newId(), clock.minutesAgo(40)];
  await owner.send(
    intent('assignments', 'override', { id: free.id, amount: 0, reason: 'On the house' }),
    intent('assignments', 'void', { id: voided.id, reason: 'Wrong person' }),
    intent('staff_profiles', 'clock_in', { id: sora, at }),
    intent('room_sessions', 'start', { id: sessionId, roomId, headcount: 2, at }),
    intent('assignments', 'assign', { id: newId(), sessionId, staffProfileId: sora, at }),
  );

  expect(await report(TODAY)).toMatchObject({
    status: 'draft',
    total: 100_000,
    byStaff: [
      { name: 'Sora', amount: 100_000 },
      { name: 'Mina', minutes: 45, amount: 0 },
    ],
    byTeam: [{ id: teamId, amount: 100_000 }],
    byRoom: [{ name: '3', amount: 100_000 }],
  });
  expect(await ok(owner.api.get<PeriodReport>(`/reports/period?from=2026-03-11&to=${TODAY}`))).toEqual({
    total: 250_000,
    days: [
      { businessDate: '2026-03-11', total: 0, stays: 0 },
      { businessDate: '2026-03-12', total: 150_000, stays: 1 },
      { businessDate: TODAY, total: 100_000, stays: 2 },
    ],
  });
});

test("a past day gives a handler their own guests' names, and no other name or total", async () => {
  const { join, hire, work, close } = await venue();
  const sales = await join('sales');
  await work(await hire('Mina'), 5 * DAY_MINUTES, 61, sales.id);
  await work(await hire('Sora'), 5 * DAY_MINUTES, 30);
  await close('2026-03-08');

  const { changes } = await ok(sales.api.get<{ changes: Change[] }>('/days/2026-03-08'));
  expect(changes.map(({ table }) => table)).toEqual([
    'day_closes',
    'room_sessions',
    'assignments',
    'staff_profiles',
  ]);
  expect(JSON.stringify(changes)).toMatch(/Mina/);
  expect(JSON.stringify(changes)).not.toMatch(/Sora|totals|dutyState/);
  expect(await ok(sales.api.get('/reports/days/2026-03-08'))).toMatchObject({
    status: 'confirmed',
    total: 150_000,
  });
});

test('field case 21: the export keeps Hangul whole, names as text and amounts as numbers', async () => {
  const { owner, hire, work } = await venue();
  const [mina, formula] = [await hire('김미나, A팀'), await hire('=1+1')];
  await work(mina, 300, 61);
  await work(mina, 200, 30);
  await work(formula, 100, 31);

  const answer = await fetch(`${server.url}/reports/period?from=${TODAY}&to=${TODAY}&format=csv`, {
    headers: { authorization: `Bearer ${owner.token}` },
  });
  const bytes = Buffer.from(await answer.arrayBuffer());
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(answer.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(bytes.toString()).toContain(',"김미나, A팀",A,2,91,200000,');
  expect(parse(bytes, { bom: true })).toEqual([
    ['Date', 'Name', 'Team', 'Stays', 'Minutes', 'Amount', 'Staff id'],
    [TODAY, "'=1+1", 'A', '1', '31', '100000', formula],
    [TODAY, '김미나, A팀', 'A', '2', '91', '200000', mina],
  ]);
});

test('earlier days are named until they are closed, and again once reopened', async () => {
  const { owner, hire, work, close } = await venue();
  const mina = await hire('Mina');
  for (const daysAgo of [0, 1, 4]) await work(mina, daysAgo * DAY_MINUTES + 100, 30);
  const mistake = await work(mina, 2 * DAY_MINUTES, 30);
  await owner.send(intent('room_sessions', 'void', { id: mistake.sessionId, reason: 'Never came' }));
  const unclosed = async () => (await ok(owner.api.get<{ dates: string[] }>('/reports/unclosed-days'))).dates;

  expect(await unclosed()).toEqual(['2026-03-12', '2026-03-09']);
  await close('2026-03-09');
  expect(await unclosed()).toEqual(['2026-03-12']);
  await owner.send(
    intent('day_closes', 'reopen', { id: newId(), businessDate: '2026-03-09', reason: 'Missed a stay' }),
  );
  expect(await unclosed()).toEqual(['2026-03-12', '2026-03-09']);
});

test('assignments come in pages that skip and repeat none', async () => {
  const { owner, hire, stay } = await venue();
  const mina = await hire('Mina');
  const made = Array.from({ length: STAYS_A_PAGE + 3 }, (_, index) => stay(mina, index + 1, 1));
  await owner.send(...made.flatMap(({ ops }) => ops));

  const first = await ok(owner.api.get<{ rows: Assignment[]; next: string }>('/assignments'));
  const rest = await staysFor(owner, `?before=${first.next}`);
  expect([...first.rows, ...rest].map(({ id }) => id)).toEqual(made.map(({ id }) => id));
});

test('the audit log filters by kind, row, actor and business day', async () => {
  const { owner, join, hire, work } = await venue();
  const manager = await join('manager');
  const { id, sessionId } = await work(await hire('Mina'), 100, 61);
  clock.set('2026-03-14T05:59:00+09:00');
  await manager.send(intent('assignments', 'override', { id, amount: 120_000, reason: 'Regular' }));
  clock.set('2026-03-14T06:00:00+09:00');
  await owner.send(intent('assignments', 'void', { id, reason: 'Mistake' }));
  const actions = async (query: string) => (await audit(manager, query)).rows.map(({ action }) => action);

  expect(await actions(`?entityId=${id}`)).toEqual(['void', 'override', 'record']);
  expect(await actions(`?entity=assignments&actor=${owner.id}`)).toEqual(['void', 'record']);
  expect(await actions(`?entity=assignments&from=${TODAY}&to=${TODAY}`)).toEqual(['override', 'record']);
  expect(await actions('?from=2026-03-14&entity=&actor=')).toEqual(['void']);
  expect(await actions('?from=2026-03-13T20:00:00Z')).toEqual(['void', 'override']);
  expect(await audit(owner, `?entity=assignments&actor=${manager.id}`)).toMatchObject({
    rows: [
      { actorMembershipId: manager.id, before: { overrideAmount: null }, after: { overrideAmount: 120_000 } },
    ],
    sessionRooms: { [sessionId]: '3' },
    next: null,
  });
});

test('an audit entry gives the whole row before and after its change', async () => {
  const { owner, hire } = await venue();
  const id = await hire('Mina');
  await owner.send(intent('staff_profiles', 'update', { id, displayName: 'Mina Kim' }));
  const [renamed, previous] = (await audit(owner, `?entityId=${id}`)).rows;
  expect(renamed.before).toEqual(previous.after);
  expect(renamed.after).toEqual({
    ...previous.after,
    displayName: 'Mina Kim',
    updatedAt: expect.any(String),
  });
});

test('audit pages hold every entry once, in order, while the log grows', async () => {
  const { owner, storeId, hire, stay } = await venue();
  const mina = await hire('Mina');
  await owner.send(
    ...Array.from({ length: AUDIT_PAGE + 20 }, (_, index) => stay(mina, index + 1, 1).ops).flat(),
  );
  const stored = await server.services.database.db
    .selectFrom('auditEntries')
    .select('id')
    .where('storeId', '=', storeId)
    .orderBy('id', 'desc')
    .execute();

  const seen: number[] = [];
  for (let next: string | null = ''; next !== null; await hire('Newcomer')) {
    const page: AuditPage = await audit(owner, `?before=${next}`);
    seen.push(...page.rows.map(({ id }) => id));
    next = page.next;
  }
  expect(seen).toEqual(stored.map(({ id }) => id));
});

test.each(['team_lead', 'sales', 'staff'] as const)(
  "the audit log and the close's checks are not for %s",
  async (role) => {
    const member = await (await setUpStore(server)).join(role);
    for (const path of ['/audit', '/reports/unclosed-days', '/reports/absent-devices']) {
      expect(await member.api.get(path)).toMatchObject({ status: 409, body: { code: 'forbidden' } });
    }
  },
);

test('bad dates, ranges and ids are refused with their cause', async () => {
  const { owner } = await setUpStore(server);
  const refusals = {
    '/days/2026-02-30': /^date: expected a real date/,
    '/reports/days/yesterday': /^date: expected a real date/,
    '/reports/days/0001-01-01': /^date: expected a real date/,
    '/reports/period?from=2026-03-01': /^to: expected a real date/,
    '/reports/period?from=2026-03-02&to=2026-03-01': /ends before it starts/,
    '/reports/period?from=2025-03-01&to=2026-03-02': /at most 366 days/,
    '/reports/period?from=2026-03-01&to=2026-03-02&format=xls': /^format/,
    '/assignments?staffProfileId=mina': /^staffProfileId/,
    '/assignments?from=2026-03-02&to=2026-03-01': /ends before it starts/,
    '/audit?actor=1': /^actor/,
    '/audit?entity=%00': /^entity: expected a table name/,
    '/audit?before=1e30': /^before/,
    '/audit?from=13/03/2026': /^from: expected a real date/,
    '/audit?from=2026-03-02&to=2026-03-01': /ends before it starts/,
  };
  for (const [path, reason] of Object.entries(refusals)) {
    expect(await owner.api.get(path), path).toMatchObject({
      status: 400,
      body: { code: 'invalid', reason: expect.stringMatching(reason) },
    });
  }
  expect(
    (await ok(owner.api.get<PeriodReport>('/reports/period?from=2025-03-01&to=2026-03-01'))).days,
  ).toHaveLength(366);
});

test('field case 8: an assignment that arrives after the close counts once, on its day, after a reopen', async () => {
  const { owner, roomId, hire, close, report } = await venue();
  const [staffProfileId, sessionId] = [await hire('Mina'), newId()];
  await owner.send(
    intent('staff_profiles', 'clock_in', { id: staffProfileId }),
    intent('room_sessions', 'start', { id: sessionId, roomId, headcount: 2 }),
  );
  const offline = intent('assignments', 'assign', {
    id: newId(),
    sessionId,
    staffProfileId,
    at: clock.minutesAgo(0),
  });
  const send = (clientId: string) => owner.api.post('/ops', { clientId, ...offline });
  clock.advance(40);
  await close(TODAY);
  expect(await send(newId())).toMatchObject({ status: 409, body: { code: 'day_closed' } });

  await owner.send(intent('day_closes', 'reopen', { id: newId(), businessDate: TODAY, reason: 'Late work' }));
  const again = newId();
  await ok(send(again));
  await ok(send(again));
  expect(await report(TODAY)).toMatchObject({ status: 'draft', total: 100_000 });
  expect(await staysFor(owner)).toMatchObject([{ businessDate: TODAY }]);
});
