import { find } from 'linkifyjs';
import { countGraphemes } from 'unicode-segmenter/grapheme';

export interface TextSegment {
  text: string;
  url?: string;
}

const OPENABLE_URL = /^(https?|mailto):/i;

/** Splits `text` into plain segments and web or email links. Other URL schemes stay plain. */
export function splitLinks(text: string): TextSegment[] {
  const links = find(text, { defaultProtocol: 'https' }).filter(({ href }) =>
    OPENABLE_URL.test(href),
  );
  const segments: TextSegment[] = [];
  let index = 0;
  for (const { start, end, href } of links) {
    segments.push({ text: text.slice(index, start) }, { text: text.slice(start, end), url: href });
    index = end;
  }
  segments.push({ text: text.slice(index) });
  return segments.filter((segment) => segment.text !== '');
}

const MAX_LARGE_EMOJI_COUNT = 3;
const EMOJI_ONLY =
  /^[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}\u200D\uFE0F]+$/u;

/** Whether `text` is one to three emoji and nothing else, which a bubble draws large. */
export function isLargeEmoji(text: string): boolean {
  return EMOJI_ONLY.test(text) && countGraphemes(text) <= MAX_LARGE_EMOJI_COUNT;
}
