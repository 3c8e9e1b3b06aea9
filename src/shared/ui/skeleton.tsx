import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles, radii, spacing } from '@/shared/theme';

type SkeletonProps = {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

export function Skeleton({
  width = '100%',
  height = 12,
  radius = radii.pill,
  style,
}: SkeletonProps) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[styles.skeleton, { width, height, borderRadius: radius }, style, pulseStyle]}
    />
  );
}

type SkeletonRowsProps = { count?: number; variant?: 'card' | 'plain' };

/** Placeholders in the shape of rows with an avatar and two lines. */
export function SkeletonRows({ count = 5, variant = 'card' }: SkeletonRowsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const avatarSize = variant === 'card' ? 44 : 52;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={variant === 'card' && styles.cards}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.row, variant === 'card' && styles.card]}>
          <Skeleton width={avatarSize} height={avatarSize} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 ? '38%' : '50%'} height={14} />
            <Skeleton width={index % 2 ? '76%' : '64%'} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  skeleton: { backgroundColor: colors.fill },
  cards: { gap: spacing.row },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  card: { paddingHorizontal: 12, borderRadius: radii.row, backgroundColor: colors.surface },
  lines: { flex: 1, gap: 8 },
}));
