import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Conversation } from '@/features/conversations';
import { PAGE_SIZE, useTimeline } from '@/features/messages';
import { useIsOnline } from '@/shared/session';
import { useErrorToast } from '@/shared/ui';

import type { UnreadRange } from './list-items';
import type { ScrollTarget } from './use-scroll-target';
import { useUnreadRange } from './use-unread-range';

export type MessageWindow = ReturnType<typeof useMessageWindow>;

/** Returns the first unread sequence if the newest page, which is cached, does not reach it. */
function getDistantUnreadSequence(range: UnreadRange | null): number | undefined {
  return range && range.toSequence - range.afterSequence > PAGE_SIZE
    ? range.afterSequence + 1
    : undefined;
}

function getInitialTarget(range: UnreadRange | null, sequence?: number): ScrollTarget {
  if (sequence !== undefined) return { type: 'message', sequence };
  return { type: range ? 'unread' : 'latest' };
}

/**
 * The loaded part of a conversation and where its list scrolls to: `route.sequence`, else the first
 * unread message, else the latest. A new `route` object is a new request to show its sequence.
 */
export function useMessageWindow(conversation: Conversation, route: { sequence?: number }) {
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const unreadRange = useUnreadRange(conversation);
  const timeline = useTimeline(
    conversation.id,
    route.sequence ?? (isOnline ? getDistantUnreadSequence(unreadRange) : undefined),
  );
  // `listKey` remounts the list when other messages replace the loaded ones and their measurements.
  const [{ target, listKey }, setPosition] = useState(() => ({
    target: getInitialTarget(unreadRange, route.sequence),
    listKey: 0,
  }));

  // Every row receives `showMessage`, which therefore must not change with each message.
  const latest = useRef({ timeline, showError });
  useEffect(() => {
    latest.current = { timeline, showError };
  });

  const scrollTo = useCallback((nextTarget: ScrollTarget, isLoaded: boolean) => {
    setPosition((position) => ({
      target: nextTarget,
      listKey: position.listKey + (isLoaded ? 0 : 1),
    }));
  }, []);

  const showMessage = useCallback(
    (sequence: number) => {
      const { messages, jumpTo } = latest.current.timeline;
      const isLoaded = messages.some((message) => message.sequence === sequence);
      jumpTo(sequence).then(
        () => scrollTo({ type: 'message', sequence }, isLoaded),
        latest.current.showError,
      );
    },
    [scrollTo],
  );

  function showLatest() {
    const isLoaded = !timeline.hasNewer && timeline.messages.length > 0;
    if (!isLoaded) timeline.jumpToLatest();
    scrollTo({ type: 'latest' }, isLoaded);
  }

  const [initialRoute] = useState(route);
  const showRouteMessage = useEffectEvent(() => {
    if (route.sequence !== undefined) showMessage(route.sequence);
  });
  useEffect(() => {
    if (route !== initialRoute) showRouteMessage();
  }, [route, initialRoute]);

  // Offline, only the newest page is cached. Reading it must not mark the earlier messages read.
  const oldestSequence = timeline.messages[0]?.sequence ?? 0;
  const hasSkippedUnread =
    target.type === 'unread' &&
    timeline.hasOlder &&
    oldestSequence > conversation.lastReadSequence + 1;

  return { timeline, unreadRange, target, hasSkippedUnread, listKey, showMessage, showLatest };
}
