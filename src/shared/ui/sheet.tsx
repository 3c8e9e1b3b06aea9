import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/shared/services';
import { createThemedStyles, radii, spacing } from '@/shared/theme';

import { getCoveredProps, useSheetStackEntry } from './sheet-provider';
import { Text } from './text';

export type SheetProps = {
  visible: boolean;
  onClose: () => void;
  title?: string;
  subtitle?: string;
  leading?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
};

/**
 * A bottom sheet as tall as its content. The content renders in a portal, so contexts that a page
 * provides do not reach it.
 */
export function Sheet({ visible, ...props }: SheetProps) {
  // Sheets are drawn above the navigator, and would cover a screen such as an incoming call.
  const isPageFocused = useIsFocused();
  // Each opening mounts a new modal, which animates out when it unmounts.
  return visible && isPageFocused ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({
  onClose,
  title,
  subtitle,
  leading,
  footer,
  children,
}: Omit<SheetProps, 'visible'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { screenReader } = useServices();
  const isCovered = useSheetStackEntry();
  const modalRef = useRef<BottomSheetModal>(null);
  const headerRef = useRef<View>(null);
  const hasOpened = useRef(false);
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // Also runs when the content's height changes, which must not move the screen reader's cursor.
  function handleChange() {
    if (hasOpened.current || !headerRef.current) return;
    hasOpened.current = true;
    screenReader.focusView(headerRef.current);
  }

  function handleDismiss() {
    // The ref is null when the caller hid the sheet, and `onClose` must not run a second time.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      maxDynamicContentSize={windowHeight - insets.top - spacing.screen}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      style={styles.sheet}
      onChange={handleChange}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          {...getCoveredProps(isCovered)}
          style={[styles.content, { paddingBottom: Math.max(keyboardHeight, insets.bottom) + 12 }]}
        >
          {title ? (
            <View style={styles.header}>
              {leading}
              <View ref={headerRef} accessible style={styles.titles}>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="secondary" color="secondaryText">
                    {subtitle}
                  </Text>
                ) : null}
              </View>
            </View>
          ) : null}
          {children}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Hides the page behind the sheet from VoiceOver, which ignores the siblings of a modal view. */
function SheetContainer({ children }: { children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('close')}
      accessibilityHint=""
    />
  );
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.overlayBackground,
  },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: 14 },
  handle: { width: 40, height: 4, borderRadius: radii.pill, backgroundColor: colors.strongFill },
  content: { gap: spacing.row, paddingHorizontal: spacing.screen },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingBottom: 6 },
  titles: { flex: 1, gap: 2 },
  footer: { gap: spacing.row, paddingTop: spacing.row },
}));
