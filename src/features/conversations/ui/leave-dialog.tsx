import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/shared/api';
import { useAccount } from '@/shared/session';
import { ConfirmDialog } from '@/shared/ui';

import { useConversationIdentity } from '../hooks/use-conversation-identity';
import { useLeaveConversation } from '../hooks/use-conversation-mutations';
import { useUserName } from '../hooks/use-user-name';

type LeaveDialogProps = {
  conversation: Schemas['ConversationResponse'];
  visible: boolean;
  onClose: () => void;
  onLeft?: () => void;
};

export function LeaveDialog({ conversation, visible, onClose, onLeft }: LeaveDialogProps) {
  const { t } = useTranslation('conversations');
  const { accountId } = useAccount();
  const { title } = useConversationIdentity(conversation);
  const leave = useLeaveConversation();
  const isDirect = conversation.kind === 'direct';
  // `memberIds` is in order of joining, which is also the order of succession.
  const successorId = conversation.memberIds.find((id) => id !== accountId);
  const successorName = useUserName(successorId, 'full');

  function getConsequence(): string {
    if (isDirect) return t('leave.directMessage');
    if (!successorId) return t('leave.lastMemberMessage');
    if (conversation.ownerId === accountId) return t('leave.ownerMessage', { name: successorName });
    return t('leave.memberMessage');
  }

  function closeDialog() {
    leave.reset();
    onClose();
  }

  function handleLeft() {
    onClose();
    onLeft?.();
  }

  return (
    <ConfirmDialog
      visible={visible}
      title={t(isDirect ? 'leave.directTitle' : 'leave.groupTitle', { name: title })}
      message={getConsequence()}
      confirmLabel={t('actions.leave')}
      destructive
      loading={leave.isPending}
      error={leave.error}
      // The dialog shows a failure through `leave.error`.
      onConfirm={() => leave.mutateAsync(conversation.id).then(handleLeft, () => {})}
      onCancel={closeDialog}
    />
  );
}
