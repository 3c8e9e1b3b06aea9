import { type ReactNode, useMemo } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 20;
const DISMISS_VELOCITY = 400;

type SwipeToDismissProps = { onDismiss: () => void; children: ReactNode };

/** Follows an upward swipe, as the system's banners do. */
export function SwipeToDismiss({ onDismiss, children }: SwipeToDismissProps) {
  const distance = useSharedValue(0);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY(-ACTIVATION_DISTANCE)
        .onUpdate(({ translationY }) => distance.set(Math.max(0, -translationY)))
        .onEnd(({ velocityY }, isCompleted) => {
          const isDismissed = distance.get() > DISMISS_DISTANCE || -velocityY > DISMISS_VELOCITY;
          if (isCompleted && isDismissed) scheduleOnRN(onDismiss);
          else distance.set(withSpring(0, { duration: 250, dampingRatio: 1 }));
        }),
    [distance, onDismiss],
  );
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: -distance.get() }] }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={style}>{children}</Animated.View>
    </GestureDetector>
  );
}
