import { use, useSyncExternalStore } from 'react';
import { useSession } from '@/lib/session';
import { OpenStoreContext } from '@/lib/session/context';
import type { Standing } from './access';

const never = () => () => {};

/** Follows the member's own row, so a change of role moves the screens at once. */
export function useStanding(): Standing {
  const { status } = useSession();
  const engine = use(OpenStoreContext)?.engine;
  const role = useSyncExternalStore(engine?.subscribe ?? never, () => engine?.seat()?.me.role);
  return { status, role: status === 'ready' ? role : undefined };
}
