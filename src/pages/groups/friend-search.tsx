import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SearchField, Text } from '@/shared/ui';

/** Fewer friends than this fit on one screen. */
const MIN_SEARCHABLE_COUNT = 6;

type FriendSearchFieldProps = {
  friendCount: number;
  value: string;
  onChangeText: (text: string) => void;
};

export function FriendSearchField({ friendCount, ...props }: FriendSearchFieldProps) {
  const { t } = useTranslation('conversations');
  if (friendCount < MIN_SEARCHABLE_COUNT && props.value === '') return null;
  return <SearchField placeholder={t('group.searchFriends')} {...props} />;
}

export function NoMatchesText({ searchText }: { searchText: string }) {
  const { t } = useTranslation('conversations');
  return (
    <Text color="secondaryText" align="center" style={styles.noMatches}>
      {t('group.noMatches', { query: searchText.trim() })}
    </Text>
  );
}

const styles = StyleSheet.create({
  noMatches: { paddingVertical: 24 },
});
