import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import helmet, { xContentTypeOptions } from 'helmet';
import type { Services } from '../services';
import { refuseUnreadable, refuseUnroutable, wordEarlyRefusals } from './early-refusals';
import { sendError, tooManyRequests } from './errors';
import { parseJsonBodies } from './json-body';
import { BODY_BYTES, CALLS_PER_MINUTE, HEADER_BYTES, REQUEST_MS, SOCKET_MESSAGE_BYTES } from './limits';
import { routes } from './routes';
import { serveWebApp } from './web-app';

const OWN_MEDIA = ["'self'", 'blob:', 'data:'];

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  // React Native for Web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: OWN_MEDIA,
  mediaSrc: OWN_MEDIA,
  fontSrc: OWN_MEDIA,
  connectSrc: OWN_MEDIA,
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

const API_NOTES =
  'Every refusal is {code, reason}: a code for programs and a sentence for people. ' +
  'An account in several stores names one in the X-Store-Id header. Times are ISO 8601 in UTC.';

export async function createApp(services: Services): Promise<FastifyInstance> {
  const { config } = services;
  const app = Fastify({
    logger: { level: config.logLevel },
    trustProxy: config.trustProxy,
    bodyLimit: BODY_BYTES,
    requestTimeout: REQUEST_MS,
    http: { maxHeaderSize: HEADER_BYTES, requireHostHeader: false },
    frameworkErrors: refuseUnroutable,
    clientErrorHandler: refuseUnreadable,
    return503OnClosing: false,
  });
  app.decorateRequest('caller', null);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  app.setErrorHandler(sendError);
  parseJsonBodies(app);

  // Fastify's helmet plugin builds this again for every request.
  const secure = helmet({ contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY } });
  // The answer to a POST is always JSON, so the rules for pages would only add 600 bytes to every op.
  const secureJson = xContentTypeOptions();
  app.addHook('onRequest', ({ method, raw }, reply, done) =>
    (method === 'POST' ? secureJson : secure)(raw, reply.raw, () => done()),
  );
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await app.register(rateLimit, {
    global: false,
    max: CALLS_PER_MINUTE,
    timeWindow: 60_000,
    keyGenerator: ({ caller, ip }) => (caller && 'user' in caller ? caller.user.userId : ip),
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { ttl }) => tooManyRequests(ttl),
  });
  await app.register(websocket, {
    options: {
      maxPayload: SOCKET_MESSAGE_BYTES,
      handleProtocols: (offered) => offered.has('bearer') && 'bearer',
    },
  });
  wordEarlyRefusals(app);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Store Room Operations', version: '1', description: API_NOTES },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  for (const route of routes) route(app, services);
  await serveWebApp(app, config.webDir);
  return app;
}
