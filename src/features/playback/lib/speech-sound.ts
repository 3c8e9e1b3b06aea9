import type { PlayOptions, Sound } from '@/shared/services/audio-player';
import type { SpeechService } from '@/shared/services/speech';

type SpeechSoundOptions = Omit<PlayOptions, 'uri'> & {
  text: string;
  language: string;
  durationMs: number;
};

/** No word is longer; a text without spaces, as in Japanese, resumes at any character. */
const MAX_WORD_LENGTH = 24;

function findWordStart(text: string, characterIndex: number): number {
  const wordStart = text.lastIndexOf(' ', characterIndex) + 1;
  return characterIndex - wordStart > MAX_WORD_LENGTH ? characterIndex : wordStart;
}

/**
 * Speaks `text` from the word at `positionMs`. Android cannot pause speech and neither phone can
 * seek in it, so positions map linearly to characters.
 */
export function playSpeech(speech: SpeechService, options: SpeechSoundOptions): Sound {
  const { text, language, durationMs, positionMs, rate, onProgress, onEnd } = options;
  const startIndex = findWordStart(text, Math.round((text.length * positionMs) / durationMs));
  return speech.speak({
    text: text.slice(startIndex),
    language,
    rate,
    onWord: (index) => onProgress((durationMs * (startIndex + index)) / text.length),
    onEnd,
  });
}
