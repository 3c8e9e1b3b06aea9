import {
  concatenateSamples,
  SAMPLE_RATE,
  type SignalProcessor,
} from '@/features/recording/lib/signal/signal-processor';

export function createTone(
  frequencyHz: number,
  { seconds = 1, amplitude = 0.5, sampleRate = SAMPLE_RATE } = {},
): Float32Array {
  return new Float32Array(Math.round(seconds * sampleRate)).map(
    (_, index) => amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate),
  );
}

export function processInBuffers(
  processor: SignalProcessor,
  samples: Float32Array,
  bufferLength = 1600,
): Float32Array {
  const buffers = [];
  for (let start = 0; start < samples.length; start += bufferLength) {
    buffers.push(processor.process(samples.subarray(start, start + bufferLength)));
  }
  return concatenateSamples([...buffers, processor.flush()]);
}

/** Drops the first and last 100 ms, where filters settle. */
export function trimEdges(samples: Float32Array): Float32Array {
  return samples.subarray(SAMPLE_RATE / 10, -SAMPLE_RATE / 10);
}

/** The amplitude of one frequency in a 16 kHz signal. */
export function measureAmplitude(samples: Float32Array, frequencyHz: number): number {
  const phaseStep = (2 * Math.PI * frequencyHz) / SAMPLE_RATE;
  const real = samples.reduce(
    (sum, sample, index) => sum + sample * Math.cos(phaseStep * index),
    0,
  );
  const imaginary = samples.reduce(
    (sum, sample, index) => sum + sample * Math.sin(phaseStep * index),
    0,
  );
  return (2 * Math.hypot(real, imaginary)) / samples.length;
}

/** The frequency of a 16 kHz tone, from its rising zero crossings. */
export function measureFrequency(samples: Float32Array): number {
  const crossings = samples.filter((sample, index) => sample >= 0 && samples[index - 1]! < 0);
  return (crossings.length * SAMPLE_RATE) / samples.length;
}
