import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Composer } from '@/features/composer';
import {
  useConversation,
  useConversationIdentity,
  useMarkRead,
  useSystemText,
} from '@/features/conversations';
import { getDisplayText, type Message, useTimeline, useViewer } from '@/features/messages';
import { useBlockedIds } from '@/features/moderation';
import { type PendingMessage, usePendingMessages } from '@/features/outbox';
import { type Track, VoicePlayer } from '@/features/playback';
import { useUser } from '@/features/profile';
import { useFilterLabel } from '@/features/recording';
import { type PageProps, useAppNavigation } from '@/shared/navigation';
import { BackHeader, Card, Icon, IconButton, OptionSheet, Screen, Tag, Text } from '@/shared/ui';

export function ConversationPage({ route }: PageProps<'Conversation'>) {
  const { conversationId } = route.params;
  const { t } = useTranslation(['messages', 'conversations']);
  const navigation = useAppNavigation();
  const { conversation } = useConversation(conversationId);
  const { title } = useConversationIdentity(conversation);
  const { messages, loadOlder } = useTimeline(conversationId);
  const pendingMessages = usePendingMessages(conversationId, messages);
  const markRead = useMarkRead(conversationId);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const lastSequence = messages.at(-1)?.sequence;
  useEffect(() => {
    if (lastSequence) markRead(lastSequence);
  }, [lastSequence, markRead]);
  const rows = [...messages.map((message) => ({ message })), ...pendingMessages].reverse();

  return (
    <Screen background="conversationBackground">
      <BackHeader
        title={title}
        trailing={
          <IconButton icon={Ellipsis} label={t('header.more')} onPress={() => setMenuOpen(true)} />
        }
      />
      <FlatList
        inverted
        data={rows}
        keyExtractor={({ message }) => message.clientId ?? message.id}
        onEndReached={loadOlder}
        renderItem={({ item }) => <Bubble {...item} />}
      />
      <Composer conversationId={conversationId} />
      <OptionSheet
        visible={isMenuOpen}
        onClose={() => setMenuOpen(false)}
        options={[
          {
            label: t('conversations:group.settings'),
            onPress: () => navigation.navigate('GroupSettings', { conversationId }),
          },
        ]}
      />
    </Screen>
  );
}

function Bubble({ message, status, fileName }: Partial<PendingMessage> & { message: Message }) {
  const { t } = useTranslation('messages');
  const viewer = useViewer();
  const systemText = useSystemText(message);
  const getFilterLabel = useFilterLabel();
  const title = useUser(message.senderId)?.displayName ?? '';
  const isBlocked = useBlockedIds().has(message.senderId);
  const { text, language, isTranslated } = getDisplayText(message, viewer);
  const { id, conversationId, sequence, durationMs, waveform, audioUrl, filter } = message;
  if (message.kind === 'system') return <Text align="center">{systemText}</Text>;
  if (message.deletedAt || isBlocked)
    return <Text>{t(isBlocked ? 'bubble.blocked' : 'bubble.deleted')}</Text>;
  const source: Track['source'] = fileName
    ? { kind: 'file', directoryName: 'outbox', fileName }
    : audioUrl
      ? { kind: 'remote', audioUrl }
      : { kind: 'speech', text, language };
  return (
    <Card testID="message-bubble" style={{ margin: 4, padding: 12 }}>
      {message.kind === 'voice' && (
        <VoicePlayer
          track={{
            id,
            title,
            source,
            durationMs,
            waveform,
            location: { conversationId, sequence },
          }}
          showsUnheard={message.senderId !== viewer.id}
        />
      )}
      <Text>{text}</Text>
      {filter && filter !== 'none' && <Tag label={getFilterLabel(filter)} />}
      {message.synthesized && <Tag label={t('bubble.synthesized')} />}
      {isTranslated && <Tag label={t('bubble.translated')} />}
      <View accessible role="img" aria-label={t(`delivery.${status ?? 'sent'}`)}>
        {status && <Icon icon={Clock} />}
      </View>
    </Card>
  );
}
