import { useTranslation } from 'react-i18next';

import { type Conversation, useUserName } from '@/features/conversations';
import { useEmotionLabel } from '@/features/emotions';
import { useActivity } from '@/features/messages';
import { useBlockedIds } from '@/features/moderation';
import { useLanguageName, type User } from '@/features/profile';
import { useConnectionStatus } from '@/shared/session';

/** Returns the line under the title: the connection, else who is replying, else the emotion. */
export function useHeaderStatus(conversation: Conversation, peer: User | null | undefined) {
  const { t } = useTranslation(['messages', 'common']);
  const connectionStatus = useConnectionStatus();
  const getEmotionLabel = useEmotionLabel();
  const getLanguageName = useLanguageName();
  const blockedIds = useBlockedIds();
  const activities = useActivity(conversation.id).filter(({ userId }) => !blockedIds.has(userId));
  const [activity] = activities;
  const name = useUserName(activity?.userId, 'first');
  const { kind, emotion, memberIds } = conversation;

  if (connectionStatus === 'offline')
    return { text: t('common:offline.banner'), isActivity: false };
  if (connectionStatus === 'connecting') return { text: t('header.connecting'), isActivity: false };
  if (activities.length > 1)
    return { text: t('header.severalActive', { count: activities.length }), isActivity: true };
  if (activity) return { text: t(`header.${kind}.${activity.kind}`, { name }), isActivity: true };

  const parts = [
    emotion !== 'neutral' && getEmotionLabel(emotion),
    kind === 'group' && t('header.members', { count: memberIds.length }),
    peer && getLanguageName(peer.language),
  ];
  return { text: parts.filter(Boolean).join(' · '), isActivity: false };
}
