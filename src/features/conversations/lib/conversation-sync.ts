import { queryOptions, replaceEqualDeep } from '@tanstack/react-query';

import type { Message, MessageSync } from '@/features/messages';
import { combineCleanups, ListenerSet } from '@/shared/lib/listener-set';
import { TaskRunner } from '@/shared/lib/task-runner';
import type { Account } from '@/shared/session';

import { fetchConversation, fetchConversations } from '../api/fetch-conversations';
import {
  applyMessage,
  applyReadPosition,
  type Conversation,
  type Reader,
  sortConversations,
} from './conversation';
import { ConversationCache, getDetailKey, LIST_KEY } from './conversation-cache';
import { ReadQueue } from './read-queue';

/** The first conversations of Chats are readable offline even if they were never opened. */
const PREFETCHED_TIMELINE_COUNT = 10;

/**
 * Keeps the cached conversations equal to the server's. An event is applied directly where that
 * gives the exact result, and otherwise its one conversation is fetched again.
 */
export class ConversationSync {
  readonly cache: ConversationCache;
  private readonly reads: ReadQueue;
  private readonly reader: Reader;
  private readonly refreshes = new TaskRunner(async (id) => void (await this.fetchDetail(id)));
  private readonly listRefreshes = new TaskRunner(() => this.refreshList());
  /** Counts each conversation's events, to detect those that arrive during a request. */
  private readonly eventCounts = new Map<string, { all: number; unversioned: number }>();
  private readonly removedIds = new Set<string>();
  private readonly removalListeners = new ListenerSet<[conversationId: string]>();

  /** Notifies when the account left or was removed, whether an event or a catch-up revealed it. */
  readonly onRemoval = this.removalListeners.add;

  constructor(
    private readonly account: Account,
    private readonly messages: MessageSync,
  ) {
    this.cache = new ConversationCache(account.queryClient);
    this.reads = new ReadQueue(account);
    this.reader = { accountId: account.accountId, blockedIds: new Set() };
  }

  start(): () => void {
    const { realtime } = this.account;
    this.listRefreshes.schedule('list');
    return combineCleanups(
      this.reads.start(),
      this.messages.onMessage((message) => this.receiveMessage(message)),
      realtime.on('conversation:update', this.receiveConversation),
      realtime.on('conversation:receipt', ({ conversationId, sequence }) => {
        this.countEvent(conversationId, { isVersioned: false });
        const current = this.cache.get(conversationId);
        if (!current || current.othersReadSequence >= sequence) return;
        this.cache.set(conversationId, { ...current, othersReadSequence: sequence });
      }),
      realtime.on('membership:changed', ({ conversationId, isMember }) => {
        if (!isMember) this.removeConversation(conversationId);
        this.refresh(conversationId);
      }),
      // The own language and receipt setting, and a deleted member, affect every conversation.
      realtime.on('profile:changed', ({ userId, user }) => {
        if (userId === this.account.accountId || !user) this.listRefreshes.schedule('list');
      }),
      realtime.on('block:changed', () => this.listRefreshes.schedule('list')),
      realtime.onResync(() => {
        this.refreshes.retryAll();
        this.listRefreshes.retryAll();
        this.listRefreshes.schedule('list');
      }),
      () => this.refreshes.cancelAll(),
      () => this.listRefreshes.cancelAll(),
    );
  }

  getListQuery() {
    return queryOptions({ queryKey: LIST_KEY, queryFn: () => this.fetchList() });
  }

  getDetailQuery(conversationId: string) {
    return queryOptions({
      queryKey: getDetailKey(conversationId),
      queryFn: () => this.fetchDetail(conversationId),
      initialData: () => this.cache.get(conversationId),
      // The list lacks the members' profiles, so the first use fetches the detail.
      initialDataUpdatedAt: 0,
    });
  }

  /** Applies a conversation from an event or from the response to a change. */
  readonly receiveConversation = (snapshot: Conversation): void => {
    this.countEvent(snapshot.id, { isVersioned: false });
    if (this.removedIds.has(snapshot.id)) this.refresh(snapshot.id);
    else this.storeSnapshot(snapshot);
  };

  /** Messages from these users count for neither the unread count nor the emotion. */
  setBlockedIds(blockedIds: ReadonlySet<string>): void {
    this.reader.blockedIds = blockedIds;
  }

  /** Fetches one conversation again, and retries until that succeeds. */
  refresh(conversationId: string): void {
    this.countEvent(conversationId, { isVersioned: false });
    this.refreshes.schedule(conversationId);
  }

  /** Erases a conversation of which the account is no longer a member. */
  removeConversation(conversationId: string): void {
    this.countEvent(conversationId, { isVersioned: false });
    this.removedIds.add(conversationId);
    this.cache.set(conversationId, null);
    this.messages.clearConversation(conversationId);
    this.removalListeners.emit(conversationId);
  }

  /** Takes effect at once, and reaches the server when there is a connection. */
  markRead(conversationId: string, sequence: number): void {
    const current = this.cache.get(conversationId);
    if (sequence <= (current?.lastReadSequence ?? 0)) return;
    this.reads.enqueue(conversationId, sequence);
    if (current) this.cache.set(conversationId, this.applyQueuedRead(current));
  }

  private receiveMessage(message: Message): void {
    const { conversationId, revision } = message;
    this.countEvent(conversationId, { isVersioned: true });
    const current = this.cache.get(conversationId);
    if (!current) return this.refreshes.schedule(conversationId);
    if (revision <= current.revision) return;

    const updated = applyMessage(current, message, this.reader);
    const emotion = this.messages.getEmotion(conversationId, revision, this.reader.blockedIds);
    if (revision === current.revision + 1 && emotion && !message.deletedAt) {
      this.cache.set(conversationId, { ...updated, emotion, revision });
    } else {
      this.cache.set(conversationId, updated);
      this.refreshes.schedule(conversationId);
    }
  }

  private countEvent(conversationId: string, { isVersioned }: { isVersioned: boolean }): void {
    const { all = 0, unversioned = 0 } = this.eventCounts.get(conversationId) ?? {};
    const counts = { all: all + 1, unversioned: unversioned + Number(!isVersioned) };
    this.eventCounts.set(conversationId, counts);
  }

  private applyQueuedRead(conversation: Conversation): Conversation {
    const sequence = this.reads.getPosition(conversation.id);
    const cachedMessages = this.messages.timelines.get(conversation.id, 'latest')?.messages ?? [];
    return applyReadPosition(conversation, sequence, cachedMessages, this.reader);
  }

  /** Returns what to cache for `snapshot`. If it is outdated, a newer one is requested. */
  private mergeSnapshot(current: Conversation | undefined, snapshot: Conversation): Conversation {
    if (current && snapshot.revision < current.revision) {
      this.refreshes.schedule(snapshot.id);
      return current;
    }
    this.messages.reconcile(snapshot);
    const merged = this.applyQueuedRead(snapshot);
    // An event that followed a revision gap is already in the preview, and a refresh is pending.
    const preview = current?.lastMessage;
    const isPreviewNewer = preview && preview.revision > snapshot.revision;
    const result = isPreviewNewer ? applyMessage(merged, preview, this.reader) : merged;
    return replaceEqualDeep(current, result);
  }

  private storeSnapshot(snapshot: Conversation): Conversation {
    const conversation = this.mergeSnapshot(this.cache.get(snapshot.id), snapshot);
    this.cache.set(snapshot.id, conversation);
    return conversation;
  }

  private async fetchDetail(conversationId: string): Promise<Conversation | null> {
    const countBefore = this.eventCounts.get(conversationId)?.unversioned ?? 0;
    const snapshot = await fetchConversation(this.account, conversationId);
    // No revision orders such an event against the response, so the response may be outdated.
    if ((this.eventCounts.get(conversationId)?.unversioned ?? 0) !== countBefore) {
      this.refreshes.schedule(conversationId);
      if (this.removedIds.has(conversationId)) return null;
      return this.cache.get(conversationId) ?? (snapshot && this.storeSnapshot(snapshot));
    }
    if (!snapshot) {
      this.removeConversation(conversationId);
      return null;
    }
    this.removedIds.delete(conversationId);
    this.countEvent(conversationId, { isVersioned: true });
    return this.storeSnapshot(snapshot);
  }

  private async fetchList(): Promise<Conversation[]> {
    const countsBefore = new Map(this.eventCounts);
    const snapshots = await fetchConversations(this.account);
    const cached = new Map(this.cache.getList()?.map((item) => [item.id, item]));
    const changedIds = new Set(
      [...this.eventCounts.keys()].filter(
        (id) => this.eventCounts.get(id) !== countsBefore.get(id),
      ),
    );

    const merged = new Map<string, Conversation>();
    for (const snapshot of snapshots) {
      const { id } = snapshot;
      if (changedIds.has(id) && (cached.has(id) || this.removedIds.has(id))) continue;
      const conversation = this.mergeSnapshot(cached.get(id), snapshot);
      this.removedIds.delete(id);
      this.cache.setDetail(id, conversation);
      merged.set(id, conversation);
    }
    for (const id of changedIds) {
      const current = cached.get(id);
      if (current) merged.set(id, current);
      this.refreshes.schedule(id);
    }
    // A cached conversation that the list lacks is either hidden or inaccessible.
    for (const id of new Set([...cached.keys(), ...this.messages.timelines.getConversationIds()])) {
      if (!merged.has(id)) this.refreshes.schedule(id);
    }
    return sortConversations([...merged.values()]);
  }

  private async refreshList(): Promise<void> {
    const { queryClient } = this.account;
    // A request that is already in flight may have started before the missed events.
    if (queryClient.isFetching({ queryKey: LIST_KEY })) this.listRefreshes.schedule('list');
    const list = await queryClient.fetchQuery({
      ...this.getListQuery(),
      staleTime: 0,
      retry: false,
    });
    list
      .slice(0, PREFETCHED_TIMELINE_COUNT)
      .forEach(({ id }) => this.messages.prefetchTimeline(id));
  }
}
