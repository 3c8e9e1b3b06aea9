import LottieView from 'lottie-react-native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsMotionReduced } from '@/shared/lib/reduced-motion';

import { createHaloAnimation } from './halo-animation';

/** How far the halo extends past each edge of its parent, as a share of `size`. */
export const HALO_OVERFLOW = 0.22;

type OrbHaloProps = { color: string; size: number };

/** Two breathing discs, centred on a square parent of `size`. */
export function OrbHalo({ color, size }: OrbHaloProps) {
  const isMotionReduced = useIsMotionReduced();
  const source = useMemo(() => createHaloAnimation(color), [color]);
  const offset = -size * HALO_OVERFLOW;
  const haloSize = size - 2 * offset;
  return (
    <View style={[styles.halo, { top: offset, left: offset, width: haloSize, height: haloSize }]}>
      <LottieView source={source} autoPlay={!isMotionReduced} loop style={styles.animation} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { position: 'absolute', pointerEvents: 'none' },
  animation: { flex: 1 },
});
