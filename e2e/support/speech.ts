import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** What the browser's microphone hears by default. It lasts about 4 seconds, then repeats. */
export const MICROPHONE_SPEECH = 'Good morning my friend. The train leaves the station at seven.';

/** Returns `text` spoken in English, as a 16 kHz mono WAV file. */
export function synthesizeSpeech(text: string): Buffer {
  const directory = mkdtempSync(path.join(tmpdir(), 'murmo-speech-'));
  const filePath = path.join(directory, 'speech.wav');
  try {
    execFileSync('flite', ['-voice', 'rms', '-t', text, '-o', filePath]);
    return readFileSync(filePath);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
