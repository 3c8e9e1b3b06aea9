import { type AudioStatus, createAudioPlayer as createExpoPlayer } from 'expo-audio';

import {
  type AudioPlayerService,
  type FileSound,
  type PlayOptions,
  PROGRESS_INTERVAL_MS,
  type SoundEndReason,
} from '@/shared/services/audio-player';

import { activatePlaybackSession, deactivateSession } from './audio-session';

// iOS reports "paused" at the end of the file before it reports `didJustFinish`.
const END_TOLERANCE_SECONDS = 0.15;

function isPausedBeforeEnd(status: AudioStatus): boolean {
  return (
    status.timeControlStatus === 'paused' &&
    status.duration - status.currentTime > END_TOLERANCE_SECONDS
  );
}

function play({ uri, positionMs, rate, onProgress, onEnd }: PlayOptions): FileSound {
  // Without `keepAudioSessionActive`, iOS deactivates the session 100 ms after a pause, which
  // stops a recording or a call that has just started.
  const player = createExpoPlayer(
    { uri },
    { updateInterval: PROGRESS_INTERVAL_MS, keepAudioSessionActive: true },
  );
  let phase: 'loading' | 'starting' | 'playing' | 'stopped' = 'loading';
  const isStopped = (): boolean => phase === 'stopped';

  function stop(): void {
    if (isStopped()) return;
    phase = 'stopped';
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
  }

  function end(reason: SoundEndReason): void {
    if (isStopped()) return;
    stop();
    onEnd(reason);
  }

  async function start(): Promise<void> {
    phase = 'starting';
    await activatePlaybackSession();
    // The default seek tolerance on iOS is unbounded.
    if (positionMs > 0 && !isStopped()) await player.seekTo(positionMs / 1000, 0, 0);
    if (!isStopped()) player.play();
  }

  function handleStatus(status: AudioStatus): void {
    if (status.error) {
      end('failed');
    } else if (status.didJustFinish) {
      end('finished');
    } else if (phase === 'loading') {
      if (status.isLoaded) start().catch(() => end('failed'));
    } else if (status.playing) {
      phase = 'playing';
      onProgress(status.currentTime * 1000);
    } else if (phase === 'playing' && isPausedBeforeEnd(status)) {
      end('interrupted');
    }
  }

  const subscription = player.addListener('playbackStatusUpdate', handleStatus);
  player.setPlaybackRate(rate);
  // A local file can finish loading before the listener is attached.
  handleStatus(player.currentStatus);

  return { stop, setRate: (nextRate) => player.setPlaybackRate(nextRate) };
}

export function createAudioPlayer(): AudioPlayerService {
  return { play, releaseSession: deactivateSession };
}
