import { catchNotFound, type Schemas } from '@/shared/api';
import type { Account } from '@/shared/session';
import { primeUsers } from '@/shared/session/user-cache';

import type { Conversation } from '../lib/conversation';

const PAGE_SIZE = 200;

/** Fetches every page of the Chats list, and caches the users that they side-load. */
export async function fetchConversations({ api, queryClient }: Account) {
  const conversations = new Map<string, Conversation>();
  let cursor: string | null = null;
  do {
    const query: { limit: number; cursor: string | null } = { limit: PAGE_SIZE, cursor };
    const page = await api.get('/conversations', { query });
    primeUsers(queryClient, page.users);
    page.items.forEach((conversation) => conversations.set(conversation.id, conversation));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return [...conversations.values()];
}

/** Caches the users that a conversation side-loads, and returns the rest. */
export function extractUsers(
  { queryClient }: Account,
  { users = [], ...conversation }: Conversation & { users?: Schemas['UserResponse'][] },
): Conversation {
  primeUsers(queryClient, users);
  return conversation;
}

/** Resolves to null if the account is not a member. */
export async function fetchConversation(account: Account, conversationId: string) {
  const path = { id: conversationId };
  const detail = await catchNotFound(account.api.get('/conversations/{id}', { path }));
  return detail && extractUsers(account, detail);
}
