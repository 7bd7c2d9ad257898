import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/**
 * `down` resets every connection. `silent` swallows everything, closes included.
 * `deaf` delivers what the device sends and swallows what the server answers.
 */
export type LinkState = 'up' | 'down' | 'silent' | 'deaf';

export interface Link {
  port: number;
  set(state: LinkState): void;
  close(): Promise<void>;
}

/** One device's Wi-Fi: a loopback relay to the server, which carries HTTP and WebSocket alike. */
export async function openLink(serverPort: number): Promise<Link> {
  let state: LinkState = 'up';
  const sockets = new Set<Socket>();

  function relay(from: Socket, to: Socket, passes: () => boolean): void {
    sockets.add(from);
    from.on('data', (chunk) => passes() && to.write(chunk));
    from.on('error', () => from.destroy());
    from.on('close', () => {
      sockets.delete(from);
      if (passes()) to.end();
    });
  }

  const listener = createServer({ noDelay: true }, (device) => {
    if (state === 'down') return device.destroy();
    const server = connect({ host: '127.0.0.1', port: serverPort, noDelay: true });
    relay(device, server, () => state === 'up' || state === 'deaf');
    relay(server, device, () => state === 'up');
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');

  function set(next: LinkState): void {
    // A stream that has lost bytes cannot be carried on with.
    if (next === 'down' || (next === 'up' && state !== 'up')) for (const socket of sockets) socket.destroy();
    state = next;
  }

  return {
    port: (listener.address() as AddressInfo).port,
    set,
    async close() {
      set('down');
      await once(listener.close(), 'close');
    },
  };
}
