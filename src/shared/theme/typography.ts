import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android does not map `fontWeight` to runtime fonts. */
export const fonts = {
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  black: 'Inter-Black',
} as const;

export type FontWeight = keyof typeof fonts;

/** Layouts hold up to 200% text. The largest size on iOS would be 357%. */
export const MAX_FONT_SCALE = 2;

export const typography = {
  display: { fontFamily: fonts.black, fontSize: 38, lineHeight: 42, letterSpacing: -1.4 },
  title: { fontFamily: fonts.black, fontSize: 30, lineHeight: 36, letterSpacing: -1 },
  headline: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  button: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
