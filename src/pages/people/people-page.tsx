import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePeopleSearch } from '@/features/friends';
import { useConnectionStatus } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { OfflineBanner, Screen, SearchField, TitleHeader } from '@/shared/ui';

import { FriendList } from './friend-list';
import { SearchResults } from './search-results';

const MAX_SEARCH_LENGTH = 80;

export function PeoplePage() {
  const { t } = useTranslation('friends');
  const isOffline = useConnectionStatus() === 'offline';
  const [searchText, setSearchText] = useState('');
  const search = usePeopleSearch(searchText);

  return (
    <Screen edges={['top']}>
      <TitleHeader title={t('title')} />
      <SearchField
        placeholder={t('search.placeholder')}
        maxLength={MAX_SEARCH_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <OfflineBanner visible={isOffline} />
      {search.isActive ? (
        <SearchResults text={searchText} query={search.query} />
      ) : (
        <FriendList showsSearchHint={searchText.trim() !== ''} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screen, marginBottom: 12 },
});
