import parameters from '@/generated/voice-filters.json';

import { createResampler } from './resampler';
import { createSampleProcessor, SAMPLE_RATE, type SignalProcessor } from './signal-processor';
import { createTimeStretcher } from './time-stretcher';

export const VOICE_FILTERS = ['none', 'robot', 'chipmunk', 'deep', 'echo', 'radio'] as const;

export type VoiceFilter = (typeof VOICE_FILTERS)[number];

/** The radio's level estimate halves in about 2 s. */
const PEAK_DECAY = 0.5 ** (1 / (2 * SAMPLE_RATE));

function createRingModulator({ modulationHz }: typeof parameters.robot): SignalProcessor {
  const phaseStep = (2 * Math.PI * modulationHz) / SAMPLE_RATE;
  let sampleIndex = 0;
  return createSampleProcessor((sample) => sample * Math.sin(phaseStep * sampleIndex++));
}

/** A linear feedback comb filter, which the server inverts before it transcribes. */
function createEcho({ delayMs, feedback }: typeof parameters.echo): SignalProcessor {
  const delayLine = new Float32Array((delayMs * SAMPLE_RATE) / 1000);
  let index = 0;
  return createSampleProcessor((sample) => {
    const output = sample + feedback * delayLine[index]!;
    delayLine[index] = output;
    index = (index + 1) % delayLine.length;
    return output;
  });
}

/** A second-order Butterworth section in transposed direct form II. */
function createBiquad(kind: 'highPass' | 'lowPass', cutoffHz: number): (sample: number) => number {
  const warpedCutoff = Math.tan((Math.PI * cutoffHz) / SAMPLE_RATE);
  const squaredCutoff = warpedCutoff ** 2;
  const a0 = 1 + Math.SQRT2 * warpedCutoff + squaredCutoff;
  const a1 = (2 * (squaredCutoff - 1)) / a0;
  const a2 = (1 - Math.SQRT2 * warpedCutoff + squaredCutoff) / a0;
  const b0 = (kind === 'lowPass' ? squaredCutoff : 1) / a0;
  const b1 = kind === 'lowPass' ? 2 * b0 : -2 * b0;

  let firstState = 0;
  let secondState = 0;
  return (sample) => {
    const output = b0 * sample + firstState;
    firstState = b1 * sample - a1 * output + secondState;
    secondState = b0 * sample - a2 * output;
    return output;
  };
}

function createRadio({
  lowCutoffHz,
  highCutoffHz,
  drive,
}: typeof parameters.radio): SignalProcessor {
  const applyHighPass = createBiquad('highPass', lowCutoffHz);
  const applyLowPass = createBiquad('lowPass', highCutoffHz);
  let peak = 0;
  return createSampleProcessor((sample) => {
    const filtered = applyLowPass(applyHighPass(sample));
    // Clipping relative to the recent peak distorts a quiet microphone as much as a loud one.
    peak = Math.max(Math.abs(filtered), peak * PEAK_DECAY, 1e-6);
    return peak * Math.tanh((drive * filtered) / peak);
  });
}

/** Stretches the duration, then resamples it back, which moves the pitch by the same ratio. */
function createPitchShifter({ semitones }: { semitones: number }): SignalProcessor {
  const ratio = 2 ** (semitones / 12);
  const stretcher = createTimeStretcher(ratio);
  const resampler = createResampler(ratio);
  let bufferedCount = 0;

  return {
    process(input) {
      const output = resampler.process(stretcher.process(input));
      bufferedCount += input.length - output.length;
      return output;
    },
    flush: () => resampler.process(stretcher.flush()).subarray(0, bufferedCount),
  };
}

/** Every filter takes 16 kHz mono and outputs as many samples as it was given. */
export function createVoiceFilter(filter: VoiceFilter): SignalProcessor {
  switch (filter) {
    case 'none':
      return { process: (input) => input.slice(), flush: () => new Float32Array() };
    case 'robot':
      return createRingModulator(parameters.robot);
    case 'chipmunk':
    case 'deep':
      return createPitchShifter(parameters[filter]);
    case 'echo':
      return createEcho(parameters.echo);
    case 'radio':
      return createRadio(parameters.radio);
  }
}
