import { useEffect, useRef } from 'react';

import type { Message } from '@/features/messages';
import { useProfile } from '@/features/profile';
import { useAccount, useSocketEvent } from '@/shared/session';

import { clearNewMark, refreshEditions, updateEditions } from '../api/editions-query';
import { mapQuotedMessages } from '../lib/edition';

/** Keeps the cached Editions, and the messages that they quote, current. */
export function useEditionUpdates(): void {
  const { queryClient } = useAccount();
  const updateQuotes = (mapMessage: (message: Message) => Message | null) =>
    updateEditions(queryClient, (edition) => mapQuotedMessages(edition, mapMessage));

  useSocketEvent('edition:new', () => refreshEditions(queryClient));
  useSocketEvent('edition:opened', ({ editionId }) => clearNewMark(queryClient, editionId));
  useSocketEvent('message:update', (changed) =>
    updateQuotes((message) =>
      message.id === changed.id && message.revision < changed.revision ? changed : message,
    ),
  );
  useSocketEvent('message:deleted', ({ id }) =>
    updateQuotes((message) => (message.id === id ? null : message)),
  );
  useSocketEvent('membership:changed', ({ isMember }) => {
    if (!isMember) refreshEditions(queryClient);
  });
  useSocketEvent('block:changed', () => refreshEditions(queryClient));
  useSocketEvent('profile:changed', ({ user }) => {
    if (!user) refreshEditions(queryClient);
  });
  useTranslationRefresh();
}

/** Refetches when the reading language changes, which makes the server translate the quotes. */
function useTranslationRefresh(): void {
  const { queryClient } = useAccount();
  const profile = useProfile().data;
  const language = profile && (profile.autoTranslate ? profile.language : null);
  const previousLanguage = useRef(language);

  useEffect(() => {
    const hasChanged =
      previousLanguage.current !== undefined && previousLanguage.current !== language;
    previousLanguage.current = language;
    if (hasChanged && language) refreshEditions(queryClient);
  }, [language, queryClient]);
}
