import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { formatDuration } from '@/shared/lib/format-duration';

import type { CallSession } from '../lib/call-session';

const TICK_INTERVAL_MS = 500;

/** Returns the line under the call's title: its duration, or what it is waiting for. */
export function useCallStatus(session: CallSession): string {
  const { t } = useTranslation('calls');
  const phase = useStore(session.state, (state) => state.phase);
  const answeredAtMs = useStore(session.state, (state) => state.answeredAtMs);
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    if (phase !== 'active') return;
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [phase]);

  const { video, ring, callId } = session.target;
  if (phase === 'active') return formatDuration(nowMs - (answeredAtMs ?? nowMs)).padStart(5, '0');
  if (phase === 'joining') return t(callId ? 'status.connecting' : 'status.calling');
  if (phase !== 'incoming') return t(`status.${phase}`);
  const kind = video ? 'video' : 'audio';
  return ring?.groupName
    ? t(`incomingGroup.${kind}`, { name: ring.callerName })
    : t(`incoming.${kind}`);
}
