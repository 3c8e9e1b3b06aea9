export { emotionColors, pastels, type ColorName, type Emotion } from './colors';
export { ICON_STROKE_WIDTH, radii, sizes, spacing } from './metrics';
export { createThemedStyles, ThemeProvider, themes, useTheme, type Theme } from './theme';
export { getAvatarTint, getEmotionTint } from './tints';
export { fonts, MAX_FONT_SCALE, typography, type FontWeight, type TextVariant } from './typography';
