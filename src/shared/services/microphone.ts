/** `undetermined` means that the system can still show its prompt. */
export type MicrophonePermission = 'granted' | 'undetermined' | 'denied';

/** Mono samples from -1 to 1. `sampleRate` is chosen by the hardware. */
export type MicrophoneBuffer = { samples: Float32Array; sampleRate: number };

interface MicrophoneCapture {
  /** Releases the microphone and returns the audio session to playback mode. */
  stop(): Promise<void>;
}

export interface MicrophoneService {
  getPermission(): Promise<MicrophonePermission>;
  /** Shows the system prompt, and resolves to whether the permission was granted. */
  requestPermission(): Promise<boolean>;
  /** Delivers a buffer about every 100 ms. A system interruption stops them without an event. */
  start(onBuffer: (buffer: MicrophoneBuffer) => void): Promise<MicrophoneCapture>;
}
