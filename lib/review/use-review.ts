import { useMemo, useSyncExternalStore } from 'react';
import { businessDateOf, type Intent, type Room } from '@sro/domain';
import { confirm } from '@/lib/dialog';
import { t } from '@/lib/i18n';
import { toastRefusal, useDay, useEngine, useRows, useStore, type ActResult } from '@/lib/store';
import { isFlagged, type OpRecord } from '@/lib/sync';
import { showToast } from '@/lib/toast';
import { describeOp } from './describe';
import { fixesOf, sendTo, type Fixes } from './fixes';
import { clientIdsOf, reviewItems, tapTime, type ReviewItem } from './items';

function useRecords(): readonly OpRecord[] {
  const engine = useEngine();
  return useSyncExternalStore(engine.subscribe, engine.records);
}

export function useReviewItems(): ReviewItem[] {
  const records = useRecords();
  return useMemo(() => reviewItems(records), [records]);
}

/** Ops that are only waiting for their turn or for a connection. */
export function useWaitingOps(): OpRecord[] {
  return useRecords().filter((op) => op.state === 'pending' && !isFlagged(op));
}

export function useFixes(item: ReviewItem): Fixes {
  const records = useRecords();
  const { store } = useStore();
  // The rows that a fix needs may have left `/state` while the item waited.
  useDay(item.head.subject.date ?? businessDateOf(tapTime(item.head), store));
  return useRows((rows) => fixesOf(item, records, rows));
}

export interface ReviewVerbs {
  retry(...items: ReviewItem[]): Promise<ActResult>;
  /** Queues the intents in the item's place. */
  replace(item: ReviewItem, intents: Intent[]): Promise<ActResult>;
  moveTo(item: ReviewItem, room: Room): Promise<ActResult>;
  discard(item: ReviewItem): Promise<void>;
}

export function useReviewVerbs(): ReviewVerbs {
  const engine = useEngine();
  return {
    retry: (...items) => engine.retry(clientIdsOf(...items)).then(toastRefusal),
    replace: (item, intents) => engine.submit(intents, { replaces: clientIdsOf(item) }),
    moveTo: (item, room) => engine.retry(clientIdsOf(item), sendTo(item, room)),
    async discard(item) {
      const sure = await confirm({
        title: t('sync.discardTitle', { count: item.ops.length }),
        message: t('sync.discardMessage', { count: item.ops.length, what: describeOp(item.head) }),
        confirmLabel: t('sync.discard'),
        danger: true,
      });
      if (!sure) return;
      const result = toastRefusal(await engine.discard(clientIdsOf(item)));
      if (result.ok && result.landed) showToast({ text: t('sync.landed'), tone: 'warning' });
    },
  };
}
