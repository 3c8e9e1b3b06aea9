import type { QueryClient } from '@tanstack/react-query';

import { type Conversation, sortConversations } from './conversation';

export const LIST_KEY = ['conversations'] as const;
export const getDetailKey = (conversationId: string) => ['conversation', conversationId] as const;

/** The persisted list is limited, so that it always fits the size limit of the cache. */
const PERSISTED_CONVERSATION_COUNT = 200;

/**
 * Reads and writes conversations in the query cache. The list holds those of Chats in display
 * order, and a detail query holds one that a screen shows, which may be hidden from Chats.
 */
export class ConversationCache {
  constructor(private readonly queryClient: QueryClient) {
    queryClient.setQueryDefaults(LIST_KEY, {
      // Structural sharing compares by index, and would copy every row that moves.
      structuralSharing: false,
      staleTime: Infinity,
      gcTime: Infinity,
      meta: {
        persist: (list: Conversation[]) => list.slice(0, PERSISTED_CONVERSATION_COUNT),
        isEssential: true,
        isSynced: true,
      },
    });
  }

  getList(): Conversation[] | undefined {
    return this.queryClient.getQueryData(LIST_KEY);
  }

  get(conversationId: string): Conversation | undefined {
    return (
      this.getList()?.find(({ id }) => id === conversationId) ??
      this.queryClient.getQueryData<Conversation | null>(getDetailKey(conversationId)) ??
      undefined
    );
  }

  /** Stores a conversation, or with null records that the account is not a member. */
  set(conversationId: string, conversation: Conversation | null): void {
    this.queryClient.setQueryData<Conversation[]>(LIST_KEY, (list) => {
      const others = list?.filter(({ id }) => id !== conversationId);
      return others && conversation ? sortConversations([...others, conversation]) : others;
    });
    this.setDetail(conversationId, conversation);
  }

  setDetail(conversationId: string, conversation: Conversation | null): void {
    const detailKey = getDetailKey(conversationId);
    if (this.queryClient.getQueryState(detailKey)) {
      this.queryClient.setQueryData(detailKey, conversation);
    }
  }
}
