import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { scheduleBackgroundTask } from '@/lib/platform/background-task';
import { watchForeground } from '@/lib/platform/foreground';
import { watchNetwork } from '@/lib/platform/network';
import { watchToken } from '@/lib/platform/token-store';
import { announce } from '@/lib/store/announce';
import { useObservable } from '@/lib/use-observable';
import { OpenStoreContext, SessionContext } from './context';
import { deviceSession } from './device-session';
import type { Session } from './session';

interface AppProviderProps {
  children: ReactNode;
  session?: Session;
}

export function AppProvider({ children, session = deviceSession }: AppProviderProps): ReactNode {
  const { open, serverUrl } = useObservable(session.state);

  useEffect(() => {
    void session.start();
    // The system may forbid background work; the queue is then sent when the app is next open.
    scheduleBackgroundTask().catch(() => {});
    return watchToken(() => void session.reload());
  }, [session]);

  useEffect(
    () => watchForeground((inFront) => (inFront ? session.verbs.retry() : void session.engine()?.save())),
    [session],
  );

  useEffect(
    () => watchNetwork(serverUrl, (up) => (up ? session.verbs.retry() : session.engine()?.networkLost())),
    [session, serverUrl],
  );

  useEffect(() => open?.engine.onEvent(announce), [open]);

  return (
    <SessionContext value={session}>
      <OpenStoreContext value={open}>
        <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
      </OpenStoreContext>
    </SessionContext>
  );
}
