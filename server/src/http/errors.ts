import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isBadValue, isOutage } from '../database/outage';

/** A refusal: `code` is for programs and `reason` is a sentence for people. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly reason: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(reason);
  }
}

export const notFound = (): HttpError => new HttpError(404, 'not_found', 'There is nothing here.');

export const forbidden = (): HttpError => new HttpError(409, 'forbidden', 'Your role cannot do this.');

export function tooManyRequests(waitMs: number): HttpError {
  const seconds = Math.ceil(waitMs / 1000);
  return new HttpError(429, 'too_many_requests', `Too many tries. Wait ${seconds} s and try again.`, {
    'retry-after': String(seconds),
  });
}

function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return new HttpError(400, 'invalid', `${field}: ${issue.message}`.slice(0, 300));
  }
  const status = error.statusCode ?? 500;
  if (status === 404) return notFound();
  if (status === 413) return new HttpError(413, 'too_large', 'The request is too large.');
  if (status === 416) return new HttpError(416, 'bad_range', 'That range is outside the file.');
  if (status < 500) return new HttpError(400, 'invalid', error.message.slice(0, 300));
  if (isBadValue(error))
    return new HttpError(400, 'invalid', 'The request holds a value that cannot be stored.');
  if (isOutage(error)) return new HttpError(503, 'unavailable', 'The server cannot save or read just now.');
  return new HttpError(500, 'internal', 'Something went wrong on the server.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, reason, headers } = toHttpError(error);
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, reason);
  // Fastify would close on a body that it gave up on, and a sender who is still writing would miss the refusal.
  reply.removeHeader('connection');
  void reply.code(status).headers(headers).type('application/json').send({ code, reason });
}
