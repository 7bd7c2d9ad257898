import { z } from 'zod';
import { chatRowSchemas } from './chat/tables';
import { base, date, id, instant } from './columns';
import { roleField } from './fields';

const terms = {
  blockMinutes: z.int(),
  pricePerBlock: z.int(),
  graceMinutes: z.int(),
  minimumBlocks: z.int(),
};

const settlementLine = z.object({ id: id.nullable(), name: z.string(), minutes: z.int(), amount: z.int() });
export const settlementSchema = z.object({
  total: z.int(),
  byStaff: z.array(settlementLine),
  byTeam: z.array(settlementLine),
  byRoom: z.array(settlementLine),
});
export type Settlement = z.infer<typeof settlementSchema>;
export type SettlementLine = z.infer<typeof settlementLine>;

export const rowSchemas = {
  stores: z.object({
    ...base,
    name: z.string(),
    timezone: z.string(),
    businessDayStartHour: z.int(),
    /** The default rate. */
    rateTableId: id.nullable(),
  }),
  memberships: z.object({
    ...base,
    storeId: id,
    userId: z.string(),
    displayName: z.string(),
    role: roleField,
    staffProfileId: id.nullable(),
    active: z.boolean(),
  }),
  teams: z.object({
    ...base,
    storeId: id,
    name: z.string(),
    leadMembershipId: id.nullable(),
    rateTableId: id.nullable(),
    archived: z.boolean(),
  }),
  rooms: z.object({
    ...base,
    storeId: id,
    label: z.string(),
    sortOrder: z.int(),
    status: z.enum(['empty', 'occupied', 'cleaning']),
    /** The party in the room, or the last one to leave it. */
    sessionId: id.nullable(),
    archived: z.boolean(),
  }),
  rate_tables: z.object({
    ...base,
    ...terms,
    storeId: id,
    name: z.string(),
    active: z.boolean(),
    /** When the first version of this rate was made. */
    createdAt: instant,
  }),
  staff_profiles: z.object({
    ...base,
    storeId: id,
    teamId: id.nullable(),
    displayName: z.string(),
    userId: z.string().nullable(),
    dutyState: z.enum(['off', 'waiting', 'in_room']),
    clockedInAt: instant.nullable(),
    shiftId: id.nullable(),
    /** The later of the clock-in and the last check-out; null unless waiting. */
    waitingSince: instant.nullable(),
    archived: z.boolean(),
  }),
  shifts: z.object({
    ...base,
    staffProfileId: id,
    teamId: id.nullable(),
    startAt: instant,
    endAt: instant.nullable(),
    businessDate: date,
    /** Left open when the person clocked in again; it waits for a manager to give it an end. */
    forgotten: z.boolean(),
  }),
  room_sessions: z.object({
    ...base,
    roomId: id,
    handlerMembershipId: id.nullable(),
    headcount: z.int(),
    checkInAt: instant,
    checkOutAt: instant.nullable(),
    queueEntryId: id.nullable(),
    businessDate: date,
    /** Checked out by the day's confirmation and not by a person. */
    endedByClose: z.boolean(),
    voidReason: z.string().nullable(),
  }),
  assignments: z.object({
    ...base,
    ...terms,
    sessionId: id,
    staffProfileId: id,
    teamId: id.nullable(),
    rateTableId: id,
    businessDate: date,
    startAt: instant,
    endAt: instant.nullable(),
    /** Ended by its room's check-out, so undoing that check-out resumes it. */
    endedByRoom: z.boolean(),
    /** The formula's amount once the stay has ended; 0 while it runs and when it is void. */
    computedAmount: z.int(),
    overrideAmount: z.int().nullable(),
    overrideReason: z.string().nullable(),
    voidReason: z.string().nullable(),
  }),
  queue_entries: z.object({
    ...base,
    storeId: id,
    partyName: z.string(),
    headcount: z.int(),
    handlerMembershipId: id.nullable(),
    reservedAt: instant.nullable(),
    position: z.int(),
    status: z.enum(['waiting', 'seated', 'cancelled']),
    createdBy: id,
    createdAt: instant,
    /** The day on which its status last changed. */
    businessDate: date,
  }),
  day_closes: z.object({
    ...base,
    storeId: id,
    businessDate: date,
    /** A reopened day is a draft again. A day that was never confirmed has no row. */
    status: z.enum(['draft', 'confirmed']),
    totals: settlementSchema,
    confirmedBy: id,
    confirmedAt: instant,
    reopenReason: z.string().nullable(),
  }),
  ...chatRowSchemas,
};

export type TableName = keyof typeof rowSchemas;
export const TABLES = Object.keys(rowSchemas) as TableName[];

type RowTypes = { [T in TableName]: z.infer<(typeof rowSchemas)[T]> };
export type Row<T extends TableName = TableName> = RowTypes[T];
export type Field<T extends TableName> = keyof Row<T> & string;

export type Store = Row<'stores'>;
export type Membership = Row<'memberships'>;
export type Team = Row<'teams'>;
export type Room = Row<'rooms'>;
export type RateTable = Row<'rate_tables'>;
export type StaffProfile = Row<'staff_profiles'>;
export type Shift = Row<'shifts'>;
export type RoomSession = Row<'room_sessions'>;
export type Assignment = Row<'assignments'>;
export type QueueEntry = Row<'queue_entries'>;
export type DayClose = Row<'day_closes'>;
export type Terms = Pick<RateTable, keyof typeof terms>;

/** Tables whose changes stay out of the audit log. */
export const UNAUDITED_TABLES: readonly TableName[] = [
  'chat_rooms',
  'chat_members',
  'messages',
  'reactions',
  'blocks',
  'reports',
  'media',
];
