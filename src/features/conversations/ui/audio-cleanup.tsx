import { useEffect } from 'react';

import { usePlayback } from '@/features/playback';

import { useConversationSync } from '../hooks/conversations-provider';

/** Stops and erases the audio of each conversation that the account leaves or is removed from. */
export function AudioCleanup() {
  const sync = useConversationSync();
  const playback = usePlayback();
  useEffect(() => sync.onRemoval((id) => playback.removeConversation(id)), [sync, playback]);
  return null;
}
