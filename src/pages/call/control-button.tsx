import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { playHaptic } from '@/shared/lib/haptics';
import { type ColorName, radii, useTheme } from '@/shared/theme';
import { Icon, type IconComponent, PressableScale, Text } from '@/shared/ui';

const TONES = {
  neutral: { background: 'fill', foreground: 'text' },
  checked: { background: 'white', foreground: 'ink' },
  danger: { background: 'dangerFill', foreground: 'onDangerFill' },
  success: { background: 'successFill', foreground: 'onSuccessFill' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

const REGULAR_SIZE = 58;
const LARGE_SIZE = 72;

type ControlButtonProps = {
  icon: IconComponent;
  label: string;
  tone?: 'neutral' | 'danger' | 'success';
  /** Makes the button a switch. */
  checked?: boolean;
  disabled?: boolean;
  large?: boolean;
  onPress: () => void;
};

export function ControlButton(props: ControlButtonProps) {
  const { icon, label, tone = 'neutral', checked, disabled, large, onPress } = props;
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const size = large ? LARGE_SIZE : Math.min(REGULAR_SIZE, Math.floor(width / 6));
  const { background, foreground } = TONES[checked ? 'checked' : tone];

  return (
    <PressableScale
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      pressedScale={0.92}
      onPress={() => {
        playHaptic('light');
        onPress();
      }}
      style={styles.button}
    >
      <View
        style={[styles.disc, { width: size, height: size, backgroundColor: colors[background] }]}
      >
        <Icon icon={icon} size={large ? 30 : 24} color={foreground} />
      </View>
      <Text
        variant={large ? 'secondary' : 'caption'}
        weight="semiBold"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: 8 },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
