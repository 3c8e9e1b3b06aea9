import type { ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { spacing } from '@/shared/theme';

import { ScrollContent } from './scroll-content';

type CardListProps<Item> = FlatListProps<Item> & { footer?: ReactNode };

/** A virtualized `ScrollContent`. */
export function CardList<Item>({ footer, ...props }: CardListProps<Item>) {
  return (
    <FlatList
      renderScrollComponent={(scrollProps) => <ScrollContent {...scrollProps} footer={footer} />}
      // Android's default detaches a header that scrolls away, and its text field loses the keyboard.
      removeClippedSubviews={false}
      style={styles.list}
      ListHeaderComponentStyle={styles.section}
      ListFooterComponentStyle={styles.section}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  section: { gap: spacing.row },
});
