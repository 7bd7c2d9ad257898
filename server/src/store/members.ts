import { idField, type Membership } from '@sro/domain';
import type pg from 'pg';
import { HttpError } from '../http/errors';
import { notAMember } from './errors';
import { selectColumns } from './row-sql';

/** The user's active membership in the named store, or in their only one. */
export async function findMember(
  pool: pg.Pool,
  userId: string,
  storeId: string | undefined,
): Promise<Membership> {
  const named = storeId === undefined ? undefined : idField.safeParse(storeId);
  if (named && !named.success) throw new HttpError(400, 'invalid', 'X-Store-Id is not an id.');
  const { rows } = await pool.query<Membership>({
    name: 'members',
    text: `select ${selectColumns('memberships')} from memberships where user_id = $1 and active`,
    values: [userId],
  });
  const [member, another] = rows.filter((row) => !named || row.storeId === named.data);
  if (!member) throw notAMember();
  if (another)
    throw new HttpError(400, 'store_needed', 'You belong to several stores. Name one in X-Store-Id.');
  return member;
}
