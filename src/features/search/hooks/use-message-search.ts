import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { primeUsers } from '@/features/profile';
import { restartQueries } from '@/shared/lib/restart-queries';
import { useAccount, useSocketEvent } from '@/shared/session';

export const MAX_QUERY_LENGTH = 100;

/** `data` is the results of all loaded pages, newest first. An empty `text` requests nothing. */
export function useMessageSearch(text: string) {
  const { api, queryClient } = useAccount();

  const refreshResults = () => restartQueries(queryClient, ['message-search']);
  useSocketEvent('message:deleted', refreshResults);
  useSocketEvent('membership:changed', refreshResults);

  return useInfiniteQuery({
    queryKey: ['message-search', text],
    queryFn: async ({ pageParam, signal }) => {
      const page = await api.get('/search', { query: { q: text, cursor: pageParam }, signal });
      primeUsers(queryClient, page.users);
      return page;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    placeholderData: text === '' ? undefined : keepPreviousData,
    enabled: text !== '',
    gcTime: 0,
  });
}
