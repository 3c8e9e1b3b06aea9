import { useTranslation } from 'react-i18next';

import { useSession } from '@/shared/session';
import { useConfirm } from '@/shared/ui';

/** Returns a function that signs out after a confirmation, which warns if `unsentCount` > 0. */
export function useConfirmSignOut(): (unsentCount: number) => Promise<void> {
  const { t } = useTranslation('auth');
  const { signOut } = useSession();
  const confirm = useConfirm();

  return async (unsentCount) => {
    const isConfirmed = await confirm(
      unsentCount > 0
        ? {
            title: t('signOut.unsentTitle', { count: unsentCount }),
            message: t('signOut.unsentMessage'),
            confirmLabel: t('signOut.unsentAction'),
            destructive: true,
          }
        : {
            title: t('signOut.title'),
            message: t('signOut.message'),
            confirmLabel: t('signOut.action'),
          },
    );
    if (isConfirmed) await signOut();
  };
}
