import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import type { CarouselPanGesture } from 'react-native-reanimated-carousel';

export const SLIDE_TIMING = { duration: 360, easing: Easing.out(Easing.cubic) };

/** Larger than a waveform's scrub offset. A vertical drag scrolls the slide instead. */
const SWIPE_OFFSET: [number, number] = [-12, 12];
const RELEASE_WINDOW_MS = 150;

/** Configures the swipe of a carousel that is as wide as the window. */
export function useSwipeGesture() {
  const slideWidth = Math.round(useWindowDimensions().width);
  const scrollOffset = useSharedValue(0);
  const draggedOffset = useSharedValue(0);
  const swipeEndTime = useSharedValue(0);

  const configureGesture = useCallback(
    (gesture: CarouselPanGesture) => {
      gesture
        .activeOffsetX(SWIPE_OFFSET)
        .failOffsetY(SWIPE_OFFSET)
        .onUpdate(() => {
          'worklet';
          draggedOffset.set(scrollOffset.get());
        })
        .onEnd(({ translationX }) => {
          'worklet';
          swipeEndTime.set(Date.now());
          // The carousel pages by velocity alone, and would undo a long drag that ends at rest.
          if (Math.abs(translationX) > slideWidth / 2) {
            const nearestOffset = Math.round(draggedOffset.get() / slideWidth) * slideWidth;
            scrollOffset.set(withTiming(nearestOffset, SLIDE_TIMING));
          }
        });
    },
    [draggedOffset, scrollOffset, slideWidth, swipeEndTime],
  );

  // A slide moves with the pointer, so the release that ends a swipe can also register as a press.
  const isSwipeRelease = () => Date.now() - swipeEndTime.get() < RELEASE_WINDOW_MS;

  return { scrollOffset, configureGesture, isSwipeRelease };
}
