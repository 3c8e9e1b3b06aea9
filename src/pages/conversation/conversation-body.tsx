import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Conversation } from '@/features/conversations';
import { usePendingMessages } from '@/features/outbox';
import { CatchUpButton, MIN_SUMMARY_MESSAGE_COUNT } from '@/features/summaries';
import { useAccount } from '@/shared/session';
import { sizes, spacing } from '@/shared/theme';
import { EmptyState, QueryPlaceholder } from '@/shared/ui';

import { buildListItems } from './list/list-items';
import { ListSkeleton } from './list/list-skeleton';
import { MessageList } from './list/message-list';
import type { MessageWindow } from './list/use-message-window';

type ConversationBodyProps = {
  conversation: Conversation;
  messageWindow: MessageWindow;
  onCatchUp: () => void;
};

/** The area between the header and the composer. */
export function ConversationBody({
  conversation,
  messageWindow,
  onCatchUp,
}: ConversationBodyProps) {
  const { t } = useTranslation('messages');
  const { accountId } = useAccount();
  const { timeline, unreadRange, listKey } = messageWindow;
  const { messages, hasNewer, isLoading, error } = timeline;
  const pendingMessages = usePendingMessages(conversation.id, messages);
  const items = useMemo(
    () =>
      buildListItems({
        messages,
        pendingMessages: hasNewer ? [] : pendingMessages,
        unreadRange,
        viewerId: accountId,
      }),
    [messages, hasNewer, pendingMessages, unreadRange, accountId],
  );
  const canCatchUp = unreadRange !== null && unreadRange.count >= MIN_SUMMARY_MESSAGE_COUNT;

  if (isLoading) return <ListSkeleton />;
  if (items.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.placeholder}>
        {error ? (
          <QueryPlaceholder query={timeline} compact />
        ) : (
          <EmptyState
            compact
            emotion="joy"
            title={t('page.emptyTitle')}
            message={t('page.emptyMessage')}
          />
        )}
      </ScrollView>
    );
  }
  return (
    <View style={styles.body}>
      <MessageList
        key={listKey}
        conversation={conversation}
        items={items}
        messageWindow={messageWindow}
        topInset={spacing.row + (canCatchUp ? sizes.touchTarget : 0)}
      />
      {canCatchUp && (
        <View style={styles.catchUp}>
          <CatchUpButton unreadCount={unreadRange.count} onPress={onCatchUp} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  placeholder: { flexGrow: 1 },
  catchUp: { position: 'absolute', top: 6, alignSelf: 'center' },
});
