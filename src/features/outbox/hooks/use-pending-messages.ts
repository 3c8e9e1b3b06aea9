import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Message } from '@/features/messages';
import { useAccount } from '@/shared/session';

import type { OutboxEntry } from '../lib/outbox-entry';
import { type PendingMessage, toPendingMessage } from '../lib/pending-message';
import { useOutbox } from './outbox-provider';

/** Returns a `toPendingMessage` that returns the same object for an unchanged entry. */
function createMemoizedConverter(accountId: string) {
  const results = new WeakMap<OutboxEntry, PendingMessage>();
  return (entry: OutboxEntry) => {
    const result = results.get(entry) ?? toPendingMessage(entry, accountId);
    results.set(entry, result);
    return result;
  };
}

/**
 * Returns the conversation's unsent messages in sending order, without those that
 * `timelineMessages` already holds.
 */
export function usePendingMessages(
  conversationId: string,
  timelineMessages: readonly Message[],
): PendingMessage[] {
  const { accountId } = useAccount();
  const [convertEntry] = useState(() => createMemoizedConverter(accountId));
  const entries = useStore(
    useOutbox().entries,
    useShallow((all) => all.filter((entry) => entry.conversationId === conversationId)),
  );

  return useMemo(() => {
    if (entries.length === 0) return [];
    const ownMessages = timelineMessages.filter(({ senderId }) => senderId === accountId);
    const confirmedIds = new Set(ownMessages.map(({ clientId }) => clientId));
    return entries.filter(({ clientId }) => !confirmedIds.has(clientId)).map(convertEntry);
  }, [entries, timelineMessages, accountId, convertEntry]);
}

/** Returns the uploaded fraction of a voice message, or undefined while it is not uploading. */
export function useUploadProgress(clientId: string): number | undefined {
  return useStore(useOutbox().uploadProgress, (progress) => progress[clientId]);
}

/** Counts the unsent messages of one conversation, or of all. */
export function useUnsentCount(conversationId?: string): number {
  return useStore(
    useOutbox().entries,
    (entries) =>
      entries.filter((entry) => !conversationId || entry.conversationId === conversationId).length,
  );
}
