import type { MicrophoneBuffer } from '@/shared/services/microphone';

import { createWaveform, measureRms } from './signal/levels';
import { createResampler } from './signal/resampler';
import { SAMPLE_RATE, type SignalProcessor, toDurationMs } from './signal/signal-processor';
import { createVoiceEncoder, type VoiceEncoder } from './signal/voice-encoder';
import type { VoiceFilter } from './signal/voice-filters';
import type { ReplyParent, VoiceDraft } from './voice-drafts';

export const MIN_DURATION_MS = 1000;
export const MAX_DURATION_MS = 180_000;

const MAX_SAMPLE_COUNT = (MAX_DURATION_MS * SAMPLE_RATE) / 1000;

export type RecordingTarget = {
  conversationId: string;
  parent: ReplyParent | null;
  filter: VoiceFilter;
};

/** The audio of a recording in progress. Its duration counts samples, not wall-clock time. */
export class Recording {
  readonly encoder: VoiceEncoder;
  /** The RMS amplitude of each buffer. */
  readonly amplitudes: number[] = [];
  private sampleCount = 0;
  private input?: { sampleRate: number; resampler: SignalProcessor };

  constructor(
    readonly id: string,
    readonly target: RecordingTarget,
  ) {
    this.encoder = createVoiceEncoder(target.filter);
  }

  get durationMs(): number {
    return toDurationMs(this.sampleCount);
  }

  /** Returns the unfiltered 16 kHz samples that were added, cut at the duration limit. */
  addBuffer({ samples, sampleRate }: MicrophoneBuffer): Float32Array {
    if (this.input?.sampleRate !== sampleRate) {
      this.input = { sampleRate, resampler: createResampler(sampleRate / SAMPLE_RATE) };
    }
    const added = this.input.resampler
      .process(samples)
      .subarray(0, MAX_SAMPLE_COUNT - this.sampleCount);
    this.sampleCount += added.length;
    this.amplitudes.push(measureRms(added));
    this.encoder.write(added);
    return added;
  }

  toDraft(): VoiceDraft {
    const { conversationId, parent } = this.target;
    const waveform = createWaveform(this.amplitudes);
    return { id: this.id, conversationId, parent, durationMs: this.durationMs, waveform };
  }
}
