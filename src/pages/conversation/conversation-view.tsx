import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { CallChip, JoinCallBanner } from '@/features/calls';
import { Composer, useReplyParent } from '@/features/composer';
import { type Conversation, useConversationIdentity } from '@/features/conversations';
import { useNextTrack } from '@/features/messages';
import { useBlockedIds } from '@/features/moderation';
import { type SummaryRange, SummarySheet } from '@/features/summaries';
import type { StackParamList } from '@/shared/navigation';
import { Screen } from '@/shared/ui';

import { ConversationBody } from './conversation-body';
import { ConversationHeader } from './conversation-header';
import { useMessageWindow } from './list/use-message-window';
import { MessageContext, type MessageOverlay } from './message/message-context';
import { MessageOverlays } from './message/message-overlays';
import { ReplyBar } from './message/quote';
import { PeerNotice } from './peer-notice';
import { useMessageAnnouncement } from './use-message-announcement';

type ConversationViewProps = { conversation: Conversation; params: StackParamList['Conversation'] };

export function ConversationView({ conversation, params }: ConversationViewProps) {
  const { peer } = useConversationIdentity(conversation);
  const blockedIds = useBlockedIds();
  const messageWindow = useMessageWindow(conversation, params);
  const getNextTrack = useNextTrack(conversation.id);
  useMessageAnnouncement(conversation);
  const [replyParent, setReplyParent] = useReplyParent(conversation.id);
  const [overlay, setOverlay] = useState<MessageOverlay | null>(null);
  const [summary, setSummary] = useState<{ range?: SummaryRange } | null>(null);
  const closeOverlay = useCallback(() => setOverlay(null), []);

  const { unreadRange, showMessage, showLatest } = messageWindow;
  const isGroup = conversation.kind === 'group';
  const canSend = peer !== null && !(peer && blockedIds.has(peer.id));
  const messageContext = useMemo(
    () => ({
      isGroup,
      canSend,
      startReply: setReplyParent,
      showMessage,
      openOverlay: setOverlay,
      getNextTrack,
    }),
    [isGroup, canSend, setReplyParent, showMessage, getNextTrack],
  );

  function handleSent() {
    setReplyParent(null);
    showLatest();
  }

  return (
    <MessageContext value={messageContext}>
      <Screen background="conversationBackground" aria-hidden={overlay?.type === 'menu'}>
        <ConversationHeader conversation={conversation} onSummarize={() => setSummary({})} />
        <JoinCallBanner conversation={conversation} />
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          <ConversationBody
            conversation={conversation}
            messageWindow={messageWindow}
            onCatchUp={() => setSummary({ range: unreadRange ?? undefined })}
          />
          {canSend ? (
            <Composer
              conversationId={conversation.id}
              parent={replyParent}
              replyBar={
                replyParent && (
                  <ReplyBar
                    conversationId={conversation.id}
                    parentId={replyParent.id}
                    onCancel={() => setReplyParent(null)}
                  />
                )
              }
              callChip={<CallChip conversation={conversation} />}
              onSent={handleSent}
            />
          ) : (
            <PeerNotice blockedPeer={peer} />
          )}
        </KeyboardAvoidingView>
      </Screen>
      {overlay && <MessageOverlays overlay={overlay} onClose={closeOverlay} />}
      {summary && (
        <SummarySheet
          conversationId={conversation.id}
          range={summary.range}
          emotion={conversation.emotion}
          onOpenMessage={showMessage}
          onClose={() => setSummary(null)}
        />
      )}
    </MessageContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
