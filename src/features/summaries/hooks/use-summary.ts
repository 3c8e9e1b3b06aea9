import { useMutation, useQuery } from '@tanstack/react-query';

import { primeUsers } from '@/features/profile';
import { ApiError } from '@/shared/api';
import { useAccount, useSocketEvent } from '@/shared/session';

export const MIN_SUMMARY_MESSAGE_COUNT = 20;

export interface SummaryRange {
  afterSequence: number;
  toSequence: number;
}

/** Without a `range`, the summary covers the latest messages. */
export function useSummary(conversationId: string, range?: SummaryRange) {
  const { api, queryClient } = useAccount();
  const queryKey = ['summary', conversationId, range];

  async function requestSummary(regenerate: boolean) {
    const summary = await api.post('/conversations/{id}/summary', {
      path: { id: conversationId },
      body: { afterSequence: range?.afterSequence, toSequence: range?.toSequence, regenerate },
    });
    primeUsers(queryClient, summary.users);
    return summary;
  }

  // Only the server caches a summary, because it drops the words of deleted messages from it.
  const query = useQuery({ queryKey, queryFn: () => requestSummary(false), gcTime: 0 });
  useSocketEvent('message:deleted', (message) => {
    const isQuoted = query.data?.bullets.some(({ sequence }) => sequence === message.sequence);
    if (message.conversationId === conversationId && isQuoted) void query.refetch();
  });
  const regeneration = useMutation({
    mutationFn: () => requestSummary(true),
    onSuccess: (summary) => queryClient.setQueryData(queryKey, summary),
  });

  const { error, submittedAt } = regeneration;
  const retryAfterSeconds = error instanceof ApiError ? error.retryAfterSeconds : null;
  /** When Regenerate is allowed, in epoch milliseconds. Another device may have used it last. */
  const regenerationTime = retryAfterSeconds
    ? submittedAt + retryAfterSeconds * 1000
    : query.dataUpdatedAt + (query.data?.regenerateAfterSeconds ?? 0) * 1000;

  return {
    query,
    regenerate: () => regeneration.mutate(),
    isRegenerating: regeneration.isPending,
    regenerationError: retryAfterSeconds ? null : error,
    regenerationTime,
  };
}
