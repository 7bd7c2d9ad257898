import { cursorSchema, idField, PACKED, PING_MS, SOCKET_SIGNED_OUT } from '@sro/domain';
import type { Socket } from 'node:net';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import { identify } from '../http/access';
import { defineSocket, type Route } from '../http/route';
import type { Outlet } from './feed';

/** How far a socket may fall behind, beyond its largest frame, before it is dropped. It catches up on return. */
const BACKLOG_BYTES = 512 * 1024;

/** A frame that follows another this closely waits as long for company, so that a burst takes few packets. */
const BURST_MS = 10;

function outletOf(socket: WebSocket, connection: Socket, packed: boolean): Outlet {
  let sentAt = -Infinity;
  function release(): void {
    sentAt = performance.now();
    connection.uncork();
  }

  let largest = 0;
  return {
    packed,
    send(frame) {
      if (socket.bufferedAmount > BACKLOG_BYTES + largest) return socket.terminate();
      largest = Math.max(largest, frame.length);
      if (!connection.writableCorked) {
        const now = performance.now();
        if (now - sentAt < BURST_MS) {
          connection.cork();
          setTimeout(release, BURST_MS);
        }
        sentAt = now;
      }
      socket.send(frame);
    },
    close: (code) => socket.close(code),
  };
}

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
      const unsubscribe = services.stores.subscribe(
        member,
        query,
        outletOf(socket, request.socket, query.frames === PACKED),
      );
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
