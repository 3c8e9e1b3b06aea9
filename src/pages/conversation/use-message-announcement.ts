import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { type Conversation, useMessagePreview } from '@/features/conversations';
import { useAnnouncement } from '@/shared/lib/use-announcement';
import { useAccount } from '@/shared/session';

/** Has the screen reader speak each message that arrives while the conversation is open. */
export function useMessageAnnouncement({ lastMessage, lastSequence }: Conversation): void {
  const { accountId } = useAccount();
  const isFocused = useIsFocused();
  const [initialSequence] = useState(lastSequence);
  const { sender, text } = useMessagePreview(lastMessage, { showsSender: true });
  const isIncoming =
    lastMessage !== null &&
    lastMessage.sequence > initialSequence &&
    lastMessage.senderId !== accountId;
  useAnnouncement(isFocused && isIncoming ? [sender, text].filter(Boolean).join(' ') : null);
}
