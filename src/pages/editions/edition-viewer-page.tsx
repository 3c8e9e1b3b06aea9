import { useTranslation } from 'react-i18next';

import { EditionSkeletons, EditionViewer, useEdition } from '@/features/editions';
import type { PageProps } from '@/shared/navigation';
import { BackHeader, EmptyState, QueryPlaceholder, Screen, ScrollContent } from '@/shared/ui';

export function EditionViewerPage({ navigation, route }: PageProps<'EditionViewer'>) {
  const { t } = useTranslation('editions');
  const { edition, ...query } = useEdition(route.params.editionId);

  if (edition) {
    return (
      <EditionViewer
        key={edition.id}
        edition={edition}
        onClose={() => navigation.goBack()}
        onOpenMessage={({ conversationId, sequence }) =>
          navigation.navigate('Conversation', { conversationId, sequence })
        }
      />
    );
  }
  return (
    <Screen>
      <BackHeader title={t('title')} />
      <ScrollContent>
        {edition === null ? (
          <EmptyState emotion="surprise" title={t('unavailableTitle')} />
        ) : (
          <QueryPlaceholder query={query} skeleton={<EditionSkeletons count={3} />} />
        )}
      </ScrollContent>
    </Screen>
  );
}
