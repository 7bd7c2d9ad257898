import type { Instant, RowChange, TableName } from '@sro/domain';
import { createHash } from 'node:crypto';
import type { Head } from './head';
import { tagsOf, type Commit } from './journal';
import type { ReceiptRow } from './receipts';
import { columnOf, fieldsOf, type ColumnTypes, type Connection } from './row-sql';

/** Tells other processes `<store id> <clock>`; they read the rest from the journal. */
export const COMMIT_CHANNEL = 'store_committed';

export interface AuditEntry {
  actorMembershipId: string;
  /** When the server took the change. */
  at: Instant;
  /** When the person made it, which is earlier for work done offline. */
  tappedAt: Instant;
  clientId: string | null;
  /** The op's table and action. One op can change rows of several tables. */
  opTable: string;
  action: string;
  entity: string;
  entityId: string;
  /** Where there is an `after`, the fields that it still has are left out. */
  before: object | null;
  after: object | null;
}

const AUDIT_FIELDS: (keyof AuditEntry)[] = [
  'actorMembershipId',
  'at',
  'tappedAt',
  'clientId',
  'opTable',
  'action',
  'entity',
  'entityId',
  'before',
  'after',
];
const RECEIPT_FIELDS: (keyof ReceiptRow)[] = ['membershipId', 'clientId', 'updatedAt', 'refusal'];

export interface Saved {
  storeId: string;
  /** The head that the commit follows. */
  base: Head;
  head: Head;
  commit: Commit;
  changes: RowChange[];
  audit: AuditEntry[];
}

type Target = TableName | 'audit_entries' | 'op_receipts';
type Part = `${'insert' | 'update' | 'delete'} ${Target}`;

const FIXED = `
  with head as (
    update store_clocks set clock = $2, epoch = $3, today = $4, first_day = $5
    where store_id = $1::uuid and clock = $9 and epoch = $10 returning store_id
  ), journal as (
    insert into store_journal select store_id, $2, $6, $7 from head
  )`;
const FIRST_PART = 11;
/** Each prepared statement takes memory in every connection. The common shapes come first. */
const PREPARED_SHAPES = 200;

function partSql(part: Part, parameter: string, types: ColumnTypes): string {
  const [verb, table] = part.split(' ') as [string, Target];
  if (verb === 'delete') {
    const ids = `array(select json_array_elements_text(${parameter})::uuid)`;
    return `delete from ${table} where store_id = (select store_id from head) and id = any(${ids})`;
  }
  const all =
    table === 'audit_entries' ? AUDIT_FIELDS : table === 'op_receipts' ? RECEIPT_FIELDS : fieldsOf(table);
  const fields = all.filter((field) => field !== 'storeId');
  const columns = fields.map((field) => `"${columnOf(field)}"`);
  const record = fields.map((field) => `"${field}" ${types.get(`${table}.${columnOf(field)}`)}`);
  const insert = `insert into ${table} (store_id, ${columns.join()})
    select * from head, json_to_recordset(${parameter}) as rows(${record.join()})`;
  // A new row is a plain insert, so that an id which history already holds is rejected.
  if (verb === 'insert') return insert;
  const assigned = columns
    .filter((column) => column !== '"id"')
    .map((column) => `${column} = excluded.${column}`);
  return `${insert} on conflict (store_id, id) do update set ${assigned.join()}`;
}

/** False, with nothing written, if the store has moved on from `base`. */
export type Save = (connection: Connection, saved: Saved) => Promise<boolean>;

/** Writes a whole commit with one statement, prepared once for each set of tables that it touches. */
export function createSave(types: ColumnTypes): Save {
  const statements = new Map<string, { name: string; text: string }>();

  function statementFor(parts: Part[]): { name?: string; text: string } {
    const key = parts.join();
    let statement = statements.get(key);
    if (!statement) {
      const steps = parts.map(
        (part, index) => `, part${index} as (${partSql(part, `$${FIRST_PART + index}`, types)})`,
      );
      const text = `${FIXED}${steps.join('')} select pg_notify('${COMMIT_CHANNEL}', $8) from head`;
      if (statements.size >= PREPARED_SHAPES) return { text };
      statements.set(key, (statement = { name: createHash('sha1').update(text).digest('hex'), text }));
    }
    return statement;
  }

  return async (connection, { storeId, base, head, commit, changes, audit }) => {
    const data = new Map<Part, unknown[]>();
    for (const { table, id, before, after } of changes) {
      const part: Part = `${!after ? 'delete' : before ? 'update' : 'insert'} ${table}`;
      if (!data.get(part)?.push(after ?? id)) data.set(part, [after ?? id]);
    }
    if (audit.length > 0) data.set('insert audit_entries', audit);
    if (commit.receipts.length > 0) data.set('insert op_receipts', commit.receipts);
    const parts = [...data.keys()].sort();
    const fixed = [
      storeId,
      head.clock,
      head.epoch,
      head.today,
      head.firstDay,
      tagsOf(commit),
      JSON.stringify(commit),
    ];
    const values = [
      ...fixed,
      `${storeId} ${head.clock}`,
      base.clock,
      base.epoch,
      ...parts.map((part) => JSON.stringify(data.get(part))),
    ];
    return (await connection.query({ values, ...statementFor(parts) })).rowCount === 1;
  };
}
