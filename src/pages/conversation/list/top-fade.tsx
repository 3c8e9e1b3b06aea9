import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import tinycolor from 'tinycolor2';

import { useTheme } from '@/shared/theme';

/** Fades the rows out where they scroll under the header. */
export function TopFade() {
  const background = useTheme().colors.conversationBackground;
  const transparentBackground = tinycolor(background).setAlpha(0).toRgbString();
  return <LinearGradient colors={[background, transparentBackground]} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, left: 0, right: 0, height: 18, pointerEvents: 'none' },
});
