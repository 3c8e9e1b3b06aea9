import { useTranslation } from 'react-i18next';

import {
  PersonActions,
  PersonSkeleton,
  PersonSummary,
  toSearchTerm,
  usePerson,
} from '@/features/friends';
import type { PageProps } from '@/shared/navigation';
import { EmptyState, QueryPlaceholder, Sheet } from '@/shared/ui';

export function PersonPage({ navigation, route }: PageProps<'Person'>) {
  const { t } = useTranslation('friends');
  const handle = toSearchTerm(route.params.handle).toLowerCase();
  const personQuery = usePerson(handle);
  const person = personQuery.data;

  return (
    <Sheet visible onClose={navigation.goBack}>
      {person === undefined && (
        <QueryPlaceholder query={personQuery} compact skeleton={<PersonSkeleton />} />
      )}
      {person === null && (
        <EmptyState
          compact
          title={t('person.notFoundTitle')}
          message={t('person.notFoundMessage', { handle })}
        />
      )}
      {person && (
        <>
          <PersonSummary person={person} />
          <PersonActions
            person={person}
            onMessage={(conversationId) => navigation.popTo('Conversation', { conversationId })}
          />
        </>
      )}
    </Sheet>
  );
}
