import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EditionSkeletons, EditionViewer, useEdition } from '@/features/editions';
import { usePlayback } from '@/features/playback';
import type { PageProps } from '@/shared/navigation';
import { BackHeader, EmptyState, QueryPlaceholder, Screen, ScrollContent } from '@/shared/ui';

export function EditionViewerPage({ navigation, route }: PageProps<'EditionViewer'>) {
  const { t } = useTranslation('editions');
  const { edition, ...query } = useEdition(route.params.editionId);
  const playback = usePlayback();

  // The slides fill the screen, and leave no room for the mini player.
  useEffect(() => playback.pause(), [playback]);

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
