import { countGraphemes } from 'unicode-segmenter/grapheme';

const MAX_TEXT_LENGTH = 4000;
const COUNTER_THRESHOLD = 200;

/** Visible characters left, negative past the limit. Null while the limit is far away. */
export function getRemainingCharacterCount(text: string): number | null {
  // A text has at least as many code units as visible characters.
  if (text.length < MAX_TEXT_LENGTH - COUNTER_THRESHOLD) return null;
  const remainingCount = MAX_TEXT_LENGTH - countGraphemes(text.trim());
  return remainingCount <= COUNTER_THRESHOLD ? remainingCount : null;
}
