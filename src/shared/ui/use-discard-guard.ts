import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './confirm';

/** While `hasChanges` is true, asks before the screen is left by button, gesture or Android Back. */
export function useDiscardGuard(hasChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasChanges, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
