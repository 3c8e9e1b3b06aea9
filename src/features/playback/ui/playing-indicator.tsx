import LottieView from 'lottie-react-native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsMotionReduced } from '@/shared/lib/reduced-motion';
import { type ColorName, useTheme } from '@/shared/theme';

import { createPlayingAnimation } from '../lib/playing-animation';

type PlayingIndicatorProps = { size?: number; color?: ColorName };

export function PlayingIndicator({ size = 20, color = 'text' }: PlayingIndicatorProps) {
  const barColor = useTheme().colors[color];
  const isMotionReduced = useIsMotionReduced();
  const source = useMemo(() => createPlayingAnimation(barColor), [barColor]);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <LottieView source={source} autoPlay={!isMotionReduced} loop style={styles.animation} />
    </View>
  );
}

const styles = StyleSheet.create({
  animation: { flex: 1 },
});
