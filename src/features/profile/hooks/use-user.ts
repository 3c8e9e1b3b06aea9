import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/shared/session';
import { getUserQuery, type User } from '@/shared/session/user-cache';

/** Returns null for a deleted user or a null `userId`, and undefined while loading. */
export function useUser(userId: string | null | undefined): User | null | undefined {
  const { data } = useQuery({ ...getUserQuery(useApi(), userId ?? ''), enabled: Boolean(userId) });
  return userId === null ? null : data;
}
