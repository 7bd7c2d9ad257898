import { intent, type IssuedCode, type SignedIn } from '@sro/domain';
import Fastify from 'fastify';
import { randomUUID as id } from 'node:crypto';
import { z } from 'zod';
import { routes } from '../http/routes';
import type { Services } from '../services';
import { ok } from './client';
import type { Account } from './set-up-store';
import type { Venue } from './venue';

export type Part = 'params' | 'query' | 'body';
export type Call = { [P in Part]?: Record<string, unknown> } & { file?: string; upgrade?: true };

/** The fields that each route's schemas name, by `METHOD /path`. */
export async function listRoutes(services: Services): Promise<Map<string, Record<Part, string[]>>> {
  const found = new Map<string, Record<Part, string[]>>();
  const fieldsOf = (schema: unknown): string[] =>
    schema instanceof z.ZodObject ? Object.keys(schema.shape) : [];
  const app = Fastify({ exposeHeadRoutes: false });
  app.setValidatorCompiler(() => () => true).setSerializerCompiler(() => String);
  app.addHook('onRoute', ({ method, url, schema = {} }) => {
    const [params, query, body] = [schema.params, schema.querystring, schema.body].map(fieldsOf);
    found.set(`${method} ${url}`, { params: params!, query: query!, body: body! });
  });
  for (const route of routes) route(app, services);
  await app.ready();
  return found;
}

/** A new token, for an account whose others a test may have ended. */
export async function signIn({ server }: Venue, { username, password }: Account): Promise<string> {
  return (await ok(server.client().post<SignedIn>('/auth/login', { username, password }))).token;
}

async function issue(venue: Venue, path: string, body?: object): Promise<string> {
  const owner = venue.server.client(await signIn(venue, venue.owner), venue.storeId);
  return (await ok(owner.post<IssuedCode>(path, body))).code;
}

const override = ({ stayId }: Venue) => ({
  clientId: id(),
  ...intent('assignments', 'override', { id: stayId, amount: 120_000, reason: 'Regular' }),
});
const cursor = ({ server }: Venue) => new Date(server.services.now()).toISOString();

/** A sound call of each route that takes input, about the venue's own rows. */
export const CALLS: Record<string, (venue: Venue, caller: Account) => Call | Promise<Call>> = {
  'POST /auth/register': () => ({ body: { username: id(), password: 'a-password', displayName: 'New' } }),
  'POST /auth/login': (_, { username, password }) => ({ body: { username, password } }),
  'POST /auth/password': (_, { password }) => ({ body: { current: password, next: password } }),
  'POST /auth/reset': async (venue) => {
    const { id, username, password } = venue.jun;
    return { body: { username, password, code: await issue(venue, `/members/${id}/reset-code`) } };
  },
  'POST /members/:id/reset-code': ({ jun }) => ({ params: { id: jun.id } }),
  'POST /me': () => ({ body: { displayName: 'Renamed' } }),
  'POST /stores': ({ server: { config } }) => ({
    body: { name: 'New', timezone: 'Asia/Seoul', businessDayStartHour: 6, setupCode: config.setupCode },
  }),
  'POST /invites': ({ teamA }) => ({ body: { role: 'staff', teamId: teamA } }),
  'POST /invites/redeem': async (venue) => ({
    body: { code: await issue(venue, '/invites', { role: 'sales' }) },
  }),
  'POST /ops': (venue) => ({ body: override(venue) }),
  'POST /ops/batch': (venue) => ({ body: { ops: [override(venue)] } }),
  'POST /ops/discard': () => ({ body: { clientId: id() } }),
  'GET /changes': (venue) => ({ query: { since: cursor(venue) } }),
  'GET /ws': (venue) => ({ query: { since: cursor(venue) }, upgrade: true }),
  'GET /assignments': ({ mina, today }) => ({ query: { staffProfileId: mina.staffProfileId, from: today } }),
  'GET /days/:date': ({ today }) => ({ params: { date: today } }),
  'GET /reports/days/:date': ({ today }) => ({ params: { date: today } }),
  'GET /reports/period': ({ today }) => ({ query: { from: today, to: today, format: 'csv' } }),
  'GET /audit': ({ stayId, today }) => ({ query: { entityId: stayId, from: today } }),
  'GET /chats/:id/messages': ({ hall }) => ({ params: { id: hall }, query: { q: 'message' } }),
  'GET /chats/:id/messages/:messageId': ({ hall, messageId }) => ({ params: { id: hall, messageId } }),
  'POST /media': () => ({ file: 'A note' }),
  'GET /media/:key': ({ mediaKey }) => ({ params: { key: mediaKey } }),
};
