import {
  billOf,
  datesOf,
  type Assignment,
  type BusinessDate,
  type Period,
  type PeriodReport,
} from '@sro/domain';
import { sql, type Kysely, type RawBuilder } from 'kysely';
import type { Schema } from '../database/schema';
import { AWAIT_RESTORE } from '../database/snapshot-sql';
import { STAY_COLUMNS, staysWhere, type StayFilter } from './stays';

export interface Sum {
  businessDate: BusinessDate;
  stays: number;
  amount: number;
}

interface PersonSum extends Sum {
  staffProfileId: string;
  teamId: string | null;
  minutes: number;
}

const AMOUNT = sql`sum(coalesce(override_amount, computed_amount))`;

/** Ended stays summed by the database, and each running one billed at `now`, all from one snapshot. */
function sumStays<Ended>(
  db: Kysely<Schema>,
  filter: StayFilter,
  now: number,
  summing: (fromEnded: RawBuilder<unknown>) => RawBuilder<Ended>,
): Promise<{ ended: Ended[]; running: PersonSum[] }> {
  const counted = sql`from assignments where ${staysWhere(filter)} and void_reason is null`;
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      await sql.raw(AWAIT_RESTORE).execute(snapshot);
      const ended = await summing(sql`${counted} and end_at is not null`).execute(snapshot);
      const running = await sql<Assignment>`select ${STAY_COLUMNS} ${counted} and end_at is null`.execute(
        snapshot,
      );
      return {
        ended: ended.rows,
        running: running.rows.map((stay) => ({ ...stay, ...billOf(stay, now), stays: 1 })),
      };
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
  const { ended, running } = await sumStays(
    db,
    filter,
    now,
    (from) => sql<Sum>`select business_date, count(*) as stays, ${AMOUNT} as amount ${from} group by 1`,
  );
  let total = 0;
  for (const sum of [...ended, ...running]) {
    const day = days.get(sum.businessDate);
    if (day) Object.assign(day, { total: day.total + sum.amount, stays: day.stays + sum.stays });
    total += sum.amount;
  }
  return { total, days: [...days.values()] };
}

/** Sums for each day, person and team. A day comes as one text, since 25,000 rows are slow to hand over. */
export async function personSums(db: Kysely<Schema>, filter: StayFilter, now: number): Promise<PersonSum[]> {
  const { ended, running } = await sumStays(
    db,
    filter,
    now,
    (from) => sql<{ businessDate: BusinessDate; packed: string }>`
      select business_date, string_agg(figures, ',') as packed from (
        select business_date, concat(staff_profile_id, ' ', team_id, ' ', count(*), ' ', ${AMOUNT}, ' ',
          sum(floor(date_part('epoch', end_at - start_at) / 60))) as figures
        ${from} group by business_date, staff_profile_id, team_id
      ) sums group by 1`,
  );
  const sums = running;
  for (const { businessDate, packed } of ended) {
    for (const figures of packed.split(',')) {
      const [staffProfileId = '', teamId, stays, amount, minutes] = figures.split(' ');
      sums.push({
        businessDate,
        staffProfileId,
        teamId: teamId || null,
        stays: Number(stays),
        amount: Number(amount),
        minutes: Number(minutes),
      });
    }
  }
  return sums;
}
