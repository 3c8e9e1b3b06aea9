import { type QueryClient, queryOptions } from '@tanstack/react-query';

import { type ApiClient, catchNotFound, type Schemas } from '@/shared/api';

export type User = Schemas['UserResponse'];

const USER_DEFAULTS = {
  staleTime: 10 * 60_000,
  gcTime: Infinity,
  // Conversation and message pages side-load their users, which keeps these entries current.
  meta: { persist: true, isSynced: true },
} as const;

const getUserKey = (userId: string) => ['user', userId];

/** The query resolves to null for a deleted user. */
export function getUserQuery(api: ApiClient, userId: string) {
  return queryOptions({
    ...USER_DEFAULTS,
    queryKey: getUserKey(userId),
    queryFn: () => catchNotFound(api.get('/users/{id}', { path: { id: userId } })),
  });
}

export const PROFILE_KEY = ['profile'] as const;

/** Applies a changed or deleted user. A change to the own profile comes from another device. */
export function applyProfileEvent(
  queryClient: QueryClient,
  { userId, user }: Schemas['ProfileEvent'],
  accountId: string,
): void {
  queryClient.setQueryDefaults(['user'], USER_DEFAULTS);
  queryClient.setQueryData(getUserKey(userId), user);
  if (userId === accountId) void queryClient.invalidateQueries({ queryKey: PROFILE_KEY });
}

/** Caches side-loaded users. One of `expectedIds` that is absent is fetched again when shown. */
export function primeUsers(
  queryClient: QueryClient,
  users: readonly User[],
  expectedIds: readonly string[] = [],
): void {
  queryClient.setQueryDefaults(['user'], USER_DEFAULTS);
  const absentIds = new Set(expectedIds);
  for (const { id, handle, displayName, avatarUrl, language } of users) {
    const user: User = { id, handle, displayName, avatarUrl, language };
    queryClient.setQueryData(getUserKey(id), user);
    absentIds.delete(id);
  }
  for (const id of absentIds) {
    const queryKey = getUserKey(id);
    if (queryClient.getQueryData(queryKey)) void queryClient.invalidateQueries({ queryKey });
  }
}
