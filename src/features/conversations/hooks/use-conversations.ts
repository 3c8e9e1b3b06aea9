import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Conversation } from '../lib/conversation';
import { useConversationSync } from './conversations-provider';

/** The Chats list in display order. An unchanged conversation keeps its object identity. */
export function useConversations() {
  return useQuery(useConversationSync().getListQuery());
}

/** `conversation` is null if the account is not a member, and undefined while it loads. */
export function useConversation(conversationId: string) {
  const { data, error, refetch } = useQuery(useConversationSync().getDetailQuery(conversationId));
  return { conversation: data, error: data === undefined ? error : null, refetch };
}

const sumUnreadCounts = (conversations: Conversation[]) =>
  conversations.reduce((total, { muted, unreadCount }) => total + (muted ? 0 : unreadCount), 0);

/** Counts the unread messages of the conversations that are not muted. */
export function useUnreadTotal(): number {
  return useQuery({ ...useConversationSync().getListQuery(), select: sumUnreadCounts }).data ?? 0;
}

/** Returns a function that marks the conversation read up to a sequence, also offline. */
export function useMarkRead(conversationId: string): (sequence: number) => void {
  const sync = useConversationSync();
  return useCallback((sequence) => sync.markRead(conversationId, sequence), [sync, conversationId]);
}
