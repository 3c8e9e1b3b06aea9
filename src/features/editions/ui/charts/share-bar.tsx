import { StyleSheet, View } from 'react-native';

import { emotionColors, radii } from '@/shared/theme';

import type { EmotionShare } from '../../lib/shares';

export function ShareBar({ shares }: { shares: EmotionShare[] }) {
  return (
    <View style={styles.bar}>
      {shares.map(({ emotion, percent }) => (
        <View
          key={emotion}
          style={[styles.segment, { flexGrow: percent, backgroundColor: emotionColors[emotion] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 12, overflow: 'hidden', borderRadius: radii.pill },
  segment: { minWidth: 4 },
});
