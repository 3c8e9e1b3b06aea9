import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles, radii, spacing } from '@/shared/theme';
import { getHitSlop, PressableScale } from '@/shared/ui';

import { SLIDES } from './slides';

const TAB_HEIGHT = 24;
const HIT_SLOP = { top: getHitSlop(TAB_HEIGHT), bottom: getHitSlop(TAB_HEIGHT) };

type ProgressBarsProps = { progress: SharedValue<number>; onSelect: (index: number) => void };

/** One bar per slide. The bars are tabs, which is how a screen reader moves between slides. */
export function ProgressBars({ progress, onSelect }: ProgressBarsProps) {
  const { t } = useTranslation('editions');
  const styles = useStyles();
  const [selectedIndex, setSelectedIndex] = useState(0);

  useAnimatedReaction(
    () => Math.round(progress.get()),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setSelectedIndex, index);
    },
  );

  return (
    <View role="tablist" style={styles.bars}>
      {SLIDES.map(({ name }, index) => (
        <PressableScale
          key={name}
          role="tab"
          aria-label={t('slidePosition', {
            name: t(`slideNames.${name}`),
            position: index + 1,
            total: SLIDES.length,
          })}
          aria-selected={index === selectedIndex}
          hitSlop={HIT_SLOP}
          style={styles.tab}
          onPress={() => onSelect(index)}
        >
          <Bar index={index} progress={progress} />
        </PressableScale>
      ))}
    </View>
  );
}

function Bar({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    width: `${clamp(progress.get() - index + 1, 0, 1) * 100}%`,
  }));
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bars: { flexDirection: 'row', paddingHorizontal: spacing.screen + 2 },
  tab: { flex: 1, justifyContent: 'center', height: TAB_HEIGHT, paddingHorizontal: 2 },
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.strongFill },
  fill: { height: 4, borderRadius: radii.pill, backgroundColor: colors.text },
}));
