import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { type Conversation, LeaveDialog } from '@/features/conversations';
import { spacing } from '@/shared/theme';

import { ChatMenu } from './chat-menu';
import { ChatRow } from './chat-row';
import { PinnedChat } from './pinned-chat';

export function ChatList({ conversations }: { conversations: Conversation[] }) {
  const { t } = useTranslation('conversations');
  const [menuTarget, setMenuTarget] = useState<Conversation | null>(null);
  const [leaveTarget, setLeaveTarget] = useState<Conversation | null>(null);
  const listRef = useRef<FlatList<Conversation>>(null);
  const swipedRowRef = useRef<SwipeableMethods | null>(null);
  useScrollToTop(listRef);

  /** Closes the open row, so that at most one shows its actions. */
  const setSwipedRow = useCallback((row: SwipeableMethods | null) => {
    if (swipedRowRef.current !== row) swipedRowRef.current?.close();
    swipedRowRef.current = row;
  }, []);

  const itemCallbacks = { onOpenMenu: setMenuTarget, onLeave: setLeaveTarget };
  const pinnedConversations = conversations.filter(({ pinned }) => pinned);

  return (
    <>
      <FlatList
        ref={listRef}
        data={conversations.filter(({ pinned }) => !pinned)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ChatRow conversation={item} onSwipeStart={setSwipedRow} {...itemCallbacks} />
        )}
        ListHeaderComponent={
          pinnedConversations.length > 0 ? (
            <View role="group" aria-label={t('chats.pinned')} style={styles.pinned}>
              {pinnedConversations.map((conversation) => (
                <PinnedChat key={conversation.id} conversation={conversation} {...itemCallbacks} />
              ))}
            </View>
          ) : null
        }
        windowSize={7}
        onScrollBeginDrag={() => setSwipedRow(null)}
        contentContainerStyle={styles.content}
      />
      {menuTarget && (
        <ChatMenu
          conversation={menuTarget}
          onLeave={() => setLeaveTarget(menuTarget)}
          onClose={() => setMenuTarget(null)}
        />
      )}
      {leaveTarget && (
        <LeaveDialog visible conversation={leaveTarget} onClose={() => setLeaveTarget(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.screen },
  pinned: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: spacing.row,
    paddingHorizontal: 12,
    paddingTop: 4,
    paddingBottom: 12,
  },
});
