import {
  type AudioPlayerService,
  PROGRESS_INTERVAL_MS,
  type SoundEndReason,
} from '@/shared/services/audio-player';

export function createBrowserAudioPlayer(): AudioPlayerService {
  return {
    play({ uri, positionMs, rate, onProgress, onEnd }) {
      const audio = new Audio(uri);
      const timer = setInterval(() => onProgress(audio.currentTime * 1000), PROGRESS_INTERVAL_MS);
      let isActive = true;

      function stop(): void {
        isActive = false;
        clearInterval(timer);
        audio.pause();
      }

      function endPlayback(reason: SoundEndReason): void {
        if (!isActive) return;
        stop();
        onEnd(reason);
      }

      audio.currentTime = positionMs / 1000;
      audio.playbackRate = rate;
      audio.onended = () => endPlayback('finished');
      audio.onerror = () => endPlayback('failed');
      audio.play().catch(() => endPlayback('failed'));

      return {
        stop,
        setRate(nextRate) {
          audio.playbackRate = nextRate;
        },
      };
    },

    releaseSession() {},
  };
}
