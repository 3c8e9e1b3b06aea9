import { StyleSheet } from 'react-native';

import { radii, useTheme } from '@/shared/theme';

import { buttonVariants } from './button-variants';
import { Icon, type IconComponent } from './icon';
import { getHitSlop, PressableScale, type PressableScaleProps } from './pressable-scale';
import { Text } from './text';

const CHIP_HEIGHT = 34;

type ChipProps = Omit<PressableScaleProps, 'children'> & {
  label: string;
  icon?: IconComponent;
  /** Makes the chip a switch. Omit it for a chip that only runs an action. */
  selected?: boolean;
};

export function Chip({ label, icon, selected, style, ...props }: ChipProps) {
  const { colors } = useTheme();
  const { background, foreground } = buttonVariants[selected ? 'primary' : 'surface'];
  return (
    <PressableScale
      role={selected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={selected}
      hitSlop={getHitSlop(CHIP_HEIGHT)}
      style={[styles.chip, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      {icon && <Icon icon={icon} size={16} color={foreground} />}
      <Text
        variant="secondary"
        weight="semiBold"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 12,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
