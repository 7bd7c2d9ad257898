import type { Assignment, Delta, Membership, Rows } from '@sro/domain';
import { deepStrictEqual } from 'node:assert';

/** Ends the schedule with the fault's name, and the difference below it. */
export function check(fault: string, actual: unknown, expected: unknown): void {
  try {
    deepStrictEqual(actual, expected);
  } catch (error) {
    throw new Error(`${fault}\n${(error as Error).message}`);
  }
}

// These restate the rules on purpose, and call nothing of the domain's.

/** The rows of a delta that its receiver may not read. Chat has tests of its own, but for membership. */
export function forbiddenRows(rows: Rows, { id, storeId }: Membership, delta: Delta): string[] {
  const { role, staffProfileId: own } = rows.peek('memberships', id)!;
  const manager = role === 'owner' || role === 'manager';
  const leads = (teamId: unknown): boolean =>
    role === 'team_lead' && rows.get('teams', teamId as string)?.leadMembershipId === id;
  const handles = (sessionId: unknown): boolean =>
    role === 'sales' && rows.get('room_sessions', sessionId as string)?.handlerMembershipId === id;

  function mayRead(table: string, row: Record<string, unknown>): boolean {
    if ((table === 'stores' ? row.id : (row.storeId ?? storeId)) !== storeId) return false;
    if (table === 'messages')
      return rows.all('chat_members').some((seat) => seat.roomId === row.roomId && seat.membershipId === id);
    if (manager) return true;
    const stays = (): Assignment[] => rows.by('assignments', 'sessionId', row.id as string);
    switch (table) {
      case 'rate_tables':
        return false;
      case 'queue_entries':
        return role === 'sales';
      case 'day_closes':
        return !('totals' in row);
      case 'shifts':
        return row.staffProfileId === own || leads(row.teamId);
      case 'assignments':
        return row.staffProfileId === own || leads(row.teamId) || handles(row.sessionId);
      case 'staff_profiles':
        return row.id === own || ('dutyState' in row ? leads(row.teamId) : role !== 'staff');
      case 'room_sessions':
        if (!('headcount' in row)) return stays().some((stay) => stay.staffProfileId === own);
        return handles(row.id) || stays().some((stay) => leads(stay.teamId));
      default:
        return true;
    }
  }

  return [...delta.changes, ...(delta.history ?? [])]
    .filter(({ table, row }) => row && !mayRead(table, row))
    .map(({ table }) => `${table} to ${role}`);
}

/** `$1` is the store. */
export const DOUBLE_BOOKED = `
  select a.id from assignments a join assignments b using (store_id, staff_profile_id)
  where store_id = $1 and a.id < b.id and a.void_reason is null and b.void_reason is null
    and tstzrange(a.start_at, a.end_at) && tstzrange(b.start_at, b.end_at)`;

/** Each day's pay at the time `$2`, and how many finished stays have stored another amount than the formula's. */
export const DAY_TOTALS = `
  select business_date as date, sum(coalesce(override_amount, due)) as total,
    count(*) filter (where end_at is not null and computed_amount <> due) as wrong
  from assignments,
    lateral (select floor(extract(epoch from coalesce(end_at, $2) - start_at) / 60) as minutes) timed,
    lateral (select case when minutes <= grace_minutes then 0
      else greatest(minimum_blocks, ceil(minutes / block_minutes)) * price_per_block end as due) priced
  where store_id = $1 and void_reason is null group by 1`;
