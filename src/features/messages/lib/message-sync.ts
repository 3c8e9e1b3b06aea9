import { queryOptions } from '@tanstack/react-query';

import { catchNotFound, type Schemas } from '@/shared/api';
import { combineCleanups, ListenerSet } from '@/shared/lib/listener-set';
import { TaskRunner } from '@/shared/lib/task-runner';
import type { Account } from '@/shared/session';

import { fetchMessagePage, type PageQuery } from '../api/fetch-message-page';
import { type Message, pickLatestRevision } from './message';
import { EMOTION_MESSAGE_COUNT, getEmotionSources, getRecentEmotion } from './recent-emotion';
import { applyCatchUp, applyMessage, extendTimeline, mergeFirstPage, PAGE_SIZE } from './timeline';
import { type Anchor, getTimelineKey, TimelineCache } from './timeline-cache';

const CATCH_UP_PAGE_SIZE = 200;

/** The key of a message that is fetched singly, because no timeline holds it. */
export const getMessageKey = (conversationId: string, messageId: string) =>
  ['message', conversationId, messageId] as const;

/**
 * Keeps the cached timelines equal to the server's. Events are only a fast path: a timeline that
 * is behind the highest known revision of its conversation requests the changes that it lacks.
 */
export class MessageSync {
  readonly timelines: TimelineCache;
  private readonly knownRevisions = new Map<string, number>();
  private readonly firstSequences = new Map<string, number>();
  private readonly messageListeners = new ListenerSet<[Message]>();
  private readonly catchUps = new TaskRunner((conversationId) => this.catchUp(conversationId));

  /** Subscribes to each message version from an event or an acknowledgement, once applied. */
  readonly onMessage = this.messageListeners.add;

  constructor(private readonly account: Account) {
    this.timelines = new TimelineCache(account.queryClient);
  }

  start(): () => void {
    const { realtime, queryClient } = this.account;
    return combineCleanups(
      realtime.on('message:new', this.receiveMessage),
      realtime.on('message:update', this.receiveMessage),
      realtime.on('message:deleted', this.receiveMessage),
      realtime.onResync(() => this.catchUps.retryAll()),
      // A page that has just loaded may be older than the events that arrived meanwhile.
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'success') return;
        const [scope, conversationId] = event.query.queryKey;
        if (scope === 'timeline' || scope === 'timeline-around')
          this.checkTimelines(conversationId);
      }),
      () => this.catchUps.cancelAll(),
    );
  }

  /** Applies a message version, in any order and any number of times. */
  readonly receiveMessage = (message: Message): void => {
    const { conversationId } = message;
    this.recordRevision(conversationId, message.revision);
    this.timelines.updateAll(conversationId, (timeline) => applyMessage(timeline, message));
    this.updateSingleMessage(message);
    this.prefetchTimeline(conversationId);
    this.messageListeners.emit(message);
  };

  /** Brings the conversation's timelines up to a state that the server has reported. */
  reconcile({ id, revision, firstSequence }: Schemas['ConversationResponse']): void {
    this.recordRevision(id, revision);
    this.firstSequences.set(id, firstSequence);
    this.checkTimelines(id);
  }

  /** Erases every cached message of the conversation. */
  clearConversation(conversationId: string): void {
    this.timelines.clear(conversationId);
    void this.account.queryClient.resetQueries({ queryKey: ['message', conversationId] });
  }

  getTimelineQuery(conversationId: string, anchor: Anchor) {
    return queryOptions({
      queryKey: getTimelineKey(conversationId, anchor),
      queryFn: async () => {
        this.timelines.addAnchor(conversationId, anchor);
        const page = await this.fetchPage(
          conversationId,
          anchor === 'latest' ? {} : { around: anchor },
        );
        return mergeFirstPage(this.timelines.get(conversationId, anchor), page);
      },
    });
  }

  /** Loads the newest page unless it is cached, so that it opens at once and offline. */
  prefetchTimeline(conversationId: string): void {
    if (this.timelines.get(conversationId, 'latest')) return;
    void this.account.queryClient.prefetchQuery(this.getTimelineQuery(conversationId, 'latest'));
  }

  /** Extends a timeline by one page. */
  async loadPage(conversationId: string, anchor: Anchor, side: 'before' | 'after'): Promise<void> {
    const edgeIndex = side === 'before' ? 0 : -1;
    const current = this.timelines.get(conversationId, anchor);
    const hasMore = side === 'before' ? current?.hasOlder : current?.hasNewer;
    const edge = current?.messages.at(edgeIndex)?.sequence;
    if (!hasMore || edge === undefined) return;
    const page = await this.fetchPage(conversationId, { [side]: edge });
    const bounds = side === 'before' ? { hasOlder: page.hasOlder } : { hasNewer: page.hasNewer };
    this.timelines.update(conversationId, anchor, (timeline) => {
      const isAdjacent = timeline.messages.at(edgeIndex)?.sequence === edge;
      return isAdjacent ? extendTimeline(timeline, page, bounds) : timeline;
    });
  }

  /** Returns the conversation's emotion at `revision`, or undefined if the cache cannot tell. */
  getEmotion(
    conversationId: string,
    revision: number,
    blockedIds: ReadonlySet<string>,
  ): Schemas['Emotion'] | undefined {
    const timeline = this.timelines.get(conversationId, 'latest');
    if (timeline?.revision !== revision) return undefined;
    const messages = timeline.messages
      .slice(-PAGE_SIZE)
      .filter(({ senderId }) => !blockedIds.has(senderId));
    const hasOlder = timeline.hasOlder || timeline.messages.length > PAGE_SIZE;
    if (hasOlder && getEmotionSources(messages).length < EMOTION_MESSAGE_COUNT) return undefined;
    return getRecentEmotion(messages);
  }

  private async fetchPage(conversationId: string, query: PageQuery) {
    const page = await fetchMessagePage(this.account, conversationId, query);
    this.recordRevision(conversationId, page.revision);
    return page;
  }

  private recordRevision(conversationId: string, revision: number): void {
    const knownRevision = this.knownRevisions.get(conversationId) ?? 0;
    this.knownRevisions.set(conversationId, Math.max(knownRevision, revision));
  }

  /** Returns the lowest revision among the timelines that are behind, and how far behind it is. */
  private getLag(conversationId: string) {
    const revisions = this.timelines.getAll(conversationId).map(({ revision }) => revision);
    const revision = Math.min(...revisions);
    return { revision, changeCount: (this.knownRevisions.get(conversationId) ?? 0) - revision };
  }

  private checkTimelines(conversationId: string): void {
    // A member who was removed and added again may no longer read the earlier messages.
    const firstSequence = this.firstSequences.get(conversationId) ?? 0;
    const hasUnreadableMessage = this.timelines
      .getAll(conversationId)
      .flatMap(({ messages, parents }) => [...messages.slice(0, 1), ...Object.values(parents)])
      .some(({ sequence }) => sequence < firstSequence);
    if (hasUnreadableMessage) this.clearConversation(conversationId);
    else if (this.getLag(conversationId).changeCount > 0) this.catchUps.schedule(conversationId);
  }

  /** Applies one page of changes. `checkTimelines` then schedules the next, if there is one. */
  private async catchUp(conversationId: string): Promise<void> {
    const { revision: afterRevision, changeCount } = this.getLag(conversationId);
    if (changeCount <= 0) return;
    if (changeCount > CATCH_UP_PAGE_SIZE && !this.timelines.isObserved(conversationId)) {
      this.clearConversation(conversationId);
      this.prefetchTimeline(conversationId);
      return;
    }

    const query = { afterRevision, limit: CATCH_UP_PAGE_SIZE };
    const page = await catchNotFound(this.fetchPage(conversationId, query));
    if (!page) {
      this.clearConversation(conversationId);
      return;
    }
    page.items.forEach((message) => this.updateSingleMessage(message));
    this.timelines.updateAll(conversationId, (timeline) =>
      applyCatchUp(timeline, page, afterRevision),
    );
  }

  private updateSingleMessage(message: Message): void {
    const { queryClient } = this.account;
    const queryKey = getMessageKey(message.conversationId, message.id);
    if (!queryClient.getQueryState(queryKey)) return;
    queryClient.setQueryData<Message | null>(queryKey, (current) =>
      pickLatestRevision(current, message),
    );
  }
}
