type SystemCall = { id: string; name: string; video: boolean };

export type SystemCallEnd = 'ended' | 'failed' | 'unanswered' | 'answeredElsewhere';

/** What the user did on the system call screen. `end` also declines. */
export type SystemCallAction =
  { type: 'answer' | 'end'; callId: string } | { type: 'mute'; callId: string; muted: boolean };

/** Android shows these in its permission dialog and in the notification of an ongoing call. */
export type SystemCallTexts = Record<
  'accessTitle' | 'accessMessage' | 'accept' | 'cancel' | 'channelName' | 'ongoingCall',
  string
>;

/** CallKit on iOS and ConnectionService on Android. A call works without either. */
export interface SystemCallService {
  /** Registers the app without a prompt. Returns the function that unsubscribes. */
  start(texts: SystemCallTexts, onAction: (action: SystemCallAction) => void): () => void;
  /** Asks for what Android needs before it shows the app's calls. Does nothing on iOS. */
  requestAccess(texts: SystemCallTexts): Promise<void>;
  /** Resolves to whether the system shows calls, and so plays their ringtone. */
  isAvailable(): Promise<boolean>;
  showIncoming(call: SystemCall): void;
  showOutgoing(call: SystemCall): void;
  reportAnswered(callId: string): void;
  reportConnected(callId: string): void;
  reportMuted(callId: string, muted: boolean): void;
  reportSpeaker(callId: string, isOn: boolean): void;
  reportEnded(callId: string, reason: SystemCallEnd): void;
}
