import { useAccount } from '@/shared/session';

import type { Message } from '../lib/message';
import { setReaction } from '../lib/reactions';
import { useReactToMessage } from './use-message-mutations';

/** The reactions to `message`. The viewer's change shows at once, and is undone if it fails. */
export function useReactions(message: Message) {
  const { accountId } = useAccount();
  const { mutateAsync: reactToMessage, isPending, variables } = useReactToMessage(message.id);
  const reactions = isPending
    ? setReaction(message.reactions, accountId, variables.emoji)
    : message.reactions;
  const ownReaction = reactions[accountId];

  const toggleReaction = (emoji: string) =>
    reactToMessage({ emoji: emoji === ownReaction ? null : emoji });

  return { reactions, ownReaction, toggleReaction };
}
