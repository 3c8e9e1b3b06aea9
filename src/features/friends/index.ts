export type { FriendRequest, Person } from './api/people-queries';
export { useContacts } from './hooks/use-contacts';
export {
  useFriendRequests,
  useFriends,
  useIncomingRequestCount,
  usePeopleUpdates,
  usePerson,
} from './hooks/use-people';
export { usePeopleSearch } from './hooks/use-people-search';
export { useShareInvitation } from './hooks/use-share-invitation';
export { filterPeople, toSearchTerm } from './lib/search';
export { PersonActions } from './ui/person-actions';
export { PersonSkeleton, PersonSummary } from './ui/person-summary';
export { RelationButton } from './ui/relation-button';
export { RequestRow } from './ui/request-row';
