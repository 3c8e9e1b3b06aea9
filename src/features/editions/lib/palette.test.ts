import tinycolor from 'tinycolor2';

import { getAvatarTint, pastels, themes } from '@/shared/theme';

import { getDistinctAvatarTint, getPalette } from './palette';

test.each(['light', 'dark'])('secondary text has a contrast of 4.5 on every %s slide', (scheme) => {
  const theme = themes[scheme];
  const contrasts = Object.values(pastels)
    .flatMap((pastel) => Object.values(getPalette(pastel, theme)))
    .map((background) => tinycolor.readability(background, theme.colors.secondaryText));

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});

test('an avatar on a background of its own tint takes the card colour', () => {
  const palette = getPalette(getAvatarTint('mira'), themes.light);

  expect(getDistinctAvatarTint('mira', palette)).toBe(palette.card);
});
