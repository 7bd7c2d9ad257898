import { z } from 'zod';
import { dateField, type BusinessDate } from './fields';
import { settlementSchema } from './tables';
import { addDays, DAY } from './time';

export const MAX_PERIOD_DAYS = 366;

export interface Period {
  from: BusinessDate;
  to: BusinessDate;
}

function lengthOf({ from, to }: Period): number {
  return (Date.parse(to) - Date.parse(from)) / DAY + 1;
}

export function periodProblem(period: Period): 'backwards' | 'too_long' | null {
  if (period.to < period.from) return 'backwards';
  return lengthOf(period) > MAX_PERIOD_DAYS ? 'too_long' : null;
}

export function datesOf(period: Period): BusinessDate[] {
  return Array.from({ length: lengthOf(period) }, (_, index) => addDays(period.from, index));
}

export const dayReportSchema = settlementSchema.extend({
  businessDate: dateField,
  status: z.enum(['draft', 'confirmed']),
  digest: z.string(),
});
export type DayReport = z.infer<typeof dayReportSchema>;

const dayTotalSchema = z.object({ businessDate: dateField, total: z.int(), stays: z.int() });
export type DayTotal = z.infer<typeof dayTotalSchema>;

/** Every day of the period is listed, oldest first. */
export const periodReportSchema = z.object({ total: z.int(), days: z.array(dayTotalSchema) });
export type PeriodReport = z.infer<typeof periodReportSchema>;

export const unclosedDaysSchema = z.object({ dates: z.array(dateField) });
export type UnclosedDays = z.infer<typeof unclosedDaysSchema>;

export const absentDevicesSchema = z.object({
  devices: z.array(z.object({ membershipId: z.string(), lastSeenAt: z.iso.datetime() })),
});
export type AbsentDevices = z.infer<typeof absentDevicesSchema>;

const auditedRow = z.record(z.string(), z.unknown()).nullable();

const auditRowSchema = z.object({
  id: z.int(),
  storeId: z.string(),
  actorMembershipId: z.string(),
  at: z.iso.datetime(),
  tappedAt: z.iso.datetime(),
  clientId: z.string().nullable(),
  opTable: z.string(),
  action: z.string(),
  entity: z.string(),
  entityId: z.string(),
  before: auditedRow,
  after: auditedRow,
});
export type AuditRow = z.infer<typeof auditRowSchema>;

export const auditPageSchema = z.object({
  rows: z.array(auditRowSchema),
  /** Sent as `before`, it gives the next page. */
  next: z.string().nullable(),
  /** The room label of each room session that the rows name. */
  sessionRooms: z.record(z.string(), z.string()),
});
export type AuditPage = z.infer<typeof auditPageSchema>;
