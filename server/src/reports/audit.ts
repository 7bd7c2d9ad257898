import type { AuditPage, AuditRow, Instant } from '@sro/domain';
import { sql, type Kysely, type RawBuilder } from 'kysely';
import type { Schema } from '../database/schema';

export const AUDIT_PAGE = 100;

export interface AuditFilter {
  storeId: string;
  entity?: string;
  entityId?: string;
  actor?: string;
  /** Both are included. */
  from?: Instant;
  to?: Instant;
  /** The id of the last entry of the page before. */
  before?: number;
}

function allOf(...conditions: (RawBuilder<unknown> | '' | 0 | undefined)[]): RawBuilder<unknown> {
  return sql.join([sql`true`, ...conditions.filter((condition) => !!condition)], sql` and `);
}

/**
 * The ids of a page and one more. The log is written far more than read, so one index serves every mix
 * of filters: its (entity, actor) pairs are walked, and the newest entries of each pair are merged.
 */
function newestIds({ storeId, entity, entityId, actor, from, to, before }: AuditFilter): RawBuilder<unknown> {
  const inStore = sql`from audit_entries where store_id = ${storeId}`;
  const newest = sql`order by at desc, id desc limit ${AUDIT_PAGE + 1}`;
  const kind = allOf(entity && sql`entity = ${entity}`, actor && sql`actor_membership_id = ${actor}`);
  const time = allOf(
    from && sql`at >= ${from}`,
    to && sql`at <= ${to}`,
    before && sql`(at, id) < ((select at ${inStore} and id = ${before}), ${before})`,
  );
  if (entityId)
    return sql`select id ${inStore} and entity_id = ${entityId} and ${kind} and ${time} ${newest}`;

  const pair = sql`entity, actor_membership_id`;
  return sql`
    with recursive pairs as (
      (select ${pair} ${inStore} order by ${pair} limit 1)
      union all
      select following.* from pairs p, lateral (
        select ${pair} ${inStore} and (${pair}) > (p.entity, p.actor_membership_id) order by ${pair} limit 1
      ) following
    )
    select id from pairs p, lateral (
      select at, id ${inStore} and (${pair}) = (p.entity, p.actor_membership_id) and ${time} ${newest}
    ) latest
    where ${kind} ${newest}`;
}

async function roomsOfSessions(
  db: Kysely<Schema>,
  storeId: string,
  rows: AuditRow[],
): Promise<AuditPage['sessionRooms']> {
  const ids = rows.flatMap(({ before, after }) => [before?.sessionId, after?.sessionId]).filter(Boolean);
  const found = await sql<{ id: string; label: string }>`
    select s.id, r.label from room_sessions s join rooms r on r.store_id = s.store_id and r.id = s.room_id
    where s.store_id = ${storeId} and s.id = any(${ids})
  `.execute(db);
  return Object.fromEntries(found.rows.map(({ id, label }) => [id, label]));
}

export async function auditPage(db: Kysely<Schema>, filter: AuditFilter): Promise<AuditPage> {
  const found = await sql<AuditRow>`
    select * from audit_entries where store_id = ${filter.storeId} and id = any(array(${newestIds(filter)}))
    order by at desc, id desc
  `.execute(db);
  const rows = found.rows
    .slice(0, AUDIT_PAGE)
    .map((row) => ({ ...row, before: row.before && { ...row.after, ...row.before } }));
  const next = found.rows.length > AUDIT_PAGE ? String(rows.at(-1)?.id) : null;
  return { rows, next, sessionRooms: await roomsOfSessions(db, filter.storeId, rows) };
}
