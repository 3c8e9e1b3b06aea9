import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useEmotionLabel } from '@/features/emotions';
import { emotionColors, radii } from '@/shared/theme';
import { OrbFace, Text } from '@/shared/ui';

import { getStageProgress } from '../../lib/reveal';
import type { EmotionShare } from '../../lib/shares';
import { CountUp } from '../viewer/count-up';
import { useSlide } from '../viewer/slide-context';

type ShareRowProps = EmotionShare & { largestShare: number; order: number };

export function ShareRow({ emotion, share, percent, largestShare, order }: ShareRowProps) {
  const { t } = useTranslation('editions');
  const { reveal, isCompact } = useSlide();
  const label = useEmotionLabel()(emotion);
  const barStyle = useAnimatedStyle(() => ({
    width: `${(share / largestShare) * getStageProgress(reveal.get(), order) * 100}%`,
  }));

  return (
    <View
      accessible
      role="listitem"
      aria-label={t('emotionPercent', { emotion: label, percent })}
      style={[styles.row, isCompact && styles.compactRow]}
    >
      <OrbFace emotion={emotion} size={isCompact ? 22 : 28} />
      <Text weight="semiBold" style={styles.label}>
        {label}
      </Text>
      <View style={styles.track}>
        <Animated.View
          style={[styles.bar, { backgroundColor: emotionColors[emotion] }, barStyle]}
        />
      </View>
      <View style={styles.percent}>
        <CountUp
          value={percent}
          order={order}
          format={(value) => t('percent', { percent: value })}
          weight="bold"
          align="right"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 39 },
  compactRow: { minHeight: 29 },
  label: { flexShrink: 1, minWidth: 74 },
  track: { flex: 1 },
  bar: { minWidth: 10, height: 10, borderRadius: radii.pill },
  percent: { alignItems: 'flex-end', minWidth: 44 },
});
