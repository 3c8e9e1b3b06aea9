import tinycolor from 'tinycolor2';

import { emotionColors, pastels, type Emotion } from './colors';
import type { Theme } from './theme';

const EMOTION_TINT_PERCENT = { light: 30, dark: 24 };
const AVATAR_TINTS = Object.values(pastels);

/** Returns an opaque background in the colour of `emotion`, on which `colors.text` is legible. */
export function getEmotionTint(emotion: Emotion, { scheme, colors }: Theme): string {
  return tinycolor
    .mix(colors.surface, emotionColors[emotion], EMOTION_TINT_PERCENT[scheme])
    .toHexString();
}

/** Returns the same pastel for the same user or conversation `id` on every device. */
export function getAvatarTint(id: string): string {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TINTS[checksum % AVATAR_TINTS.length] ?? pastels.butter;
}
