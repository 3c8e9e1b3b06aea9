import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConversations, useUserName } from '@/features/conversations';
import { getDisplayText, getMessageTrack, type Message, useViewer } from '@/features/messages';
import { VoicePlayer } from '@/features/playback';
import { UserAvatar } from '@/features/profile';
import type { Schemas } from '@/shared/api';
import { getDirectionStyle } from '@/shared/lib/text-direction';
import { useDateFormatter } from '@/shared/lib/use-date-formatter';
import { createThemedStyles } from '@/shared/theme';
import { Card, PressableScale, Text } from '@/shared/ui';

const AVATAR_SIZE = 40;
const AVATAR_GAP = 10;
const PADDING = 12;

type SearchResultCardProps = {
  result: Schemas['SearchResult'];
  onOpen: (message: Message) => void;
};

export const SearchResultCard = memo(function SearchResultCard({
  result: { message, snippet },
  onOpen,
}: SearchResultCardProps) {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const { formatListDate } = useDateFormatter();
  const viewer = useViewer();
  const senderName = useUserName(message.senderId, 'full');
  const groupName = useConversations().data?.find(({ id }) => id === message.conversationId)?.name;
  const track = getMessageTrack(message, { ...getDisplayText(message, viewer), title: senderName });
  const direction = getDirectionStyle(snippet.map(({ text }) => text).join(''));

  return (
    <Card testID="search-result" style={styles.card}>
      <PressableScale
        accessibilityHint={t('openHint')}
        pressedScale={0.98}
        style={styles.summary}
        onPress={() => onOpen(message)}
      >
        <UserAvatar userId={message.senderId} size={AVATAR_SIZE} />
        <View style={styles.texts}>
          <View style={styles.heading}>
            <Text weight="bold" numberOfLines={1} style={styles.name}>
              {senderName}
            </Text>
            <Text
              variant="caption"
              color="secondaryText"
              numberOfLines={1}
              style={styles.groupName}
            >
              {groupName}
            </Text>
            <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.date}>
              {groupName ? '\u00A0· ' : ''}
              {formatListDate(message.createdAt)}
            </Text>
          </View>
          <Text style={[styles.snippet, direction]}>
            {snippet.map(({ text, isMatch }, index) =>
              isMatch ? (
                <Text
                  key={index}
                  testID="search-match"
                  weight="bold"
                  color="onAccent"
                  style={[styles.snippet, styles.match]}
                >
                  {text}
                </Text>
              ) : (
                text
              ),
            )}
          </Text>
        </View>
      </PressableScale>
      {track && (
        <View style={styles.player}>
          <VoicePlayer track={track} />
        </View>
      )}
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 0 },
  summary: { flexDirection: 'row', gap: AVATAR_GAP, padding: PADDING },
  texts: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'center' },
  name: { flexShrink: 1, maxWidth: '55%', marginRight: 8, fontSize: 15 },
  groupName: { flex: 1, textAlign: 'right' },
  date: { flexShrink: 0 },
  snippet: { fontSize: 15, lineHeight: 21 },
  match: { borderRadius: 4, backgroundColor: colors.accent },
  player: { marginTop: -4, marginLeft: AVATAR_SIZE + AVATAR_GAP, padding: PADDING, paddingTop: 0 },
}));
