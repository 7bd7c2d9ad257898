import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { windowAt, type BusinessDate, type Change } from '@sro/domain';
import { HISTORY_KEY } from '@/lib/sync/replica';
import { useLive } from './use-rows';
import { useEngine, useStore } from './use-store';

export interface HistoryPage {
  changes: Change[];
  /** What fetches the page after this one. */
  next?: string | null;
}

export interface HistoryLoad {
  status: 'loading' | 'error' | 'ready';
  retry(): void;
}

export interface PagedHistoryLoad extends HistoryLoad {
  /** The `next` of the last page loaded; undefined before the first. */
  next: string | null | undefined;
  hasMore: boolean;
  loadingMore: boolean;
  loadMore(): void;
}

/** Fetches rows that lie outside `/state`. They are then read with `useRows`, and kept up to date, like any. */
export function useHistory(
  queryKey: QueryKey,
  fetchPage: (next: string | undefined) => Promise<HistoryPage>,
  { enabled = true }: { enabled?: boolean } = {},
): PagedHistoryLoad {
  const engine = useEngine();
  const query = useInfiniteQuery({
    queryKey: [HISTORY_KEY, ...queryKey],
    enabled,
    staleTime: Infinity,
    initialPageParam: undefined as string | undefined,
    async queryFn({ pageParam, signal }) {
      const { changes, next = null } = await fetchPage(pageParam);
      // An answer from before the layer was dropped may hold rows that the member can no longer read.
      if (!signal.aborted) engine.holdHistory(changes);
      return { next };
    },
    getNextPageParam: (page) => page.next,
  });
  const failed = query.isError && !query.isFetching;
  return {
    status: !enabled ? 'ready' : failed ? 'error' : query.data ? 'ready' : 'loading',
    retry: () => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
    next: query.data?.pages.at(-1)?.next,
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    loadMore: () => void query.fetchNextPage({ cancelRefetch: false }),
  };
}

/** Makes one day's shifts, room sessions and stays readable. Days within `/state` need no network. */
export function useDay(date: BusinessDate): HistoryLoad {
  const { api } = useStore();
  const enabled = useLive((rows, now) => date < windowAt(rows, now).firstDay);
  const { status, retry } = useHistory(['day', date], () => api.get(`/days/${date}`), { enabled });
  return { status, retry };
}
