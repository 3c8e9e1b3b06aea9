import BellOff from 'lucide-react-native/icons/bell-off';
import { memo, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { EmotionDot } from '@/features/emotions';
import { createThemedStyles, spacing } from '@/shared/theme';
import { Avatar, Badge, Icon, Text } from '@/shared/ui';

import { PreviewLine } from './preview-line';
import { SwipeActions } from './swipe-actions';
import { useChatItem, type ChatItemProps } from './use-chat-item';

type ChatRowProps = ChatItemProps & { onSwipeStart: (row: SwipeableMethods | null) => void };

export const ChatRow = memo(function ChatRow({ onSwipeStart, ...item }: ChatRowProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const { title, avatar, preview, time, options, pressableProps } = useChatItem(item);
  const { conversation } = item;

  function handleSwipeStart() {
    setIsSwiped(true);
    onSwipeStart(swipeableRef.current);
  }

  function closeAndRun(action: () => void) {
    swipeableRef.current?.close();
    action();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <SwipeActions
          visible={isSwiped}
          onPin={() => closeAndRun(options.pin.onPress)}
          onLeave={() => closeAndRun(options.leave.onPress)}
        />
      )}
      childrenContainerStyle={styles.cover}
    >
      <Pressable
        role="button"
        {...pressableProps}
        disabled={isSwiped}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <Avatar {...avatar} size={52} />
        <View style={styles.content}>
          <View style={styles.line}>
            <Text weight="bold" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            <EmotionDot emotion={conversation.emotion} />
            {conversation.muted && <Icon icon={BellOff} size={14} color="secondaryText" />}
            <Text
              variant="caption"
              color="secondaryText"
              maxFontSizeMultiplier={1.3}
              style={styles.time}
            >
              {time}
            </Text>
          </View>
          <View style={styles.line}>
            <View style={styles.preview}>
              <PreviewLine preview={preview} />
            </View>
            <Badge
              count={conversation.unreadCount}
              variant={conversation.muted ? 'muted' : 'primary'}
            />
          </View>
        </View>
      </Pressable>
    </Swipeable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { backgroundColor: colors.background },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: spacing.screen },
  pressed: { backgroundColor: colors.fill },
  content: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    minHeight: 76,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  title: { flexShrink: 1 },
  time: { flexShrink: 0, marginLeft: 'auto' },
  preview: { flex: 1 },
}));
