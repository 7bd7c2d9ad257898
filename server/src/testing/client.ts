export interface Answer<Body> {
  status: number;
  headers: Headers;
  /** Parsed when the answer is JSON, and its text otherwise. */
  body: Body;
}

export interface Client {
  token?: string;
  get<Body = unknown>(path: string, headers?: Record<string, string>): Promise<Answer<Body>>;
  post<Body = unknown>(path: string, body?: unknown, headers?: Record<string, string>): Promise<Answer<Body>>;
}

/** Calls the API over real HTTP. A refusal is returned, not thrown. */
export function createClient(url: string, token?: string, storeId?: string): Client {
  async function call<Body>(
    method: string,
    path: string,
    body: unknown,
    headers = {},
  ): Promise<Answer<Body>> {
    const asJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(storeId && { 'x-store-id': storeId }),
        ...(asJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: asJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const answer = await (isJson ? response.json() : response.text());
    return { status: response.status, headers: response.headers, body: answer as Body };
  }
  return {
    token,
    get: (path, headers) => call('GET', path, undefined, headers),
    post: (path, body, headers) => call('POST', path, body, headers),
  };
}

/** The body of an answer that must be a success. */
export async function ok<Body>(call: Promise<Answer<Body>>): Promise<Body> {
  const { status, body } = await call;
  if (status !== 200) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}
