import type { AuditPage, Period } from '@sro/domain';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useStore } from '@/lib/store';

export interface AuditFilters {
  entity: string | null;
  actor: string | null;
  period: Period | null;
}

export const AUDIT_KEY = 'audit';
export const NO_FILTERS: AuditFilters = { entity: null, actor: null, period: null };

export function useAuditLog({
  entity,
  actor,
  period,
}: AuditFilters): UseInfiniteQueryResult<InfiniteData<AuditPage>> {
  const { api } = useStore();
  return useInfiniteQuery({
    queryKey: [AUDIT_KEY, entity, actor, period],
    queryFn: ({ pageParam }) => api.get<AuditPage>('/audit', { entity, actor, ...period, before: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    gcTime: 0,
  });
}
