import { useTranslation } from 'react-i18next';

import { useProfile } from '@/features/profile';
import { buildProfileLink } from '@/shared/navigation';
import { useServices } from '@/shared/services';
import { useErrorToast } from '@/shared/ui';

/** Returns a function that shares a link to the user's profile, and resolves to whether it did. */
export function useShareInvitation(): () => Promise<boolean> {
  const { t } = useTranslation('friends');
  const { contacts } = useServices();
  const showError = useErrorToast();
  const profileQuery = useProfile();

  return async () => {
    try {
      const profile =
        profileQuery.data ?? (await profileQuery.refetch({ throwOnError: true })).data;
      if (!profile) return false;
      const { handle } = profile;
      const link = buildProfileLink(handle);
      return await contacts.shareInvitation(t('invite.text', { handle, link }));
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
