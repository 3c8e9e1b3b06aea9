import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii } from '@/shared/theme';
import { Text } from '@/shared/ui';

export type BubbleShape = {
  isOwn: boolean;
  /** Whether the previous message belongs to another group of bubbles. */
  isFirstInGroup: boolean;
  /** The name above the content, which only a group conversation shows. */
  heading?: string;
};

export function BubbleFrame({
  shape: { isOwn, isFirstInGroup, heading },
  style,
  children,
  ...props
}: ViewProps & { shape: BubbleShape }) {
  const styles = useStyles();
  return (
    <View
      testID="message-bubble"
      style={[
        styles.bubble,
        isOwn ? styles.sent : styles.received,
        !isFirstInGroup && (isOwn ? styles.sentContinuation : styles.receivedContinuation),
        style,
      ]}
      {...props}
    >
      {heading !== undefined && (
        <Text
          variant="caption"
          weight="bold"
          color="secondaryText"
          numberOfLines={1}
          style={styles.heading}
        >
          {heading}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    flexShrink: 1,
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.bubble,
  },
  sent: { backgroundColor: colors.sentBubble, borderBottomRightRadius: radii.tail },
  received: { backgroundColor: colors.surface, borderBottomLeftRadius: radii.tail },
  sentContinuation: { borderTopRightRadius: radii.tail },
  receivedContinuation: { borderTopLeftRadius: radii.tail },
  heading: { minHeight: 16, marginBottom: -2, fontSize: 13 },
}));
