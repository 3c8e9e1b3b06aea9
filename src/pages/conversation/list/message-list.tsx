import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, View, type ViewToken } from 'react-native';

import { type Conversation, useMarkRead } from '@/features/conversations';
import { useIsForeground } from '@/shared/session';

import { MessageRow } from '../message/message-row';
import { FloatingDay } from './floating-day';
import { LatestButton } from './latest-button';
import { ListEdge } from './list-edge';
import { getItemSequence, type ListItem } from './list-items';
import { ListSkeleton } from './list-skeleton';
import { DaySeparator, SystemRow, UnreadDivider } from './separators';
import { TopFade } from './top-fade';
import type { MessageWindow } from './use-message-window';
import { findTargetIndex, useScrollTarget } from './use-scroll-target';

/** Within this distance of the latest message, the list follows new messages. */
const FOLLOW_DISTANCE = 60;
/** With more unread messages, as after a reconnect, following would scroll past unseen ones. */
const MAX_FOLLOWED_COUNT = 5;
const ROWS_PER_SCREEN = 14;
/** A row is visible when all of it shows, or when it covers this share of the list. */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 10 };

const getItemKey = ({ key }: ListItem) => key;

type MessageListProps = {
  conversation: Conversation;
  /** Not empty. */
  items: ListItem[];
  messageWindow: MessageWindow;
  /** The height that floating controls cover at the top. */
  topInset: number;
};

export function MessageList({ conversation, items, messageWindow, topInset }: MessageListProps) {
  const { timeline, target, hasSkippedUnread, showLatest } = messageWindow;
  const { hasOlder, hasNewer, pageError, loadOlder, loadNewer } = timeline;
  const { othersReadSequence, unreadCount } = conversation;
  const listRef = useRef<FlatList<ListItem>>(null);
  const [visibleItems, setVisibleItems] = useState<ListItem[]>([]);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const [initialRowCount] = useState(() => (findTargetIndex(items, target) ?? 0) + ROWS_PER_SCREEN);
  const { isReached, isRevealed, handleScrollFailure } = useScrollTarget({
    listRef,
    items,
    visibleItems,
    target,
  });
  useReadPosition(conversation.id, isReached && !hasSkippedUnread ? visibleItems : []);
  const followsNewMessages = !hasNewer && unreadCount <= MAX_FOLLOWED_COUNT;
  const highlightedSequence = isReached && target.type === 'message' ? target.sequence : null;

  const handleViewableItems = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<ListItem>[] }) => {
      setVisibleItems(viewableItems.map(({ item }) => item));
    },
    [],
  );

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<ListItem>) => {
      switch (item.type) {
        case 'day':
          return <DaySeparator date={item.date} />;
        case 'unread':
          return <UnreadDivider count={item.count} />;
        case 'system':
          return <SystemRow message={item.message} />;
        case 'message':
          return (
            <MessageRow
              message={item.message}
              pending={item.pending}
              isOwn={item.isOwn}
              isFirstInGroup={item.isFirstInGroup}
              isLastInGroup={item.isLastInGroup}
              isRead={item.isOwn && item.message.sequence <= othersReadSequence}
              isHighlighted={item.message.sequence === highlightedSequence}
            />
          );
      }
    },
    [othersReadSequence, highlightedSequence],
  );

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        initialNumToRender={initialRowCount}
        windowSize={9}
        // Android's default detaches the row that maintainVisibleContentPosition measures from.
        removeClippedSubviews={false}
        // The list is inverted: its header and its top padding are at the bottom of the screen.
        ListHeaderComponent={
          hasNewer ? <ListEdge hasFailed={pageError !== null} onRetry={loadNewer} /> : null
        }
        ListFooterComponent={
          hasOlder ? <ListEdge hasFailed={pageError !== null} onRetry={loadOlder} /> : null
        }
        contentContainerStyle={{ paddingTop: 2, paddingBottom: topInset }}
        style={!isRevealed && styles.hidden}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: followsNewMessages ? FOLLOW_DISTANCE : undefined,
        }}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        viewabilityConfig={VIEWABILITY_CONFIG}
        scrollEventThrottle={32}
        onStartReachedThreshold={1}
        onEndReachedThreshold={1}
        onStartReached={isReached ? loadNewer : undefined}
        onEndReached={isReached ? loadOlder : undefined}
        onViewableItemsChanged={handleViewableItems}
        onScroll={({ nativeEvent }) =>
          setIsScrolledUp(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
        }
        onScrollToIndexFailed={handleScrollFailure}
      />
      <TopFade />
      {isReached && isScrolledUp && <FloatingDay visibleItems={visibleItems} top={topInset} />}
      {!isRevealed && (
        <View style={StyleSheet.absoluteFill}>
          <ListSkeleton />
        </View>
      )}
      {isRevealed && (isScrolledUp || hasNewer) && (
        <LatestButton newCount={unreadCount} onPress={showLatest} />
      )}
    </View>
  );
}

/** Marks the conversation read up to the newest visible message, while the user can see the page. */
function useReadPosition(conversationId: string, visibleItems: readonly ListItem[]): void {
  const markRead = useMarkRead(conversationId);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const sequence = Math.max(0, ...visibleItems.map(getItemSequence));

  useEffect(() => {
    if (isFocused && isForeground) markRead(sequence);
  }, [markRead, sequence, isFocused, isForeground]);
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hidden: { opacity: 0 },
});
