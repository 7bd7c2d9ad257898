import { formatClock, formatWon, minutesBetween } from '@sro/domain';
import { i18n, t } from '@/lib/i18n';
import { instantDateLabel } from '@/lib/i18n/dates';
import { actionOf, type OpRecord } from '@/lib/sync/records';
import { tapTime } from './items';
import type { LateStay } from './late-work';

const translate = t as (keys: string[], options: object) => string;

/** What the op tried, such as "Assign Mina to room 3". */
export function describeOp(op: OpRecord): string {
  const { amount, body } = op.payload;
  const unknown = t('sync.unknown');
  const { name = unknown, room = unknown, toRoom = unknown } = op.subject;
  const action = body ? 'messages.text' : actionOf(op) + (amount === null ? '_removed' : '');
  return translate([`sync.tried.${action}`, `sync.tried.${op.table}.any`, 'sync.tried.any'], {
    replace: { name, room, toRoom, body, amount: typeof amount === 'number' && formatWon(amount) },
  });
}

/** "Fri 8 Jan 22:00", in the store's zone. */
export function describeTapTime(op: OpRecord, timezone: string): string {
  const at = tapTime(op);
  return `${instantDateLabel(at, timezone, i18n.language)} ${formatClock(at, timezone)}`;
}

export function describeStay({ name, room, startAt, endAt }: LateStay, timezone: string): string {
  const from = formatClock(startAt, timezone);
  if (endAt === null) return t('sync.runningStay', { name, room, from });
  const minutes = minutesBetween(startAt, endAt);
  return t('sync.stay', { name, room, from, to: formatClock(endAt, timezone), minutes });
}
