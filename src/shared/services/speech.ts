import type { Sound, SoundEndReason } from './audio-player';

export type SpeakOptions = {
  text: string;
  language: string;
  rate: number;
  /** Reports the index in `text` of each word as it starts. Some voices never report. */
  onWord: (characterIndex: number) => void;
  onEnd: (reason: SoundEndReason) => void;
};

/** Text-to-speech with the device's voice. */
export interface SpeechService {
  speak(options: SpeakOptions): Sound;
}
