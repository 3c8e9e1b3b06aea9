import type { Schemas } from '@/shared/api';

import type { LinkStatus } from './peer-link';

export const MAX_PARTICIPANT_COUNT = 8;

export type Call = Schemas['CallResponse'];

export type CallPhase =
  | 'incoming'
  /** Waits for the permission prompts, and then for the server's admission. */
  | 'joining'
  | 'outgoing'
  | 'connecting'
  | 'active'
  | 'reconnecting'
  | 'ended';

export type CallOutcome =
  | 'hungUp'
  | 'completed'
  | 'missed'
  | 'handledElsewhere'
  | 'unanswered'
  | 'declined'
  | 'busy'
  | 'full'
  | 'connectionLost'
  | 'microphoneRefused'
  | 'microphoneUnavailable'
  /** The server refused the call for the reason in `error`. */
  | 'refused';

export type Peer = Schemas['ParticipantResponse'] & {
  status: LinkStatus;
  /** Null while the peer's camera is off. */
  videoTrack: MediaStreamTrack | null;
};

export type CallSessionState = {
  phase: CallPhase;
  peers: Peer[];
  /** When the call was answered, on this phone's clock. */
  answeredAtMs: number | null;
  outcome: CallOutcome | null;
  error: unknown;
  isMinimized: boolean;
};

export type CallTarget = {
  conversationId: string;
  /** The name of the group, or of the other person. */
  title: string;
  video: boolean;
  /** Absent for a new call. */
  callId?: string;
  /** Present for an incoming call. */
  ring?: Schemas['CallRing'];
};

export function getLivePhase(call: Call, peers: Peer[], isOnline: boolean): CallPhase {
  if (call.state === 'ringing') return 'outgoing';
  if (!isOnline) return 'reconnecting';
  if (peers.some(({ status }) => status === 'connected')) return 'active';
  return peers.some(({ status }) => status === 'reconnecting') ? 'reconnecting' : 'connecting';
}

/** Returns why the device `peerId` is no longer in `call`, or null if it still is. */
export function getOutcome(call: Call, userId: string, peerId: string): CallOutcome | null {
  if (call.endReason) return call.endReason === 'cancelled' ? 'completed' : call.endReason;
  const own = call.participants.find((participant) => participant.userId === userId);
  if (!own) return 'connectionLost';
  return own.peerId === peerId ? null : 'handledElsewhere';
}

/** Returns why `call` no longer rings for `userId`, or null if it still does. */
export function getRingOutcome(call: Call, userId: string): CallOutcome | null {
  if (call.respondedIds.includes(userId)) return 'handledElsewhere';
  return call.endReason ? 'missed' : null;
}

export function getRefusalOutcome(errorCode: string): CallOutcome {
  if (errorCode === 'call_full') return 'full';
  return errorCode === 'call_ended' ? 'completed' : 'refused';
}
