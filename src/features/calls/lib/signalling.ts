import { combineCleanups } from '@/shared/lib/listener-set';
import type { Realtime } from '@/shared/realtime';

import type { Signal } from './peer-link';

export type ReceivedSignal = { callId: string; fromPeerId: string; signal: Signal };

/** A lost signal is not resent here: the link's recovery repeats the negotiation. */
export function sendSignal(
  realtime: Realtime,
  address: { callId: string; toPeerId: string },
  signal: Signal,
): void {
  if (signal.type === 'ice') {
    const { candidate, sdpMLineIndex } = signal;
    realtime.notify('call:ice', { ...address, candidate, sdpMLineIndex });
  } else {
    realtime.notify(`call:${signal.type}`, { ...address, sdp: signal.sdp });
  }
}

export function subscribeToSignals(
  realtime: Realtime,
  listener: (received: ReceivedSignal) => void,
): () => void {
  return combineCleanups(
    realtime.on('call:offer', ({ sdp, ...origin }) =>
      listener({ ...origin, signal: { type: 'offer', sdp } }),
    ),
    realtime.on('call:answer', ({ sdp, ...origin }) =>
      listener({ ...origin, signal: { type: 'answer', sdp } }),
    ),
    realtime.on('call:ice', ({ callId, fromPeerId, ...candidate }) =>
      listener({ callId, fromPeerId, signal: { type: 'ice', ...candidate } }),
    ),
  );
}
