import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './confirm';
import type { SheetProps } from './sheet';

/** Returns a function that asks whether to discard unsaved changes, and resolves to the answer. */
function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructive: true,
    });
}

/** While `hasChanges` is true, asks before the screen is left by button, gesture or Android Back. */
export function useDiscardGuard(hasChanges: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(hasChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}

/**
 * Returns the props of a `Sheet` that asks before it closes while `hasChanges` is true. The sheet's
 * content unmounts during the question, so the caller must hold the form's state.
 */
export function useSheetDiscardGuard(
  hasChanges: boolean,
  onClose: () => void,
): Pick<SheetProps, 'visible' | 'onClose'> {
  const confirmDiscard = useConfirmDiscard();
  const [isVisible, setIsVisible] = useState(true);

  // A swipe has already dismissed the sheet, so keeping the changes presents it again.
  async function requestClose() {
    if (!hasChanges) return onClose();
    setIsVisible(false);
    if (await confirmDiscard()) onClose();
    else setIsVisible(true);
  }

  return { visible: isVisible, onClose: requestClose };
}
