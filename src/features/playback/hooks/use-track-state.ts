import { useEffect, useSyncExternalStore } from 'react';

import { getCacheKey } from '../lib/audio-cache';
import type { PlaybackStatus } from '../lib/playback';
import type { Track } from '../lib/track';
import { usePlayback, usePlaybackContext } from './playback-context';

export function useTrackStatus(trackId: string): PlaybackStatus {
  const playback = usePlayback();
  return useSyncExternalStore(playback.subscribe, () => playback.getStatus(trackId));
}

export function useIsHeard(trackId: string): boolean {
  const playback = usePlayback();
  return useSyncExternalStore(playback.subscribe, () => playback.isHeard(trackId));
}

/** Downloads the track while it is on screen, so that it starts at once and plays offline. */
export function usePrefetch({ id, source, location }: Track, isEnabled: boolean): void {
  const { cache } = usePlaybackContext();
  const cacheKey = getCacheKey(id, location?.conversationId);
  const audioUrl = isEnabled && source.kind === 'remote' ? source.audioUrl : null;
  useEffect(() => {
    if (audioUrl === null) return;
    const controller = new AbortController();
    cache.prefetch(cacheKey, audioUrl, controller.signal);
    return () => controller.abort();
  }, [cache, cacheKey, audioUrl]);
}

/** The position in whole seconds, so that the caller renders once a second. */
export function usePositionMs(trackId: string): number {
  const playback = usePlayback();
  return useSyncExternalStore(
    playback.subscribeToPosition,
    () => Math.floor(playback.getPositionMs(trackId) / 1000) * 1000,
  );
}
