import { QueryClient } from '@tanstack/react-query';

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
