import { cursorSchema, idField, PACKED, PING_MS, SOCKET_SIGNED_OUT } from '@sro/domain';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import { identify } from '../http/access';
import { defineSocket, type Route } from '../http/route';
import { outletOf } from './outlet';

/** A phone that left the Wi-Fi sends no close, so a socket that answers no ping is ended. */
function endWhenSilent(socket: WebSocket): void {
  let answered = true;
  const timer = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  }, 4 * PING_MS);
  socket.on('pong', () => (answered = true));
  socket.on('close', () => clearInterval(timer));
}

export const socketRoute: Route = (app, services) => {
  const tokens = new Map<WebSocket, string>();
  services.accounts.onRevoked((tokenIds) => {
    for (const [socket, tokenId] of tokens) if (tokenIds.includes(tokenId)) socket.close(SOCKET_SIGNED_OUT);
  });

  defineSocket({
    path: '/ws',
    access: 'member',
    summary: 'A WebSocket of delta, notify and ping frames',
    schema: {
      query: cursorSchema.extend({ storeId: idField.optional(), frames: z.literal(PACKED).optional() }),
    },
    async handler({ socket, user, member, query, request }) {
      tokens.set(socket, user.tokenId);
      const unsubscribe = services.stores.subscribe(member, query, outletOf(socket, query.frames === PACKED));
      socket.on('close', () => {
        tokens.delete(socket);
        unsubscribe();
      });
      endWhenSilent(socket);
      services.presence.watch(socket, member, user.tokenId);
      // The token may have been revoked between its check and the upgrade.
      await identify(services, 'user', request).catch(() => socket.close(SOCKET_SIGNED_OUT));
    },
  })(app, services);
};
