import { useMemo, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsMotionReduced } from '@/shared/lib/reduced-motion';
import { spacing, useTheme } from '@/shared/theme';

import { getPalette } from '../../lib/palette';
import { REVEAL_DURATION_MS } from '../../lib/reveal';
import { SlideContext } from './slide-context';

const COMPACT_HEIGHT = 700;
/** The distance from the centre, in slide widths, within which a slide is on screen. */
const VISIBLE_DISTANCE = 0.97;
/** A tap within this fraction of the width, from the left, goes back. */
const BACK_ZONE = 0.3;

type SlideFrameProps = {
  index: number;
  /** The carousel's position, as a fractional slide index. */
  progress: SharedValue<number>;
  pastel: string;
  onStep: (step: 1 | -1) => void;
  children: ReactNode;
};

/** The scrolling, tappable area of a slide. It restarts the slide's reveal on each appearance. */
export function SlideFrame({ index, progress, pastel, onStep, children }: SlideFrameProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useIsMotionReduced();
  const reveal = useSharedValue(isMotionReduced ? 1 : 0);

  useAnimatedReaction(
    () => Math.abs(progress.get() - index) < VISIBLE_DISTANCE,
    (isVisible, wasVisible) => {
      if (isMotionReduced || isVisible === wasVisible) return;
      const timing = { duration: REVEAL_DURATION_MS, easing: Easing.linear };
      reveal.set(isVisible ? withTiming(1, timing) : 0);
    },
  );

  const state = useMemo(
    () => ({ reveal, palette: getPalette(pastel, theme), isCompact: height < COMPACT_HEIGHT }),
    [reveal, pastel, theme, height],
  );

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        android_disableSound
        style={[styles.content, { paddingBottom: insets.bottom + spacing.screen }]}
        onPress={({ nativeEvent }) => onStep(nativeEvent.pageX < width * BACK_ZONE ? -1 : 1)}
      >
        <SlideContext value={state}>{children}</SlideContext>
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: 10, paddingHorizontal: 20, userSelect: 'none' },
});
