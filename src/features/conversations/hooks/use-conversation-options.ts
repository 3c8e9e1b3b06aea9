import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import LogOut from 'lucide-react-native/icons/log-out';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useTranslation } from 'react-i18next';

import type { SheetOption } from '@/shared/ui';

import type { Conversation } from '../lib/conversation';
import { useConversationPreferences } from './use-conversation-preferences';

/** The actions that every conversation offers, for its menus and for screen readers. */
export function useConversationOptions(
  conversation: Conversation,
  onLeave: () => void,
): Record<'pin' | 'mute' | 'leave', SheetOption> {
  const { t } = useTranslation('conversations');
  const { togglePinned, toggleMuted } = useConversationPreferences(conversation);

  return {
    pin: conversation.pinned
      ? { label: t('actions.unpin'), icon: PinOff, onPress: togglePinned }
      : { label: t('actions.pin'), icon: Pin, onPress: togglePinned },
    mute: conversation.muted
      ? { label: t('actions.unmute'), icon: Bell, onPress: toggleMuted }
      : { label: t('actions.mute'), icon: BellOff, onPress: toggleMuted },
    leave: { label: t('actions.leave'), icon: LogOut, destructive: true, onPress: onLeave },
  };
}
