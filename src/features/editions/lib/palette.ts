import tinycolor from 'tinycolor2';

import { getAvatarTint, type Theme } from '@/shared/theme';

export interface Palette {
  background: string;
  card: string;
}

const DARK_BACKGROUND = { s: 0.42, l: 0.1 };
const DARK_CARD = { s: 0.26, l: 0.19 };

/** Returns colours in the hue of `pastel` on which the text colours of `theme` are legible. */
export function getPalette(pastel: string, { scheme, colors }: Theme): Palette {
  if (scheme === 'light') return { background: pastel, card: colors.surface };
  const { h } = tinycolor(pastel).toHsl();
  return {
    background: tinycolor({ h, ...DARK_BACKGROUND }).toHexString(),
    card: tinycolor({ h, ...DARK_CARD }).toHexString(),
  };
}

/** Returns the avatar tint of `userId`, or the card colour if that tint is the background's. */
export function getDistinctAvatarTint(userId: string, { background, card }: Palette): string {
  const tint = getAvatarTint(userId);
  return tint === background ? card : tint;
}
