import { createUnpacker, PACKED } from '@sro/domain';
import type { Api } from '../api';
import type { Transport } from './ports';

/** The engine's transport over HTTP and a WebSocket. The token goes as a subprotocol, never in the URL. */
export function networkTransport(api: Api, token: string, storeId: string): Transport {
  return {
    get: api.get,
    post: api.post,
    connect(cursor, listener) {
      const address = api.url('/ws', { ...cursor, storeId, frames: PACKED }).replace(/^http/, 'ws');
      const socket = new WebSocket(address, ['bearer', token]);
      const unpack = createUnpacker();
      socket.binaryType = 'arraybuffer';
      socket.onmessage = ({ data }) => listener.onFrame(unpack(new Uint8Array(data as ArrayBuffer)));
      socket.onclose = ({ code }) => listener.onClose(code);
      return () => socket.close();
    },
  };
}
