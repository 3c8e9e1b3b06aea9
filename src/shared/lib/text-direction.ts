import type { TextStyle } from 'react-native';

const LETTER = /\p{L}/u;
/** Hebrew, Arabic, Syriac, Thaana and N'Ko, with their presentation forms. */
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Returns the direction and alignment of user text, which its first letter decides. */
export function getDirectionStyle(text: string): TextStyle {
  return RIGHT_TO_LEFT_LETTER.test(LETTER.exec(text)?.[0] ?? '')
    ? { writingDirection: 'rtl', textAlign: 'right' }
    : { writingDirection: 'ltr', textAlign: 'left' };
}

/**
 * Wraps a right-to-left name in a Unicode isolate, so that it cannot reorder its sentence. The
 * left-to-right mark is for text engines that detect the direction from inside an isolate.
 */
export function isolateName(name: string): string {
  return RIGHT_TO_LEFT_LETTER.test(name) ? `\u200E\u2068${name}\u2069` : name;
}
