import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii } from '@/shared/theme';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 16, borderRadius: radii.row, backgroundColor: colors.surface },
}));
