import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { createThemedStyles, emotionColors, radii } from '@/shared/theme';
import { OrbFace, Text } from '@/shared/ui';

import { useSharesText, useWeekdayName } from '../../hooks/use-edition-text';
import type { EditionDay } from '../../lib/edition';
import { getStageProgress } from '../../lib/reveal';
import { Entrance } from '../viewer/entrance';
import { useSlide } from '../viewer/slide-context';

const ORB_SIZE = 34;
/** In percent of the column's height. */
const SEGMENT_GAP = 0.6;

type DayColumnProps = { day: EditionDay; order: number; isHighlighted: boolean };

/** One day's emotions, stacked with the largest on top, under that emotion's face. */
export function DayColumn({ day: { date, shares }, order, isHighlighted }: DayColumnProps) {
  const { t } = useTranslation('editions');
  const styles = useStyles();
  const { reveal } = useSlide();
  const getWeekdayName = useWeekdayName();
  const describeShares = useSharesText();
  const [largest] = shares;
  const day = getWeekdayName(date, 'long');
  const label = largest
    ? t('timeline.day', { day, emotions: describeShares(shares) })
    : t('timeline.emptyDay', { day });
  const riseStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(1 - getStageProgress(reveal.get(), order)) * 100}%` }],
  }));

  return (
    <View accessible role="img" aria-label={label} style={styles.column}>
      <Entrance effect="scale" order={order + 1} style={styles.orb}>
        {largest && <OrbFace emotion={largest.emotion} size={ORB_SIZE} />}
      </Entrance>
      <View style={styles.track}>
        <Animated.View style={[StyleSheet.absoluteFill, riseStyle]}>
          <Svg width="100%" height="100%" viewBox="0 0 1 100" preserveAspectRatio="none">
            {shares.map(({ emotion, share, offset }, index) => {
              const gap = index === 0 ? 0 : Math.min(SEGMENT_GAP, share * 50);
              return (
                <Rect
                  key={emotion}
                  y={offset * 100 + gap}
                  width={1}
                  height={share * 100 - gap}
                  fill={emotionColors[emotion]}
                />
              );
            })}
          </Svg>
        </Animated.View>
      </View>
      <View style={[styles.initial, isHighlighted && styles.highlightedInitial]}>
        <Text
          variant="secondary"
          weight="bold"
          color={isHighlighted ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.4}
        >
          {getWeekdayName(date, 'narrow')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { flex: 1, alignItems: 'center', gap: 8 },
  orb: { height: ORB_SIZE },
  track: {
    flex: 1,
    width: '72%',
    maxWidth: 32,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  initial: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    borderRadius: radii.pill,
  },
  highlightedInitial: { backgroundColor: colors.primary },
}));
