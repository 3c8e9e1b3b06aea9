import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { useIsMotionReduced } from '@/shared/lib/reduced-motion';
import { emotionColors, type Emotion } from '@/shared/theme';

import { BREATH_DURATION_MS } from './halo-animation';
import { OrbHalo } from './orb-halo';
import { ORB_VIEW_BOX, OrbBody, orbFaces } from './orb-shapes';

const CROSS_FADE_MS = 400;
const BLINK_INTERVAL_MS = 3600;
const BREATH_SCALE = 0.03;
const PULSE_SCALE = 0.16;

type OrbProps = {
  emotion: Emotion;
  size: number;
  /** The audio level, from 0 to 1, with which the orb pulses. */
  level?: SharedValue<number>;
  halo?: boolean;
};

/** The animated character. It is decorative: the caller names the emotion in text. */
export function Orb({ emotion, size, level, halo = true }: OrbProps) {
  const isMotionReduced = useIsMotionReduced();
  const breath = useSharedValue(0);
  const eyeOpenness = useSharedValue(1);

  // The previous emotion stays mounted under the current one for the cross-fade.
  const [layers, setLayers] = useState([emotion]);
  const topEmotion = layers.at(-1) ?? emotion;
  if (topEmotion !== emotion) setLayers([topEmotion, emotion]);

  useEffect(() => {
    if (isMotionReduced) return;
    const inhale = { duration: BREATH_DURATION_MS / 2, easing: Easing.inOut(Easing.ease) };
    breath.set(withRepeat(withTiming(1, inhale), -1, true));
    const blink = withSequence(withTiming(0.1, { duration: 80 }), withTiming(1, { duration: 130 }));
    eyeOpenness.set(withRepeat(withDelay(BLINK_INTERVAL_MS, blink), -1));
  }, [breath, eyeOpenness, isMotionReduced]);

  const scaleStyle = useAnimatedStyle(() => {
    const pulse = isMotionReduced ? 0 : (level?.get() ?? 0);
    return { transform: [{ scale: 1 + breath.get() * BREATH_SCALE + pulse * PULSE_SCALE }] };
  });

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Animated.View style={[StyleSheet.absoluteFill, scaleStyle]}>
        {layers.map((layerEmotion) => (
          <OrbLayer
            key={layerEmotion}
            emotion={layerEmotion}
            size={size}
            halo={halo}
            eyeOpenness={eyeOpenness}
            isCurrent={layerEmotion === emotion}
            startsVisible={layers.length === 1}
          />
        ))}
      </Animated.View>
    </View>
  );
}

type OrbLayerProps = {
  emotion: Emotion;
  size: number;
  halo: boolean;
  eyeOpenness: SharedValue<number>;
  isCurrent: boolean;
  startsVisible: boolean;
};

function OrbLayer({ emotion, size, halo, eyeOpenness, isCurrent, startsVisible }: OrbLayerProps) {
  const opacity = useSharedValue(startsVisible ? 1 : 0);

  useEffect(() => {
    // Opposite easings keep the two layers' combined opacity near 1 throughout.
    const easing = isCurrent ? Easing.out(Easing.cubic) : Easing.in(Easing.cubic);
    opacity.set(withTiming(isCurrent ? 1 : 0, { duration: CROSS_FADE_MS, easing }));
  }, [isCurrent, opacity]);

  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const blinkStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: eyeOpenness.get() }] }));

  return (
    <Animated.View testID={`orb-${emotion}`} style={[StyleSheet.absoluteFill, fadeStyle]}>
      {halo && <OrbHalo color={emotionColors[emotion]} size={size} />}
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox={ORB_VIEW_BOX}>
          <OrbBody emotion={emotion} />
          {orbFaces[emotion].expression}
        </Svg>
      </View>
      <Animated.View style={[StyleSheet.absoluteFill, blinkStyle]}>
        <Svg width={size} height={size} viewBox={ORB_VIEW_BOX}>
          {orbFaces[emotion].eyes}
        </Svg>
      </Animated.View>
    </Animated.View>
  );
}
