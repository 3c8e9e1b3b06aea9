/**
 * Applies a voice filter with the app's own code, for the server's transcription benchmark.
 *
 *   npx tsx scripts/apply-voice-filter.ts FILTER OUTPUT_DIRECTORY INPUT.pcm...
 *
 * Each input is headerless 16 kHz mono 16-bit little-endian PCM, the format of a voice draft.
 * Each output is the WAV file that the app would upload, named after its input.
 */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { decodePcm } from '../src/features/recording/lib/signal/pcm';
import { SAMPLE_RATE } from '../src/features/recording/lib/signal/signal-processor';
import { createVoiceEncoder } from '../src/features/recording/lib/signal/voice-encoder';
import { VOICE_FILTERS } from '../src/features/recording/lib/signal/voice-filters';

const BUFFER_LENGTH = SAMPLE_RATE / 10;

const [filterName, outputDirectory, ...inputPaths] = process.argv.slice(2);
const filter = VOICE_FILTERS.find((name) => name === filterName);
if (!filter || !outputDirectory) {
  console.error(
    `Usage: apply-voice-filter ${VOICE_FILTERS.join('|')} OUTPUT_DIRECTORY INPUT.pcm...`,
  );
  process.exit(2);
}

mkdirSync(outputDirectory, { recursive: true });
for (const inputPath of inputPaths) {
  const samples = decodePcm(readFileSync(inputPath));
  const encoder = createVoiceEncoder(filter);
  for (let start = 0; start < samples.length; start += BUFFER_LENGTH) {
    encoder.write(samples.subarray(start, start + BUFFER_LENGTH));
  }
  const outputPath = path.join(outputDirectory, `${path.parse(inputPath).name}.wav`);
  writeFileSync(outputPath, encoder.finish().wav);
}
