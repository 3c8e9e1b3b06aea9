import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import LogOut from 'lucide-react-native/icons/log-out';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type Conversation,
  ConversationAvatar,
  LeaveDialog,
  useConversationPreferences,
} from '@/features/conversations';
import { MIN_SUMMARY_MESSAGE_COUNT } from '@/features/summaries';
import { useAppNavigation } from '@/shared/navigation';
import { OptionSheet, type SheetOption } from '@/shared/ui';

type ConversationMenuProps = {
  conversation: Conversation;
  title: string;
  visible: boolean;
  /** Absent for a deleted peer. */
  onOpenDetails?: () => void;
  onSummarize: () => void;
  onClose: () => void;
};

export function ConversationMenu({
  conversation,
  title,
  visible,
  onOpenDetails,
  onSummarize,
  onClose,
}: ConversationMenuProps) {
  const { t } = useTranslation(['messages', 'conversations']);
  const navigation = useAppNavigation();
  const { togglePinned, toggleMuted } = useConversationPreferences(conversation);
  const [isLeaving, setIsLeaving] = useState(false);
  const { kind, muted, pinned, firstSequence, lastSequence } = conversation;
  const isGroup = kind === 'group';
  const canSummarize = lastSequence - firstSequence + 1 >= MIN_SUMMARY_MESSAGE_COUNT;

  const options: (SheetOption | false | undefined)[] = [
    onOpenDetails && {
      label: t(isGroup ? 'conversations:group.settings' : 'menu.profile'),
      icon: isGroup ? Users : User,
      onPress: onOpenDetails,
    },
    canSummarize && { label: t('menu.summary'), icon: Sparkles, onPress: onSummarize },
    {
      label: t(`conversations:actions.${muted ? 'unmute' : 'mute'}`),
      icon: muted ? Bell : BellOff,
      onPress: toggleMuted,
    },
    {
      label: t(`conversations:actions.${pinned ? 'unpin' : 'pin'}`),
      icon: pinned ? PinOff : Pin,
      onPress: togglePinned,
    },
    {
      label: t('conversations:actions.leave'),
      icon: LogOut,
      destructive: true,
      onPress: () => setIsLeaving(true),
    },
  ];

  return (
    <>
      <OptionSheet
        visible={visible}
        title={title}
        leading={<ConversationAvatar conversation={conversation} size={44} />}
        options={options.filter((option) => !!option)}
        onClose={onClose}
      />
      <LeaveDialog
        conversation={conversation}
        visible={isLeaving}
        onClose={() => setIsLeaving(false)}
        onLeft={() => navigation.popTo('Tabs')}
      />
    </>
  );
}
