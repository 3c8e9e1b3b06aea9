import { ListenerSet } from '@/shared/lib/listener-set';
import type {
  AudioPlayerService,
  FileSound,
  Sound,
  SoundEndReason,
} from '@/shared/services/audio-player';
import type { SpeechService } from '@/shared/services/speech';
import type { KeyValueStore } from '@/shared/services/storage';
import { readJson, writeJson } from '@/shared/storage';

import { type AudioCache, getCacheKey } from './audio-cache';
import { PositionStore } from './position-store';
import { playSpeech } from './speech-sound';
import { getDurationMs, type GetNextTrack, getReadAloudId, type Track } from './track';

export type PlaybackStatus = 'idle' | 'loading' | 'playing' | 'paused';

export type PlaybackOptions = {
  audioPlayer: AudioPlayerService;
  speech: SpeechService;
  cache: AudioCache;
  storage: KeyValueStore;
};

export class PlaybackSuspendedError extends Error {}

const RATES = [1, 1.5, 2];
const RATE_KEY = 'playback.rate';

/** The app's one player. Starting any sound pauses the previous one at its position. */
export class Playback {
  private readonly stateListeners = new ListenerSet();
  private readonly positionListeners = new ListenerSet();
  private readonly errorListeners = new ListenerSet<[error: unknown]>();

  /** Notifies of every change except the position, which changes ten times a second. */
  readonly subscribe = this.stateListeners.add;
  readonly subscribeToPosition = this.positionListeners.add;
  readonly onError = this.errorListeners.add;

  private readonly positions: PositionStore;
  private track: Track | null = null;
  private status: PlaybackStatus = 'idle';
  private positionMs = 0;
  private rate: number;
  private getNextTrack?: GetNextTrack;
  private sound: Sound | FileSound | null = null;
  /** Incremented whenever the sound stops, which invalidates a file load in progress. */
  private generation = 0;
  private suspensionCount = 0;

  constructor(private readonly options: PlaybackOptions) {
    this.positions = new PositionStore(options.storage);
    this.rate = readJson<number>(options.storage, RATE_KEY) ?? 1;
  }

  readonly getTrack = (): Track | null => this.track;
  readonly getRate = (): number => this.rate;

  getStatus(trackId: string): PlaybackStatus {
    return trackId === this.track?.id ? this.status : 'idle';
  }

  getPositionMs(trackId: string): number {
    if (trackId === this.track?.id) return this.positionMs;
    return this.positions.get(trackId) ?? 0;
  }

  isHeard(trackId: string): boolean {
    return this.positions.get(trackId) !== undefined;
  }

  isSuspended(): boolean {
    return this.suspensionCount > 0;
  }

  play(track: Track, getNextTrack = this.getNextTrackFor(track)): void {
    if (this.isSuspended()) {
      this.errorListeners.emit(new PlaybackSuspendedError());
      return;
    }
    this.selectTrack(track);
    this.getNextTrack = getNextTrack;
    void this.startSound(track);
  }

  toggle(track: Track, getNextTrack?: GetNextTrack): void {
    if (track.id === this.track?.id && this.isActive()) this.pause();
    else this.play(track, getNextTrack);
  }

  pause(): void {
    if (!this.isActive()) return;
    this.stopSound();
    this.options.audioPlayer.releaseSession();
    this.setStatus('paused');
  }

  /** Pauses and deselects the track, which hides the mini player. */
  stop(): void {
    this.pause();
    this.track = null;
    this.setStatus('idle');
  }

  /** Moves within `track`, which becomes the selected one and plays only if it was playing. */
  seek(track: Track, positionMs: number): void {
    const wasActive = track.id === this.track?.id && this.isActive();
    if (!wasActive) this.pause();
    this.selectTrack(track);
    this.positionMs = Math.min(Math.max(0, positionMs), getDurationMs(track));
    if (wasActive) void this.startSound(track);
    else this.setStatus('paused');
  }

  cycleRate(): void {
    this.rate = RATES[RATES.indexOf(this.rate) + 1] ?? 1;
    writeJson(this.options.storage, RATE_KEY, this.rate);
    if (this.sound && 'setRate' in this.sound) this.sound.setRate(this.rate);
    else if (this.sound && this.track) this.play(this.track);
    this.stateListeners.emit();
  }

  /** Pauses, and refuses to play until the result is called. For recordings and calls. */
  suspend(): () => void {
    // The caller takes over the audio session, so it is not released.
    if (this.isActive()) {
      this.stopSound();
      this.setStatus('paused');
    }
    this.suspensionCount += 1;
    let isReleased = false;
    return () => {
      if (!isReleased) this.suspensionCount -= 1;
      isReleased = true;
    };
  }

  /** Stops a deleted track, or the reading of its text, and removes what is stored of it. */
  removeTrack(trackId: string, conversationId?: string): void {
    if (this.track?.id === trackId || this.track?.id === getReadAloudId(trackId)) this.stop();
    this.positions.remove(trackId);
    // A file that cannot be removed now is evicted later.
    this.options.cache.remove(getCacheKey(trackId, conversationId)).catch(() => undefined);
  }

  /** Stops and erases the audio of a conversation that the account may no longer read. */
  removeConversation(conversationId: string): void {
    if (this.track?.location?.conversationId === conversationId) this.stop();
    this.options.cache.removeConversation(conversationId).catch(() => undefined);
  }

  private isActive(): boolean {
    return this.status === 'loading' || this.status === 'playing';
  }

  private getNextTrackFor(track: Track): GetNextTrack | undefined {
    return track.id === this.track?.id ? this.getNextTrack : undefined;
  }

  private selectTrack(track: Track): void {
    this.stopSound();
    this.getNextTrack = this.getNextTrackFor(track);
    this.positionMs = this.getPositionMs(track.id);
    this.track = track;
  }

  private async startSound(track: Track): Promise<void> {
    const { audioPlayer, speech, cache } = this.options;
    const { source } = track;
    const { generation } = this;
    const getSoundOptions = () => ({
      positionMs: this.positionMs,
      rate: track.purpose ? 1 : this.rate,
      onProgress: (positionMs: number) => {
        this.positionMs = positionMs;
        this.positionListeners.emit();
      },
      onEnd: (reason: SoundEndReason) => this.handleEnd(track, reason),
    });

    try {
      if (source.kind === 'speech') {
        const durationMs = getDurationMs(track);
        this.sound = playSpeech(speech, { ...getSoundOptions(), ...source, durationMs });
      } else {
        this.setStatus('loading');
        const uri = await cache.getUri(
          getCacheKey(track.id, track.location?.conversationId),
          source,
        );
        if (generation !== this.generation) return;
        this.sound = audioPlayer.play({ ...getSoundOptions(), uri });
      }
      this.savePosition();
      this.setStatus('playing');
    } catch (error) {
      if (generation !== this.generation) return;
      this.stop();
      this.errorListeners.emit(error);
    }
  }

  private handleEnd(track: Track, reason: SoundEndReason): void {
    if (reason === 'interrupted') {
      this.pause();
    } else if (reason === 'failed') {
      // The cached file may be corrupt, so the next attempt downloads it again.
      this.removeTrack(track.id, track.location?.conversationId);
      this.errorListeners.emit(new Error(`The player failed on track ${track.id}`));
    } else {
      this.positionMs = 0;
      const nextTrack = this.getNextTrack?.(track.id);
      if (nextTrack) this.play(nextTrack, this.getNextTrack);
      else this.stop();
    }
  }

  private stopSound(): void {
    this.generation += 1;
    if (!this.sound) return;
    this.sound.stop();
    this.sound = null;
    this.savePosition();
  }

  private savePosition(): void {
    if (!this.track || this.track.purpose) return;
    this.positions.set(this.track.id, this.positionMs);
  }

  private setStatus(status: PlaybackStatus): void {
    this.status = status;
    this.stateListeners.emit();
    this.positionListeners.emit();
  }
}
