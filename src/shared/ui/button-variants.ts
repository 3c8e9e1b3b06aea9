import type { ColorName } from '@/shared/theme';

export const buttonVariants = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'fill', foreground: 'text' },
  accent: { background: 'accent', foreground: 'onAccent' },
  surface: { background: 'surface', foreground: 'text' },
  muted: { background: 'fill', foreground: 'secondaryText' },
  danger: { background: 'dangerFill', foreground: 'onDangerFill' },
  plain: { background: 'transparent', foreground: 'text' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type ButtonVariant = keyof typeof buttonVariants;
