import type { Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { sizes } from '@/shared/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_DIMMING = 0.15;
const DISABLED_OPACITY = 0.4;

export type PressableScaleProps = Omit<PressableProps, 'style'> & {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  pressedScale?: number;
  /** Whether to fade the control. The default is `disabled`. */
  dimmed?: boolean;
};

/** Returns the `hitSlop` that extends a control of `drawnSize` to the minimum touch target. */
export function getHitSlop(drawnSize: number): number {
  return Math.max(0, (sizes.touchTarget - drawnSize) / 2);
}

export function PressableScale({
  style,
  pressedScale = 0.96,
  disabled,
  dimmed = disabled ?? false,
  onPressIn,
  onPressOut,
  ...props
}: PressableScaleProps) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: dimmed ? DISABLED_OPACITY : 1 - pressProgress.get() * PRESSED_DIMMING,
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={(event) => {
        pressProgress.set(withTiming(1, { duration: 80 }));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(withTiming(0, { duration: 160 }));
        onPressOut?.(event);
      }}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
