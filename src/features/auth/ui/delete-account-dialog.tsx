import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckRow, ConfirmDialog } from '@/shared/ui';

import { useDeleteAccount } from '../hooks/use-delete-account';

type DeleteAccountDialogProps = { visible: boolean; onClose: () => void };

export function DeleteAccountDialog({ visible, onClose }: DeleteAccountDialogProps) {
  const { t } = useTranslation('auth');
  const deleteAccount = useDeleteAccount();
  const [eraseMessages, setEraseMessages] = useState(false);
  return (
    <ConfirmDialog
      visible={visible}
      title={t('deleteAccount.title')}
      message={t('deleteAccount.message')}
      confirmLabel={t('deleteAccount.action')}
      destructive
      loading={deleteAccount.isPending}
      error={deleteAccount.error}
      onConfirm={() => deleteAccount.mutate({ eraseMessages })}
      onCancel={() => {
        deleteAccount.reset();
        setEraseMessages(false);
        onClose();
      }}
    >
      <CheckRow
        title={t('deleteAccount.eraseMessages')}
        subtitle={t('deleteAccount.eraseMessagesHint')}
        checked={eraseMessages}
        disabled={deleteAccount.isPending}
        onPress={() => setEraseMessages(!eraseMessages)}
      />
    </ConfirmDialog>
  );
}
