import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/shared/session';
import { getUserQuery, type User } from '@/shared/session/user-cache';

/** Returns null for a deleted user or a null `userId`, and undefined while loading. */
export function useUser(userId: string | null | undefined): User | null | undefined {
  const { data } = useQuery({ ...getUserQuery(useApi(), userId ?? ''), enabled: Boolean(userId) });
  return userId === null ? null : data;
}

const selectUsers = (results: UseQueryResult<User | null>[]) => results.map(({ data }) => data);

/** Returns the result of `useUser` for each of `userIds`, in the same order. */
export function useUsers(userIds: readonly string[]): (User | null | undefined)[] {
  const api = useApi();
  return useQueries({ queries: userIds.map((id) => getUserQuery(api, id)), combine: selectUsers });
}
