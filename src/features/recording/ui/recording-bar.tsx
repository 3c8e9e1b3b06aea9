import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { BAR_PITCH, getBarCount, WAVEFORM_HEIGHT, WaveformBars } from '@/features/playback';
import { formatDuration } from '@/shared/lib/format-duration';
import { playHaptic } from '@/shared/lib/haptics';
import { createThemedStyles, radii, sizes } from '@/shared/theme';
import { Text } from '@/shared/ui';

import { useRecorder } from '../hooks/recorder-provider';
import { BUFFER_INTERVAL_MS } from '../lib/recorder';
import { MAX_DURATION_MS } from '../lib/recording';

const LIMIT_WARNING_MS = 10_000;

/** The timer and live level of the recording in progress. */
export function RecordingBar({ trailing }: { trailing?: ReactNode }) {
  const styles = useStyles();
  // An automatic screen lock would interrupt a hands-free recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <View style={styles.bar}>
      <RecordingDot />
      <RecordingTimer />
      <LiveWaveform />
      {trailing}
    </View>
  );
}

function RecordingDot() {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.3, { duration: 700 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

function RecordingTimer() {
  const { t } = useTranslation('recording');
  const styles = useStyles();
  const durationMs = useStore(
    useRecorder().meter,
    (meter) => Math.floor(meter.durationMs / 1000) * 1000,
  );
  const remainingMs = MAX_DURATION_MS - durationMs;
  const isNearLimit = remainingMs <= LIMIT_WARNING_MS;

  useEffect(() => {
    if (isNearLimit) playHaptic('warning');
  }, [isNearLimit]);

  return (
    <Text
      role="timer"
      aria-label={t('timer', { duration: formatDuration(durationMs) })}
      weight="bold"
      color={isNearLimit ? 'danger' : 'text'}
      maxFontSizeMultiplier={1.4}
      style={styles.timer}
    >
      {isNearLimit
        ? t('timeLeft', { duration: formatDuration(remainingMs) })
        : formatDuration(durationMs)}
    </Text>
  );
}

/** Each buffer adds a bar on the right, and the bars glide left until the next one arrives. */
function LiveWaveform() {
  const styles = useStyles();
  const levels = useStore(useRecorder().meter, (meter) => meter.levels);
  const [barCount, setBarCount] = useState(0);
  const offset = useSharedValue(0);
  const glideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    const glide = withTiming(-BAR_PITCH, { duration: BUFFER_INTERVAL_MS, easing: Easing.linear });
    offset.set(withSequence(withTiming(0, { duration: 0 }), glide));
  }, [levels, offset]);

  const barLevels = Array.from(
    { length: barCount },
    (_, index) => levels[levels.length - barCount + index] ?? 0,
  );

  return (
    <View
      aria-hidden
      style={styles.waveform}
      onLayout={(event) => setBarCount(getBarCount(event.nativeEvent.layout.width) + 1)}
    >
      <Animated.View style={[styles.bars, glideStyle]}>
        <WaveformBars levels={barLevels} color="text" />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.composer,
    paddingHorizontal: 16,
    borderRadius: radii.bubble,
    backgroundColor: colors.sentBubble,
  },
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.dangerFill },
  timer: { fontVariant: ['tabular-nums'] },
  waveform: { flex: 1, height: WAVEFORM_HEIGHT, overflow: 'hidden' },
  bars: { position: 'absolute', left: 0 },
}));
