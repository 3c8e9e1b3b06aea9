import {
  createTone,
  measureAmplitude,
  measureFrequency,
  processInBuffers,
  trimEdges,
} from '@test/signals';

import { measurePeak, measureRms } from './levels';
import { createVoiceFilter, VOICE_FILTERS } from './voice-filters';

const applyFilter = (filter, samples, bufferLength = 1600) =>
  processInBuffers(createVoiceFilter(filter), samples, bufferLength);

describe.each(VOICE_FILTERS)('%s', (filter) => {
  test.each([0, 1, 239, 16_000, 33_333])('keeps a length of %i samples', (sampleCount) => {
    const input = createTone(180, { seconds: 3 }).subarray(0, sampleCount);

    expect(applyFilter(filter, input)).toHaveLength(sampleCount);
  });

  test('gives the same output for any buffer length', () => {
    const input = createTone(180);

    expect(applyFilter(filter, input, 37)).toEqual(applyFilter(filter, input, input.length));
  });

  test('adds no click', () => {
    const output = trimEdges(applyFilter(filter, createTone(180)));

    const steps = output.subarray(1).map((sample, index) => sample - output[index]);
    expect(measurePeak(steps)).toBeLessThan(0.16 * measurePeak(output));
  });

  test('keeps silence silent', () => {
    expect(measurePeak(applyFilter(filter, new Float32Array(8000)))).toBe(0);
  });
});

describe.each([
  ['chipmunk', 2 ** (6 / 12)],
  ['deep', 2 ** (-4 / 12)],
])('%s', (filter, expectedRatio) => {
  test.each([90, 140, 260])('shifts a pitch of %i Hz', (frequencyHz) => {
    const output = trimEdges(applyFilter(filter, createTone(frequencyHz, { seconds: 3 })));

    expect(measureFrequency(output) / frequencyHz / expectedRatio).toBeCloseTo(1, 1.7);
  });

  test('keeps a sound at its time', () => {
    const input = new Float32Array(48_000);
    input.set(createTone(200, { seconds: 0.5 }), 32_000);

    const onsetIndex = applyFilter(filter, input).findIndex((sample) => Math.abs(sample) > 0.1);

    expect(Math.abs(onsetIndex - 32_000)).toBeLessThan(320);
  });
});

test('robot replaces a tone with sidebands 50 Hz to each side', () => {
  const output = applyFilter('robot', createTone(400, { amplitude: 1 }));

  const amplitudes = [350, 400, 450].map((frequencyHz) => measureAmplitude(output, frequencyHz));
  expect(amplitudes).toEqual([expect.closeTo(0.5), expect.closeTo(0), expect.closeTo(0.5)]);
});

test('echo repeats an impulse every 250 ms at 0.45 of its level', () => {
  const impulse = new Float32Array(10_000);
  impulse[0] = 1;

  const repeats = [...applyFilter('echo', impulse).entries()].filter(([, sample]) => sample !== 0);

  expect(repeats).toEqual([
    [0, 1],
    [4000, expect.closeTo(0.45)],
    [8000, expect.closeTo(0.45 ** 2)],
  ]);
});

describe('radio', () => {
  const measureGainDb = (frequencyHz) => {
    const measureOutput = (hz) => measureRms(trimEdges(applyFilter('radio', createTone(hz))));
    return 20 * Math.log10(measureOutput(frequencyHz) / measureOutput(1000));
  };

  test.each([300, 3400])('is 3 dB down at %i Hz', (frequencyHz) => {
    expect(measureGainDb(frequencyHz)).toBeCloseTo(-3, 0);
  });

  test.each([80, 6500])('rejects %i Hz', (frequencyHz) => {
    expect(measureGainDb(frequencyHz)).toBeLessThan(-20);
  });

  test.each([0.01, 0.9])('distorts a tone of amplitude %f', (amplitude) => {
    const output = trimEdges(applyFilter('radio', createTone(700, { amplitude })));

    expect(measureAmplitude(output, 2100) / measureAmplitude(output, 700)).toBeGreaterThan(0.1);
  });
});
