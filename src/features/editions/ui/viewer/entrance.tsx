import type { ViewProps } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { getStageProgress } from '../../lib/reveal';
import { useSlide } from './slide-context';

const RISE_DISTANCE = 36;

type EntranceProps = ViewProps & {
  /** The position in the slide's sequence of entrances, from 0. */
  order: number;
  effect?: 'rise' | 'scale';
};

/** Animates its children in when their slide appears. */
export function Entrance({ order, effect = 'rise', style, ...props }: EntranceProps) {
  const { reveal } = useSlide();
  const entranceStyle = useAnimatedStyle(() => {
    const progress = getStageProgress(reveal.get(), order);
    return {
      opacity: Math.min(1, progress * 1.5),
      transform:
        effect === 'rise'
          ? [{ translateY: (1 - progress) * RISE_DISTANCE }]
          : [{ scale: interpolate(progress, [0, 0.85, 1], [0.2, 1.08, 1]) }],
    };
  });
  return <Animated.View style={[style, entranceStyle]} {...props} />;
}
