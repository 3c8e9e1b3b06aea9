import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod/v3';

const DISPLAY_NAME_LENGTH = { min: 2, max: 40 };
const MAX_HANDLE_LENGTH = 20;
const HANDLE_PATTERN = /^[a-z0-9_]{3,20}$/;

/** Turns typed or pasted `text`, such as " @Mira_K", into the form in which handles are stored. */
export function normalizeHandle(text: string): string {
  return text.normalize('NFKC').trim().replace(/^@/, '').toLowerCase();
}

export function isValidHandle(handle: string): boolean {
  return HANDLE_PATTERN.test(handle);
}

/** Derives a handle from the Latin letters and digits of `displayName`. It may be too short. */
export function suggestHandle(displayName: string): string {
  const unaccentedName = displayName.normalize('NFKD').replace(/\p{M}/gu, '');
  const words = unaccentedName.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return words.join('_').slice(0, MAX_HANDLE_LENGTH);
}

function isValidDisplayName(displayName: string): boolean {
  const length = countGraphemes(displayName);
  return length >= DISPLAY_NAME_LENGTH.min && length <= DISPLAY_NAME_LENGTH.max;
}

export const profileFormSchema = z.object({
  displayName: z.string().trim().refine(isValidDisplayName),
  handle: z.string().transform(normalizeHandle).refine(isValidHandle),
});

export type ProfileFormValues = z.infer<typeof profileFormSchema>;
