import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { EditionCard, EditionSkeletons, useEditions, type Edition } from '@/features/editions';
import { useAppNavigation } from '@/shared/navigation';
import { useConnectionStatus } from '@/shared/session';
import {
  CardList,
  EmptyState,
  Notice,
  OfflineBanner,
  QueryPlaceholder,
  Screen,
  ScrollContent,
  TitleHeader,
} from '@/shared/ui';

export function EditionsPage() {
  const { t } = useTranslation(['editions', 'common']);
  const navigation = useAppNavigation();
  const isOffline = useConnectionStatus() === 'offline';
  const query = useEditions();
  const { data: editions, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;

  const openEdition = useCallback(
    ({ id }: Edition) => navigation.navigate('EditionViewer', { editionId: id }),
    [navigation],
  );

  function renderFooter() {
    if (!hasNextPage || isOffline) return null;
    if (!isFetchNextPageError || isFetching) return <EditionSkeletons count={1} />;
    return (
      <Notice
        icon={CircleAlert}
        message={t('pageFailed')}
        actionLabel={t('common:retry')}
        onAction={() => fetchNextPage()}
      />
    );
  }

  return (
    <Screen edges={['top']}>
      <TitleHeader title={t('title')} />
      <OfflineBanner visible={isOffline && editions !== undefined} />
      {editions?.length ? (
        <CardList
          data={editions}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <EditionCard edition={item} onOpen={openEdition} />}
          ListFooterComponent={renderFooter()}
          onEndReached={() => {
            if (hasNextPage && !isOffline && !isFetchNextPageError) void fetchNextPage();
          }}
        />
      ) : (
        <ScrollContent>
          {editions ? (
            <EmptyState emotion="calm" title={t('emptyTitle')} message={t('emptyMessage')} />
          ) : (
            <QueryPlaceholder query={query} skeleton={<EditionSkeletons count={4} />} />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
