import { StyleSheet, View } from 'react-native';

import { emotionColors, radii, type Emotion } from '@/shared/theme';

import { useEmotionLabel } from '../hooks/use-emotion-label';

/** Renders nothing for a neutral or missing `emotion`. */
export function EmotionDot({ emotion }: { emotion?: Emotion | null }) {
  const getEmotionLabel = useEmotionLabel();
  if (!emotion || emotion === 'neutral') return null;
  return (
    <View
      accessible
      role="img"
      aria-label={getEmotionLabel(emotion)}
      style={[styles.dot, { backgroundColor: emotionColors[emotion] }]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radii.pill },
});
