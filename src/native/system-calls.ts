import { Platform } from 'react-native';
import CallKeep, { AudioSessionMode, CONSTANTS } from 'react-native-callkeep';
import { RTCAudioSession } from 'react-native-webrtc';

import type {
  SystemCallEnd,
  SystemCallService,
  SystemCallTexts,
} from '@/shared/services/system-calls';

const APP_NAME = 'Murmo';
/** Android dials the handle as a telephone number, so it must never be a name that users choose. */
const HANDLE = APP_NAME;
/** Below Android 12, CallKeep calls `Looper.loop()` before it adds a call, and never returns. */
const MIN_ANDROID_API_LEVEL = 31;
const IOS_FEATURES = {
  supportsHolding: false,
  supportsDTMF: false,
  supportsGrouping: false,
  supportsUngrouping: false,
};

const END_REASONS: Record<SystemCallEnd, number> = {
  ended: CONSTANTS.END_CALL_REASONS.REMOTE_ENDED,
  failed: CONSTANTS.END_CALL_REASONS.FAILED,
  unanswered: CONSTANTS.END_CALL_REASONS.MISSED,
  answeredElsewhere: CONSTANTS.END_CALL_REASONS.ANSWERED_ELSEWHERE,
};

function getOptions(texts: SystemCallTexts) {
  return {
    ios: {
      appName: APP_NAME,
      supportsVideo: true,
      maximumCallGroups: '1',
      maximumCallsPerCallGroup: '1',
      includesCallsInRecents: false,
      audioSession: { mode: AudioSessionMode.voiceChat },
    },
    android: {
      alertTitle: texts.accessTitle,
      alertDescription: texts.accessMessage,
      okButton: texts.accept,
      cancelButton: texts.cancel,
      additionalPermissions: [],
      foregroundService: {
        channelId: 'calls',
        channelName: texts.channelName,
        notificationTitle: texts.ongoingCall,
        notificationIcon: 'ic_launcher',
      },
    },
  };
}

function registerApp(texts: SystemCallTexts): void {
  const options = getOptions(texts);
  if (Platform.OS === 'ios') {
    void CallKeep.setup(options);
    return;
  }
  // On Android `setup` also prompts, so it is left to `requestAccess`.
  CallKeep.setSettings(options);
  CallKeep.registerPhoneAccount(options);
  CallKeep.registerAndroidEvents();
  CallKeep.setAvailable(true);
  CallKeep.setReachable();
}

export function createSystemCalls(): SystemCallService {
  const isSupported = Platform.OS === 'ios' || Number(Platform.Version) >= MIN_ANDROID_API_LEVEL;

  return {
    start(texts, onAction) {
      registerApp(texts);
      const subscriptions = [
        CallKeep.addEventListener('answerCall', ({ callUUID }) => {
          onAction({ type: 'answer', callId: callUUID });
          CallKeep.backToForeground();
        }),
        CallKeep.addEventListener('endCall', ({ callUUID }) =>
          onAction({ type: 'end', callId: callUUID }),
        ),
        CallKeep.addEventListener('didPerformSetMutedCallAction', ({ callUUID, muted }) =>
          onAction({ type: 'mute', callId: callUUID, muted }),
        ),
        // Android's dialer covers the app when an outgoing call is placed.
        CallKeep.addEventListener('didReceiveStartCallAction', () => CallKeep.backToForeground()),
        CallKeep.addEventListener('didActivateAudioSession', () =>
          RTCAudioSession.audioSessionDidActivate(),
        ),
        CallKeep.addEventListener('didDeactivateAudioSession', () =>
          RTCAudioSession.audioSessionDidDeactivate(),
        ),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },

    async requestAccess(texts) {
      if (!isSupported || (await CallKeep.hasPhoneAccount())) return;
      // `setup` rejects when the user cancels its dialog.
      await CallKeep.setup(getOptions(texts)).catch(() => undefined);
    },

    isAvailable: async () => isSupported && CallKeep.hasPhoneAccount(),

    showIncoming: ({ id, name, video }) =>
      CallKeep.displayIncomingCall(id, HANDLE, name, 'generic', video, { ios: IOS_FEATURES }),
    showOutgoing: ({ id, name, video }) => CallKeep.startCall(id, HANDLE, name, 'generic', video),
    reportAnswered: (callId) => CallKeep.answerIncomingCall(callId),

    reportConnected(callId) {
      CallKeep.reportConnectedOutgoingCallWithUUID(callId);
      CallKeep.setCurrentCallActive(callId);
    },

    reportMuted: (callId, muted) => CallKeep.setMutedCall(callId, muted),
    reportSpeaker: (callId, isOn) => CallKeep.toggleAudioRouteSpeaker(callId, isOn),
    reportEnded: (callId, reason) => CallKeep.reportEndCallWithUUID(callId, END_REASONS[reason]),
  };
}
