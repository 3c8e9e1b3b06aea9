import { concatenateSamples, type SignalProcessor } from './signal-processor';

const ZERO_CROSSING_COUNT = 12;
const PHASE_COUNT = 128;
/** The low-pass cutoff, as a fraction of the lower of the two Nyquist frequencies. */
const CUTOFF = 0.92;

/** One Hamming-windowed sinc kernel with unit gain for each fractional input position. */
function createKernels(radius: number, bandwidth: number): Float32Array[] {
  return Array.from({ length: PHASE_COUNT }, (_, phase) => {
    const kernel = new Float32Array(2 * radius).map((_tap, index) => {
      const distance = index - (radius - 1) - phase / PHASE_COUNT;
      const angle = Math.PI * bandwidth * distance;
      const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
      return sinc * (0.54 + 0.46 * Math.cos((Math.PI * distance) / radius));
    });
    const gain = kernel.reduce((total, tap) => total + tap, 0);
    return kernel.map((tap) => tap / gain);
  });
}

/** Band-limited resampling that consumes `step` input samples for each output sample. */
export function createResampler(step: number): SignalProcessor {
  const decimation = Math.max(1, step);
  const radius = Math.ceil(ZERO_CROSSING_COUNT * decimation);
  const tapCount = 2 * radius;
  const kernels = createKernels(radius, CUTOFF / decimation);

  // The leading zeros delay the signal by under 1 ms, so that the output keeps pace with the input.
  let pending: Float32Array = new Float32Array(tapCount - 1);
  let discardedCount = 0;
  let outputCount = 0;

  function process(input: Float32Array): Float32Array {
    const samples = concatenateSamples([pending, input]);
    const output = new Float32Array(Math.ceil(samples.length / step));
    let length = 0;

    for (; ; length++) {
      const position = (outputCount + length) * step;
      const start = Math.floor(position) - discardedCount;
      if (start + tapCount > samples.length) {
        pending = samples.subarray(start);
        discardedCount += start;
        break;
      }
      const kernel = kernels[Math.floor((position % 1) * PHASE_COUNT)]!;
      let sum = 0;
      for (let tap = 0; tap < tapCount; tap++) sum += samples[start + tap]! * kernel[tap]!;
      output[length] = sum;
    }

    outputCount += length;
    return output.subarray(0, length);
  }

  return { process, flush: () => new Float32Array() };
}
