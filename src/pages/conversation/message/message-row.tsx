import { memo, useEffect, useState } from 'react';

import { useUserName } from '@/features/conversations';
import { HiddenBubble, type Message } from '@/features/messages';
import { useBlockedIds } from '@/features/moderation';
import type { PendingMessage } from '@/features/outbox';
import { usePlayback } from '@/features/playback';

import { ContentRow } from './content-row';
import { useMessageContext } from './message-context';
import { RowLayout, type RowPosition } from './row-layout';

type MessageRowProps = RowPosition & {
  message: Message;
  pending?: PendingMessage;
  isRead: boolean;
};

/** Every prop is a primitive or keeps its identity, so a row re-renders only for its own changes. */
export const MessageRow = memo(function MessageRow({
  message,
  pending,
  isRead,
  ...position
}: MessageRowProps) {
  const { isGroup } = useMessageContext();
  const playback = usePlayback();
  const senderName = useUserName(message.senderId, 'first');
  const isSenderBlocked = useBlockedIds().has(message.senderId);
  const [isRevealed, setIsRevealed] = useState(false);
  const { isOwn, isFirstInGroup } = position;
  const shape = {
    isOwn,
    isFirstInGroup,
    heading: isGroup && !isOwn && isFirstInGroup ? senderName : undefined,
  };

  // A deletion that arrives by catch-up has no event that would stop and erase its audio.
  useEffect(() => {
    if (message.deletedAt) playback.removeTrack(message.id, message.conversationId);
  }, [playback, message.id, message.conversationId, message.deletedAt]);

  if (message.deletedAt) {
    return (
      <RowLayout position={position} senderId={message.senderId}>
        <HiddenBubble reason="deleted" shape={shape} />
      </RowLayout>
    );
  }
  // A direct conversation keeps its history, and says below it that the peer is blocked.
  if (isGroup && isSenderBlocked && !isRevealed) {
    return (
      <RowLayout position={position} senderId={message.senderId}>
        <HiddenBubble reason="blocked" shape={shape} onShow={() => setIsRevealed(true)} />
      </RowLayout>
    );
  }
  return (
    <ContentRow
      message={message}
      pending={pending}
      isRead={isRead}
      position={position}
      shape={shape}
      senderName={senderName}
    />
  );
});
