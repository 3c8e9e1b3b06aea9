import type { Services } from '@/shared/services';
import type { CallTone } from '@/shared/services/call-audio';
import type { SystemCallEnd } from '@/shared/services/system-calls';

import type { CallSession } from './call-session';
import type { CallOutcome, CallPhase } from './call-state';

const SYSTEM_ENDS: Partial<Record<CallOutcome, SystemCallEnd>> = {
  missed: 'unanswered',
  unanswered: 'unanswered',
  handledElsewhere: 'answeredElsewhere',
  connectionLost: 'failed',
  refused: 'failed',
};

export type PhoneIntegrationOptions = {
  services: Pick<Services, 'callAudio' | 'systemCalls'>;
  /** Stops recording and playback until the returned function is called. */
  suspendOtherAudio: () => () => void;
};

/** Mirrors one session on the system call screen, the audio session and the tones. */
export class PhoneIntegration {
  /** The call's id once the system shows it. */
  private systemCallId: string | null = null;
  private isAnsweredInSystem = false;
  private isMutedInSystem = false;
  private hasAudioSession = false;
  private hasConnected = false;
  private stopTone?: () => void;
  private readonly resumeOtherAudio: () => void;

  constructor(
    private readonly session: CallSession,
    private readonly options: PhoneIntegrationOptions,
    private readonly usesSystemScreen: boolean,
  ) {
    this.resumeOtherAudio = options.suspendOtherAudio();
    session.state.subscribe(({ phase }, previous) => {
      if (phase !== previous.phase) this.enterPhase(phase);
    });
    session.media.state.subscribe(({ muted, speakerOn }, previous) => {
      if (muted !== previous.muted) this.reportMuted();
      if (speakerOn !== previous.speakerOn) this.applySpeaker();
    });
    if (session.target.ring) this.ring(session.target.ring.callId);
  }

  answerFromSystem(): void {
    this.isAnsweredInSystem = true;
    void this.session.join();
  }

  muteFromSystem(muted: boolean): void {
    // The system echoes every mute that the app reports.
    if (muted === this.isMutedInSystem) return;
    this.isMutedInSystem = muted;
    this.session.media.setMuted(muted);
  }

  private ring(callId: string): void {
    const { title, video } = this.session.target;
    if (!this.usesSystemScreen) return this.playTone('ringtone');
    this.systemCallId = callId;
    this.options.services.systemCalls.showIncoming({ id: callId, name: title, video });
  }

  private enterPhase(phase: CallPhase): void {
    const { systemCalls } = this.options.services;
    this.playTone(null);
    if (phase === 'ended') return this.release();
    if (phase === 'joining') {
      if (this.systemCallId && !this.isAnsweredInSystem) {
        systemCalls.reportAnswered(this.systemCallId);
      }
      return;
    }
    if (!this.hasAudioSession) this.startAudioSession();
    if (phase === 'outgoing') this.playTone('ringback');
    if (phase === 'active' && !this.hasConnected) {
      this.hasConnected = true;
      if (this.systemCallId) systemCalls.reportConnected(this.systemCallId);
      // The system starts a call unmuted, on the earpiece or a headset.
      if (this.session.media.state.getState().speakerOn) this.applySpeaker();
      this.reportMuted();
    }
  }

  private startAudioSession(): void {
    const { callAudio, systemCalls } = this.options.services;
    const { callId, target } = this.session;
    if (this.usesSystemScreen && callId && !this.systemCallId) {
      this.systemCallId = callId;
      systemCalls.showOutgoing({ id: callId, name: target.title, video: target.video });
    }
    this.hasAudioSession = true;
    callAudio.start({ video: target.video });
    callAudio.setSpeaker(this.session.media.state.getState().speakerOn);
  }

  private applySpeaker(): void {
    if (!this.hasAudioSession) return;
    const { callAudio, systemCalls } = this.options.services;
    const { speakerOn } = this.session.media.state.getState();
    callAudio.setSpeaker(speakerOn);
    if (this.systemCallId) systemCalls.reportSpeaker(this.systemCallId, speakerOn);
  }

  private reportMuted(): void {
    const { muted } = this.session.media.state.getState();
    if (!this.systemCallId || muted === this.isMutedInSystem) return;
    this.isMutedInSystem = muted;
    this.options.services.systemCalls.reportMuted(this.systemCallId, muted);
  }

  private playTone(tone: CallTone | null): void {
    this.stopTone?.();
    this.stopTone = tone ? this.options.services.callAudio.playTone(tone) : undefined;
  }

  private release(): void {
    const { callAudio, systemCalls } = this.options.services;
    const { outcome } = this.session.state.getState();
    const reason = (outcome && SYSTEM_ENDS[outcome]) ?? 'ended';
    if (this.systemCallId) systemCalls.reportEnded(this.systemCallId, reason);
    if (this.hasAudioSession) callAudio.stop();
    this.resumeOtherAudio();
  }
}
