import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useDateFormatter } from '@/shared/lib/use-date-formatter';
import { useDebouncedValue } from '@/shared/lib/use-debounced-value';
import { radii, useTheme } from '@/shared/theme';
import { Text } from '@/shared/ui';

import type { ListItem } from './list-items';

const HIDE_DELAY_MS = 1000;

type FloatingDayProps = { visibleItems: readonly ListItem[]; top: number };

/** Shows the day of the topmost message while the visible rows keep changing. */
export function FloatingDay({ visibleItems, top }: FloatingDayProps) {
  const { colors } = useTheme();
  const { formatDay } = useDateFormatter();
  const topItem = visibleItems.at(-1);
  const isScrolling = useDebouncedValue(topItem?.key, HIDE_DELAY_MS) !== topItem?.key;
  if (!isScrolling || !topItem || !('message' in topItem)) return null;
  return (
    <Animated.View
      aria-hidden
      entering={FadeIn}
      exiting={FadeOut}
      style={[styles.pill, { top, backgroundColor: colors.primary }]}
    >
      <Text variant="caption" weight="bold" color="onPrimary">
        {formatDay(topItem.message.createdAt)}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    marginTop: 4,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
