import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Slider } from 'react-native-awesome-slider';
import Animated, { useSharedValue } from 'react-native-reanimated';

import { formatDuration } from '@/shared/lib/format-duration';
import { sizes } from '@/shared/theme';

import { usePlayback } from '../hooks/playback-context';
import { useTrackProgress } from '../hooks/use-track-progress';
import { usePositionMs } from '../hooks/use-track-state';
import { getDurationMs, getWaveform, type Track } from '../lib/track';
import { fitWaveform, getBarCount, WAVEFORM_HEIGHT } from '../lib/waveform-bars';
import { WaveformBars } from './waveform-bars';

const ACCESSIBILITY_STEP_MS = 5000;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const VERTICAL_SLOP = (sizes.touchTarget - WAVEFORM_HEIGHT) / 2;
const PAN_HIT_SLOP = { top: VERTICAL_SLOP, bottom: VERTICAL_SLOP, left: 0, right: 0 };
/** Less than the reply swipe needs, so that a drag on the waveform scrubs. */
const SCRUB_OFFSET: [number, number] = [-3, 3];
const SCROLL_OFFSET: [number, number] = [-12, 12];

type TrackWaveformProps = {
  track: Track;
  /** Only the selected track scrubs. On the others, a drag is left to the bubble's reply swipe. */
  isSelected: boolean;
  /** Reports the position under the finger, and null when it lifts. */
  onScrub: (positionMs: number | null) => void;
};

export function TrackWaveform({ track, isSelected, onScrub }: TrackWaveformProps) {
  const playback = usePlayback();
  const [width, setWidth] = useState(0);
  const levels = fitWaveform(getWaveform(track), getBarCount(width));
  const playedFraction = playback.getPositionMs(track.id) / Math.max(1, getDurationMs(track));

  return (
    <View style={styles.waveform} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {isSelected ? (
        <Scrubber track={track} levels={levels} onScrub={onScrub} />
      ) : (
        <FilledBars
          levels={levels}
          fillStyle={playedFraction > 0 && { width: width * playedFraction }}
        />
      )}
    </View>
  );
}

type FilledBarsProps = { levels: number[]; fillStyle: StyleProp<ViewStyle> };

function FilledBars({ levels, fillStyle }: FilledBarsProps) {
  return (
    <View aria-hidden style={styles.bars}>
      <WaveformBars levels={levels} color="strongFill" />
      {fillStyle && (
        <Animated.View style={[fillStyle, styles.fill]}>
          <WaveformBars levels={levels} color="text" />
        </Animated.View>
      )}
    </View>
  );
}

type ScrubberProps = Omit<TrackWaveformProps, 'isSelected'> & { levels: number[] };

function Scrubber({ track, levels, onScrub }: ScrubberProps) {
  const { t } = useTranslation('playback');
  const playback = usePlayback();
  const isScrubbing = useSharedValue(false);
  const minimum = useSharedValue(0);
  const maximum = useSharedValue(1);
  const progress = useTrackProgress(track, isScrubbing);
  const positionMs = usePositionMs(track.id);
  const durationMs = getDurationMs(track);

  return (
    <View
      accessible
      // iOS ignores role="slider", and VoiceOver could not adjust the position.
      accessibilityRole="adjustable"
      aria-label={t('position')}
      aria-valuemin={0}
      aria-valuemax={Math.floor(durationMs / 1000)}
      aria-valuenow={Math.floor(positionMs / 1000)}
      aria-valuetext={t('positionValue', {
        position: formatDuration(positionMs),
        duration: formatDuration(durationMs),
      })}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        playback.seek(track, positionMs + direction * ACCESSIBILITY_STEP_MS);
      }}
      style={styles.bars}
    >
      <Slider
        progress={progress}
        minimumValue={minimum}
        maximumValue={maximum}
        isScrubbing={isScrubbing}
        isRTL={false}
        sliderHeight={WAVEFORM_HEIGHT}
        thumbWidth={0}
        panHitSlop={PAN_HIT_SLOP}
        activeOffsetX={SCRUB_OFFSET}
        failOffsetY={SCROLL_OFFSET}
        style={styles.slider}
        renderThumb={renderNothing}
        renderBubble={renderNothing}
        renderContainer={({ seekStyle }) => <FilledBars levels={levels} fillStyle={seekStyle} />}
        onValueChange={(fraction) => onScrub(fraction * durationMs)}
        onSlidingComplete={(fraction) => {
          playback.seek(track, fraction * durationMs);
          onScrub(null);
        }}
      />
    </View>
  );
}

const renderNothing = (): null => null;

const styles = StyleSheet.create({
  waveform: { flex: 1, height: WAVEFORM_HEIGHT },
  // Absolute positioning keeps the bars' width from feeding back into the measured width.
  bars: { position: 'absolute', left: 0, right: 0, top: 0, height: WAVEFORM_HEIGHT },
  slider: { flex: 0, flexBasis: 'auto' },
  fill: {
    position: 'absolute',
    left: 0,
    height: WAVEFORM_HEIGHT,
    overflow: 'hidden',
    backgroundColor: 'transparent',
  },
});
