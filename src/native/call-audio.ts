import InCallManager from 'react-native-incall-manager';

import type { CallAudioService } from '@/shared/services/call-audio';

import { setPlaybackMode } from './audio-session';

const VIBRATION_PATTERN_MS = [0, 800, 1200];
const NO_TIME_LIMIT = -1;
/** The library takes any value that is not a boolean, which its types omit. */
const AUTOMATIC_ROUTE = null as never;

export function createCallAudio(): CallAudioService {
  let isSpeakerDefault = false;

  return {
    start({ video }) {
      isSpeakerDefault = video;
      InCallManager.start({ media: video ? 'video' : 'audio' });
    },

    stop() {
      InCallManager.stop();
      // iOS rejects the change while CallKit still holds the session. Playback sets it again.
      setPlaybackMode().catch(() => undefined);
    },

    // A forced route overrides a headset, so the default route is left to the library.
    setSpeaker: (isOn) =>
      InCallManager.setForceSpeakerphoneOn(isOn === isSpeakerDefault ? AUTOMATIC_ROUTE : isOn),

    playTone(tone) {
      if (tone === 'ringback') {
        InCallManager.startRingback('_DTMF_');
        return () => InCallManager.stopRingback();
      }
      InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', NO_TIME_LIMIT);
      return () => InCallManager.stopRingtone();
    },
  };
}
