import {
  ALL_DAYS,
  intent,
  ROLES,
  RowSet,
  settle,
  TABLES,
  viewerOf,
  visibleRow,
  type Assignment,
  type Change,
  type DayReport,
  type PeriodReport,
} from '@sro/domain';
import { parse } from 'csv-parse/sync';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createSampleStore, type SampleStore } from '../sample';
import { createClock, TONIGHT } from '../sample/clock';
import { selectRows } from '../store/row-sql';
import { ok, startTestServer, type TestServer } from '../testing';

const DATES = ['2026-03-10', '2026-03-11', '2026-03-12', '2026-03-13'];
const PERIOD = '/reports/period?from=2026-03-10&to=2026-03-13';
const clock = createClock(TONIGHT);
const rows = new RowSet();
let stoppedAt: number | undefined;
let server: TestServer;
let sample: SampleStore;

beforeAll(async () => {
  server = await startTestServer({ now: () => stoppedAt ?? clock.now() });
  sample = await createSampleStore(
    { url: server.url, setupCode: server.config.setupCode, clock },
    { size: 'small', days: 3 },
  );
  stoppedAt = clock.now();
  const { owner, sales, staff, team_lead } = sample.logins;
  // Reach by several routes at once: a second team, a person who changed teams, and a handler who once was staff.
  await owner.send(
    intent('teams', 'update', { id: sample.teamIds[1]!, leadMembershipId: team_lead.id }),
    intent('staff_profiles', 'update', { id: staff.staffProfileId!, teamId: sample.teamIds[2]! }),
    intent('memberships', 'set_role', { id: sales.id, role: 'staff' }),
    intent('memberships', 'set_role', { id: sales.id, role: 'sales' }),
  );
  const { pool } = server.services.database;
  const [handler] = await selectRows(pool, owner.storeId, 'memberships', 'id = $2', [sales.id]);
  const [party] = await selectRows(
    pool,
    owner.storeId,
    'room_sessions',
    'check_out_at is null and handler_membership_id <> $2',
    [sales.id],
  );
  const times = { startAt: clock.minutesAgo(50), endAt: clock.minutesAgo(10) };
  await owner.send(
    intent('assignments', 'record', {
      id: randomUUID(),
      sessionId: party!.id,
      staffProfileId: handler!.staffProfileId!,
      ...times,
    }),
  );
  for (const table of TABLES) {
    for (const row of await selectRows(pool, owner.storeId, table)) rows.put(table, row.id, row);
  }
});
afterAll(() => server.close());

const idsOf = (list: { id: string }[]) => list.map(({ id }) => id).sort();

test.each(ROLES)('every report gives %s exactly the stays that the domain lets them read', async (role) => {
  const { id, api } = sample.logins[role];
  const viewer = viewerOf(rows, rows.get('memberships', id)!);
  const readable = rows
    .all('assignments')
    .filter((stay) => visibleRow(viewer, rows, ALL_DAYS, 'assignments', stay));
  expect(readable.length).toBeGreaterThan(0);
  expect(readable.length < rows.all('assignments').length).toBe(role !== 'owner' && role !== 'manager');

  expect(idsOf((await ok(api.get<{ rows: Assignment[] }>('/assignments'))).rows)).toEqual(idsOf(readable));
  const period = await ok(api.get<PeriodReport>(PERIOD));
  const csv: Record<string, string>[] = parse(await ok(api.get<string>(`${PERIOD}&format=csv`)), {
    columns: true,
  });
  expect(period.total).toBe(settle(rows, readable, stoppedAt!).total);

  for (const [index, date] of DATES.entries()) {
    const stays = readable.filter((stay) => stay.businessDate === date);
    const totals = settle(rows, stays, stoppedAt!);
    expect(await ok(api.get<DayReport>(`/reports/days/${date}`))).toMatchObject(totals);
    expect(period.days[index]).toMatchObject({ businessDate: date, total: totals.total });
    expect(
      csv
        .filter((line) => line.Date === date)
        .map((line) => [line['Staff id'], line.Name, line.Minutes, line.Amount].join())
        .sort(),
    ).toEqual(totals.byStaff.map((line) => [line.id, line.name, line.minutes, line.amount].join()).sort());

    const { changes } = await ok(api.get<{ changes: Change[] }>(`/days/${date}`));
    expect(idsOf(changes.filter(({ table }) => table === 'assignments'))).toEqual(idsOf(stays));
    for (const { table, id, row } of changes)
      expect(row).toEqual(visibleRow(viewer, rows, ALL_DAYS, table, rows.get(table, id)!));
  }
});
