import { useTranslation } from 'react-i18next';

import { getDisplayText, useViewer } from '@/features/messages';
import { useBlockedIds } from '@/features/moderation';
import type { Schemas } from '@/shared/api';

import { getMessagePreview, type MessagePreview } from '../lib/preview';
import { useUserName } from './use-user-name';

/** Returns one line about `message` in the viewer's language. Own messages always show "You:". */
export function useMessagePreview(
  message: Schemas['MessageResponse'] | null,
  { showsSender }: { showsSender: boolean },
): MessagePreview {
  const { t } = useTranslation('conversations');
  const { t: tCommon } = useTranslation();
  const viewer = useViewer();
  const blockedIds = useBlockedIds();
  const senderName = useUserName(message?.senderId, 'first');
  const memberName = useUserName(message?.systemEvent?.userId, 'first');
  if (!message) return { text: t('preview.empty') };

  const isOwn = message.senderId === viewer.id;
  return getMessagePreview(message, {
    t,
    viewerId: viewer.id,
    actorName: isOwn ? tCommon('you') : senderName,
    memberName,
    displayText: getDisplayText(message, viewer),
    isSenderBlocked: blockedIds.has(message.senderId),
    showsSender: showsSender || isOwn,
  });
}
