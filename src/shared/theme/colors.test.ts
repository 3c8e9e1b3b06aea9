import tinycolor from 'tinycolor2';

import { emotionColors, getAvatarTint, getEmotionTint, pastels, themes } from '.';

const MINIMUM_CONTRAST = 4.5;
const BACKGROUNDS = [
  'background',
  'conversationBackground',
  'overlayBackground',
  'surface',
  'sentBubble',
];
const TEXT_COLORS = ['text', 'secondaryText', 'danger', 'success'];

function getCartesianProduct(firstValues, secondValues) {
  return firstValues.flatMap((first) => secondValues.map((second) => [first, second]));
}

function compositeColor(translucentColor, background) {
  const color = tinycolor(translucentColor);
  return tinycolor.mix(background, color.toHexString(), color.getAlpha() * 100);
}

function expectLegible(textColor, background) {
  expect(tinycolor.readability(textColor, background)).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
}

describe.each(Object.values(themes))('text contrast in the $scheme theme', (theme) => {
  const { colors } = theme;

  test.each(getCartesianProduct(TEXT_COLORS, BACKGROUNDS))('%s on %s', (text, background) => {
    expectLegible(colors[text], colors[background]);
  });

  test.each(getCartesianProduct(['text', 'secondaryText'], BACKGROUNDS))(
    '%s on a fill over %s',
    (text, background) => {
      expectLegible(colors[text], compositeColor(colors.fill, colors[background]));
    },
  );

  test.each([
    ['onPrimary', 'primary'],
    ['onAccent', 'accent'],
    ['onDangerFill', 'dangerFill'],
    ['onSuccessFill', 'successFill'],
  ])('%s on %s', (text, background) => {
    expectLegible(colors[text], colors[background]);
  });

  test.each(Object.keys(pastels))('onAccent on the %s pastel', (name) => {
    expectLegible(colors.onAccent, pastels[name]);
  });

  test.each(Object.keys(emotionColors))('text on the %s tint', (emotion) => {
    expectLegible(colors.text, getEmotionTint(emotion, theme));
  });
});

test('ids spread over every avatar tint', () => {
  const ids = Array.from({ length: 30 }, (_, index) => `user-${index}`);

  expect(new Set(ids.map(getAvatarTint))).toEqual(new Set(Object.values(pastels)));
});
