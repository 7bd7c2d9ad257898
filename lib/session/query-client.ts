import { QueryClient } from '@tanstack/react-query';
import { ApiError } from '@/lib/api';

export function createQueryClient(): QueryClient {
  const retry = (failures: number, error: Error): boolean =>
    failures < 1 && !(error instanceof ApiError && error.status >= 400 && error.status < 500);
  // A browser that calls itself offline may still reach a server on the same network or machine.
  const networkMode = 'always';
  return new QueryClient({ defaultOptions: { queries: { retry, networkMode }, mutations: { networkMode } } });
}
