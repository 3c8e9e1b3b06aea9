import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useAccount } from '@/shared/session';

import type { Message } from '../lib/message';
import { coversSequence } from '../lib/timeline';
import type { Anchor } from '../lib/timeline-cache';
import { useMessageSync } from './messages-provider';
import { useTimelineSelector } from './use-timeline-selector';

const NO_MESSAGES: Message[] = [];

/** Loads the pages on one side of a timeline, one at a time. A reconnect retries a failure. */
function usePageLoader(conversationId: string, anchor: Anchor, side: 'before' | 'after') {
  const sync = useMessageSync();
  const { realtime } = useAccount();
  const isInFlight = useRef(false);
  const [state, setState] = useState({ isLoading: false, error: null as Error | null });

  const loadPage = useCallback(() => {
    const timeline = sync.timelines.get(conversationId, anchor);
    const hasMore = side === 'before' ? timeline?.hasOlder : timeline?.hasNewer;
    if (!hasMore || isInFlight.current) return;
    isInFlight.current = true;
    setState({ isLoading: true, error: null });
    const finishLoading = (error: Error | null) => {
      isInFlight.current = false;
      setState({ isLoading: false, error });
    };
    sync.loadPage(conversationId, anchor, side).then(() => finishLoading(null), finishLoading);
  }, [sync, conversationId, anchor, side]);

  useEffect(
    () => (state.error ? realtime.onResync(loadPage) : undefined),
    [realtime, state.error, loadPage],
  );

  return { ...state, loadPage };
}

/** The messages of an open conversation: its newest, or those around `initialSequence`. */
export function useTimeline(conversationId: string, initialSequence?: number) {
  const sync = useMessageSync();
  const { queryClient } = useAccount();

  const chooseAnchor = useCallback(
    (sequence?: number): Anchor => {
      const latest = sync.timelines.get(conversationId, 'latest');
      if (sequence === undefined) return 'latest';
      const isCached = latest?.messages.some((message) => message.sequence === sequence);
      return isCached ? 'latest' : sequence;
    },
    [sync, conversationId],
  );

  const [anchor, setAnchor] = useState(() => chooseAnchor(initialSequence));
  const { error, refetch } = useQuery(sync.getTimelineQuery(conversationId, anchor));
  const data = useTimelineSelector(conversationId, (cache) => cache.get(conversationId, anchor));
  const older = usePageLoader(conversationId, anchor, 'before');
  const newer = usePageLoader(conversationId, anchor, 'after');
  const jumpCount = useRef(0);

  /** Resolves once the timeline holds `sequence`, and rejects if its page cannot be loaded. */
  const jumpTo = useCallback(
    async (sequence: number) => {
      const jumpNumber = (jumpCount.current += 1);
      const current = sync.timelines.get(conversationId, anchor);
      if (current && coversSequence(current, sequence)) return;
      const target = chooseAnchor(sequence);
      await queryClient.ensureQueryData(sync.getTimelineQuery(conversationId, target));
      if (jumpNumber === jumpCount.current) setAnchor(target);
    },
    [sync, queryClient, conversationId, anchor, chooseAnchor],
  );

  const jumpToLatest = useCallback(() => {
    jumpCount.current += 1;
    setAnchor('latest');
  }, []);

  // Runs after the query's observer has unsubscribed, and so trims the closed timeline.
  useEffect(
    () => () => sync.timelines.update(conversationId, 'latest', (timeline) => timeline),
    [sync, conversationId],
  );

  return {
    messages: data?.messages ?? NO_MESSAGES,
    isLoading: !data && !error,
    /** Set only when there is nothing to show. */
    error: data ? null : error,
    refetch,
    hasOlder: data?.hasOlder ?? false,
    hasNewer: data?.hasNewer ?? false,
    isLoadingOlder: older.isLoading,
    isLoadingNewer: newer.isLoading,
    pageError: (data?.hasOlder && older.error) || (data?.hasNewer && newer.error) || null,
    loadOlder: older.loadPage,
    loadNewer: newer.loadPage,
    jumpTo,
    jumpToLatest,
  };
}
