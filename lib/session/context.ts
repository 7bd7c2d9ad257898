import { createContext, use } from 'react';
import { useObservable } from '@/lib/use-observable';
import type { Session, SessionState, SessionVerbs } from './session';

export const SessionContext = createContext<Session | null>(null);
export const OpenStoreContext = createContext<SessionState['open']>(null);

export function useSession(): Omit<SessionState, 'open'> & SessionVerbs {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs an AppProvider above it.');
  return { ...useObservable(session.state), ...session.verbs };
}
