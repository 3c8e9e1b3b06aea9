import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorName,
  fonts,
  type FontWeight,
  MAX_FONT_SCALE,
  type TextVariant,
  typography,
  useTheme,
} from '@/shared/theme';

/** Titles start large, so they scale less than body text and stay within the screen width. */
const TITLE_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  headline: 1.6,
  heading: 1.6,
};

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
};

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={TITLE_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...props}
    />
  );
}
