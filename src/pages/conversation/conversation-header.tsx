import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Conversation, useConversationIdentity } from '@/features/conversations';
import { useEmotionLabel } from '@/features/emotions';
import { MiniPlayer, PlayingIndicator, useAudioLevel } from '@/features/playback';
import { useAppNavigation } from '@/shared/navigation';
import { sizes } from '@/shared/theme';
import { BackHeader, IconButton, Orb, PressableScale, Text } from '@/shared/ui';

import { ConversationMenu } from './conversation-menu';
import { useHeaderStatus } from './use-header-status';

type ConversationHeaderProps = { conversation: Conversation; onSummarize: () => void };

export function ConversationHeader({ conversation, onSummarize }: ConversationHeaderProps) {
  const { t } = useTranslation('messages');
  const navigation = useAppNavigation();
  const getEmotionLabel = useEmotionLabel();
  const audioLevel = useAudioLevel();
  const { title, peer } = useConversationIdentity(conversation);
  const status = useHeaderStatus(conversation, peer);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { id: conversationId, kind, emotion } = conversation;
  const hasDetails = kind === 'group' || Boolean(peer);

  function openDetails() {
    if (peer) navigation.navigate('Person', { handle: peer.handle });
    else navigation.navigate('GroupSettings', { conversationId });
  }

  return (
    <>
      <BackHeader
        trailing={
          <IconButton
            icon={Ellipsis}
            label={t('header.more')}
            onPress={() => setIsMenuVisible(true)}
          />
        }
      >
        <View style={styles.identity}>
          <View
            accessible
            role="img"
            aria-label={t('header.mood', { emotion: getEmotionLabel(emotion) })}
          >
            <Orb emotion={emotion} size={sizes.touchTarget} level={audioLevel} />
          </View>
          <PressableScale
            disabled={!hasDetails}
            dimmed={false}
            pressedScale={0.98}
            style={styles.texts}
            onPress={openDetails}
          >
            <Text
              role="heading"
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </Text>
            {status.text !== '' && (
              <View style={styles.status}>
                {status.isActivity && <PlayingIndicator size={12} />}
                <Text
                  variant="caption"
                  color={status.isActivity ? 'text' : 'secondaryText'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.6}
                  style={styles.statusText}
                >
                  {status.text}
                </Text>
              </View>
            )}
          </PressableScale>
        </View>
      </BackHeader>
      <MiniPlayer openConversationId={conversationId} />
      <ConversationMenu
        conversation={conversation}
        title={title}
        visible={isMenuVisible}
        onOpenDetails={hasDetails ? openDetails : undefined}
        onSummarize={onSummarize}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  title: { fontSize: 19, lineHeight: 24 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  statusText: { flexShrink: 1 },
});
