import { useCallback } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { CarouselPanGesture } from 'react-native-reanimated-carousel';

/** Larger than a waveform's scrub offset. A vertical drag scrolls the slide instead. */
const SWIPE_OFFSET: [number, number] = [-12, 12];
const RELEASE_WINDOW_MS = 150;

/** A slide moves with the pointer, so the release that ends a swipe can also register as a press. */
export function useSwipeGesture() {
  const swipeEndTime = useSharedValue(0);

  const configureGesture = useCallback(
    (gesture: CarouselPanGesture) => {
      gesture
        .activeOffsetX(SWIPE_OFFSET)
        .failOffsetY(SWIPE_OFFSET)
        .onEnd(() => {
          'worklet';
          swipeEndTime.set(Date.now());
        });
    },
    [swipeEndTime],
  );

  const isSwipeRelease = () => Date.now() - swipeEndTime.get() < RELEASE_WINDOW_MS;
  return { configureGesture, isSwipeRelease };
}
