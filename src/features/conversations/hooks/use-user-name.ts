import { useTranslation } from 'react-i18next';

import { useUser } from '@/features/profile';

/** Returns "Deleted user" for a deleted account, and an empty string while the name loads. */
export function useUserName(userId: string | null | undefined, form: 'full' | 'first'): string {
  const { t } = useTranslation();
  const user = useUser(userId);
  if (user === null) return t('deletedUser');
  const displayName = user?.displayName ?? '';
  return form === 'full' ? displayName : displayName.replace(/\s.*/, '');
}
