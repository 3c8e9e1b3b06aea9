import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, useTheme } from '@/shared/theme';

import { buttonVariants, type ButtonVariant } from './button-variants';
import { Text } from './text';

const MAX_COUNT = 99;

type BadgeProps = { count: number; variant?: ButtonVariant; style?: StyleProp<ViewStyle> };

/** Renders nothing for a `count` of 0. */
export function Badge({ count, variant = 'primary', style }: BadgeProps) {
  const { colors } = useTheme();
  const { background, foreground } = buttonVariants[variant];
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      <Text variant="caption" weight="bold" color={foreground} maxFontSizeMultiplier={1.4}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
  },
});
