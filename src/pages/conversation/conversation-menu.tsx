import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type Conversation,
  ConversationAvatar,
  LeaveDialog,
  useConversationOptions,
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
  const [isLeaving, setIsLeaving] = useState(false);
  const { mute, pin, leave } = useConversationOptions(conversation, () => setIsLeaving(true));
  const { kind, firstSequence, lastSequence } = conversation;
  const isGroup = kind === 'group';
  const canSummarize = lastSequence - firstSequence + 1 >= MIN_SUMMARY_MESSAGE_COUNT;

  const options: (SheetOption | false | undefined)[] = [
    onOpenDetails && {
      label: t(isGroup ? 'conversations:group.settings' : 'menu.profile'),
      icon: isGroup ? Users : User,
      onPress: onOpenDetails,
    },
    canSummarize && { label: t('menu.summary'), icon: Sparkles, onPress: onSummarize },
    mute,
    pin,
    leave,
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
