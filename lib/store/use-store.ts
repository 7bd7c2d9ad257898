import { use, useMemo, useSyncExternalStore } from 'react';
import type { Intent, Rows, TableName } from '@sro/domain';
import type { Api } from '@/lib/api';
import { OpenStoreContext } from '@/lib/session/context';
import type { OpenStore } from '@/lib/session/session';
import { QUIET, type ActResult, type Engine, type Seat, type SyncStatus } from '@/lib/sync';
import { showToast } from '@/lib/toast';
import { refusalText } from './refusal-text';

export interface StoreHandle extends Seat {
  api: Api;
  /** For handlers. What is drawn is read with `useRows`, since this object changes in place. */
  rows(): Rows;
  /** The server's time. */
  now(): number;
  newId(): string;
  /** Queues all of the intents or none, and shows a refusal as a toast. */
  act(...intents: Intent[]): Promise<ActResult>;
  /** `act` without the toast, for forms that show a refusal themselves. */
  attempt(...intents: Intent[]): Promise<ActResult>;
}

function useOpenStore(): OpenStore {
  const open = use(OpenStoreContext);
  if (!open) throw new Error('This screen needs an open store.');
  return open;
}

export function useEngine(): Engine {
  return useOpenStore().engine;
}

export function toastRefusal<T extends ActResult>(result: T): T {
  if (!result.ok) showToast({ text: refusalText(result.refusal), tone: 'error' });
  return result;
}

export function useStore(): StoreHandle {
  const { engine, api } = useOpenStore();
  const seat = useSyncExternalStore(engine.subscribe, engine.seat) as Seat;
  return useMemo(
    () => ({
      ...seat,
      api,
      rows: engine.rows,
      now: engine.now,
      newId: engine.newId,
      act: (...intents) => engine.submit(intents).then(toastRefusal),
      attempt: (...intents) => engine.submit(intents),
    }),
    [seat, api, engine],
  );
}

/** Whether an op that the server has not answered touched the row. */
export function usePending(table: TableName, id: string | null | undefined): boolean {
  const engine = useEngine();
  return useSyncExternalStore(engine.subscribe, () => Boolean(id && engine.isPending(table, id)));
}

const NO_STORE = { subscribe: () => () => {}, status: () => QUIET };

/** Also works on screens that have no store. */
export function useSyncStatus(): SyncStatus {
  const engine = use(OpenStoreContext)?.engine ?? NO_STORE;
  return useSyncExternalStore(engine.subscribe, engine.status);
}
