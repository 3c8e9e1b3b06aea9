import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi, useSession } from '@/shared/session';
import { useToast } from '@/shared/ui';

export function useDeleteAccount() {
  const { t } = useTranslation('auth');
  const showToast = useToast();
  const api = useApi();
  const { signOut } = useSession();
  return useMutation({
    mutationFn: async (query: { eraseMessages: boolean }) => {
      await api.delete('/account', { query });
      await signOut({ revoke: false });
    },
    onSuccess: () => showToast(t('deleteAccount.done')),
  });
}
