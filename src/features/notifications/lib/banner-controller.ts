import { createStore } from 'zustand/vanilla';

import type { Conversation } from '@/features/conversations';
import { combineCleanups } from '@/shared/lib/listener-set';
import type { Account } from '@/shared/session';

import { type CurrentRoute, isOnScreen } from './destination';
import { isAllowedByConversation, isAllowedByPreferences, type Preferences } from './rules';
import {
  getFriendTopic,
  getMessageTopic,
  getMissedCallTopic,
  getTopicId,
  type Topic,
} from './topic';

export const BANNER_DURATION_MS = 6000;
/** A push follows its socket event within a minute, so only recent topics repeat. */
const MAX_REMEMBERED_TOPIC_COUNT = 1000;

export interface BannerSources {
  getConversation(conversationId: string): Promise<Conversation | null>;
  getRoute(): CurrentRoute | undefined;
}

/** Decides which banner is shown. There is at most one, and a newer one replaces it. */
export class BannerController {
  readonly current = createStore<Topic | null>(() => null);
  private preferences: Preferences = { profile: undefined, blockedIds: new Set() };
  private readonly offeredIds = new Set<string>();
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly account: Account,
    private readonly sources: BannerSources,
  ) {}

  /** Follows the socket until the returned function is called. */
  start(): () => void {
    const { realtime, accountId, services } = this.account;
    return combineCleanups(
      realtime.on('message:new', (message) => void this.offer(getMessageTopic(message))),
      realtime.on('call:state', (call) => void this.offer(getMissedCallTopic(call, accountId))),
      realtime.on(
        'edition:new',
        ({ editionId }) => void this.offer({ kind: 'edition', editionId }),
      ),
      realtime.on('friend:request', (event) => {
        // Any change to the relation, such as a cancellation, outdates the request's banner.
        const topic = this.current.getState();
        if (topic?.kind === 'friend_request' && topic.senderId === event.person.id) this.dismiss();
        void this.offer(getFriendTopic(event));
      }),
      services.appState.subscribe(this.recheck),
      this.dismiss,
    );
  }

  setPreferences(preferences: Preferences): void {
    this.preferences = preferences;
    this.recheck();
  }

  /** Shows a banner if the rules allow one. Only the first offer of a topic counts. */
  async offer(topic: Topic | null): Promise<void> {
    if (!topic || !this.recordOffer(topic) || !this.canShow(topic)) return;
    if (topic.kind === 'message' || topic.kind === 'missed_call') {
      const request = this.sources.getConversation(topic.conversationId);
      const conversation = await request.catch(() => null);
      if (!isAllowedByConversation(topic, conversation) || !this.canShow(topic)) return;
    }
    this.current.setState(topic, true);
    this.restartTimeout();
  }

  /** Dismisses the banner if it may no longer be shown, as when its screen has been opened. */
  readonly recheck = (): void => {
    const topic = this.current.getState();
    if (topic && !this.canShow(topic)) this.dismiss();
  };

  readonly restartTimeout = (): void => {
    clearTimeout(this.timer);
    this.timer = setTimeout(this.dismiss, BANNER_DURATION_MS);
  };

  readonly dismiss = (): void => {
    clearTimeout(this.timer);
    this.current.setState(null, true);
  };

  private canShow(topic: Topic): boolean {
    return (
      this.account.services.appState.isForeground() &&
      isAllowedByPreferences(topic, this.preferences) &&
      !isOnScreen(topic, this.sources.getRoute())
    );
  }

  /** Returns false if `topic` was offered before. */
  private recordOffer(topic: Topic): boolean {
    const topicId = getTopicId(topic);
    if (this.offeredIds.has(topicId)) return false;
    this.offeredIds.add(topicId);
    const [oldestId = topicId] = this.offeredIds;
    if (this.offeredIds.size > MAX_REMEMBERED_TOPIC_COUNT) this.offeredIds.delete(oldestId);
    return true;
  }
}
