import {
  accessOf,
  ALL_DAYS,
  audienceOf,
  digestOf,
  isDayClosed,
  project,
  RowSet,
  settle,
  type BusinessDate,
  type Change,
  type DayReport,
  type Rows,
  type TableName,
  type Viewer,
} from '@sro/domain';

const DATED = ['day_closes', 'shifts', 'room_sessions', 'assignments'] as const;

/** One day on its own. A session's stays share its date, so who reads these rows follows from them alone. */
function rowsOfDay(rows: Rows, date: BusinessDate): RowSet {
  const day = new RowSet();
  for (const table of DATED) {
    for (const row of rows.by(table, 'businessDate', date)) {
      day.put(table, row.id, row);
      const person = 'staffProfileId' in row && rows.get('staff_profiles', row.staffProfileId);
      if (person) day.put('staff_profiles', person.id, person);
    }
  }
  return day;
}

/** The day's rows that the viewer may read, with the names that only those rows entitle them to. */
export function dayChanges(rows: Rows, viewer: Viewer, date: BusinessDate): Change[] {
  const day = rowsOfDay(rows, date);
  const tables: TableName[] = [...DATED, 'staff_profiles'];
  return tables.flatMap((table) =>
    day.all(table).flatMap((stored) => {
      const access = accessOf(viewer, audienceOf(day, ALL_DAYS, table, stored));
      const inState = table === 'staff_profiles' && access === 'full';
      const row = inState ? null : project(table, stored, access);
      return row ? [{ table, id: row.id, updatedAt: row.updatedAt, row }] : [];
    }),
  );
}

export function dayReport(rows: Rows, viewer: Viewer, businessDate: BusinessDate, now: number): DayReport {
  const day = rowsOfDay(rows, businessDate);
  const stays = day
    .all('assignments')
    .filter((stay) => accessOf(viewer, audienceOf(day, ALL_DAYS, 'assignments', stay)) === 'full');
  const totals = settle(rows, stays, now);
  const status = isDayClosed(day, businessDate) ? 'confirmed' : 'draft';
  return { businessDate, status, ...totals, digest: digestOf(totals) };
}
