import type { Instant, Outcome, Refusal } from '@sro/domain';
import type { Connection } from './row-sql';

export interface ReceiptRow {
  membershipId: string;
  clientId: string;
  updatedAt: Instant;
  refusal: Refusal | null;
}

export const SELECT_RECEIPTS = `
  select membership_id as "membershipId", client_id as "clientId", updated_at as "updatedAt", refusal
  from op_receipts`;

export function outcomeOf({ clientId, updatedAt, refusal }: ReceiptRow): Outcome {
  return refusal ? { clientId, ok: false, updatedAt, ...refusal } : { clientId, ok: true, updatedAt };
}

export async function outcomesSince(
  connection: Connection,
  storeId: string,
  membershipId: string,
  since: Instant,
): Promise<Outcome[]> {
  const { rows } = await connection.query<ReceiptRow>(
    `${SELECT_RECEIPTS} where store_id = $1 and membership_id = $2 and updated_at >= $3 order by updated_at`,
    [storeId, membershipId, since],
  );
  return rows.map(outcomeOf);
}
