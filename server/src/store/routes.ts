import {
  cursorSchema,
  deltaSchema,
  idField,
  MAX_BATCH,
  opEnvelopeSchema,
  outcomeSchema,
  parseOp,
  refusal,
  type Membership,
  type Outcome,
  type WireOp,
} from '@sro/domain';
import { z } from 'zod';
import { defineRoute, type Route } from '../http/route';
import type { Stores } from '.';
import { socketRoute } from './socket';

/** Outcomes in the order of the ops. A malformed op is refused without a receipt and holds up no other. */
export async function submitOps(stores: Stores, member: Membership, ops: WireOp[]): Promise<Outcome[]> {
  const parsed = ops.map(parseOp);
  const jobs = parsed.filter((each) => each.ok).map(({ op }) => op);
  const outcomes = await stores.submit(member, jobs);
  let next = 0;
  return ops.map(({ clientId }, index) => {
    const each = parsed[index];
    return each?.ok === false ? { clientId, ok: false, ...each.refusal } : (outcomes[next++] as Outcome);
  });
}

/** In a batch only the `clientId` must be sound, since an outcome is matched to its op by it. */
const batchedOpSchema = opEnvelopeSchema.extend({
  table: opEnvelopeSchema.shape.table.catch(''),
  payload: opEnvelopeSchema.shape.payload.catch({ action: '' }),
});

export const storeRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    path: '/ops',
    access: 'op-sender',
    summary: 'Apply one op. A repeated clientId gets its first answer again.',
    schema: { body: opEnvelopeSchema, response: outcomeSchema },
    async handler({ services, member, body, reply }) {
      const [outcome] = await submitOps(services.stores, member, [body]);
      if (outcome?.ok === false) reply.code(outcome.code === 'malformed' ? 400 : 409);
      return outcome;
    },
  }),

  defineRoute({
    method: 'POST',
    path: '/ops/batch',
    access: 'op-sender',
    summary: `Apply up to ${MAX_BATCH} ops in order`,
    schema: {
      body: z.object({ ops: z.array(z.unknown()).max(MAX_BATCH).pipe(z.array(batchedOpSchema)) }),
      response: z.object({ outcomes: z.array(outcomeSchema) }),
    },
    handler: async ({ services, member, body }) => ({
      outcomes: await submitOps(services.stores, member, body.ops),
    }),
  }),

  defineRoute({
    method: 'POST',
    path: '/ops/discard',
    access: 'op-sender',
    summary: "An op's outcome if it landed; otherwise make sure that it never will",
    schema: { body: z.object({ clientId: idField }), response: outcomeSchema },
    async handler({ services, member, body }) {
      const [outcome] = await services.stores.submit(member, [{ ...body, refusal: refusal('discarded') }]);
      return outcome;
    },
  }),

  defineRoute({
    method: 'GET',
    path: '/state',
    access: 'member',
    summary: "All of today's rows that the caller may read",
    schema: { response: deltaSchema },
    handler: async ({ services, member, reply }) =>
      reply.type('application/json').send(await services.stores.delta(member, {})),
  }),

  defineRoute({
    method: 'GET',
    path: '/changes',
    access: 'member',
    summary: 'What has changed since a cursor, or a whole state if the cursor is stale',
    schema: { query: cursorSchema, response: deltaSchema },
    handler: async ({ services, member, query, reply }) =>
      reply.type('application/json').send(await services.stores.delta(member, query)),
  }),

  socketRoute,
];
