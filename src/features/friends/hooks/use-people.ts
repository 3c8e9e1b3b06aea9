import { useQuery } from '@tanstack/react-query';

import { useAccount, useApi, useSocketEvent } from '@/shared/session';

import {
  applyPersonChange,
  findCachedPerson,
  getFriendsQuery,
  getPersonQuery,
  getRequestsQuery,
  refreshPeople,
  type FriendRequest,
} from '../api/people-queries';

/** Friends by name, without blocked ones. */
export function useFriends() {
  return useQuery(getFriendsQuery(useApi()));
}

export function useFriendRequests() {
  return useQuery(getRequestsQuery(useApi()));
}

const countIncomingRequests = (requests: FriendRequest[]) =>
  requests.filter(({ person }) => person.relation === 'incoming').length;

export function useIncomingRequestCount(): number {
  return useQuery({ ...getRequestsQuery(useApi()), select: countIncomingRequests }).data ?? 0;
}

/** `data` is null if nobody has `handle`. A person from a cached list shows at once, also offline. */
export function usePerson(handle: string) {
  const { api, queryClient } = useAccount();
  return useQuery({
    ...getPersonQuery(api, handle),
    initialData: () => findCachedPerson(queryClient, handle),
    initialDataUpdatedAt: 0,
  });
}

/** Keeps the friends loaded for offline use, and applies other users' and devices' changes. */
export function usePeopleUpdates(): void {
  const { queryClient } = useAccount();
  useFriends();
  useSocketEvent('friend:request', ({ person }) => applyPersonChange(queryClient, person));
  useSocketEvent('block:changed', () => refreshPeople(queryClient));
  useSocketEvent('profile:changed', () => refreshPeople(queryClient));
}
