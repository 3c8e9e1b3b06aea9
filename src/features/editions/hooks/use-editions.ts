import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '@/shared/session';

import { clearNewMark, getEditionsQuery, listEditions } from '../api/editions-query';
import { queueOpenedEdition, sendOpenedEditions } from '../api/opened-editions';
import type { Edition } from '../lib/edition';

/** `data` is the Editions of all loaded pages, newest first. */
export function useEditions() {
  return useInfiniteQuery({ ...getEditionsQuery(useAccount()), select: listEditions });
}

export function useNewEditionCount(): number {
  return useEditions().data?.filter(({ isNew }) => isNew).length ?? 0;
}

/** `edition` is undefined until its page has loaded, and null if the user has no such Edition. */
export function useEdition(editionId: string) {
  const hasId = ({ id }: Edition) => id === editionId;
  const { data, error, refetch, isFetching, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...getEditionsQuery(useAccount()),
    select: listEditions,
    // A notification can name an Edition that is newer than the cache.
    refetchOnMount: ({ state }) => (listEditions(state.data).some(hasId) ? false : 'always'),
  });
  const edition = data?.find(hasId);
  const isMissing = !edition && !isFetching && !error;

  useEffect(() => {
    if (isMissing && hasNextPage) void fetchNextPage();
  }, [isMissing, hasNextPage, fetchNextPage, data]);

  return { edition: isMissing && !hasNextPage ? null : edition, error, refetch };
}

export function useMarkOpened({ id, isNew }: Edition): void {
  const account = useAccount();
  useEffect(() => {
    if (!isNew) return;
    queueOpenedEdition(account, id);
    clearNewMark(account.queryClient, id);
    // After a failure the id stays queued, and the next fetch of the Editions sends it.
    sendOpenedEditions(account).catch(() => {});
  }, [account, id, isNew]);
}
