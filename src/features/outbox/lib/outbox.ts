import { createStore } from 'zustand/vanilla';

import type { Message, MessageSync } from '@/features/messages';
import { getErrorCode, isTransientError } from '@/shared/api';
import { combineCleanups } from '@/shared/lib/listener-set';
import { TaskRunner } from '@/shared/lib/task-runner';
import type { FileDirectory } from '@/shared/services/files';
import type { Account } from '@/shared/session';

import {
  deleteEntry,
  ENTRY_VERSION,
  loadEntries,
  type OutboxContent,
  type OutboxEntry,
  saveEntry,
  type TextInput,
  type VoiceInput,
} from './outbox-entry';
import { sendEntry } from './send-entry';

/** With backoff, this many attempts span 23 to 46 s. */
const MAX_INTERNAL_ERROR_COUNT = 8;

/**
 * The queue of unsent messages. An entry is stored before it is sent and removed only once the
 * server has confirmed it. Each conversation sends one entry at a time, which keeps the order.
 */
export class Outbox {
  /** In sending order. */
  readonly entries = createStore<OutboxEntry[]>(() => []);
  /** The uploaded fraction of each voice message in flight, by client id. */
  readonly uploadProgress = createStore<Record<string, number | undefined>>(() => ({}));
  private readonly directory: FileDirectory;
  private readonly senders = new TaskRunner((conversationId) => this.sendNext(conversationId));
  private readonly abortControllers = new Map<string, AbortController>();
  /** The number of `internal_error` responses to each waiting entry, by client id. */
  private readonly internalErrorCounts = new Map<string, number>();
  private isStarted = false;

  constructor(
    private readonly account: Account,
    private readonly messages: MessageSync,
  ) {
    this.directory = account.services.files.openDirectory(account.accountId, 'outbox');
    this.entries.setState(loadEntries(account.storage), true);
  }

  start(): () => void {
    this.isStarted = true;
    this.entries.getState().forEach((entry) => this.scheduleSending(entry.conversationId));
    return combineCleanups(
      // The event confirms a message whose acknowledgement is late or lost.
      this.messages.onMessage((message) => this.confirmMessage(message)),
      this.account.realtime.onResync(() => this.senders.retryAll()),
      () => {
        this.isStarted = false;
        this.senders.cancelAll();
        this.abortControllers.forEach((controller) => controller.abort());
      },
    );
  }

  /** Stores the message and returns its client id. */
  readonly sendText = (input: TextInput): string => this.enqueue({ ...input, kind: 'text' });

  /** Stores the message, takes ownership of its file and returns its client id. */
  readonly sendVoice = (input: VoiceInput): string => this.enqueue({ ...input, kind: 'voice' });

  /** Queues a refused message again, behind those that are waiting. */
  readonly retry = (clientId: string): void => {
    const entry = this.findEntry(clientId);
    if (!entry?.errorCode) return;
    this.storeEntry({ ...entry, errorCode: null, position: this.getNextPosition() });
    this.scheduleSending(entry.conversationId);
  };

  /** Removes a message and its audio. One that the server has already received still appears. */
  readonly discard = (clientId: string): void => {
    this.abortControllers.get(clientId)?.abort();
    this.removeEntry(clientId);
  };

  private enqueue(content: OutboxContent): string {
    const { parent } = content;
    const clientId = this.account.services.createId();
    this.storeEntry({
      ...content,
      // A caller may pass the whole parent message, whose words must not outlive its deletion.
      parent: parent && { id: parent.id, sequence: parent.sequence },
      version: ENTRY_VERSION,
      clientId,
      position: this.getNextPosition(),
      createdAt: new Date().toISOString(),
      errorCode: null,
    });
    this.scheduleSending(content.conversationId);
    return clientId;
  }

  private scheduleSending(conversationId: string): void {
    if (this.isStarted) this.senders.schedule(conversationId);
  }

  /** Sends the conversation's first waiting entry. A rejection is retried with backoff. */
  private async sendNext(conversationId: string): Promise<void> {
    const entry = this.entries
      .getState()
      .find((item) => item.conversationId === conversationId && item.errorCode === null);
    if (!entry) return;

    const { clientId } = entry;
    const controller = new AbortController();
    this.abortControllers.set(clientId, controller);
    try {
      const message = await sendEntry(this.account, entry, {
        directory: this.directory,
        signal: controller.signal,
        onProgress: (fraction) => this.uploadProgress.setState({ [clientId]: fraction }),
      });
      // The timeline gets the message before the entry goes, so its bubble never disappears.
      if (this.isStarted) this.messages.receiveMessage(message);
    } catch (error) {
      const isPending = this.isStarted && this.findEntry(clientId) !== undefined;
      if (isPending) {
        this.recordFailure(clientId, error);
        if (this.canRetry(clientId, error)) throw error;
        this.internalErrorCounts.delete(clientId);
        this.storeEntry({ ...entry, errorCode: getErrorCode(error) });
      }
    } finally {
      this.abortControllers.delete(clientId);
      this.uploadProgress.setState(({ [clientId]: _finished, ...others }) => others, true);
    }
    this.scheduleSending(conversationId);
  }

  private recordFailure(clientId: string, error: unknown): void {
    if (getErrorCode(error) !== 'internal_error') return;
    this.internalErrorCounts.set(clientId, (this.internalErrorCounts.get(clientId) ?? 0) + 1);
  }

  /**
   * An outage is retried without limit. A repeated `internal_error` may be caused by the entry
   * itself, which would then block its conversation forever.
   */
  private canRetry(clientId: string, error: unknown): boolean {
    const internalErrorCount = this.internalErrorCounts.get(clientId) ?? 0;
    return isTransientError(error) && internalErrorCount < MAX_INTERNAL_ERROR_COUNT;
  }

  private confirmMessage({ senderId, clientId }: Message): void {
    if (senderId === this.account.accountId && clientId !== null) this.removeEntry(clientId);
  }

  private findEntry(clientId: string): OutboxEntry | undefined {
    return this.entries.getState().find((entry) => entry.clientId === clientId);
  }

  private getNextPosition(): number {
    return (this.entries.getState().at(-1)?.position ?? 0) + 1;
  }

  private storeEntry(entry: OutboxEntry): void {
    saveEntry(this.account.storage, entry);
    const others = this.entries.getState().filter(({ clientId }) => clientId !== entry.clientId);
    this.entries.setState(
      [...others, entry].sort((a, b) => a.position - b.position),
      true,
    );
  }

  private removeEntry(clientId: string): void {
    const entry = this.findEntry(clientId);
    if (!entry) return;
    deleteEntry(this.account.storage, clientId);
    this.internalErrorCounts.delete(clientId);
    this.entries.setState((entries) => entries.filter((item) => item !== entry), true);
    // A file that cannot be removed now is removed at sign-out.
    if (entry.kind === 'voice') this.directory.remove(entry.fileName).catch(() => undefined);
  }
}
