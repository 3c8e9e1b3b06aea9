import { useCallback, useRef } from 'react';
import { Keyboard, Pressable, StyleSheet, type View } from 'react-native';

import {
  type BubbleShape,
  DeliveryMark,
  type Message,
  MessageBubble,
  ReactionCounts,
  SwipeToReply,
  UploadMark,
  useMessageReader,
} from '@/features/messages';
import { type PendingMessage, useUploadProgress } from '@/features/outbox';
import { FILTER_ICONS, useFilterLabel } from '@/features/recording';
import { playHaptic } from '@/shared/lib/haptics';
import { Tag } from '@/shared/ui';

import { useMessageContext } from './message-context';
import { BubbleQuote } from './quote';
import { Refusal } from './refusal';
import { RowLayout, type RowPosition } from './row-layout';
import { useMessageActions } from './use-message-actions';

const LONG_PRESS_MS = 320;

type ContentRowProps = {
  message: Message;
  pending?: PendingMessage;
  isRead: boolean;
  position: RowPosition;
  shape: BubbleShape;
  senderName: string;
};

/** The row of a message whose content shows, with its gestures and its menu. */
export function ContentRow({
  message,
  pending,
  isRead,
  position,
  shape,
  senderName,
}: ContentRowProps) {
  const { conversationId, parentId, filter } = message;
  const { isOwn } = position;
  const { startReply, showMessage, openOverlay, getNextTrack } = useMessageContext();
  const getFilterLabel = useFilterLabel();
  const reader = useMessageReader(message, senderName);
  const {
    actions,
    accessibilityProps,
    canRespond,
    reactions,
    ownReaction,
    toggleReaction,
    confirmDeletion,
  } = useMessageActions({ message, pending, reader });
  const bubbleRef = useRef<View>(null);
  const replyToMessage = useCallback(() => startReply(message), [startReply, message]);

  const bubble = (
    <MessageBubble
      message={message}
      senderName={senderName}
      shape={shape}
      reader={reader}
      fileName={pending?.fileName}
      quote={
        parentId && (
          <BubbleQuote
            conversationId={conversationId}
            parentId={parentId}
            onOpen={({ sequence }) => showMessage(sequence)}
          />
        )
      }
      filterTag={
        filter &&
        filter !== 'none' && <Tag icon={FILTER_ICONS[filter]} label={getFilterLabel(filter)} />
      }
      deliveryMark={
        pending ? (
          <PendingMark pending={pending} />
        ) : (
          isOwn && <DeliveryMark status={isRead ? 'read' : 'sent'} />
        )
      }
      accessibilityProps={accessibilityProps}
      getNextTrack={getNextTrack}
      onEmotionPress={isOwn ? () => openOverlay({ type: 'emotion', message }) : undefined}
    />
  );

  function openMenu() {
    playHaptic('medium');
    Keyboard.dismiss();
    bubbleRef.current?.measureInWindow((x, y, width, height) => {
      const onToggleReaction = canRespond ? toggleReaction : undefined;
      const frame = { x, y, width, height };
      openOverlay({
        type: 'menu',
        content: { bubble, frame, isOwn, actions, ownReaction, onToggleReaction },
      });
    });
  }

  return (
    <SwipeToReply isEnabled={canRespond} onReply={replyToMessage}>
      <RowLayout
        position={position}
        senderId={message.senderId}
        reactions={
          <ReactionCounts
            reactions={reactions}
            ownReaction={ownReaction}
            onToggle={toggleReaction}
          />
        }
      >
        <Pressable
          ref={bubbleRef}
          accessible={false}
          tabIndex={-1}
          delayLongPress={LONG_PRESS_MS}
          style={styles.bubble}
          onLongPress={openMenu}
        >
          {bubble}
        </Pressable>
      </RowLayout>
      {pending?.status === 'failed' && <Refusal pending={pending} onDelete={confirmDeletion} />}
    </SwipeToReply>
  );
}

function PendingMark({ pending }: { pending: PendingMessage }) {
  const progress = useUploadProgress(pending.clientId);
  return progress === undefined ? (
    <DeliveryMark status={pending.status} />
  ) : (
    <UploadMark progress={progress} />
  );
}

const styles = StyleSheet.create({
  bubble: { flexShrink: 1 },
});
