import type { RefusalParams } from '@sro/domain';

const TIMEOUT_MS = 15_000;

/** A call that was refused, or with `status` 0 one that got no usable answer. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly reason: string,
    readonly params: RefusalParams = {},
    /** The commit that holds a refused op's receipt. */
    readonly updatedAt?: string,
  ) {
    super(reason);
  }
}

export function noAnswer(): ApiError {
  return new ApiError(0, 'unreachable', 'The server cannot be reached.');
}

/** The token has ended (401), or the membership has (403). */
export type Denial = 401 | 403;

export function denialOf(error: unknown): Denial | null {
  return error instanceof ApiError && (error.status === 401 || error.status === 403) ? error.status : null;
}

export type Query = Record<string, string | number | boolean | null | undefined>;

export interface CallOptions {
  timeoutMs?: number;
}

export interface Api {
  /** Gives parsed JSON, or the text of a CSV file. */
  get<T>(path: string, query?: Query, options?: CallOptions): Promise<T>;
  /** The body goes as JSON, or as multipart if it is `FormData`. */
  post<T>(path: string, body?: unknown, options?: CallOptions): Promise<T>;
  url(path: string, query?: Query): string;
  headers(): Record<string, string>;
}

export interface ApiSettings {
  serverUrl: string;
  token?: string | null;
  storeId?: string | null;
  onDenied?(denial: Denial): void;
  fetch?: typeof fetch;
}

type ErrorBody = Partial<Pick<ApiError, 'code' | 'reason' | 'params' | 'updatedAt'>>;

export function createApi({ serverUrl, token, storeId, onDenied, fetch: send }: ApiSettings): Api {
  function url(path: string, query: Query = {}): string {
    const pairs = Object.entries(query).flatMap(([name, value]) =>
      value === undefined || value === null ? [] : [`${name}=${encodeURIComponent(value)}`],
    );
    return serverUrl + path + (pairs.length > 0 ? `?${pairs.join('&')}` : '');
  }

  function headers(): Record<string, string> {
    return { ...(token && { Authorization: `Bearer ${token}` }), ...(storeId && { 'X-Store-Id': storeId }) };
  }

  async function exchange(address: string, init: RequestInit, timeoutMs: number): Promise<[number, unknown]> {
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), timeoutMs);
    try {
      const response = await (send ?? fetch)(address, { ...init, signal: abort.signal });
      const text = await response.text();
      if (response.headers.get('content-type')?.startsWith('text/csv')) return [response.status, text];
      return [response.status, text ? JSON.parse(text) : undefined];
    } catch {
      throw noAnswer();
    } finally {
      clearTimeout(timer);
    }
  }

  async function call<T>(address: string, init: RequestInit, options: CallOptions = {}): Promise<T> {
    const [status, body] = await exchange(address, init, options.timeoutMs ?? TIMEOUT_MS);
    if (status < 300) return body as T;
    const { code, reason, params, updatedAt } = (body ?? {}) as ErrorBody;
    // A proxy's or a Wi-Fi portal's own refusal must not sign anybody out or end an op.
    if (typeof code !== 'string' || typeof reason !== 'string') throw noAnswer();
    const error = new ApiError(status, code, reason, params, updatedAt);
    const denial = denialOf(error);
    if (denial && token) onDenied?.(denial);
    throw error;
  }

  return {
    url,
    headers,
    get: (path, query, options) => call(url(path, query), { headers: headers() }, options),
    post(path, body = {}, options) {
      const content =
        body instanceof FormData
          ? { headers: headers(), body }
          : { headers: { ...headers(), 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
      return call(url(path), { method: 'POST', ...content }, options);
    },
  };
}
