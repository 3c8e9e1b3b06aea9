import type { Schemas } from '@/shared/api';
import { useErrorToast } from '@/shared/ui';

import { useUpdatePreferences } from './use-conversation-mutations';

export function useConversationPreferences({ id, pinned, muted }: Schemas['ConversationResponse']) {
  const { mutateAsync, isPending, variables } = useUpdatePreferences();
  const showError = useErrorToast();

  // Pinning unmounts the caller's row, which would drop an `onError` passed to `mutate`.
  function updatePreferences(changes: { pinned?: boolean; muted?: boolean }): void {
    mutateAsync({ conversationId: id, ...changes }).catch(showError);
  }

  // A pending change shows at once, and reverts if it fails.
  const isMuted = isPending ? (variables.muted ?? muted) : muted;

  return {
    isMuted,
    togglePinned: () => updatePreferences({ pinned: !pinned }),
    toggleMuted: () => updatePreferences({ muted: !isMuted }),
  };
}
