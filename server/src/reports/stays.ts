import type { Assignment, BusinessDate, StayReach } from '@sro/domain';
import { sql, type Kysely, type RawBuilder, type SqlBool } from 'kysely';
import type { Schema } from '../database/schema';
import { selectColumns } from '../store/row-sql';

export const STAYS_A_PAGE = 2000;

export interface StayFilter {
  storeId: string;
  reach: StayReach;
  from?: BusinessDate;
  to?: BusinessDate;
}

/** The condition on `assignments` for the stays that lie within the dates and the reader's reach. */
export function staysWhere({
  storeId,
  reach,
  from = '2000-01-01',
  to = '2999-12-31',
}: StayFilter): RawBuilder<SqlBool> {
  const dated = sql<SqlBool>`store_id = ${storeId} and business_date between ${from} and ${to}`;
  if (reach.all) return dated;
  const handled = sql`select id from room_sessions where ${dated} and handler_membership_id = any(${reach.handlerIds})`;
  const parts = [
    sql`false`,
    ...reach.staffProfileIds.map((id) => sql`staff_profile_id = ${id}`),
    ...reach.teamIds.map((id) => sql`team_id = ${id}`),
    ...(reach.handlerIds.length > 0 ? [sql`session_id in (${handled})`] : []),
  ];
  return sql`${dated} and (${sql.join(parts, sql` or `)})`;
}

export const STAY_COLUMNS = sql.raw(selectColumns('assignments'));

/** Latest first. `before` is the id of the last stay of the page before. */
export async function listStays(
  db: Kysely<Schema>,
  { staffProfileId, before, ...filter }: StayFilter & { staffProfileId?: string; before?: string },
): Promise<{ rows: Assignment[]; next: string | null }> {
  const readable = staysWhere(filter);
  const order = sql`business_date, start_at, id`;
  const { rows } = await sql<Assignment>`
    select ${STAY_COLUMNS} from assignments
    where ${readable}
      ${staffProfileId ? sql`and staff_profile_id = ${staffProfileId}` : sql``}
      ${before ? sql`and (${order}) < (select ${order} from assignments where ${readable} and id = ${before})` : sql``}
    order by business_date desc, start_at desc, id desc limit ${STAYS_A_PAGE + 1}
  `.execute(db);
  const page = rows.slice(0, STAYS_A_PAGE);
  return { rows: page, next: rows.length > STAYS_A_PAGE ? (page.at(-1)?.id ?? null) : null };
}
