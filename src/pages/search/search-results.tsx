import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Message } from '@/features/messages';
import { SearchResultCard, useMessageSearch } from '@/features/search';
import { useAppNavigation } from '@/shared/navigation';
import {
  CardList,
  EmptyState,
  Notice,
  QueryPlaceholder,
  ScrollContent,
  SectionHeader,
  SkeletonRows,
} from '@/shared/ui';

export function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation(['search', 'common']);
  const navigation = useAppNavigation();
  const search = useMessageSearch(query);
  const { data: results, hasNextPage, isFetchNextPageError, isFetching, fetchNextPage } = search;

  const openMessage = useCallback(
    ({ conversationId, sequence }: Message) =>
      navigation.navigate('Conversation', { conversationId, sequence }),
    [navigation],
  );

  function renderPlaceholder() {
    if (query === '')
      return (
        <EmptyState compact emotion="calm" title={t('introTitle')} message={t('introMessage')} />
      );
    if (!results || search.isPlaceholderData) return <QueryPlaceholder query={search} compact />;
    return (
      <EmptyState
        compact
        emotion="surprise"
        title={t('emptyTitle')}
        message={t('emptyMessage', { query })}
      />
    );
  }

  if (!results?.length) return <ScrollContent>{renderPlaceholder()}</ScrollContent>;

  const count = results.length;
  return (
    <CardList
      data={results}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item }) => <SearchResultCard result={item} onOpen={openMessage} />}
      ListHeaderComponent={
        <SectionHeader
          title={hasNextPage ? t('partialCount', { total: count }) : t('count', { count })}
        />
      }
      ListFooterComponent={
        isFetchNextPageError && !isFetching ? (
          <Notice
            icon={CircleAlert}
            message={t('pageFailed')}
            actionLabel={t('common:retry')}
            onAction={() => fetchNextPage()}
          />
        ) : hasNextPage ? (
          <SkeletonRows count={1} />
        ) : null
      }
      onEndReached={() => {
        if (hasNextPage && !isFetching && !isFetchNextPageError) void fetchNextPage();
      }}
    />
  );
}
