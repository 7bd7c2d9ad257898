import type { Socket } from 'node:net';
import * as ws from 'ws';
import type { Outlet } from './feed';

/** How far a socket may fall behind, beyond its largest frame, before it is dropped. It catches up on return. */
const BACKLOG_BYTES = 512 * 1024;

const BINARY = { fin: true, opcode: 2 };
// The library exports its framer, and its types leave it out.
const { Sender } = ws as unknown as { Sender: { frame(data: Uint8Array, options: object): Uint8Array[] } };
const messages = new WeakMap<Uint8Array, Buffer>();

/** The bytes of a binary message, made once for all the sockets that get it. */
function messageOf(frame: Uint8Array): Buffer {
  let message = messages.get(frame);
  if (!message) messages.set(frame, (message = Buffer.concat(Sender.frame(frame, BINARY))));
  return message;
}

export function outletOf(socket: ws.WebSocket, connection: Socket, packed: boolean): Outlet {
  let largest = 0;
  return {
    packed,
    send(frame) {
      if (socket.readyState !== socket.OPEN) return;
      if (connection.writableLength > BACKLOG_BYTES + largest) return socket.terminate();
      largest = Math.max(largest, frame.length);
      if (typeof frame === 'string') socket.send(frame);
      else connection.write(messageOf(frame));
    },
    close: (code) => socket.close(code),
  };
}
