import { createTone, measureAmplitude, processInBuffers, trimEdges } from '@test/signals';

import { measurePeak } from './levels';
import { createResampler } from './resampler';

const resampleTone = (frequencyHz, sampleRate, bufferLength = 1600) =>
  processInBuffers(
    createResampler(sampleRate / 16_000),
    createTone(frequencyHz, { sampleRate, amplitude: 1 }),
    bufferLength,
  );

describe.each([8000, 16_000, 22_050, 44_100, 48_000])('from %i Hz to 16 kHz', (sampleRate) => {
  test('keeps the duration', () => {
    expect(resampleTone(440, sampleRate)).toHaveLength(16_000);
  });

  test('keeps the frequency and level of a tone', () => {
    expect(measureAmplitude(trimEdges(resampleTone(3000, sampleRate)), 3000)).toBeCloseTo(1, 1);
  });

  test('gives the same output for any buffer length', () => {
    expect(resampleTone(440, sampleRate, 7)).toEqual(resampleTone(440, sampleRate));
  });
});

test.each([9000, 12_000, 20_000])('attenuates the alias of %i Hz by 46 dB', (frequencyHz) => {
  expect(measurePeak(trimEdges(resampleTone(frequencyHz, 48_000)))).toBeLessThan(0.005);
});
