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

/** Quotes a text and disarms a formula in it, once for each text: a year repeats every name 366 times. */
function textCells(): (text: string) => string {
  const cells = new Map<string, string>();
  return (text) => {
    const cell = cells.get(text) ?? stringify([[text]], { escape_formulas: true, eof: false });
    cells.set(text, cell);
    return cell;
  };
}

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
  const ranks = new Map(
    [...people].sort(([, a], [, b]) => compareNames(a, b)).map(([id], rank) => [id, rank]),
  );
  const days = new Map<BusinessDate, Map<string, PersonSum[]>>();
  for (const sum of sums) {
    const day = days.get(sum.businessDate) ?? new Map<string, PersonSum[]>();
    days.set(sum.businessDate, day.set(sum.staffProfileId, [...(day.get(sum.staffProfileId) ?? []), sum]));
  }

  const cell = textCells();
  function lineOf(date: BusinessDate, personId: string, parts: PersonSum[]): string {
    const add = (figure: 'stays' | 'minutes' | 'amount') =>
      parts.reduce((sum, part) => sum + part[figure], 0);
    const teamNames = new Set(
      parts.map(({ teamId }) => teams.get(teamId)).filter((name) => name !== undefined),
    );
    const team = cell([...teamNames].sort(compareNames).join(' / '));
    const name = cell(people.get(personId) ?? '');
    return `${date},${name},${team},${add('stays')},${add('minutes')},${add('amount')},${personId}`;
  }
  const lines = [...days]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .flatMap(([date, day]) =>
      [...day]
        .sort(([a], [b]) => (ranks.get(a) ?? 0) - (ranks.get(b) ?? 0))
        .map(([personId, parts]) => lineOf(date, personId, parts)),
    );
  return `\ufeff${[COLUMNS.join(), ...lines].join('\r\n')}\r\n`;
}
