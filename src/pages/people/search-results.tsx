import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { filterPeople, RelationButton, useFriends, type Person } from '@/features/friends';
import { useAppNavigation } from '@/shared/navigation';
import { useIsOnline } from '@/shared/session';
import { CardList, EmptyState, PersonRow, QueryPlaceholder, SectionHeader } from '@/shared/ui';

import { PeopleLinks } from './people-links';

type SearchResultsProps = { text: string; query: UseQueryResult<Person[]> };

export function SearchResults({ text, query }: SearchResultsProps) {
  const { t } = useTranslation('friends');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const friends = useFriends().data ?? [];
  const people = query.data ?? (isOnline ? [] : filterPeople(friends, text));

  return (
    <CardList
      data={people}
      keyExtractor={({ id }) => id}
      renderItem={({ item: person }) => (
        <PersonRow
          person={person}
          subtitle={`@${person.handle}`}
          onPress={() => navigation.navigate('Person', { handle: person.handle })}
        >
          <RelationButton person={person} />
        </PersonRow>
      )}
      ListHeaderComponent={people.length > 0 ? <SectionHeader title={t('search.results')} /> : null}
      ListEmptyComponent={
        query.data ? (
          <EmptyState compact title={t('search.emptyTitle')} message={t('search.emptyMessage')} />
        ) : (
          <QueryPlaceholder query={query} compact />
        )
      }
      ListFooterComponent={
        <>
          <SectionHeader title={t('search.more')} />
          <PeopleLinks />
        </>
      }
    />
  );
}
