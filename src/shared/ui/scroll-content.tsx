import { useState, type ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '@/shared/theme';

/** Room under a focused input for its hint or error. */
const FIELD_NOTE_HEIGHT = 48;

type ScrollContentProps = ScrollViewProps & {
  /** Stays at the bottom of the screen, above the keyboard. */
  footer?: ReactNode;
};

/** The scrolling body of a `Screen`. It keeps the focused input clear of the keyboard. */
export function ScrollContent({ footer, contentContainerStyle, ...props }: ScrollContentProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_NOTE_HEIGHT}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[styles.content, contentContainerStyle]}
        {...props}
      />
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={styles.footer}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.row,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.screen,
  },
  footer: {
    gap: spacing.row,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.row,
    paddingBottom: 12,
    backgroundColor: colors.background,
  },
}));
