import { createStore } from 'zustand/vanilla';

import type { Schemas } from '@/shared/api';
import { combineCleanups } from '@/shared/lib/listener-set';
import type { Realtime } from '@/shared/realtime';

type ActivityKind = Exclude<Schemas['Activity'], 'idle'>;

export interface MemberActivity {
  conversationId: string;
  userId: string;
  kind: ActivityKind;
}

/** A sender repeats its activity this often, and it expires at a receiver after twice as long. */
export const ACTIVITY_INTERVAL_MS = 3000;

/** Tracks who is typing or recording. */
export class ActivityTracker {
  readonly activities = createStore<MemberActivity[]>(() => []);
  private readonly expiryTimers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(private readonly realtime: Realtime) {}

  start(): () => void {
    return combineCleanups(
      this.realtime.on('conversation:activity', ({ conversationId, userId, activity }) =>
        this.setActivity(conversationId, userId, activity),
      ),
      this.realtime.on('message:new', ({ conversationId, senderId }) =>
        this.setActivity(conversationId, senderId, 'idle'),
      ),
      () => this.expiryTimers.forEach((timer) => clearTimeout(timer)),
    );
  }

  private setActivity(conversationId: string, userId: string, kind: Schemas['Activity']): void {
    const key = `${conversationId}/${userId}`;
    clearTimeout(this.expiryTimers.get(key));
    this.expiryTimers.delete(key);
    if (kind !== 'idle') {
      const expireActivity = () => this.setActivity(conversationId, userId, 'idle');
      this.expiryTimers.set(key, setTimeout(expireActivity, 2 * ACTIVITY_INTERVAL_MS));
    }

    const activities = this.activities.getState();
    const current = activities.find(
      (activity) => activity.conversationId === conversationId && activity.userId === userId,
    );
    if ((current?.kind ?? 'idle') === kind) return;
    const others = activities.filter((activity) => activity !== current);
    const updated = kind === 'idle' ? others : [...others, { conversationId, userId, kind }];
    this.activities.setState(updated, true);
  }
}
