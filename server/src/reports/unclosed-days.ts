import type { BusinessDate } from '@sro/domain';
import { sql, type Kysely } from 'kysely';
import type { Schema } from '../database/schema';

/** Days before today on which a room was used and that are not confirmed, latest first. */
export async function unclosedDays(
  db: Kysely<Schema>,
  storeId: string,
  today: BusinessDate,
): Promise<BusinessDate[]> {
  const { rows } = await sql<{ day: BusinessDate }>`
    with open_days as (
      select ${today}::date - ago as day
      from generate_series(1, ${today}::date - (select min(business_date) from room_sessions where store_id = ${storeId})) ago
      except select business_date from day_closes where store_id = ${storeId} and status = 'confirmed'
    )
    select day from open_days, lateral (
      select from room_sessions where store_id = ${storeId} and business_date = day and void_reason is null limit 1
    ) used
    order by day desc
  `.execute(db);
  return rows.map(({ day }) => day);
}
