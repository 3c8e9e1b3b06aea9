import { StyleSheet, useWindowDimensions } from 'react-native';

import { radii } from '@/shared/theme';

const NARROW_WIDTH = 360;

export function useCardLayout(): { isNarrow: boolean; orbSize: number } {
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  return { isNarrow, orbSize: isNarrow ? 56 : 80 };
}

/** Shared by the card and its skeleton, so that nothing moves when the Editions arrive. */
export const cardStyles = StyleSheet.create({
  card: { gap: 16, padding: 20, borderRadius: radii.sheet },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 80 },
  texts: { flex: 1, gap: 4 },
});
