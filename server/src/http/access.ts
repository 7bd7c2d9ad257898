import type { FastifyRequest } from 'fastify';
import type { User } from '../accounts/tokens';
import type { Services } from '../services';
import { HttpError } from './errors';

/** Who may call a route: anyone, or anyone signed in. */
export type Access = 'public' | 'user';

/** What a handler knows of its caller, by the route's access. */
export type Caller<A extends Access> = A extends 'public' ? object : { user: User };

/** Browsers cannot set a header on a WebSocket, so they offer the subprotocols `bearer, <token>`. */
function bearerToken({ headers }: FastifyRequest): string | undefined {
  return /^bearer[ ,]+(\S+)$/i.exec(headers.authorization ?? headers['sec-websocket-protocol'] ?? '')?.[1];
}

export async function identify(
  services: Services,
  access: Access,
  request: FastifyRequest,
): Promise<Caller<Access>> {
  if (access === 'public') return {};
  const token = bearerToken(request);
  const user = token && (await services.accounts.authenticate(token));
  if (!user) throw new HttpError(401, 'unauthorized', 'Sign in to continue.');
  return { user };
}
