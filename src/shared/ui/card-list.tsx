import { FlatList, StyleSheet, type FlatListProps, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/shared/theme';

const renderScrollView = (props: ScrollViewProps) => <KeyboardAwareScrollView {...props} />;

/** A virtualized list of rows with the margins of `ScrollContent`. It scrolls clear of the keyboard. */
export function CardList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      renderScrollComponent={renderScrollView}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.section}
      ListFooterComponentStyle={styles.section}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.row,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.screen,
  },
  section: { gap: spacing.row },
});
