import Reply from 'lucide-react-native/icons/reply';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playHaptic } from '@/shared/lib/haptics';
import { createThemedStyles, radii, spacing } from '@/shared/theme';
import { Icon } from '@/shared/ui';

/** Greater than the waveform slider's, so that scrubbing activates first. */
const ACTIVATION_DISTANCE = 16;
const MAX_VERTICAL_DISTANCE = 12;
const REPLY_DISTANCE = 56;
const OVERSHOOT_RATIO = 0.2;
const ICON_DISC_SIZE = 34;

type SwipeToReplyProps = { isEnabled: boolean; onReply: () => void; children: ReactNode };

/** The swipe runs leftwards, because a rightward one is the system's back gesture on iOS. */
export function SwipeToReply({ isEnabled, onReply, children }: SwipeToReplyProps) {
  const styles = useStyles();
  const distance = useSharedValue(0);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(isEnabled)
        .activeOffsetX(-ACTIVATION_DISTANCE)
        .failOffsetX(ACTIVATION_DISTANCE)
        .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
        .onUpdate(({ translationX }) => {
          const overshoot = Math.max(0, -translationX - REPLY_DISTANCE);
          if (overshoot > 0 && distance.get() <= REPLY_DISTANCE) scheduleOnRN(playHaptic, 'light');
          distance.set(Math.max(0, -translationX) - overshoot * (1 - OVERSHOOT_RATIO));
        })
        .onEnd((_event, isCompleted) => {
          if (isCompleted && distance.get() > REPLY_DISTANCE) scheduleOnRN(onReply);
          distance.set(withSpring(0, { duration: 250, dampingRatio: 1 }));
        }),
    [isEnabled, distance, onReply],
  );

  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));
  const iconStyle = useAnimatedStyle(() => {
    const progress = Math.min(1, distance.get() / REPLY_DISTANCE);
    return { opacity: progress, transform: [{ scale: 0.5 + progress / 2 }] };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        <Animated.View style={[styles.iconDisc, iconStyle]}>
          <Icon icon={Reply} size={18} color="onPrimary" />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { justifyContent: 'center' },
  iconDisc: {
    position: 'absolute',
    right: spacing.screen,
    alignItems: 'center',
    justifyContent: 'center',
    width: ICON_DISC_SIZE,
    height: ICON_DISC_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
