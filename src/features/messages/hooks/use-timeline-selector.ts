import { useCallback, useSyncExternalStore } from 'react';

import { useAccount } from '@/shared/session';

import type { TimelineCache } from '../lib/timeline-cache';
import { useMessageSync } from './messages-provider';

/**
 * Returns what `select` reads from the conversation's timelines. It updates synchronously, like
 * the outbox's store. `useQuery` notifies one task later, which would leave a frame between the
 * removal of a pending message and its confirmed version.
 */
export function useTimelineSelector<T>(
  conversationId: string,
  select: (timelines: TimelineCache) => T,
): T {
  const { timelines } = useMessageSync();
  const { queryClient } = useAccount();
  const subscribe = useCallback(
    (onChange: () => void) =>
      queryClient.getQueryCache().subscribe(({ type, query }) => {
        if (type === 'updated' && query.queryKey[1] === conversationId) onChange();
      }),
    [queryClient, conversationId],
  );
  return useSyncExternalStore(subscribe, () => select(timelines));
}
