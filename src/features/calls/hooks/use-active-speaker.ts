import { useEffect, useState } from 'react';

import type { CallSession } from '../lib/call-session';

const POLL_INTERVAL_MS = 600;
/** Above the room noise that remains after noise suppression. */
const MIN_SPEECH_LEVEL = 0.02;

/** Returns the peer id of whoever spoke last, so that the highlight stays during a pause. */
export function useActiveSpeaker(session: CallSession): string | null {
  const [speakerId, setSpeakerId] = useState<string | null>(null);

  useEffect(() => {
    const timer = setInterval(async () => {
      const [loudest] = (await session.getAudioLevels()).sort((a, b) => b.level - a.level);
      if (loudest && loudest.level >= MIN_SPEECH_LEVEL) setSpeakerId(loudest.peerId);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [session]);

  return speakerId;
}
