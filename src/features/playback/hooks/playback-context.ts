import { createContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { useRequiredContext } from '@/shared/lib/required-context';

import type { AudioCache } from '../lib/audio-cache';
import type { Playback } from '../lib/playback';

type PlaybackContextValue = { playback: Playback; cache: AudioCache; level: SharedValue<number> };

export const PlaybackContext = createContext<PlaybackContextValue | null>(null);

export function usePlaybackContext(): PlaybackContextValue {
  return useRequiredContext(PlaybackContext, 'PlaybackProvider');
}

export function usePlayback(): Playback {
  return usePlaybackContext().playback;
}

/** The loudness of what is being played or recorded, from 0 to 1. */
export function useAudioLevel(): SharedValue<number> {
  return usePlaybackContext().level;
}
