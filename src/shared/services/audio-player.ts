/** Why a sound ended by itself. `interrupted` is a system pause, such as for a phone call. */
export type SoundEndReason = 'finished' | 'interrupted' | 'failed';

/** A sound in progress. No callback fires after `stop` or `onEnd`. */
export interface Sound {
  stop(): void;
}

export interface FileSound extends Sound {
  setRate(rate: number): void;
}

export type PlayOptions = {
  uri: string;
  positionMs: number;
  rate: number;
  onProgress: (positionMs: number) => void;
  onEnd: (reason: SoundEndReason) => void;
};

export interface AudioPlayerService {
  play(options: PlayOptions): FileSound;
  /** Gives up the audio session, so that other apps can resume their audio. */
  releaseSession(): void;
}

export const PROGRESS_INTERVAL_MS = 100;
