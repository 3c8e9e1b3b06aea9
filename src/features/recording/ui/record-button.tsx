import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn, useAnimatedStyle } from 'react-native-reanimated';

import { useAudioLevel } from '@/features/playback';
import { useIsMotionReduced } from '@/shared/lib/reduced-motion';
import { createThemedStyles, radii, sizes } from '@/shared/theme';
import { Icon } from '@/shared/ui';

import { type DragOffset, type HoldOutcome, useRecordGesture } from '../hooks/use-record-gesture';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

type RecordButtonProps = {
  isRecording: boolean;
  drag: DragOffset;
  onHoldStart: () => void;
  onHoldEnd: (outcome: HoldOutcome) => void;
  /** A screen reader cannot hold, so its activation starts a locked recording. */
  onActivate: () => void;
};

export function RecordButton({ isRecording, onActivate, ...gestureOptions }: RecordButtonProps) {
  const { t } = useTranslation('recording');
  const styles = useStyles();
  const gesture = useRecordGesture(gestureOptions);
  const { x: dragX, y: dragY } = gestureOptions.drag;
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: dragX.get() }, { translateY: dragY.get() }],
  }));

  return (
    <View>
      {isRecording && <LockHint dragY={dragY} />}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="button"
          aria-label={t('record')}
          accessibilityHint={t('recordHint')}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={onActivate}
          onAccessibilityTap={onActivate}
        >
          <Animated.View style={dragStyle}>
            {isRecording && <LevelHalo />}
            <View style={styles.button}>
              <Icon icon={Mic} size={26} color="onPrimary" />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

function LevelHalo() {
  const styles = useStyles();
  const level = useAudioLevel();
  const maxGrowth = useIsMotionReduced() ? 0 : 0.3;
  const levelStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1.2 + level.get() * maxGrowth }],
  }));
  return <Animated.View style={[styles.halo, levelStyle]} />;
}

function LockHint({ dragY }: { dragY: DragOffset['y'] }) {
  const styles = useStyles();
  const followStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragY.get() / 2 }] }));
  return (
    <Animated.View aria-hidden entering={FadeIn.delay(150)} style={styles.lockHintAnchor}>
      <Animated.View style={[styles.lockHint, followStyle]}>
        <Icon icon={Lock} size={19} />
        <Icon icon={ChevronUp} size={16} />
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.composer,
    height: sizes.composer,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  halo: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    opacity: 0.14,
  },
  lockHintAnchor: {
    position: 'absolute',
    bottom: sizes.composer + 18,
    left: 8,
    right: 8,
    pointerEvents: 'none',
  },
  lockHint: {
    alignItems: 'center',
    gap: 6,
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
}));
