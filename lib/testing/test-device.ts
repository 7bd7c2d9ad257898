import { QueryClient } from '@tanstack/query-core';
import { v4 as newId } from 'uuid';
import { createSession, type Session } from '../session/session';
import { systemTimers, type SocketListener, type TabChannel, type TabMessage } from '../sync';
import { createMemoryStorage } from './memory-storage';
import type { StandInServer, TestAccount } from './stand-in-server';

const TOKEN_KEY = 'sro:token';

/** `down` fails at once, and `silent` swallows everything. */
type Network = 'up' | 'down' | 'silent';

/** A phone or browser with its own storage, clock and network. Each `launch` is a start of the app, or a tab. */
export function createTestDevice(
  server: StandInServer,
  account: TestAccount | null,
  { skewMs = 0, storage = createMemoryStorage() } = {},
) {
  const tabs = new Set<{ tab: object; listener: (message: TabMessage) => void }>();
  const sockets = new Set<SocketListener>();
  const sessions = new Set<Session>();
  if (account) storage.items.set(TOKEN_KEY, account.token);

  const link = {
    network: 'up' as Network,
    skewMs,
    /** The paths called, in order. */
    calls: [] as string[],
    /** Runs between the server's work and its answer. It may wait, or throw to lose the answer. */
    beforeAnswer: (_path: string): unknown => undefined,
    /** While this is a list, frames wait in it. */
    heldFrames: null as (() => void)[] | null,
  };

  const fetchFromStandIn = (async (address: string, { body, headers, signal }: RequestInit) => {
    const aborted = new Promise<never>((_, reject) => signal?.addEventListener('abort', reject));
    if (link.network === 'down') throw new Error('Network request failed');
    if (link.network === 'silent') return aborted;
    const [path = '', search = ''] = address.replace('http://stand-in', '').split('?');
    const query = Object.fromEntries(new URLSearchParams(search));
    const token = (headers as Record<string, string>).Authorization?.slice('Bearer '.length);
    link.calls.push(path);
    const [status, answer] = server.answer(path, query, JSON.parse(String(body ?? '{}')), token);
    const text = JSON.stringify(answer);
    await Promise.race([link.beforeAnswer(path), aborted]);
    return { status, headers: new Map([['content-type', 'application/json']]), text: async () => text };
  }) as unknown as typeof fetch;

  function deliver(arrive: () => void) {
    if (link.network !== 'up') return;
    if (link.heldFrames) link.heldFrames.push(arrive);
    else void Promise.resolve().then(arrive);
  }

  function channelOf(tab: object): TabChannel {
    return {
      post(message) {
        for (const other of tabs) if (other.tab !== tab) void Promise.resolve(message).then(other.listener);
      },
      subscribe(listener) {
        const entry = { tab, listener };
        tabs.add(entry);
        return () => void tabs.delete(entry);
      },
    };
  }

  function launch(): Session {
    const session = createSession({
      storage,
      newId,
      defaultServerUrl: 'http://stand-in',
      fetch: fetchFromStandIn,
      random: () => 0,
      channel: channelOf({}),
      timers: { ...systemTimers, now: () => Date.now() + link.skewMs },
      queryClient: new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } }),
      readToken: () => storage.getItem(TOKEN_KEY),
      writeToken: (token) => (token ? storage.setItem(TOKEN_KEY, token) : storage.multiRemove([TOKEN_KEY])),
      transport: (api, token) => ({
        ...api,
        connect(cursor, listener) {
          sockets.add(listener);
          const close = server.connect(token, cursor, {
            onFrame: (frame) => deliver(() => listener.onFrame(JSON.parse(JSON.stringify(frame)))),
            onClose: (code) => deliver(() => listener.onClose(code)),
          });
          return () => (sockets.delete(listener), close());
        },
      }),
    });
    sessions.add(session);
    return session;
  }

  return {
    storage,
    link,
    launch,
    goOffline() {
      link.network = 'down';
      for (const socket of [...sockets]) socket.onClose(1006);
    },
    goOnline() {
      link.network = 'up';
      for (const session of sessions) session.engine()?.wake();
    },
    releaseFrames() {
      const held = link.heldFrames ?? [];
      link.heldFrames = null;
      held.forEach((arrive) => arrive());
    },
    /** Ends the app without letting it write its cache. */
    async close() {
      await Promise.all([...sessions].map((session) => session.stop()));
      sessions.clear();
    },
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
