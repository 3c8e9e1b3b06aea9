/** The rate of every stored and uploaded recording. */
export const SAMPLE_RATE = 16_000;

/** A streaming stage whose output does not depend on how its input is split into buffers. */
export interface SignalProcessor {
  process(input: Float32Array): Float32Array;
  /** Returns the samples that are still buffered at the end of the input. */
  flush(): Float32Array;
}

export function concatenateSamples(buffers: readonly Float32Array[]): Float32Array {
  const samples = new Float32Array(buffers.reduce((total, buffer) => total + buffer.length, 0));
  let offset = 0;
  for (const buffer of buffers) {
    samples.set(buffer, offset);
    offset += buffer.length;
  }
  return samples;
}

/** Builds a stage without latency from a stateful function of one sample. */
export function createSampleProcessor(transform: (sample: number) => number): SignalProcessor {
  return { process: (input) => input.map(transform), flush: () => new Float32Array() };
}

export function toDurationMs(sampleCount: number): number {
  return Math.round((sampleCount * 1000) / SAMPLE_RATE);
}
