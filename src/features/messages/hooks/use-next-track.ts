import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlockedIds } from '@/features/moderation';
import type { GetNextTrack } from '@/features/playback';
import { useAccount } from '@/shared/session';
import { getUserQuery } from '@/shared/session/user-cache';

import { getDisplayText } from '../lib/display-text';
import { getMessageTrack } from '../lib/message-track';
import { useMessageSync } from './messages-provider';
import { useViewer } from './use-viewer';

/** The returned function reads the cache when called, so it also works after the page closes. */
export function useNextTrack(conversationId: string): GetNextTrack {
  const { t } = useTranslation();
  const { api, queryClient } = useAccount();
  const { timelines } = useMessageSync();
  const viewer = useViewer();
  const blockedIds = useBlockedIds();

  return useCallback(
    (finishedTrackId) => {
      const laterMessages = timelines.getAll(conversationId).flatMap(({ messages }) => {
        const index = messages.findIndex(({ id }) => id === finishedTrackId);
        return index < 0 ? [] : messages.slice(index + 1);
      });
      for (const message of laterMessages) {
        if (blockedIds.has(message.senderId)) continue;
        const sender = queryClient.getQueryData(getUserQuery(api, message.senderId).queryKey);
        const title = sender?.displayName ?? t('deletedUser');
        const track = getMessageTrack(message, { ...getDisplayText(message, viewer), title });
        if (track) return track;
      }
      return null;
    },
    [t, api, queryClient, timelines, conversationId, viewer, blockedIds],
  );
}
