import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import { HttpError, sendError } from './errors';

/** Closing at once, with some of the request unread, would reset the connection and lose the answer. */
const LINGER_MS = 2000;

function refuseOn(socket: Duplex, { status, code, reason }: HttpError): void {
  if (!socket.writable) return;
  const body = JSON.stringify({ code, reason });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'connection: close',
    'content-type: application/json',
    `content-length: ${Buffer.byteLength(body)}`,
  ];
  socket.end(`${head.join('\r\n')}\r\n\r\n${body}`);
  setTimeout(() => socket.destroy(), LINGER_MS).unref();
}

/** Answers a request that Node could not read as HTTP. */
export function refuseUnreadable({ code }: NodeJS.ErrnoException, socket: Duplex): void {
  refuseOn(
    socket,
    code === 'HPE_HEADER_OVERFLOW'
      ? new HttpError(413, 'too_large', 'The address and headers are too large.')
      : code === 'ERR_HTTP_REQUEST_TIMEOUT'
        ? new HttpError(408, 'timeout', 'The request took too long to arrive.')
        : new HttpError(400, 'invalid', 'The request is not sound HTTP.'),
  );
}

/** Answers a path that cannot be decoded. No hook runs for it, so nothing else would close a socket's connection. */
export function refuseUnroutable(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  if (request.headers.upgrade) reply.raw.once('finish', () => request.raw.socket.destroy());
  sendError(error, request, reply);
}

/** Node and the socket libraries would turn these away by themselves, with no code or reason. */
export function wordEarlyRefusals(app: FastifyInstance): void {
  app.addHook('onRequest', (request, _reply, done) =>
    done(
      request.ws && !request.routeOptions.config.isSocket
        ? new HttpError(400, 'invalid', 'This address takes no Upgrade header.')
        : undefined,
    ),
  );
  app.server.on('checkExpectation', (request, response) => app.routing(request, response));
  app.websocketServer.on('wsClientError', (error, socket) =>
    refuseOn(socket, new HttpError(400, 'invalid', `${error.message}.`)),
  );
}
