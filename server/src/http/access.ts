import type { Membership, Role } from '@sro/domain';
import type { FastifyRequest } from 'fastify';
import type { User } from '../accounts/tokens';
import type { Services } from '../services';
import { forbidden, HttpError } from './errors';

/**
 * Who may call a route: anyone, anyone signed in, a member of the store, or a member in one of some roles.
 * An `op-sender` is a member too, looked up without a query since the op queue checks again under its lock.
 */
export type Access = 'public' | 'user' | 'member' | 'op-sender' | readonly Role[];

/** What a handler knows of its caller, by the route's access. */
export type Caller<A extends Access> = A extends 'public'
  ? object
  : A extends 'user'
    ? { user: User }
    : { user: User; member: Membership };

/** Browsers cannot set a header on a WebSocket, so they offer the subprotocols `bearer, <token>`. */
function bearerToken({ headers }: FastifyRequest): string | undefined {
  return /^bearer[ ,]+(\S+)$/i.exec(headers.authorization ?? headers['sec-websocket-protocol'] ?? '')?.[1];
}

/** Browsers name the store in a WebSocket's query, for the same reason. */
function namedStore({ headers, query }: FastifyRequest): string | undefined {
  const named = headers['x-store-id'] ?? (query as { storeId?: unknown }).storeId;
  return named ? String(named) : undefined;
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
  if (access === 'user') return { user };
  const find = access === 'op-sender' ? services.stores.lastKnownMember : services.stores.memberOf;
  const member = await find(user.userId, namedStore(request));
  if (typeof access !== 'string' && !access.includes(member.role)) throw forbidden();
  return { user, member };
}
