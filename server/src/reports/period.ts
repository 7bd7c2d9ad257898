import {
  billOf,
  compareNames,
  datesOf,
  type Assignment,
  type BusinessDate,
  type Period,
  type PeriodReport,
} from '@sro/domain';
import { stringify } from 'csv-stringify/sync';
import { sql, type Kysely, type RawBuilder } from 'kysely';
import type { Schema } from '../database/schema';
import { AWAIT_RESTORE } from '../database/snapshot-sql';
import { STAY_COLUMNS, staysWhere, type StayFilter } from './stays';

interface Sum {
  businessDate: BusinessDate;
  stays: number;
  amount: number;
}

interface PersonSum extends Sum {
  staffProfileId: string;
  teamId: string | null;
  minutes: number;
}

/** Ended stays summed by the database, then each running one billed at `now`, all from one snapshot. */
function sumStays<S extends Sum>(
  db: Kysely<Schema>,
  filter: StayFilter,
  now: number,
  { keys, more = sql`` }: { keys: RawBuilder<unknown>; more?: RawBuilder<unknown> },
): Promise<(S | PersonSum)[]> {
  const counted = sql`from assignments where ${staysWhere(filter)} and void_reason is null`;
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      await sql.raw(AWAIT_RESTORE).execute(snapshot);
      const ended = await sql<S>`
        select ${keys}, count(*) as stays, sum(coalesce(override_amount, computed_amount)) as amount ${more}
        ${counted} and end_at is not null group by ${keys}`.execute(snapshot);
      const running = await sql<Assignment>`select ${STAY_COLUMNS} ${counted} and end_at is null`.execute(
        snapshot,
      );
      return [...ended.rows, ...running.rows.map((stay) => ({ ...stay, ...billOf(stay, now), stays: 1 }))];
    });
}

export async function periodReport(
  db: Kysely<Schema>,
  filter: StayFilter & Period,
  now: number,
): Promise<PeriodReport> {
  const days = new Map(
    datesOf(filter).map((businessDate) => [businessDate, { businessDate, total: 0, stays: 0 }]),
  );
  let total = 0;
  for (const sum of await sumStays(db, filter, now, { keys: sql`business_date` })) {
    const day = days.get(sum.businessDate);
    if (day) Object.assign(day, { total: day.total + sum.amount, stays: day.stays + sum.stays });
    total += sum.amount;
  }
  return { total, days: [...days.values()] };
}

export interface Names {
  people: ReadonlyMap<string, string>;
  teams: ReadonlyMap<string | null, string>;
}

const COLUMNS = ['Date', 'Name', 'Team', 'Stays', 'Minutes', 'Amount', 'Staff id'];

/** A row for each person and day. Whoever reads a stay may read the name that goes with it. */
export async function periodCsv(
  db: Kysely<Schema>,
  filter: StayFilter,
  now: number,
  names: () => Promise<Names>,
): Promise<string> {
  const sums = await sumStays<PersonSum>(db, filter, now, {
    keys: sql`business_date, staff_profile_id, team_id`,
    more: sql`, sum(floor(date_part('epoch', end_at - start_at) / 60)) as minutes`,
  });
  const { people, teams } = await names();
  const byPersonAndDay = new Map<string, [PersonSum, ...PersonSum[]]>();
  for (const sum of sums) {
    const key = sum.businessDate + sum.staffProfileId;
    if (!byPersonAndDay.get(key)?.push(sum)) byPersonAndDay.set(key, [sum]);
  }

  const lines = [...byPersonAndDay.values()].map((parts) => {
    const add = (figure: 'stays' | 'minutes' | 'amount') =>
      parts.reduce((sum, part) => sum + part[figure], 0);
    const [{ businessDate, staffProfileId }] = parts;
    const team = [...new Set(parts.flatMap(({ teamId }) => teams.get(teamId) ?? []))]
      .sort(compareNames)
      .join(' / ');
    const name = people.get(staffProfileId) ?? '';
    return [businessDate, name, team, add('stays'), add('minutes'), add('amount'), staffProfileId] as const;
  });
  lines.sort(([dateA, nameA], [dateB, nameB]) =>
    dateA === dateB ? compareNames(nameA, nameB) : dateA < dateB ? -1 : 1,
  );
  return stringify([COLUMNS, ...lines], { bom: true, escape_formulas: true, record_delimiter: 'windows' });
}
