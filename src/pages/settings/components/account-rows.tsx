import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountDialog, useConfirmSignOut, useExportData } from '@/features/auth';
import { useUnsentCount } from '@/features/outbox';
import { Row } from '@/shared/ui';

export function AccountRows() {
  const { t } = useTranslation(['settings', 'auth']);
  const exportData = useExportData();
  const confirmSignOut = useConfirmSignOut();
  const unsentCount = useUnsentCount();
  const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);

  return (
    <>
      <Row
        icon={Download}
        title={exportData.isPending ? t('export.progress') : t('export.action')}
        loading={exportData.isPending}
        onPress={() => exportData.mutate()}
      />
      <Row
        icon={LogOut}
        title={t('auth:signOut.action')}
        showChevron={false}
        onPress={() => confirmSignOut(unsentCount)}
      />
      <Row
        icon={Trash}
        title={t('auth:deleteAccount.action')}
        destructive
        onPress={() => setIsDeleteDialogVisible(true)}
      />
      <DeleteAccountDialog
        visible={isDeleteDialogVisible}
        onClose={() => setIsDeleteDialogVisible(false)}
      />
    </>
  );
}
