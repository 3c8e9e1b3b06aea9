import type { CallAudioService } from '@/shared/services/call-audio';
import type { SystemCallService } from '@/shared/services/system-calls';

const doNothing = () => undefined;

/** A browser has one audio route, and the preview rings silently. */
export function createBrowserCallAudio(): CallAudioService {
  return { start: doNothing, stop: doNothing, setSpeaker: doNothing, playTone: () => doNothing };
}

/** A browser has no system call screen, like an Android phone on which it was not enabled. */
export function createBrowserSystemCalls(): SystemCallService {
  return {
    start: () => doNothing,
    requestAccess: async () => undefined,
    isAvailable: async () => false,
    showIncoming: doNothing,
    showOutgoing: doNothing,
    reportAnswered: doNothing,
    reportConnected: doNothing,
    reportMuted: doNothing,
    reportSpeaker: doNothing,
    reportEnded: doNothing,
  };
}
