import { createWaveform, measurePeak, measureRms } from './levels';
import { BYTES_PER_SAMPLE, decodePcm, encodePcm, encodeWav } from './pcm';
import { concatenateSamples, SAMPLE_RATE, toDurationMs } from './signal-processor';
import { createVoiceFilter, type VoiceFilter } from './voice-filters';

/** -1 dBFS leaves headroom for the server's AAC encoder. */
const TARGET_PEAK = 0.89;
/** 30 dB lifts the quiet iOS measurement mode without turning room noise into a roar. */
const MAX_GAIN = 32;
const FADE_LENGTH = SAMPLE_RATE / 200;
const AMPLITUDE_WINDOW_LENGTH = SAMPLE_RATE / 50;
/** Three seconds of audio are filtered between two turns of the event loop. */
const BATCH_BYTE_COUNT = 3 * SAMPLE_RATE * BYTES_PER_SAMPLE;

export type EncodedVoice = { wav: Uint8Array; durationMs: number; waveform: number[] };

export type VoiceEncoder = {
  readonly filter: VoiceFilter;
  write(samples: Float32Array): void;
  finish(): EncodedVoice;
};

/** Fades the first and last 5 ms, so that a recording cut in mid-sound does not click. */
function fadeEdges(samples: Float32Array): void {
  const length = Math.min(FADE_LENGTH, Math.floor(samples.length / 2));
  for (let index = 0; index < length; index++) {
    samples[index]! *= index / length;
    samples[samples.length - 1 - index]! *= index / length;
  }
}

/** Filters 16 kHz mono buffers as they arrive, which leaves `finish` a single pass to do. */
export function createVoiceEncoder(filter: VoiceFilter): VoiceEncoder {
  const processor = createVoiceFilter(filter);
  const buffers: Float32Array[] = [];
  const amplitudes: number[] = [];
  let peak = 0;

  function collectOutput(buffer: Float32Array): void {
    buffers.push(buffer);
    peak = Math.max(peak, measurePeak(buffer));
    for (let start = 0; start < buffer.length; start += AMPLITUDE_WINDOW_LENGTH) {
      amplitudes.push(measureRms(buffer.subarray(start, start + AMPLITUDE_WINDOW_LENGTH)));
    }
  }

  return {
    filter,
    write: (samples) => collectOutput(processor.process(samples)),
    finish() {
      collectOutput(processor.flush());
      const samples = concatenateSamples(buffers);
      fadeEdges(samples);
      return {
        wav: encodeWav(encodePcm(samples, Math.min(MAX_GAIN, TARGET_PEAK / peak))),
        durationMs: toDurationMs(samples.length),
        waveform: createWaveform(amplitudes),
      };
    },
  };
}

/** Filters stored 16-bit PCM in batches, so that a long recording does not block touches. */
export async function encodeVoice(pcm: Uint8Array, filter: VoiceFilter): Promise<EncodedVoice> {
  const encoder = createVoiceEncoder(filter);
  for (let start = 0; start < pcm.length; start += BATCH_BYTE_COUNT) {
    if (start > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    encoder.write(decodePcm(pcm.subarray(start, start + BATCH_BYTE_COUNT)));
  }
  return encoder.finish();
}
