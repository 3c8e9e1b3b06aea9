import { type Query, QueryClient } from '@tanstack/react-query';

import { getErrorCode } from '@/shared/api';
import type { NetworkService } from '@/shared/services/network';

const STALE_TIME_MS = 30_000;

export function createQueryClient(network: NetworkService): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Without a network the API client fails at once, so no request pauses indefinitely.
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        refetchOnMount: () => network.isOnline(),
        // The account refetches when its socket resynchronizes.
        refetchOnWindowFocus: false,
        refetchOnReconnect: false,
        // A timeout is not repeated: the user has already waited 15 s and gets a Retry button.
        retry: (failureCount, error) => failureCount < 1 && getErrorCode(error) === 'unreachable',
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Refetches what may have missed events, except the data that a sync class keeps current. */
export function refreshQueries(queryClient: QueryClient): void {
  const isOutdated = ({ queryKey, meta, state }: Query) =>
    state.data === undefined || !(meta ?? queryClient.getQueryDefaults(queryKey).meta)?.isSynced;

  // Invalidation keeps a first request that is in flight, although it may predate those events.
  for (const query of queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' })) {
    if (query.state.data !== undefined) continue;
    const { queryKey } = query;
    void Promise.allSettled([query.promise]).then(() =>
      queryClient.invalidateQueries({ queryKey, exact: true, predicate: isOutdated }),
    );
  }
  void queryClient.invalidateQueries({ predicate: isOutdated });
}
