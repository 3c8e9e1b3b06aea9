import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { emotionColors, useTheme } from '@/shared/theme';

import { getStageProgress } from '../../lib/reveal';
import type { EmotionShare } from '../../lib/shares';
import { useSlide } from '../viewer/slide-context';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** In the units of a 100 × 100 view box. */
const RING = { cx: 50, cy: 50, r: 41.5, strokeWidth: 17, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const GAP_LENGTH = 1.6;
const MIN_ARC_LENGTH = 0.6;

/** A ring that is drawn clockwise from the top. */
export function ShareRing({ shares, size }: { shares: EmotionShare[]; size: number }) {
  const { colors } = useTheme();
  const gapLength = shares.length > 1 ? GAP_LENGTH : 0;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Circle {...RING} stroke={colors.fill} />
      {shares.map((share) => (
        <Arc key={share.emotion} {...share} gapLength={gapLength} />
      ))}
    </Svg>
  );
}

function Arc({ emotion, share, offset, gapLength }: EmotionShare & { gapLength: number }) {
  const { reveal } = useSlide();
  const length = Math.max(MIN_ARC_LENGTH, share * CIRCUMFERENCE - gapLength);
  const animatedProps = useAnimatedProps(() => {
    const sweptLength = (getStageProgress(reveal.get(), 2) - offset) * CIRCUMFERENCE;
    return { strokeDashoffset: length - Math.min(length, Math.max(0, sweptLength)) };
  });
  return (
    <G transform={`rotate(${offset * 360 - 90} ${RING.cx} ${RING.cy})`}>
      <AnimatedCircle
        {...RING}
        stroke={emotionColors[emotion]}
        strokeDasharray={[length, CIRCUMFERENCE]}
        animatedProps={animatedProps}
      />
    </G>
  );
}
