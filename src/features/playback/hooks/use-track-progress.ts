import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { PROGRESS_INTERVAL_MS } from '@/shared/services/audio-player';

import { getDurationMs, type Track } from '../lib/track';
import { usePlayback } from './playback-context';

/** A voice reports its position only once per word. */
const WORD_INTERVAL_MS = 300;

/** Follows the played fraction of `track` on the UI thread, without rendering. */
export function useTrackProgress(
  track: Track,
  isScrubbing?: SharedValue<boolean>,
): SharedValue<number> {
  const playback = usePlayback();
  const { id } = track;
  const durationMs = Math.max(1, getDurationMs(track));
  const intervalMs = track.source.kind === 'speech' ? WORD_INTERVAL_MS : PROGRESS_INTERVAL_MS;
  const progress = useSharedValue(playback.getPositionMs(id) / durationMs);

  useEffect(() => {
    function updateProgress(): void {
      if (isScrubbing?.get()) return;
      const fraction = Math.min(1, playback.getPositionMs(id) / durationMs);
      progress.set(withTiming(fraction, { duration: intervalMs, easing: Easing.linear }));
    }
    updateProgress();
    return playback.subscribeToPosition(updateProgress);
  }, [playback, id, durationMs, intervalMs, progress, isScrubbing]);

  return progress;
}
