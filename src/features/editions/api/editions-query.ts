import {
  infiniteQueryOptions,
  replaceEqualDeep,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import { primeUsers } from '@/features/profile';
import { restartQueries } from '@/shared/lib/restart-queries';
import type { Account } from '@/shared/session';
import { persistedQueryOptions } from '@/shared/storage';

import type { Edition } from '../lib/edition';
import { sendOpenedEditions } from './opened-editions';

type EditionPages = InfiniteData<{ items: Edition[]; nextCursor: string | null }>;

const EDITIONS_KEY = ['editions'];

export function getEditionsQuery(account: Account) {
  return infiniteQueryOptions({
    ...persistedQueryOptions,
    queryKey: EDITIONS_KEY,
    queryFn: async ({ pageParam }) => {
      // Otherwise the response would mark an Edition that was read offline as new again.
      await sendOpenedEditions(account);
      const query = { cursor: pageParam ?? undefined };
      const { users, ...page } = await account.api.get('/editions', { query });
      primeUsers(account.queryClient, users);
      return page;
    },
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
}

export function listEditions(data: EditionPages | undefined): Edition[] {
  return data?.pages.flatMap(({ items }) => items) ?? [];
}

export function refreshEditions(queryClient: QueryClient): void {
  void restartQueries(queryClient, EDITIONS_KEY);
}

/** Applies the idempotent `update` to the cached Editions, and to those of a request in flight. */
export function updateEditions(
  queryClient: QueryClient,
  update: (edition: Edition) => Edition,
): void {
  function applyUpdate() {
    const data = queryClient.getQueryData<EditionPages>(EDITIONS_KEY);
    if (!data) return;
    const pages = data.pages.map((page) => ({ ...page, items: page.items.map(update) }));
    // Most message events concern no Edition, and must not rewrite the persisted cache.
    if (replaceEqualDeep(data.pages, pages) === data.pages) return;
    queryClient.setQueryData<EditionPages>(EDITIONS_KEY, { ...data, pages });
  }

  applyUpdate();
  const query = queryClient
    .getQueryCache()
    .find({ queryKey: EDITIONS_KEY, fetchStatus: 'fetching' });
  if (query) void Promise.allSettled([query.promise]).then(applyUpdate);
}

export function clearNewMark(queryClient: QueryClient, editionId: string): void {
  updateEditions(queryClient, (edition) =>
    edition.id === editionId ? { ...edition, isNew: false } : edition,
  );
}
