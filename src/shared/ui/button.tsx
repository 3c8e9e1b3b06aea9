import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radii, sizes, useTheme } from '@/shared/theme';

import { buttonVariants, type ButtonVariant } from './button-variants';
import { Icon, type IconComponent } from './icon';
import { getHitSlop, PressableScale, type PressableScaleProps } from './pressable-scale';
import { Text, type TextProps } from './text';

type ButtonProps = Omit<PressableScaleProps, 'children'> & {
  label: string;
  variant?: ButtonVariant;
  icon?: IconComponent;
  /** Shows a spinner and ignores presses, keeping the button's size. */
  loading?: boolean;
};

type ButtonBaseProps = ButtonProps & {
  iconSize: number;
  textProps: Pick<TextProps, 'variant' | 'weight'>;
};

function ButtonBase({
  label,
  variant = 'primary',
  icon,
  loading = false,
  disabled,
  iconSize,
  textProps,
  style,
  ...props
}: ButtonBaseProps) {
  const { colors } = useTheme();
  const { background, foreground } = buttonVariants[variant];
  return (
    <PressableScale
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      // A disabled muted button is a status, such as Pending, and must stay legible.
      dimmed={Boolean(disabled) && variant !== 'muted'}
      style={[styles.base, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      <View style={[styles.content, loading && styles.hidden]}>
        {icon && <Icon icon={icon} size={iconSize} color={foreground} />}
        <Text {...textProps} color={foreground} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
      {loading && <ActivityIndicator color={colors[foreground]} style={StyleSheet.absoluteFill} />}
    </PressableScale>
  );
}

/** The full-width main action of a screen, sheet or dialog. */
export function Button({ style, ...props }: ButtonProps) {
  return (
    <ButtonBase
      iconSize={20}
      textProps={{ variant: 'button' }}
      pressedScale={0.98}
      style={[styles.button, style]}
      {...props}
    />
  );
}

const PILL_SIZES = {
  small: { minHeight: 34, paddingHorizontal: 14, variant: 'secondary' },
  medium: { minHeight: 40, paddingHorizontal: 18, variant: 'secondary' },
  large: { minHeight: 52, paddingHorizontal: 28, variant: 'button' },
} as const;

type PillButtonProps = ButtonProps & { size?: keyof typeof PILL_SIZES };

export function PillButton({
  size = 'medium',
  variant = 'accent',
  style,
  ...props
}: PillButtonProps) {
  const { minHeight, paddingHorizontal, variant: textVariant } = PILL_SIZES[size];
  return (
    <ButtonBase
      variant={variant}
      iconSize={16}
      textProps={{ variant: textVariant, weight: 'bold' }}
      hitSlop={getHitSlop(minHeight)}
      style={[styles.pill, { minHeight, paddingHorizontal }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { alignItems: 'center', justifyContent: 'center' },
  button: { minHeight: sizes.button, borderRadius: radii.row, padding: 12 },
  pill: { maxWidth: '100%', borderRadius: radii.pill, paddingVertical: 4 },
  content: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
