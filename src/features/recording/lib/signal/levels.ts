const WAVEFORM_LENGTH = 64;
/** -40 dBFS. The meter does not enlarge anything quieter, which is room noise. */
const METER_MIN_REFERENCE = 0.01;

export function measureRms(samples: Float32Array): number {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) energy += samples[index]! * samples[index]!;
  return Math.sqrt(energy / Math.max(1, samples.length));
}

export function measurePeak(samples: Float32Array): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index]!;
    if (sample > peak) peak = sample;
    else if (-sample > peak) peak = -sample;
  }
  return peak;
}

/** Scales RMS amplitudes to levels from 0 to 1, so that a quiet microphone still fills the meter. */
export function toMeterLevels(amplitudes: readonly number[]): number[] {
  const reference = Math.max(...amplitudes, METER_MIN_REFERENCE);
  return amplitudes.map((amplitude) => amplitude / reference);
}

/** Reduces per-buffer RMS amplitudes to a message's waveform: 64 levels from 0 to 100. */
export function createWaveform(amplitudes: readonly number[]): number[] {
  const bucketLength = amplitudes.length / WAVEFORM_LENGTH;
  const levels = Array.from({ length: WAVEFORM_LENGTH }, (_, index) => {
    const start = Math.floor(index * bucketLength);
    const end = Math.max(start + 1, Math.floor((index + 1) * bucketLength));
    return measureRms(Float32Array.from(amplitudes.slice(start, end)));
  });
  const maximum = Math.max(...levels, 1e-4);
  return levels.map((level) => Math.round((100 * level) / maximum));
}
