import { useState } from 'react';

import type { Conversation } from '@/features/conversations';
import { MIN_SUMMARY_MESSAGE_COUNT } from '@/features/summaries';

import type { UnreadRange } from './list-items';

function getUnreadRange(conversation: Conversation): UnreadRange | null {
  const { unreadCount, lastReadSequence, firstSequence, lastSequence } = conversation;
  if (unreadCount === 0) return null;
  const afterSequence = Math.max(lastReadSequence, firstSequence - 1);
  return { afterSequence, toSequence: lastSequence, count: unreadCount };
}

/**
 * Returns the messages that were unread when the page opened. Once those are read, a new backlog
 * that is long enough for a summary replaces them, as after a reconnect.
 */
export function useUnreadRange(conversation: Conversation): UnreadRange | null {
  const [range, setRange] = useState(() => getUnreadRange(conversation));
  const { unreadCount, lastReadSequence, lastSequence } = conversation;
  const rangeEnd = range?.toSequence ?? 0;
  const hasNewBacklog =
    unreadCount >= MIN_SUMMARY_MESSAGE_COUNT &&
    rangeEnd <= lastReadSequence &&
    rangeEnd < lastSequence;
  if (hasNewBacklog) setRange(getUnreadRange(conversation));
  return range;
}
