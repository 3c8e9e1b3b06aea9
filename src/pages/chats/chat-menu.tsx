import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import LogOut from 'lucide-react-native/icons/log-out';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useTranslation } from 'react-i18next';

import { useConversationIdentity, useConversationPreferences } from '@/features/conversations';
import type { Schemas } from '@/shared/api';
import { Avatar, OptionSheet } from '@/shared/ui';

type ChatMenuProps = {
  conversation: Schemas['ConversationResponse'];
  onLeave: () => void;
  onClose: () => void;
};

export function ChatMenu({ conversation, onLeave, onClose }: ChatMenuProps) {
  const { t } = useTranslation('conversations');
  const { title, avatar } = useConversationIdentity(conversation);
  const { togglePinned, toggleMuted } = useConversationPreferences(conversation);

  return (
    <OptionSheet
      visible
      title={title}
      leading={<Avatar {...avatar} />}
      onClose={onClose}
      options={[
        conversation.pinned
          ? { label: t('actions.unpin'), icon: PinOff, onPress: togglePinned }
          : { label: t('actions.pin'), icon: Pin, onPress: togglePinned },
        conversation.muted
          ? { label: t('actions.unmute'), icon: Bell, onPress: toggleMuted }
          : { label: t('actions.mute'), icon: BellOff, onPress: toggleMuted },
        { label: t('actions.leave'), icon: LogOut, destructive: true, onPress: onLeave },
      ]}
    />
  );
}
