import type { WebSocket } from 'ws';
import type { Outlet } from './feed';

/** How far a socket may fall behind, beyond its largest frame, before it is dropped. It catches up on return. */
const BACKLOG_BYTES = 512 * 1024;

export function outletOf(socket: WebSocket, packed: boolean): Outlet {
  let largest = 0;
  return {
    packed,
    send(frame) {
      if (socket.readyState !== socket.OPEN) return;
      if (socket.bufferedAmount > BACKLOG_BYTES + largest) return socket.terminate();
      largest = Math.max(largest, frame.length);
      socket.send(frame);
    },
    close: (code) => socket.close(code),
  };
}
