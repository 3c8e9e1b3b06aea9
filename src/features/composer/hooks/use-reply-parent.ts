import { useCallback } from 'react';

import type { ReplyParent } from '@/features/recording';

import { useStoredState } from './use-stored-state';

/** The message that the conversation's draft replies to. It is stored as long as the draft. */
export function useReplyParent(
  conversationId: string,
): [ReplyParent | null, (parent: ReplyParent | null) => void] {
  const [parent = null, storeParent] = useStoredState<ReplyParent>(
    `composer.parent.${conversationId}`,
  );
  const setParent = useCallback(
    // A caller may pass the whole message, whose words must not outlive its deletion.
    (message: ReplyParent | null) =>
      storeParent(message ? { id: message.id, sequence: message.sequence } : undefined),
    [storeParent],
  );
  return [parent, setParent];
}
