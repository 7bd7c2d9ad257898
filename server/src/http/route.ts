import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import type { WebSocket } from 'ws';
import type { z } from 'zod';
import type { Services } from '../services';
import { identify, type Access, type Caller } from './access';
import { HttpError } from './errors';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller<Access> | null;
  }
  interface FastifyContextConfig {
    isSocket?: boolean;
  }
}

export type Route = (app: FastifyInstance, services: Services) => void;

interface Schemas {
  body?: z.ZodType;
  query?: z.ZodType;
  params?: z.ZodType;
  /** Describes the answer in the OpenAPI document. Answers are not checked against it. */
  response?: z.ZodType;
}

type Input<S extends Schemas> = { [Part in Exclude<keyof S, 'response'>]: z.output<S[Part]> };

type Context<A extends Access, S extends Schemas> = Caller<A> &
  Input<S> & { services: Services; request: FastifyRequest };

interface Declaration<A extends Access, S extends Schemas> {
  path: string;
  access: A;
  /** One line for the OpenAPI document. */
  summary?: string;
  schema?: S;
  /** Bytes, in place of the default in `limits.ts`. */
  bodyLimit?: number;
  /** Calls a minute by one account, or by one address on a public route, in place of the default. */
  perMinute?: number;
}

function optionsOf(
  route: Declaration<Access, Schemas>,
  services: Services,
  isSocket = false,
): RouteShorthandOptions {
  const { body, query, params, response } = route.schema ?? {};
  return {
    bodyLimit: route.bodyLimit,
    config: { isSocket, rateLimit: route.perMinute ? { max: route.perMinute } : {} },
    schema: {
      summary: route.summary,
      security: route.access === 'public' ? [] : [{ bearer: [] }],
      ...(body && { body }),
      ...(query && { querystring: query }),
      ...(params && { params }),
      ...(response && { response: { 200: response } }),
    },
    // The caller is checked before the body is read.
    onRequest: async (request, reply) => {
      reply.header('cache-control', 'no-store');
      request.caller = await identify(services, route.access, request);
    },
  };
}

function contextOf<Whole>(request: FastifyRequest, services: Services, more: object): Whole {
  const { caller, body, query, params } = request;
  return Object.assign({ body, query, params, services, request }, caller, more) as Whole;
}

/** Declares a route. Its handler returns the answer, or throws an `HttpError`. */
export function defineRoute<const A extends Access, S extends Schemas = object>(
  route: Declaration<A, S> & {
    method: 'GET' | 'POST';
    handler(context: Context<A, S> & { reply: FastifyReply }): unknown;
  },
): Route {
  return (app, services) =>
    app.route({
      ...optionsOf(route, services),
      method: route.method,
      url: route.path,
      handler: async (request, reply) => route.handler(contextOf(request, services, { reply })),
    });
}

/** Declares a WebSocket route. A caller without access gets the usual HTTP refusal, before the upgrade. */
export function defineSocket<const A extends Access, S extends Schemas = object>(
  route: Declaration<A, S> & {
    handler(context: Context<A, S> & { socket: WebSocket }): void | Promise<void>;
  },
): Route {
  return (app, services) =>
    app.route({
      ...optionsOf(route, services, true),
      method: 'GET',
      url: route.path,
      wsHandler: (socket, request) => route.handler(contextOf(request, services, { socket })),
      handler() {
        throw new HttpError(400, 'invalid', 'Open this address as a WebSocket.');
      },
    });
}
