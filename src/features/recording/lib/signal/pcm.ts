import { SAMPLE_RATE } from './signal-processor';

export const BYTES_PER_SAMPLE = 2;
export const WAV_HEADER_LENGTH = 44;

const FULL_SCALE = 32_767;

/** Encodes 16-bit PCM in the platform's byte order, which is little-endian on every phone. */
export function encodePcm(samples: Float32Array, gain = 1): Uint8Array {
  const pcm = new Int16Array(samples.length);
  const scale = gain * FULL_SCALE;
  for (let index = 0; index < samples.length; index++) {
    const value = samples[index]! * scale;
    pcm[index] = value > FULL_SCALE ? FULL_SCALE : value < -FULL_SCALE ? -FULL_SCALE : value;
  }
  return new Uint8Array(pcm.buffer);
}

/** Ignores a trailing odd byte, which a write interrupted by a crash can leave. */
export function decodePcm(bytes: Uint8Array): Float32Array {
  const sampleCount = Math.floor(bytes.length / BYTES_PER_SAMPLE);
  const pcm = new Int16Array(new Uint8Array(bytes).buffer, 0, sampleCount);
  const samples = new Float32Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) samples[index] = pcm[index]! / FULL_SCALE;
  return samples;
}

/** Wraps 16 kHz mono 16-bit PCM in a RIFF container. */
export function encodeWav(pcm: Uint8Array): Uint8Array {
  const wav = new Uint8Array(WAV_HEADER_LENGTH + pcm.length);
  const view = new DataView(wav.buffer);
  const setTag = (offset: number, tag: string): void =>
    wav.set(
      Array.from(tag, (character) => character.charCodeAt(0)),
      offset,
    );

  setTag(0, 'RIFF');
  view.setUint32(4, wav.length - 8, true);
  setTag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // format chunk length
  view.setUint16(20, 1, true); // integer PCM
  view.setUint16(22, 1, true); // channel count
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * BYTES_PER_SAMPLE, true); // bytes per second
  view.setUint16(32, BYTES_PER_SAMPLE, true); // bytes per frame
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true); // bits per sample
  setTag(36, 'data');
  view.setUint32(40, pcm.length, true);
  wav.set(pcm, WAV_HEADER_LENGTH);
  return wav;
}
