import { isTransientError } from '@/shared/api';
import { combineCleanups } from '@/shared/lib/listener-set';
import { TaskRunner } from '@/shared/lib/task-runner';
import type { Account } from '@/shared/session';

const KEY_PREFIX = 'read-position:';

/** Stores each conversation's read position until the server has acknowledged it. */
export class ReadQueue {
  private readonly senders = new TaskRunner((conversationId) => this.sendPosition(conversationId));

  constructor(private readonly account: Account) {}

  start(): () => void {
    const keys = this.account.storage.getAllKeys().filter((key) => key.startsWith(KEY_PREFIX));
    keys.forEach((key) => this.senders.schedule(key.slice(KEY_PREFIX.length)));
    return combineCleanups(
      this.account.realtime.onResync(() => this.senders.retryAll()),
      () => this.senders.cancelAll(),
    );
  }

  /** Returns 0 when no position is waiting. */
  getPosition(conversationId: string): number {
    return Number(this.account.storage.getString(KEY_PREFIX + conversationId) ?? 0);
  }

  enqueue(conversationId: string, sequence: number): void {
    if (sequence <= this.getPosition(conversationId)) return;
    this.account.storage.set(KEY_PREFIX + conversationId, String(sequence));
    this.senders.schedule(conversationId);
  }

  private async sendPosition(conversationId: string): Promise<void> {
    const sequence = this.getPosition(conversationId);
    if (sequence === 0) return;
    try {
      await this.account.realtime.request('conversation:read', { conversationId, sequence });
    } catch (error) {
      if (isTransientError(error)) throw error;
    }
    if (this.getPosition(conversationId) === sequence) {
      this.account.storage.remove(KEY_PREFIX + conversationId);
    }
  }
}
