import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';

import type { MicrophoneService } from '@/shared/services/microphone';

import { setPlaybackMode } from './audio-session';

// iOS makes `sampleRate` the preferred hardware rate, so a lower one would degrade later playback.
const STREAM_OPTIONS = { sampleRate: 48_000, channels: 1, encoding: 'float32' };

export function createMicrophone(): MicrophoneService {
  return {
    async getPermission() {
      const { granted, canAskAgain } = await getRecordingPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      return (await requestRecordingPermissionsAsync()).granted;
    },

    async start(onBuffer) {
      const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
      const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
        onBuffer({ samples: new Float32Array(data), sampleRate }),
      );

      async function stop(): Promise<void> {
        subscription.remove();
        stream.stop();
        stream.release();
        await setPlaybackMode();
      }

      try {
        await stream.start();
      } catch (error) {
        // iOS has already switched the session to record-only when the engine fails to start.
        await stop();
        throw error;
      }
      return { stop };
    },
  };
}
