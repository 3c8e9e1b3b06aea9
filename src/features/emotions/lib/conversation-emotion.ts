import type { Emotion } from '@/shared/theme';

const WINDOW_SIZE = 5;

type MessageWithEmotion = {
  kind: string;
  emotion?: Emotion | null;
  deletedAt?: string | null;
  transcriptStatus?: string | null;
};

function canCarryEmotion(message: MessageWithEmotion): boolean {
  return message.kind !== 'system' && !message.deletedAt && message.transcriptStatus !== 'pending';
}

/**
 * Returns the last non-neutral emotion among the latest 5 of `messages` (oldest first), skipping
 * system, deleted and pending messages.
 */
export function getConversationEmotion(messages: readonly MessageWithEmotion[]): Emotion {
  const latestMessages = messages.filter(canCarryEmotion).slice(-WINDOW_SIZE).reverse();
  return (
    latestMessages.find(({ emotion }) => emotion && emotion !== 'neutral')?.emotion ?? 'neutral'
  );
}
