import { StyleSheet } from 'react-native';

import { radii, sizes, useTheme, type ColorName } from '@/shared/theme';

import { buttonVariants, type ButtonVariant } from './button-variants';
import { Icon, type IconComponent } from './icon';
import { getHitSlop, PressableScale, type PressableScaleProps } from './pressable-scale';

type IconButtonProps = Omit<PressableScaleProps, 'children'> & {
  icon: IconComponent;
  /** The accessibility label. */
  label: string;
  variant?: ButtonVariant;
  size?: number;
  iconSize?: number;
  iconColor?: ColorName;
  filled?: boolean;
};

export function IconButton({
  icon,
  label,
  variant = 'surface',
  size = sizes.touchTarget,
  iconSize = Math.min(26, Math.round(size / 2)),
  iconColor,
  filled,
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = buttonVariants[variant];
  return (
    <PressableScale
      aria-label={label}
      hitSlop={getHitSlop(size)}
      pressedScale={0.92}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      <Icon icon={icon} size={iconSize} color={iconColor ?? foreground} filled={filled} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
