import type { QueryClient } from '@tanstack/query-core';
import type { Me, SignedIn } from '@sro/domain';
import { createApi, type Api, type Denial } from '@/lib/api';
import { observable, type Observable } from '@/lib/observable';
import { createEngine, type Engine, type EngineDeps, type Transport } from '@/lib/sync';
import { createDisk, removeCaches, withRoom } from '@/lib/sync/disk';
import {
  accountOf,
  readAccount,
  readServerUrl,
  removeAccount,
  writeAccount,
  writeServerUrl,
  type Account,
  type StoreMembership,
  type User,
} from './account';

export type SessionStatus = 'loading' | 'signed_out' | 'no_store' | 'opening' | 'error' | 'ready';

export interface OpenStore {
  engine: Engine;
  api: Api;
}

export interface SessionState {
  status: SessionStatus;
  user: User | null;
  memberships: StoreMembership[];
  storeId: string | null;
  serverUrl: string;
  api: Api;
  /** The last store that was ready. It outlasts a sign-out, for screens that are still being taken down. */
  open: OpenStore | null;
}

export interface Credentials {
  username: string;
  password: string;
}

/** The calls reject with an `ApiError`. */
export interface SessionVerbs {
  /** A token belongs to one server, so changing it signs out. */
  setServerUrl(url: string): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  signUp(details: Credentials & { displayName: string }): Promise<void>;
  /** Sets a new password with a reset code, and signs in. */
  resetPassword(details: Credentials & { code: string }): Promise<void>;
  /** Unsent changes stay on the device until the same account signs in again. */
  signOut(): Promise<void>;
  refresh(): Promise<void>;
  selectStore(storeId: string): Promise<void>;
  retry(): void;
}

export interface Session {
  state: Observable<SessionState>;
  verbs: SessionVerbs;
  queryClient: QueryClient;
  /** Opens what is stored. It needs no network, and runs once however often it is called. */
  start(): Promise<void>;
  /** Takes up a sign-in or sign-out of another tab. */
  reload(): Promise<void>;
  /** The running engine, ready or not. */
  engine(): Engine | null;
  stop(): Promise<void>;
}

export interface SessionDeps extends Omit<EngineDeps, 'identity' | 'transport' | 'upload'> {
  defaultServerUrl: string;
  readToken(): Promise<string | null>;
  writeToken(token: string | null): Promise<void>;
  transport(api: Api, token: string, storeId: string): Transport;
  uploader?(api: Api): EngineDeps['upload'];
  fetch?: typeof fetch;
}

export function createSession(deps: SessionDeps): Session {
  const { storage, queryClient } = deps;
  let serverUrl = deps.defaultServerUrl;
  let token: string | null = null;
  let account: Account | null = null;
  let running: (OpenStore & { key: string; started: Promise<void> }) | null = null;
  let failed = false;
  let started: Promise<void> | null = null;
  let api = apiFor();
  const state = observable<SessionState>({ ...describe(), status: 'loading', open: null });

  function apiFor(storeId = account?.storeId): Api {
    const mine = token;
    const onDenied = (denial: Denial): void => deny(denial, mine, storeId);
    return createApi({ serverUrl, token, storeId, onDenied, fetch: deps.fetch });
  }

  function statusNow(): SessionStatus {
    if (running?.engine.seat()) return 'ready';
    if (failed || running?.engine.status().online === false) return 'error';
    if (!token) return 'signed_out';
    return account && !account.storeId ? 'no_store' : 'opening';
  }

  function describe(): Omit<SessionState, 'open'> {
    const { memberships = [], storeId = null, ...user } = account ?? {};
    return { status: statusNow(), user: account && (user as User), memberships, storeId, serverUrl, api };
  }

  function publish(): void {
    const next = describe();
    state.set({ ...next, open: next.status === 'ready' ? running : state.get().open });
  }

  /** Makes the engine match the token and the account. */
  function settle(forget: boolean): void {
    const key = [serverUrl, token, account?.storeId].join();
    if (running?.key !== key) {
      void running?.engine.stop({ forget });
      if (running) queryClient.clear();
      api = apiFor();
      running = token && account?.storeId ? launch(key, token, account.userId, account.storeId) : null;
    }
    publish();
  }

  function launch(key: string, mine: string, userId: string, storeId: string): typeof running {
    const engine = createEngine({
      ...deps,
      identity: { serverUrl, userId, storeId },
      transport: deps.transport(api, mine, storeId),
      upload: deps.uploader?.(api),
    });
    engine.subscribe(() => statusNow() !== state.get().status && publish());
    engine.onEvent((event) => event.type === 'denied' && deny(event.denial, mine, storeId));
    return { key, engine, api, started: engine.start().catch(fail) };
  }

  function fail(): void {
    failed = true;
    publish();
  }

  async function adopt(next: Account, forget = false): Promise<void> {
    [account, failed] = [next, false];
    settle(forget);
    // Without this copy the app only needs a network for its next start.
    if (token) await writeAccount(storage, token, next).catch(() => {});
  }

  /** The one place that handles a 401 or a 403. An answer to an earlier account or store changes nothing. */
  function deny(denial: Denial, deniedToken: string | null, storeId: string | null | undefined): void {
    if (deniedToken !== token) return;
    if (denial === 401) return void leave();
    if (!account || !storeId || storeId !== account.storeId) return;
    const memberships = account.memberships.filter((member) => member.storeId !== storeId);
    void adopt(accountOf({ ...account, memberships }), true);
  }

  async function leave(): Promise<void> {
    const ended = token;
    [token, account, failed] = [null, null, false];
    settle(true);
    // Another tab may have signed in since.
    if ((await deps.readToken()) !== ended) return reload();
    await Promise.all([deps.writeToken(null), removeAccount(storage), removeCaches(storage)]);
  }

  async function refresh(): Promise<void> {
    const mine = token;
    const me = await apiFor(null).get<Me>('/me');
    if (mine !== token) return;
    const left = account?.memberships.filter(({ id }) => !me.memberships.some((kept) => kept.id === id));
    await adopt(accountOf(me, account?.storeId));
    for (const { userId, storeId } of left ?? [])
      await createDisk(storage, { serverUrl, userId, storeId }).removeCache();
  }

  function refreshQuietly(): void {
    refresh().catch(() => token && !account && fail());
  }

  async function load(): Promise<void> {
    const [url, stored] = await Promise.all([readServerUrl(storage), deps.readToken()]);
    const known = stored ? await readAccount(storage, stored) : null;
    [serverUrl, token, account, failed] = [url ?? deps.defaultServerUrl, stored, known, false];
    settle(true);
    if (token) refreshQuietly();
    await running?.started;
  }

  async function reload(): Promise<void> {
    if ((await deps.readToken()) !== token) await load();
  }

  async function enter(path: string, body: Credentials): Promise<void> {
    const server = { serverUrl, fetch: deps.fetch };
    const granted = await createApi(server).post<SignedIn>(path, body);
    await withRoom(storage, () => deps.writeToken(granted.token));
    [token, account] = [granted.token, null];
    await refresh().catch(() => {
      failed = token !== null;
      settle(true);
    });
  }

  async function signOut(): Promise<void> {
    if (token)
      createApi({ serverUrl, token, fetch: deps.fetch })
        .post('/auth/logout')
        .catch(() => {});
    await leave();
  }

  const verbs: SessionVerbs = {
    signIn: (credentials) => enter('/auth/login', credentials),
    signUp: (details) => enter('/auth/register', details),
    resetPassword: (details) => enter('/auth/reset', details),
    signOut,
    refresh,
    async setServerUrl(typed) {
      const url = typed.trim().replace(/\/+$/, '');
      if (url === serverUrl) return;
      await signOut();
      await writeServerUrl(storage, url);
      serverUrl = url;
      settle(true);
    },
    async selectStore(storeId) {
      if (!account?.memberships.some((member) => member.storeId === storeId)) await refresh();
      await running?.engine.save();
      if (account) await adopt(accountOf(account, storeId));
    },
    retry() {
      if (!failed) return running?.engine.wake();
      void running?.engine.stop();
      running = null;
      load().catch(fail);
    },
  };

  return {
    state,
    verbs,
    queryClient,
    reload,
    start: () => (started ??= load().catch(fail)),
    engine: () => running?.engine ?? null,
    stop: async () => running?.engine.stop(),
  };
}
