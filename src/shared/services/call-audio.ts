export type CallTone = 'ringtone' | 'ringback';

/** The audio session, route and tones of a call. */
export interface CallAudioService {
  /** Switches to voice processing and the proximity sensor, and keeps the screen on. */
  start(options: { video: boolean }): void;
  /** Returns the audio session to playback mode. */
  stop(): void;
  /** A headset takes precedence over the default: the speaker for video, else the earpiece. */
  setSpeaker(isOn: boolean): void;
  /** Repeats `tone` until the returned function is called. */
  playTone(tone: CallTone): () => void;
}
