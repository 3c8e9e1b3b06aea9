import { useTranslation } from 'react-i18next';

import { ConfirmDialog, useToast } from '@/shared/ui';

import { useBlock, type NamedUser } from '../hooks/use-blocks';

type BlockDialogProps = { user: NamedUser; onClose: () => void };

/** Closed while `user` is null. */
export function BlockDialog({ user, onClose }: { user: NamedUser | null; onClose: () => void }) {
  return user && <OpenBlockDialog user={user} onClose={onClose} />;
}

function OpenBlockDialog({ user, onClose }: BlockDialogProps) {
  const { t } = useTranslation('safety');
  const showToast = useToast();
  const block = useBlock();

  function handleBlocked() {
    onClose();
    showToast(t('block.done', { name: user.displayName }));
  }

  return (
    <ConfirmDialog
      visible
      title={t('block.title', { name: user.displayName })}
      message={t('block.message')}
      confirmLabel={t('block.action')}
      destructive
      loading={block.isPending}
      error={block.error}
      // The dialog shows a failure through `block.error`.
      onConfirm={() => block.mutateAsync(user.id).then(handleBlocked, () => {})}
      onCancel={onClose}
    />
  );
}
