import { queryOptions, type QueryClient } from '@tanstack/react-query';

import { catchNotFound, type ApiClient, type Schemas } from '@/shared/api';
import { restartQueries } from '@/shared/lib/restart-queries';
import { persistedQueryOptions } from '@/shared/storage';

export type Person = Schemas['PersonResponse'];
export type FriendRequest = Schemas['FriendRequestResponse'];

const PEOPLE_KEY = ['people'];
const FRIENDS_KEY = [...PEOPLE_KEY, 'friends'];
const REQUESTS_KEY = [...PEOPLE_KEY, 'requests'];
const SEARCH_KEY = [...PEOPLE_KEY, 'search'];
const HANDLE_KEY = [...PEOPLE_KEY, 'handle'];

export function getFriendsQuery(api: ApiClient) {
  return queryOptions({
    ...persistedQueryOptions,
    queryKey: FRIENDS_KEY,
    queryFn: async () => (await api.get('/friends')).items,
  });
}

export function getRequestsQuery(api: ApiClient) {
  return queryOptions({
    ...persistedQueryOptions,
    queryKey: REQUESTS_KEY,
    queryFn: async () => (await api.get('/friendships')).items,
  });
}

export function getSearchQuery(api: ApiClient, term: string) {
  return queryOptions({
    queryKey: [...SEARCH_KEY, term],
    queryFn: async ({ signal }) => (await api.get('/users', { query: { q: term }, signal })).items,
  });
}

/** The query resolves to null if nobody has `handle`. */
export function getPersonQuery(api: ApiClient, handle: string) {
  return queryOptions({
    queryKey: [...HANDLE_KEY, handle],
    queryFn: () => catchNotFound(api.get('/users/by-handle/{handle}', { path: { handle } })),
  });
}

/** Finds `handle` among the cached friends, requests and search results. */
export function findCachedPerson(queryClient: QueryClient, handle: string): Person | undefined {
  const friends = queryClient.getQueryData<Person[]>(FRIENDS_KEY) ?? [];
  const requests = queryClient.getQueryData<FriendRequest[]>(REQUESTS_KEY) ?? [];
  const searches = queryClient.getQueriesData<Person[]>({ queryKey: SEARCH_KEY });
  return [
    ...friends,
    ...requests.map(({ person }) => person),
    ...searches.flatMap(([, results]) => results ?? []),
  ].find((person) => person.handle === handle);
}

export function refreshPeople(queryClient: QueryClient): void {
  void restartQueries(queryClient, PEOPLE_KEY);
}

/** Shows a changed relation wherever `changed` is cached, then refetches for order and additions. */
export function applyPersonChange(queryClient: QueryClient, changed: Person): void {
  const isCurrent = ({ id, relation }: Person) =>
    id !== changed.id || relation === changed.relation;

  queryClient.setQueryData<Person[]>(FRIENDS_KEY, (friends) => friends?.filter(isCurrent));
  queryClient.setQueryData<FriendRequest[]>(REQUESTS_KEY, (requests) =>
    requests?.filter(({ person }) => isCurrent(person)),
  );
  queryClient.setQueriesData<Person[]>({ queryKey: SEARCH_KEY }, (results) =>
    results?.map((person) => (person.id === changed.id ? changed : person)),
  );
  queryClient.setQueriesData<Person | null>({ queryKey: HANDLE_KEY }, (person) =>
    person?.id === changed.id ? changed : person,
  );
  refreshPeople(queryClient);
}
