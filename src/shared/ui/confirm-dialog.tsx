import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '@/shared/theme';

import { Button } from './button';
import { ErrorText } from './error-text';
import { Text } from './text';

export type ConfirmDialogProps = {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** True while the confirmed action runs. The dialog cannot be cancelled then. */
  loading?: boolean;
  /** The failure of the confirmed action. */
  error?: unknown;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading = false,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // A modal is drawn above the navigator, and would cover a screen such as an incoming call.
  const isPageFocused = useIsFocused();

  function requestCancel() {
    if (!loading) onCancel();
  }

  return (
    <Modal
      visible={visible && isPageFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onShow={Keyboard.dismiss}
      onRequestClose={requestCancel}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.backdrop}
        contentContainerStyle={styles.container}
      >
        <View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={requestCancel}
          style={styles.dialog}
        >
          <View style={styles.texts}>
            <Text role="heading" variant="heading" align="center">
              {title}
            </Text>
            {message ? (
              <Text color="secondaryText" align="center">
                {message}
              </Text>
            ) : null}
          </View>
          {children}
          <ErrorText error={error} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            onPress={onConfirm}
            style={styles.button}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="secondary"
            disabled={loading}
            onPress={onCancel}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 64,
  },
  dialog: {
    gap: spacing.row,
    width: '100%',
    maxWidth: 360,
    padding: spacing.screen,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.overlayBackground,
  },
  texts: { gap: 8, paddingHorizontal: 8, paddingVertical: 12 },
  button: { minHeight: sizes.row },
}));
