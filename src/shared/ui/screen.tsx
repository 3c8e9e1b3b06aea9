import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme, type ColorName } from '@/shared/theme';

type ScreenProps = ViewProps & {
  background?: ColorName;
  /** The safe-area edges to pad. A tab page omits `bottom`, which the tab bar pads. */
  edges?: ('top' | 'bottom')[];
};

export function Screen({
  background = 'background',
  edges = ['top', 'bottom'],
  style,
  ...props
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      // Hiding a flattened view from screen readers would move all its native children.
      collapsable={false}
      style={[
        styles.screen,
        {
          backgroundColor: colors[background],
          paddingTop: edges.includes('top') ? insets.top : 0,
          paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
        },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
