import type { QueryClient } from '@tanstack/react-query';

import { type Timeline, trimTimeline } from './timeline';

/** The sequence that a timeline was opened around, or `latest` for the newest messages. */
export type Anchor = number | 'latest';

export const getTimelineKey = (conversationId: string, anchor: Anchor) =>
  [anchor === 'latest' ? 'timeline' : 'timeline-around', conversationId, anchor] as const;

/** Long enough for a screen to start observing the timeline that it has just loaded. */
const AROUND_GC_TIME_MS = 5000;

/** Reads and writes the timelines in the query cache. A conversation may have several. */
export class TimelineCache {
  private readonly anchorsByConversation = new Map<string, Set<number>>();

  constructor(private readonly queryClient: QueryClient) {
    queryClient.setQueryDefaults(['timeline'], {
      structuralSharing: false,
      // Opening a conversation reads its newest page, which also requests missing translations.
      staleTime: 0,
      gcTime: Infinity,
      meta: { persist: trimTimeline, isSynced: true },
    });
    queryClient.setQueryDefaults(['timeline-around'], {
      structuralSharing: false,
      staleTime: Infinity,
      gcTime: AROUND_GC_TIME_MS,
      meta: { isSynced: true },
    });
  }

  addAnchor(conversationId: string, anchor: Anchor): void {
    if (anchor === 'latest') return;
    const anchors = this.anchorsByConversation.get(conversationId) ?? new Set();
    this.anchorsByConversation.set(conversationId, anchors.add(anchor));
  }

  get(conversationId: string, anchor: Anchor): Timeline | undefined {
    return this.queryClient.getQueryData(getTimelineKey(conversationId, anchor));
  }

  getAll(conversationId: string): Timeline[] {
    return this.getAnchors(conversationId).flatMap(
      (anchor) => this.get(conversationId, anchor) ?? [],
    );
  }

  /** Returns the conversations that have a timeline, loaded or loading. */
  getConversationIds(): string[] {
    const queries = this.queryClient.getQueryCache().findAll({ queryKey: ['timeline'] });
    const latestIds = queries.map(({ queryKey }) => String(queryKey[1]));
    const ids = new Set([...latestIds, ...this.anchorsByConversation.keys()]);
    return [...ids].filter((id) =>
      this.getAnchors(id).some((anchor) => {
        const state = this.queryClient.getQueryState(getTimelineKey(id, anchor));
        return state?.data !== undefined || state?.fetchStatus === 'fetching';
      }),
    );
  }

  /** Whether a screen shows one of the conversation's timelines. */
  isObserved(conversationId: string): boolean {
    return this.getAnchors(conversationId).some((anchor) =>
      this.hasObservers(conversationId, anchor),
    );
  }

  /** Updates a loaded timeline. The latest one is limited to a page while no screen shows it. */
  update(conversationId: string, anchor: Anchor, updater: (timeline: Timeline) => Timeline): void {
    const current = this.get(conversationId, anchor);
    if (!current) return;
    const isTrimmed = anchor === 'latest' && !this.hasObservers(conversationId, anchor);
    const updated = isTrimmed ? trimTimeline(updater(current)) : updater(current);
    if (updated === current) return;
    this.queryClient.setQueryData(getTimelineKey(conversationId, anchor), updated);
  }

  updateAll(conversationId: string, updater: (timeline: Timeline) => Timeline): void {
    this.getAnchors(conversationId).forEach((anchor) =>
      this.update(conversationId, anchor, updater),
    );
  }

  /** Discards the conversation's timelines. One that a screen shows is loaded again. */
  clear(conversationId: string): void {
    for (const anchor of this.getAnchors(conversationId)) {
      const queryKey = getTimelineKey(conversationId, anchor);
      if (this.hasObservers(conversationId, anchor)) {
        void this.queryClient.resetQueries({ queryKey });
      } else {
        this.queryClient.removeQueries({ queryKey });
      }
    }
  }

  private getAnchors(conversationId: string): Anchor[] {
    return ['latest', ...(this.anchorsByConversation.get(conversationId) ?? [])];
  }

  private hasObservers(conversationId: string, anchor: Anchor): boolean {
    const queryKey = getTimelineKey(conversationId, anchor);
    const { queryHash } = this.queryClient.defaultQueryOptions({ queryKey });
    return (this.queryClient.getQueryCache().get(queryHash)?.getObserversCount() ?? 0) > 0;
  }
}
