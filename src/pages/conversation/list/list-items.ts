import { isSameDay } from 'date-fns/isSameDay';

import type { Message } from '@/features/messages';
import type { PendingMessage } from '@/features/outbox';
import type { SummaryRange } from '@/features/summaries';

/** One sender's messages form a group of bubbles while they are at most this far apart. */
const MAX_GROUP_GAP_MS = 5 * 60_000;

export interface UnreadRange extends SummaryRange {
  count: number;
}

interface MessageItem {
  type: 'message';
  key: string;
  message: Message;
  /** Set while the message is in the outbox. */
  pending?: PendingMessage;
  isOwn: boolean;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

export type ListItem =
  | MessageItem
  | { type: 'system'; key: string; message: Message }
  | { type: 'day'; key: string; date: string }
  | { type: 'unread'; key: string; count: number };

interface ListContent {
  /** Ascending by sequence. */
  messages: readonly Message[];
  pendingMessages: readonly PendingMessage[];
  unreadRange: UnreadRange | null;
  viewerId: string;
}

/** A message keeps its key, and so its mounted row, when the server confirms it. */
function getMessageKey({ id, senderId, clientId }: Message): string {
  return `${senderId}/${clientId ?? id}`;
}

/** Returns the first unread message, unless the start of the range lies outside `messages`. */
function findFirstUnread({ messages, unreadRange, viewerId }: ListContent): Message | undefined {
  const [oldest] = messages;
  if (!unreadRange || !oldest || oldest.sequence > unreadRange.afterSequence + 1) return undefined;
  return messages.find(
    ({ sequence, senderId, kind }) =>
      sequence > unreadRange.afterSequence && senderId !== viewerId && kind !== 'system',
  );
}

function continuesGroup(previous: Message, message: Message): boolean {
  const gapMs = Date.parse(message.createdAt) - Date.parse(previous.createdAt);
  return previous.senderId === message.senderId && gapMs <= MAX_GROUP_GAP_MS;
}

/** Returns the rows of the inverted list, newest first. */
export function buildListItems(content: ListContent): ListItem[] {
  const { messages, pendingMessages, unreadRange, viewerId } = content;
  const firstUnread = findFirstUnread(content);
  const entries = [
    ...messages.map((message) => ({ message, pending: undefined })),
    ...pendingMessages.map((pending) => ({ message: pending.message, pending })),
  ];
  const items: ListItem[] = [];
  let currentDayTime = 0;

  for (const { message, pending } of entries) {
    const key = getMessageKey(message);
    const time = Date.parse(message.createdAt);
    // A queued message can be older than the confirmed ones above it, and starts no earlier day.
    if (time > currentDayTime && !isSameDay(time, currentDayTime)) {
      items.push({ type: 'day', key: `day/${key}`, date: message.createdAt });
      currentDayTime = time;
    }
    if (unreadRange && message === firstUnread) {
      items.push({ type: 'unread', key: 'unread', count: unreadRange.count });
    }
    if (message.kind === 'system') {
      items.push({ type: 'system', key, message });
      continue;
    }
    const previous = items.at(-1);
    const isGrouped = previous?.type === 'message' && continuesGroup(previous.message, message);
    if (isGrouped) previous.isLastInGroup = false;
    items.push({
      type: 'message',
      key,
      message,
      pending,
      isOwn: message.senderId === viewerId,
      isFirstInGroup: !isGrouped,
      isLastInGroup: true,
    });
  }
  return items.reverse();
}

/** Returns 0 for a separator and for a message in the outbox. */
export function getItemSequence(item: ListItem): number {
  return 'message' in item ? item.message.sequence : 0;
}
