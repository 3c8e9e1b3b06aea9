import BellOff from 'lucide-react-native/icons/bell-off';
import { memo } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '@/shared/theme';
import { Avatar, Badge, Icon, OrbFace, PressableScale, Text } from '@/shared/ui';

import { PreviewLine } from './preview-line';
import { useChatItem, type ChatItemProps } from './use-chat-item';

export const PinnedChat = memo(function PinnedChat(item: ChatItemProps) {
  const styles = useStyles();
  const { title, avatar, preview, pressableProps } = useChatItem(item);
  const { unreadCount, emotion, muted } = item.conversation;

  return (
    <PressableScale {...pressableProps} style={styles.chat}>
      <View>
        <Avatar {...avatar} size={84} />
        <View style={styles.badge}>
          <Badge count={unreadCount} variant={muted ? 'surface' : 'primary'} />
        </View>
        {emotion !== 'neutral' && (
          <View style={styles.orb}>
            <OrbFace emotion={emotion} size={30} />
          </View>
        )}
      </View>
      <View style={styles.caption}>
        <Text variant="caption" weight="bold" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {muted && <Icon icon={BellOff} size={12} color="secondaryText" />}
      </View>
      {(unreadCount > 0 || preview.unsentStatus) && (
        <View style={styles.bubbleAnchor}>
          <View style={styles.bubble}>
            <View style={styles.tail} />
            <PreviewLine preview={preview} compact />
          </View>
        </View>
      )}
    </PressableScale>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  chat: { alignItems: 'center', gap: 6, width: '33.3%', paddingTop: 22, paddingHorizontal: 3 },
  badge: { position: 'absolute', left: -2, bottom: 0 },
  orb: { position: 'absolute', right: -4, bottom: -3 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  title: { flexShrink: 1, fontSize: 13 },
  bubbleAnchor: { position: 'absolute', top: 2, left: 2, right: 2, alignItems: 'center' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  tail: {
    position: 'absolute',
    bottom: -4,
    alignSelf: 'center',
    width: 10,
    height: 10,
    borderRadius: 2,
    backgroundColor: colors.surface,
    transform: [{ rotate: '45deg' }],
  },
}));
