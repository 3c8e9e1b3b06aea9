import { find } from 'linkifyjs';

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
