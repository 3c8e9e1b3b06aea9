import type { Account } from '@/shared/session';
import { primeUsers } from '@/shared/session/user-cache';

import type { MessagePage } from '../lib/message';
import { PAGE_SIZE } from '../lib/timeline';

export interface PageQuery {
  before?: number;
  after?: number;
  around?: number;
  afterRevision?: number;
  limit?: number;
}

/** Fetches a page, by default the newest, and caches the users that it side-loads. */
export async function fetchMessagePage(
  { api, queryClient }: Account,
  conversationId: string,
  query: PageQuery,
): Promise<MessagePage> {
  const page = await api.get('/conversations/{id}/messages', {
    path: { id: conversationId },
    query: { limit: PAGE_SIZE, ...query },
  });
  const senderIds = page.items.map(({ senderId }) => senderId);
  primeUsers(queryClient, page.users, senderIds);
  return page;
}
