import { personName, roomLabelOf, type Rows, type TableName, type WireOp } from '@sro/domain';
import type { OpRecord } from './records';

const NAME_FIELDS = ['displayName', 'partyName', 'label', 'name'];

/** Whom, which room and which day an op is about, read from the rows as they are before it. */
export function subjectOf(rows: Rows, { table, payload }: WireOp): OpRecord['subject'] {
  const row = rows.get(table as TableName, String(payload.id)) as Record<string, unknown> | undefined;
  const text = (value: unknown): string | undefined => (typeof value === 'string' ? value : undefined);
  const field = (name: string): string | undefined => text(row?.[name] ?? payload[name]);
  const roomOf = (source: Record<string, unknown> = {}): string | undefined =>
    rows.get('rooms', text(source.roomId))?.label ?? (roomLabelOf(rows, text(source.sessionId)) || undefined);

  const personId = field('staffProfileId');
  const name = personId ? personName(rows, personId) || undefined : NAME_FIELDS.map(field).find(Boolean);
  if (table === 'rooms') return { room: name };
  const date = field('businessDate') ?? rows.get('room_sessions', field('sessionId'))?.businessDate;
  return { name, date, room: roomOf(row ?? payload), toRoom: row && roomOf(payload) };
}
