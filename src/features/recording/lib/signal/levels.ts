const WAVEFORM_LENGTH = 64;
/** The meter shows -60 dBFS as 0 and -15 dBFS as 1. */
const METER_FLOOR_DB = -60;
const METER_RANGE_DB = 45;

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

/** Converts an RMS amplitude to a live meter level from 0 to 1. */
export function toMeterLevel(rms: number): number {
  const level = (20 * Math.log10(rms) - METER_FLOOR_DB) / METER_RANGE_DB;
  return Math.min(1, Math.max(0, level));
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
