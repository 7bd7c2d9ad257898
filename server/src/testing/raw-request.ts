import { connect } from 'node:net';
import type { Call } from './route-calls';

/** A request as its bytes will be, so that it can hold what `fetch` refuses to send. */
export interface RawRequest {
  method: string;
  target: string;
  headers: Record<string, string | undefined>;
  body: Buffer;
}

/** Stands in a call for JSON that `JSON.stringify` cannot write. */
export class RawJson {
  constructor(readonly text: string) {}
}

const BOUNDARY = 'boundary';
const HANDSHAKE = {
  connection: 'Upgrade',
  upgrade: 'websocket',
  'sec-websocket-version': '13',
  'sec-websocket-key': Buffer.alloc(16).toString('base64'),
};

function jsonOf(value: unknown): string {
  const raw: string[] = [];
  const text = JSON.stringify(value, (_, each) =>
    each instanceof RawJson ? `@raw${raw.push(each.text)}` : each,
  );
  return text.replace(/"@raw(\d+)"/g, (_, index) => raw[index - 1]!);
}

/** Half an emoji has no UTF-8 form, so it goes as the bytes that a careless encoder makes of it. */
function inUrl(value: unknown): string {
  const text = typeof value === 'string' ? value : jsonOf(value ?? null);
  return text
    .slice(0, 20_000)
    .replace(/[^]/gu, (letter) => (/\p{Cs}/u.test(letter) ? '%ED%A0%BD' : encodeURIComponent(letter)));
}

export function multipartOf(file: Buffer | string, name = 'note.txt'): Pick<RawRequest, 'headers' | 'body'> {
  const head = `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="${name}"\r\n\r\n`;
  return {
    headers: { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` },
    body: Buffer.concat([head, file, `\r\n--${BOUNDARY}--\r\n`].map((part) => Buffer.from(part))),
  };
}

/** `route` is `METHOD /path`. */
export function requestOf(route: string, call: Call, token?: string, storeId?: string): RawRequest {
  const [method, path] = route.split(' ') as [string, string];
  const query = Object.entries(call.query ?? {}).flatMap(([name, value]) =>
    value === undefined ? [] : `${inUrl(name)}=${inUrl(value)}`,
  );
  const { headers, body } = call.file
    ? multipartOf(call.file)
    : {
        headers: call.body && { 'content-type': 'application/json' },
        body: Buffer.from(call.body ? jsonOf(call.body) : ''),
      };
  return {
    method,
    target: `${path.replace(/:(\w+)/g, (_, name) => inUrl(call.params?.[name]))}?${query.join('&')}`,
    headers: {
      authorization: token && `Bearer ${token}`,
      'x-store-id': storeId,
      ...headers,
      ...(call.upgrade && HANDSHAKE),
    },
    body,
  };
}

export interface RawAnswer {
  /** 0 when the connection ended with no answer. */
  status: number;
  /** Empty unless the answer states its length. */
  text: string;
}

export function bytesOf({ method, target, headers, body }: RawRequest): Buffer {
  const lines = Object.entries({
    host: 'localhost',
    'content-length': String(body.length),
    ...headers,
  }).flatMap(([name, value]) => (value === undefined ? [] : `${name}: ${value}\r\n`));
  return Buffer.concat([Buffer.from(`${method} ${target} HTTP/1.1\r\n${lines.join('')}\r\n`), body]);
}

export function sendRaw(url: string, request: RawRequest): Promise<RawAnswer> {
  const { hostname, port } = new URL(url);
  return new Promise((resolve) => {
    let received = Buffer.alloc(0);
    const socket = connect(Number(port), hostname);
    socket.on('error', () => {}).on('close', () => resolve({ status: 0, text: '' }));
    socket.on('data', (bytes) => {
      received = Buffer.concat([received, bytes]);
      const start = received.indexOf('\r\n\r\n') + 4;
      const head = received.toString('latin1', 0, start);
      const end = start + Number(/^content-length: (\d+)/im.exec(head)?.[1] ?? 0);
      if (start < 4 || received.length < end) return;
      resolve({ status: Number(head.split(' ')[1]), text: received.toString('utf8', start, end) });
      socket.destroy();
    });
    socket.write(bytesOf(request));
  });
}
