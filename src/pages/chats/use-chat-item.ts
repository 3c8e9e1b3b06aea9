import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent } from 'react-native';

import {
  type Conversation,
  useConversationIdentity,
  useConversationOptions,
  useMessagePreview,
} from '@/features/conversations';
import { useEmotionLabel } from '@/features/emotions';
import { usePendingMessages } from '@/features/outbox';
import { playHaptic } from '@/shared/lib/haptics';
import { useDateFormatter } from '@/shared/lib/use-date-formatter';
import { useAppNavigation } from '@/shared/navigation';

import type { ChatPreview } from './preview-line';

export type ChatItemProps = {
  conversation: Conversation;
  onOpenMenu: (conversation: Conversation) => void;
  onLeave: (conversation: Conversation) => void;
};

/** An unsent message replaces the last message. A failed one takes priority, as it needs action. */
function useChatPreview({ id, kind, lastMessage }: Conversation): ChatPreview {
  const sentMessages = useMemo(() => (lastMessage ? [lastMessage] : []), [lastMessage]);
  const pendingMessages = usePendingMessages(id, sentMessages);
  const pending =
    pendingMessages.find(({ status }) => status === 'failed') ?? pendingMessages.at(-1);
  const preview = useMessagePreview(pending?.message ?? lastMessage, {
    showsSender: kind === 'group',
  });
  return { ...preview, unsentStatus: pending?.status };
}

/** The content and behaviour that a row and a pinned avatar share. */
export function useChatItem({ conversation, onOpenMenu, onLeave }: ChatItemProps) {
  const { t } = useTranslation('conversations');
  const navigation = useAppNavigation();
  const getEmotionLabel = useEmotionLabel();
  const { formatListDate } = useDateFormatter();
  const { title, avatar } = useConversationIdentity(conversation);
  const options = useConversationOptions(conversation, () => onLeave(conversation));
  const preview = useChatPreview(conversation);
  const { id, pinned, muted, unreadCount, emotion, lastMessageAt } = conversation;
  const time = formatListDate(lastMessageAt);

  const labelParts = [
    title,
    unreadCount > 0 && t('chats.unread', { count: unreadCount }),
    preview.unsentStatus && t(`preview.${preview.unsentStatus}`),
    preview.sender ? `${preview.sender} ${preview.text}` : preview.text,
    time,
    emotion !== 'neutral' && getEmotionLabel(emotion),
    pinned && t('chats.pinned'),
    muted && t('chats.muted'),
  ];
  const actions = Object.entries(options).map(([name, option]) => ({ name, ...option }));

  const pressableProps = {
    'aria-label': labelParts.filter(Boolean).join(', '),
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.onPress(),
    onPress: () => navigation.navigate('Conversation', { conversationId: id }),
    onLongPress() {
      playHaptic('medium');
      onOpenMenu(conversation);
    },
  };

  return { title, avatar, preview, time, options, pressableProps };
}
