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

import { encodeVoice } from '../src/features/recording/lib/signal/voice-encoder';
import {
  VOICE_FILTERS,
  type VoiceFilter,
} from '../src/features/recording/lib/signal/voice-filters';

const [filterName, outputDirectory, ...inputPaths] = process.argv.slice(2);
const filter = VOICE_FILTERS.find((name) => name === filterName);
if (!filter || !outputDirectory) {
  console.error(
    `Usage: apply-voice-filter ${VOICE_FILTERS.join('|')} OUTPUT_DIRECTORY INPUT.pcm...`,
  );
  process.exit(2);
}

async function applyFilter(inputPath: string, voiceFilter: VoiceFilter, directory: string) {
  const { wav } = await encodeVoice(readFileSync(inputPath), voiceFilter);
  writeFileSync(path.join(directory, `${path.parse(inputPath).name}.wav`), wav);
}

mkdirSync(outputDirectory, { recursive: true });
for (const inputPath of inputPaths) void applyFilter(inputPath, filter, outputDirectory);
