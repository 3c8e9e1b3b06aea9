import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Refetches the queries under `queryKey` after a change on the server. Invalidation alone would
 * keep a first request that is in flight, although its response may predate the change.
 */
export function restartQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  void queryClient.cancelQueries({ queryKey });
  return queryClient.invalidateQueries({ queryKey });
}
