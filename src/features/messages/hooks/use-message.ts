import { useQuery } from '@tanstack/react-query';

import { catchNotFound } from '@/shared/api';
import { useAccount } from '@/shared/session';

import { type Message, pickLatestRevision } from '../lib/message';
import { getMessageKey } from '../lib/message-sync';
import { findMessage } from '../lib/timeline';
import { useTimelineSelector } from './use-timeline-selector';

function useCachedMessage(conversationId: string, messageId: string | null) {
  return useTimelineSelector(conversationId, (timelines) => {
    if (messageId === null) return undefined;
    const versions = timelines
      .getAll(conversationId)
      .flatMap((timeline) => findMessage(timeline, messageId) ?? []);
    return versions.reduce<Message | undefined>(pickLatestRevision, undefined);
  });
}

/**
 * Returns a live message, or undefined while it loads. Returns null if the viewer may not read it,
 * and after a failed request, which the next reconnect repeats.
 */
export function useMessage(
  conversationId: string,
  messageId: string | null,
): Message | null | undefined {
  const { api, queryClient } = useAccount();
  const cachedMessage = useCachedMessage(conversationId, messageId);
  const id = messageId ?? '';

  const { data: fetchedMessage, isError } = useQuery({
    queryKey: getMessageKey(conversationId, id),
    queryFn: async ({ queryKey }) => {
      const request = api.get('/messages/{id}', { path: { id } });
      const message = await catchNotFound(request);
      // An event may have delivered a later revision during the request.
      return message && pickLatestRevision(queryClient.getQueryData<Message>(queryKey), message);
    },
    enabled: messageId !== null && !cachedMessage,
    subscribed: messageId !== null && !cachedMessage,
    gcTime: 0,
  });

  if (messageId === null) return null;
  const message = cachedMessage ?? fetchedMessage;
  return message === undefined && isError ? null : message;
}
