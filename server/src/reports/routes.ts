import {
  absentDevicesSchema,
  addDays,
  auditPageSchema,
  businessDayStart,
  changeSchema,
  dateField,
  dayReportSchema,
  idField,
  instantField,
  MANAGERS,
  MAX_PERIOD_DAYS,
  periodProblem,
  periodReportSchema,
  rowSchemas,
  stayReachOf,
  storeOf,
  toInstant,
  unclosedDaysSchema,
  type Calendar,
  type Membership,
  type StayReach,
} from '@sro/domain';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import { defineRoute, type Route } from '../http/route';
import type { Services } from '../services';
import { auditPage } from './audit';
import { dayChanges, dayReport } from './day';
import { periodReport } from './period';
import { periodCsv, type Names } from './period-csv';
import { listStays } from './stays';
import { unclosedDays } from './unclosed-days';

const NOT_A_DATE = 'expected a real date from the year 2000 on, as YYYY-MM-DD';
const date = z.string(NOT_A_DATE).refine((text) => dateField.safeParse(text).success, NOT_A_DATE);
const dateOrInstant = z.string().transform((text, context) => {
  const read = dateField.or(instantField).safeParse(text);
  if (!read.success) context.addIssue(`${NOT_A_DATE}, or an ISO 8601 time`);
  return read.data ?? z.NEVER;
});

/** A filter that is left empty, as in `?actor=`, is no filter. */
function optional<T extends z.ZodType>(schema: T) {
  return z.preprocess((value) => (value === '' ? undefined : value), schema.optional());
}

function requireOrder(from: string | undefined, to: string | undefined): void {
  if (from && to && to < from) throw new HttpError(400, 'invalid', 'The period ends before it starts.');
}

function reachOf({ stores }: Services, member: Membership): Promise<StayReach> {
  return stores.read(member.storeId, (view) => stayReachOf(view.viewer(member)));
}

function namesIn({ stores }: Services, storeId: string): Promise<Names> {
  return stores.read(storeId, ({ rows }) => ({
    people: new Map(rows.all('staff_profiles').map(({ id, displayName }) => [id, displayName])),
    teams: new Map(rows.all('teams').map(({ id, name }) => [id, name])),
  }));
}

/** A date stands for the first or the last instant of that business day. */
function edgeOf(text: string | undefined, edge: 'first' | 'last', store: Calendar): string | undefined {
  if (!text || text.includes('T')) return text;
  return toInstant(
    edge === 'first' ? businessDayStart(text, store) : businessDayStart(addDays(text, 1), store) - 1,
  );
}

export const reportRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    path: '/assignments',
    access: 'member',
    summary: 'The assignments that the caller may read, latest first. Send `next` as `before` for more.',
    schema: {
      query: z.object({
        staffProfileId: optional(idField),
        from: optional(date),
        to: optional(date),
        before: optional(idField),
      }),
      response: z.object({ rows: z.array(rowSchemas.assignments), next: z.string().nullable() }),
    },
    async handler({ services, member, query }) {
      requireOrder(query.from, query.to);
      const reach = await reachOf(services, member);
      return listStays(services.database.db, { ...query, storeId: member.storeId, reach });
    },
  }),

  defineRoute({
    method: 'GET',
    path: '/days/:date',
    access: 'member',
    summary: "A day's close, shifts, room sessions and assignments, as far as the caller may read them",
    schema: { params: z.object({ date }), response: z.object({ changes: z.array(changeSchema) }) },
    handler: ({ services, member, params }) =>
      services.stores.read(member.storeId, ({ rows, viewer }) => ({
        changes: dayChanges(rows, viewer(member), params.date),
      })),
  }),

  defineRoute({
    method: 'GET',
    path: '/reports/days/:date',
    access: 'member',
    summary: "A day's totals by staff, team and room, within the caller's view",
    schema: { params: z.object({ date }), response: dayReportSchema },
    handler: ({ services, member, params }) =>
      services.stores.read(member.storeId, ({ rows, viewer }) =>
        dayReport(rows, viewer(member), params.date, services.now()),
      ),
  }),

  defineRoute({
    method: 'GET',
    path: '/reports/period',
    access: 'member',
    summary: `Totals for each of up to ${MAX_PERIOD_DAYS} days; as CSV, a row for each person and day`,
    schema: {
      query: z.object({ from: date, to: date, format: optional(z.enum(['json', 'csv'])) }),
      response: periodReportSchema,
    },
    async handler({ services, member, query: { from, to, format }, reply }) {
      requireOrder(from, to);
      if (periodProblem({ from, to }))
        throw new HttpError(400, 'invalid', `A period is at most ${MAX_PERIOD_DAYS} days.`);
      const { storeId } = member;
      const filter = { storeId, reach: await reachOf(services, member), from, to };
      if (format !== 'csv') return periodReport(services.database.db, filter, services.now());
      const csv = await periodCsv(services.database.db, filter, services.now(), () =>
        namesIn(services, storeId),
      );
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="settlement-${from}-${to}.csv"`)
        .send(csv);
    },
  }),

  defineRoute({
    method: 'GET',
    path: '/reports/unclosed-days',
    access: MANAGERS,
    summary: 'Earlier business days that were worked and are not closed, latest first',
    schema: { response: unclosedDaysSchema },
    async handler({ services, member: { storeId } }) {
      const today = await services.stores.read(storeId, ({ window }) => window.today);
      return { dates: await unclosedDays(services.database.db, storeId, today) };
    },
  }),

  defineRoute({
    method: 'GET',
    path: '/reports/absent-devices',
    access: MANAGERS,
    summary: "Managers' other devices that are signed in but not connected",
    schema: { response: absentDevicesSchema },
    handler: async ({ services, member, user }) => ({
      devices: await services.presence.absent(member.storeId, user.tokenId),
    }),
  }),

  defineRoute({
    method: 'GET',
    path: '/audit',
    access: MANAGERS,
    summary: 'Changes, latest first. Send `next` as `before` for more.',
    schema: {
      query: z.object({
        entity: optional(z.string().regex(/^[a-z_]{1,40}$/, 'expected a table name, such as assignments')),
        entityId: optional(idField),
        actor: optional(idField),
        from: optional(dateOrInstant),
        to: optional(dateOrInstant),
        before: optional(z.coerce.number().int().positive()),
      }),
      response: auditPageSchema,
    },
    async handler({ services, member: { storeId }, query }) {
      const store = await services.stores.read(storeId, ({ rows }) => storeOf(rows));
      const [from, to] = [edgeOf(query.from, 'first', store), edgeOf(query.to, 'last', store)];
      requireOrder(from, to);
      return auditPage(services.database.db, { ...query, storeId, from, to });
    },
  }),
];
