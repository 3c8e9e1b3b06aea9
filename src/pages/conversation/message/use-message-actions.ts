import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Globe from 'lucide-react-native/icons/globe';
import Languages from 'lucide-react-native/icons/languages';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import Smile from 'lucide-react-native/icons/smile';
import Trash from 'lucide-react-native/icons/trash-2';
import Volume from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';

import {
  type Message,
  type MessageAction,
  type MessageReader,
  QUICK_REACTIONS,
  useDeleteMessage,
  useReactions,
} from '@/features/messages';
import { type PendingMessage, useOutbox } from '@/features/outbox';
import { useUser } from '@/features/profile';
import { playHaptic } from '@/shared/lib/haptics';
import { useAccount } from '@/shared/session';
import { useConfirm, useErrorToast, useToast } from '@/shared/ui';

import { useMessageContext } from './message-context';

type ActionTarget = { message: Message; pending?: PendingMessage; reader: MessageReader };

/** What the viewer can do with one message, for its menu and for screen readers. */
export function useMessageActions({ message, pending, reader }: ActionTarget) {
  const { t } = useTranslation(['messages', 'common']);
  const { accountId } = useAccount();
  const { canSend, startReply, openOverlay } = useMessageContext();
  const sender = useUser(message.senderId);
  const outbox = useOutbox();
  const { mutateAsync: deleteMessage } = useDeleteMessage();
  const { reactions, ownReaction, toggleReaction: sendReaction } = useReactions(message);
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();

  const isOwn = message.senderId === accountId;
  const hasText = reader.text !== '';
  const canRespond = canSend && !pending;
  const canChangeTranscript =
    isOwn && message.audioUrl !== null && message.transcriptStatus !== 'pending';

  function toggleReaction(emoji: string) {
    playHaptic('selection');
    sendReaction(emoji).catch(showError);
  }

  function copyText() {
    setStringAsync(reader.text).then(() => showToast(t('actions.copied')), showError);
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('delete.title'),
      message: t(pending ? 'delete.unsentMessage' : 'delete.message'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    if (pending) outbox.discard(pending.clientId);
    else await deleteMessage(message).catch(showError);
  }

  const candidates: (MessageAction | false | null | undefined)[] = [
    canRespond && { label: t('actions.reply'), icon: Reply, onPress: () => startReply(message) },
    reader.hasTranslation && {
      label: t(reader.showsOriginal ? 'actions.seeTranslation' : 'actions.seeOriginal'),
      icon: Languages,
      onPress: reader.toggleOriginal,
    },
    hasText && {
      label: t(reader.isReading ? 'actions.stopReading' : 'actions.readAloud'),
      icon: Volume,
      onPress: reader.toggleReading,
    },
    hasText && { label: t('actions.copy'), icon: Copy, onPress: copyText },
    canChangeTranscript && {
      label: t('actions.correct'),
      icon: Pencil,
      onPress: () => openOverlay({ type: 'correction', message }),
    },
    canChangeTranscript && {
      label: t('actions.retranscribe'),
      icon: Globe,
      onPress: () => openOverlay({ type: 'retranscription', message }),
    },
    isOwn &&
      hasText &&
      !pending && {
        label: t('actions.changeEmotion'),
        icon: Smile,
        onPress: () => openOverlay({ type: 'emotion', message }),
      },
    isOwn && {
      label: t('common:delete'),
      icon: Trash,
      isDestructive: true,
      onPress: confirmDeletion,
    },
    !isOwn &&
      sender && {
        label: t('actions.report'),
        icon: Flag,
        onPress: () => openOverlay({ type: 'report', message, sender }),
      },
  ];
  const actions = candidates.filter((action) => !!action);

  const reactionActions = (canRespond ? QUICK_REACTIONS : []).map((emoji) => ({
    label: t('actions.react', { emoji }),
    onPress: () => toggleReaction(emoji),
  }));
  const allActions = [...actions, ...reactionActions];
  const accessibilityProps: AccessibilityProps = {
    accessibilityActions: allActions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      allActions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };

  return {
    actions,
    accessibilityProps,
    canRespond,
    reactions,
    ownReaction,
    toggleReaction,
    confirmDeletion,
  };
}
