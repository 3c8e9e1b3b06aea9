import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { ICON_STROKE_WIDTH, useTheme, type ColorName } from '@/shared/theme';

export type IconComponent = LucideIcon;

type IconProps = { icon: IconComponent; size?: number; color?: ColorName; filled?: boolean };

export function Icon({ icon: Glyph, size = 20, color = 'text', filled = false }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={filled ? colors[color] : 'none'}
        strokeWidth={ICON_STROKE_WIDTH}
      />
    </View>
  );
}
