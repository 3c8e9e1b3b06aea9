import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { Sound, SoundEndReason } from '@/shared/services/audio-player';
import type { SpeakOptions, SpeechService } from '@/shared/services/speech';

import { activatePlaybackSession } from './audio-session';

// iOS multiplies its default rate of 0.5 by `rate`, on a scale whose maximum of 1 is about four
// times normal speed. Android's rate is linear.
const IOS_RATE_SLOPE = 1 / 3;

function toPlatformRate(rate: number): number {
  return Platform.OS === 'ios' ? 1 + (rate - 1) * IOS_RATE_SLOPE : rate;
}

function speak({ text, language, rate, onWord, onEnd }: SpeakOptions): Sound {
  let isActive = true;

  function end(reason: SoundEndReason): void {
    if (!isActive) return;
    isActive = false;
    onEnd(reason);
  }

  // Android throws for a text over `maxSpeechInputLength`, and calls no callback.
  function speakFrom(startIndex: number): void {
    if (!isActive) return;
    const endIndex = Math.min(text.length, startIndex + Speech.maxSpeechInputLength - 1);
    Speech.speak(text.slice(startIndex, endIndex), {
      language,
      rate: toPlatformRate(rate),
      // Android holds an utterance back while its engine starts, and `stop` does not remove it.
      onStart: () => {
        if (!isActive && Platform.OS === 'android') void Speech.stop();
      },
      onBoundary: ({ charIndex }: { charIndex: number }) => {
        if (isActive) onWord(startIndex + charIndex);
      },
      onDone: () => (endIndex < text.length ? speakFrom(endIndex) : end('finished')),
      onStopped: () => end('interrupted'),
      onError: () => end('failed'),
    });
  }

  // The synthesizer uses the app's session, whose default category obeys the silent switch.
  activatePlaybackSession().then(
    () => speakFrom(0),
    () => end('failed'),
  );

  return {
    stop() {
      if (!isActive) return;
      isActive = false;
      void Speech.stop();
    },
  };
}

export function createSpeech(): SpeechService {
  return { speak };
}
