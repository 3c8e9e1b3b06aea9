import type { Message } from '@/features/messages';
import type { Schemas } from '@/shared/api';

export type Conversation = Schemas['ConversationResponse'];

/** The server stops counting here. */
const MAX_UNREAD_COUNT = 1000;

export interface Reader {
  accountId: string;
  blockedIds: ReadonlySet<string>;
}

function countsAsUnread({ senderId, kind, deletedAt }: Message, reader: Reader): boolean {
  if (senderId === reader.accountId || reader.blockedIds.has(senderId)) return false;
  return kind !== 'system' && !deletedAt;
}

/** Returns the conversations of the Chats list: pinned first, then by latest message. */
export function sortConversations(conversations: readonly Conversation[]): Conversation[] {
  return conversations
    .filter(({ hidden }) => !hidden)
    .map((conversation) => ({ conversation, time: Date.parse(conversation.lastMessageAt) }))
    .sort(
      (a, b) =>
        Number(b.conversation.pinned) - Number(a.conversation.pinned) ||
        b.time - a.time ||
        (b.conversation.id > a.conversation.id ? 1 : -1),
    )
    .map(({ conversation }) => conversation);
}

/** Applies a new or changed message to the preview and the unread count, but not the revision. */
export function applyMessage(
  conversation: Conversation,
  message: Message,
  reader: Reader,
): Conversation {
  const { lastMessage, lastSequence, lastReadSequence, unreadCount } = conversation;
  if (message.sequence <= lastSequence) {
    const isPreview = lastMessage?.id === message.id && lastMessage.revision < message.revision;
    return isPreview ? { ...conversation, lastMessage: message } : conversation;
  }
  const isUnread = message.sequence > lastReadSequence && countsAsUnread(message, reader);
  return {
    ...conversation,
    hidden: false,
    lastMessage: message,
    lastSequence: message.sequence,
    lastMessageAt: message.createdAt,
    unreadCount: Math.min(unreadCount + Number(isUnread), MAX_UNREAD_COUNT),
  };
}

/**
 * Applies a read position that the server has not confirmed yet. The messages that it passes are
 * counted among `cachedMessages`, and the server's next update corrects the count if need be.
 */
export function applyReadPosition(
  conversation: Conversation,
  sequence: number,
  cachedMessages: readonly Message[],
  reader: Reader,
): Conversation {
  const { lastReadSequence, lastSequence, unreadCount } = conversation;
  if (sequence <= lastReadSequence) return conversation;
  const readCount = cachedMessages
    .filter((message) => message.sequence > lastReadSequence && message.sequence <= sequence)
    .filter((message) => countsAsUnread(message, reader)).length;
  return {
    ...conversation,
    lastReadSequence: sequence,
    unreadCount: sequence >= lastSequence ? 0 : Math.max(0, unreadCount - readCount),
  };
}
