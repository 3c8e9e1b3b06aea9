import { createTone } from '@test/signals';

import { measurePeak } from './levels';
import { decodePcm, WAV_HEADER_LENGTH } from './pcm';
import { createVoiceEncoder } from './voice-encoder';
import { VOICE_FILTERS } from './voice-filters';

function encodeBuffers(filter, ...buffers) {
  const encoder = createVoiceEncoder(filter);
  buffers.forEach((buffer) => encoder.write(buffer));
  const voice = encoder.finish();
  return { ...voice, samples: decodePcm(voice.wav.subarray(WAV_HEADER_LENGTH)) };
}

test('writes a 16 kHz mono 16-bit WAV header', () => {
  const header = Buffer.from(encodeBuffers('none', createTone(200)).wav);

  expect({
    tags: [0, 8, 12, 36].map((offset) => header.toString('ascii', offset, offset + 4)),
    channelCount: header.readUInt16LE(22),
    sampleRate: header.readUInt32LE(24),
    bitsPerSample: header.readUInt16LE(34),
    dataLength: header.readUInt32LE(40),
  }).toEqual({
    tags: ['RIFF', 'WAVE', 'fmt ', 'data'],
    channelCount: 1,
    sampleRate: 16_000,
    bitsPerSample: 16,
    dataLength: 32_000,
  });
});

test.each(VOICE_FILTERS)('%s does not clip a full-scale input', (filter) => {
  const { samples } = encodeBuffers(filter, createTone(400, { amplitude: 1, seconds: 2 }));

  expect(measurePeak(samples)).toBeLessThan(0.9);
});

test('raises a quiet recording to -1 dBFS', () => {
  const { samples } = encodeBuffers('none', createTone(200, { amplitude: 0.04 }));

  expect(measurePeak(samples)).toBeCloseTo(0.89);
});

test('raises near silence by at most 30 dB', () => {
  const { samples } = encodeBuffers('none', createTone(200, { amplitude: 0.001 }));

  expect(measurePeak(samples)).toBeCloseTo(0.032, 3);
});

test('starts and ends at zero', () => {
  const { samples } = encodeBuffers('none', new Float32Array(16_000).fill(0.5));

  expect([samples.at(0), samples.at(-1)]).toEqual([0, 0]);
});

test('the waveform follows the level of the recording', () => {
  const quietHalf = createTone(200, { amplitude: 0.1, seconds: 1.28 });
  const loudHalf = createTone(200, { amplitude: 0.4, seconds: 1.28 });

  const { waveform } = encodeBuffers('none', quietHalf, loudHalf);

  expect(waveform).toEqual([...Array(32).fill(25), ...Array(32).fill(100)]);
});
