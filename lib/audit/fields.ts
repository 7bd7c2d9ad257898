import { formatWon, storeOf, type Role, type Rows, type Settlement } from '@sro/domain';
import { i18n, t } from '@/lib/i18n';
import { dateLabel } from '@/lib/i18n/dates';
import type { audit } from '@/lib/i18n/locales/en/audit';
import { hourLabel, momentLabel } from '@/lib/i18n/moments';

export interface Names {
  rows: Rows;
  /** Room labels by room session, since old sessions are not on the device. */
  sessionRooms: Record<string, string>;
}

/** Words under `audit`, or the key itself for what a newer server may log. */
export function wordFor(...path: string[]): string {
  const translate = t as (key: string, options: object) => string;
  return translate(['audit', ...path].join('.'), {
    defaultValue: path.slice(1).join(': ').replace(/_/g, ' '),
  });
}

type Show = (value: never, names: Names) => string | undefined;

const text: Show = (value: string | number) => String(value);
const state: Show = (value: string) => wordFor('states', value);
const yesNo: Show = (value: unknown) => t(value ? 'audit.yes' : 'audit.no');
const minutes: Show = (count: number) => t('common.minutes', { count });
const time: Show = (at: string, { rows }) => momentLabel(at, storeOf(rows).timezone, i18n.language);
const member: Show = (id: string, { rows }) => rows.get('memberships', id)?.displayName;
const role: Show = (role: Role) => t(`common.roles.${role}`);
const person: Show = (id: string, { rows }) => rows.get('staff_profiles', id)?.displayName;
const team: Show = (id: string, { rows }) => rows.get('teams', id)?.name;
const room: Show = (id: string, { rows }) => rows.get('rooms', id)?.label;
const sessionRoom: Show = (id: string, { sessionRooms }) => sessionRooms[id];
const day: Show = (date: string) => dateLabel(date, i18n.language);
const rate: Show = (id: string, { rows }) => rows.get('rate_tables', id)?.name;
const total: Show = ({ total }: Settlement) => formatWon(total);

/** The fields that say something to a manager, in the order shown, each with its label and its wording. */
export const FIELDS: Record<string, [keyof typeof audit.fields, Show]> = {
  name: ['name', text],
  label: ['name', text],
  displayName: ['name', text],
  partyName: ['name', text],
  role: ['role', role],
  type: ['type', state],
  status: ['status', state],
  dutyState: ['status', state],
  staffProfileId: ['staff', person],
  teamId: ['team', team],
  roomId: ['room', room],
  sessionId: ['room', sessionRoom],
  roomLabel: ['room', text],
  leadMembershipId: ['lead', member],
  handlerMembershipId: ['handler', member],
  headcount: ['headcount', text],
  reservedAt: ['reserved', time],
  startAt: ['start', time],
  checkInAt: ['start', time],
  endAt: ['end', time],
  checkOutAt: ['end', time],
  expiresAt: ['expires', time],
  businessDate: ['day', day],
  position: ['place', text],
  sortOrder: ['place', text],
  rateTableId: ['rate', rate],
  blockMinutes: ['block', minutes],
  pricePerBlock: ['price', formatWon],
  graceMinutes: ['grace', minutes],
  minimumBlocks: ['minimum', text],
  computedAmount: ['amount', formatWon],
  overrideAmount: ['override', formatWon],
  overrideReason: ['reason', text],
  voidReason: ['void', text],
  totals: ['total', total],
  reopenReason: ['reason', text],
  note: ['note', text],
  active: ['active', yesNo],
  archived: ['archived', yesNo],
  userId: ['linked', yesNo],
  forgotten: ['forgotten', yesNo],
  timezone: ['zone', text],
  businessDayStartHour: ['dayStart', hourLabel],
};
