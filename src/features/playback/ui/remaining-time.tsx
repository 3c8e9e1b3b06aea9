import { StyleSheet } from 'react-native';

import { formatDuration } from '@/shared/lib/format-duration';
import { Text } from '@/shared/ui';

import { usePositionMs } from '../hooks/use-track-state';
import { getDurationMs, type Track } from '../lib/track';

type RemainingTimeProps = { track: Track; scrubPositionMs?: number | null };

/** Shows the duration, which counts down during playback. */
export function RemainingTime({ track, scrubPositionMs }: RemainingTimeProps) {
  const positionMs = usePositionMs(track.id);
  return (
    <Text variant="secondary" weight="semiBold" maxFontSizeMultiplier={1.3} style={styles.time}>
      {formatDuration(getDurationMs(track) - (scrubPositionMs ?? positionMs))}
    </Text>
  );
}

const styles = StyleSheet.create({
  time: { fontSize: 13, fontVariant: ['tabular-nums'] },
});
