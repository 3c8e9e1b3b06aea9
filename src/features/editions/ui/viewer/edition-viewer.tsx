import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolateColor,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {
  Carousel,
  type CarouselAnimation,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Message } from '@/features/messages';
import { spacing, useTheme } from '@/shared/theme';
import { IconButton, Text } from '@/shared/ui';

import { useWeekDates } from '../../hooks/use-edition-text';
import { useMarkOpened } from '../../hooks/use-editions';
import { getPalette } from '../../lib/palette';
import { ProgressBars } from './progress-bars';
import type { SlideProps } from './slide-context';
import { SlideFrame } from './slide-frame';
import { SLIDES } from './slides';
import { SLIDE_TIMING, useSwipeGesture } from './use-swipe-gesture';

const SLIDE_INDEXES = SLIDES.map((_, index) => index);
const TRANSITION: CarouselAnimation = { type: 'timing', ...SLIDE_TIMING };

export function EditionViewer({ edition, onOpenMessage, onClose }: SlideProps) {
  const { t } = useTranslation(['editions', 'common']);
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const dates = useWeekDates(edition);
  const carousel = useRef<CarouselRef>(null);
  const progress = useSharedValue(0);
  const { scrollOffset, configureGesture, isSwipeRelease } = useSwipeGesture();
  useMarkOpened(edition);

  const backgrounds = SLIDES.map(({ pastel }) => getPalette(pastel, theme).background);
  const backgroundStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(progress.get(), SLIDE_INDEXES, backgrounds),
  }));

  function showSlide(index: number) {
    if (SLIDE_INDEXES.includes(index)) carousel.current?.scrollTo({ index });
  }

  function openMessage(message: Message) {
    if (!isSwipeRelease()) onOpenMessage(message);
  }

  return (
    <Animated.View style={[styles.viewer, { paddingTop: insets.top }, backgroundStyle]}>
      <ProgressBars progress={progress} onSelect={showSlide} />
      <View style={styles.header}>
        <Text weight="bold" numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.title}>
          {t('viewerTitle', { dates })}
        </Text>
        <IconButton
          variant={theme.scheme === 'dark' ? 'muted' : 'surface'}
          icon={X}
          label={t('common:close')}
          onPress={onClose}
        />
      </View>
      <Carousel
        ref={carousel}
        data={SLIDES}
        loop={false}
        overscrollEnabled={false}
        scrollOffsetValue={scrollOffset}
        progress={progress}
        animation={TRANSITION}
        style={styles.carousel}
        onConfigurePanGesture={configureGesture}
        renderItem={({ item: { pastel, Content }, index }) => (
          <SlideFrame
            index={index}
            progress={progress}
            pastel={pastel}
            onStep={(step) => {
              if (!isSwipeRelease()) showSlide(index + step);
            }}
          >
            <Content edition={edition} onOpenMessage={openMessage} onClose={onClose} />
          </SlideFrame>
        )}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingRight: spacing.screen,
    paddingBottom: 6,
    paddingLeft: 20,
  },
  title: { flex: 1 },
  carousel: { flex: 1 },
});
