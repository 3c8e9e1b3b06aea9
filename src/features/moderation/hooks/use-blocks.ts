import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ApiClient, Schemas } from '@/shared/api';
import { restartQueries } from '@/shared/lib/restart-queries';
import { useAccount, useApi, useSocketEvent } from '@/shared/session';
import { persistedQueryOptions } from '@/shared/storage';
import { useErrorToast, useToast } from '@/shared/ui';

export type NamedUser = { id: string; displayName: string };

const BLOCKS_KEY = ['blocks'];
const NO_IDS: ReadonlySet<string> = new Set();

function getBlocksQuery(api: ApiClient) {
  return queryOptions({
    ...persistedQueryOptions,
    queryKey: BLOCKS_KEY,
    queryFn: async () => (await api.get('/blocks')).items,
    // Every message bubble observes this query. Events and reconnects refetch it; mounts do not.
    staleTime: Infinity,
  });
}

const selectUserIds = (blocks: Schemas['BlockResponse'][]) =>
  new Set(blocks.map(({ userId }) => userId));

export function useBlocks() {
  return useQuery(getBlocksQuery(useApi()));
}

export function useBlockedIds(): ReadonlySet<string> {
  return useQuery({ ...getBlocksQuery(useApi()), select: selectUserIds }).data ?? NO_IDS;
}

function useRefreshBlocks() {
  const { queryClient } = useAccount();
  return () => restartQueries(queryClient, BLOCKS_KEY);
}

/** Keeps the blocks loaded, and equal to those made on the account's other devices. */
export function useBlockUpdates(): void {
  useBlocks();
  useSocketEvent('block:changed', useRefreshBlocks());
}

export function useBlock() {
  const api = useApi();
  return useMutation({
    mutationFn: (userId: string) => api.put('/blocks/{id}', { path: { id: userId } }),
    onSuccess: useRefreshBlocks(),
  });
}

/** Reports its result in a toast. */
export function useUnblock() {
  const { t } = useTranslation('safety');
  const api = useApi();
  const showToast = useToast();
  const refreshBlocks = useRefreshBlocks();
  return useMutation({
    mutationFn: ({ id }: NamedUser) => api.delete('/blocks/{id}', { path: { id } }),
    async onSuccess(_, { displayName }) {
      await refreshBlocks();
      showToast(t('unblock.done', { name: displayName }));
    },
    onError: useErrorToast(),
  });
}
