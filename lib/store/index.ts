export type { ActResult, SyncStatus } from '@/lib/sync';
export { errorText, refusalText } from './refusal-text';
export { useDay, useHistory, type HistoryLoad, type HistoryPage } from './use-history';
export { useLateLive, useLateRows, useLive, useRows } from './use-rows';
export { toastRefusal, useEngine, usePending, useStore, useSyncStatus, type StoreHandle } from './use-store';
