import { createStore } from 'zustand/vanilla';

import { getErrorCode } from '@/shared/api';
import { combineCleanups } from '@/shared/lib/listener-set';
import type { Realtime } from '@/shared/realtime';
import type { Services } from '@/shared/services';

import {
  type Call,
  type CallOutcome,
  type CallPhase,
  type CallSessionState,
  type CallTarget,
  getLivePhase,
  getOutcome,
  getRefusalOutcome,
  getRingOutcome,
  type Peer,
} from './call-state';
import { LocalMedia } from './local-media';
import { Mesh } from './mesh';
import { type ReceivedSignal, sendSignal, subscribeToSignals } from './signalling';

/** The server ends a ring or a lost call sooner. This limit applies when it is out of reach. */
export const PHASE_TIMEOUT_MS = 50_000;

const TIMEOUT_OUTCOMES: Partial<Record<CallPhase, CallOutcome>> = {
  joining: 'connectionLost',
  outgoing: 'unanswered',
  connecting: 'connectionLost',
  reconnecting: 'connectionLost',
};

export type CallSessionOptions = {
  accountId: string;
  realtime: Realtime;
  services: Pick<Services, 'webRtc' | 'createId' | 'network'>;
};

/** This phone's part in one call, from the ring or the first tap to the end. */
export class CallSession {
  readonly state = createStore<CallSessionState>(() => ({
    phase: 'incoming',
    peers: [],
    answeredAtMs: null,
    outcome: null,
    error: null,
    isMinimized: false,
  }));
  readonly media: LocalMedia;
  callId: string | undefined;
  readonly peerId: string;
  private readonly unsubscribe: () => void;
  private call: Call | null = null;
  private mesh: Mesh | null = null;
  /** Signals that arrived before the `call:state` that lists their sender. */
  private earlySignals: ReceivedSignal[] = [];
  private isAwaitingSocket = false;
  private phaseTimer?: ReturnType<typeof setTimeout>;

  constructor(
    readonly target: CallTarget,
    private readonly options: CallSessionOptions,
  ) {
    const { realtime, services } = options;
    this.callId = target.callId;
    this.peerId = services.createId();
    this.media = new LocalMedia(services.webRtc);
    this.unsubscribe = combineCleanups(
      subscribeToSignals(realtime, (received) => this.receiveSignal(received)),
      realtime.on('call:state', (call) => this.receiveCall(call)),
      realtime.status.subscribe((status, previous) => {
        if (status === 'connected' && previous !== 'connected') this.resume();
        this.publishPeers();
      }),
      this.media.state.subscribe(({ camera, muted }, previous) => {
        this.mesh?.setCamera(camera);
        if (muted !== previous.muted || !camera !== !previous.camera) void this.updateDevice();
      }),
    );
    if (target.ring) this.startPhaseTimer('missed', target.ring.remainingMs);
  }

  get phase(): CallPhase {
    return this.state.getState().phase;
  }

  /** Starts, answers or joins the call. Only the first invocation has an effect. */
  async join({ withCamera } = { withCamera: this.target.video }): Promise<void> {
    if (this.phase !== 'incoming') return;
    this.setPhase('joining');
    try {
      await this.media.openMicrophone();
    } catch {
      return this.end('microphoneUnavailable');
    }
    if (!this.media.microphone) return this.end('microphoneRefused');
    if (withCamera) await this.media.openCamera();
    await this.requestAdmission();
  }

  /** Hangs up, cancels or declines. */
  hangUp(): void {
    const { callId } = this;
    const isUnanswered = this.target.ring && !this.mesh && this.phase !== 'ended';
    if (callId && isUnanswered) this.options.realtime.notify('call:end', { callId, peerId: null });
    this.end('hungUp');
  }

  end(outcome: CallOutcome, error: unknown = null): void {
    if (this.phase === 'ended') return;
    if (this.mesh) this.notifyDeparture();
    this.unsubscribe();
    clearTimeout(this.phaseTimer);
    this.mesh?.setPeers([]);
    this.mesh = null;
    this.media.close();
    this.state.setState({ phase: 'ended', peers: [], outcome, error });
  }

  setMinimized(isMinimized: boolean): void {
    this.state.setState({ isMinimized });
  }

  /** Resolves to each peer's current loudness, from 0 to 1. */
  getAudioLevels(): Promise<{ peerId: string; level: number }[]> {
    return Promise.all(
      [...(this.mesh?.links ?? [])].map(async ([peerId, link]) => ({
        peerId,
        level: await link.getAudioLevel(),
      })),
    );
  }

  private describeDevice() {
    const { muted, camera } = this.media.state.getState();
    return { peerId: this.peerId, muted, cameraOn: camera !== null };
  }

  private notifyDeparture(): void {
    const { callId, peerId } = this;
    if (callId) this.options.realtime.notify('call:end', { callId, peerId });
  }

  private async requestAdmission(): Promise<void> {
    const { realtime, services } = this.options;
    const { conversationId, video, callId } = this.target;
    // An answer on the lock screen can come before the socket has reconnected.
    this.isAwaitingSocket = !realtime.isConnected;
    if (this.isAwaitingSocket || this.phase === 'ended') return;

    const device = this.describeDevice();
    let admission;
    try {
      admission = await (callId
        ? realtime.request('call:join', { callId, ...device })
        : realtime.request('call:start', { conversationId, video, ...device }));
    } catch (error) {
      return this.end(getRefusalOutcome(getErrorCode(error)), error);
    }

    const { call, iceServers } = admission;
    this.callId = call.id;
    const { microphone } = this.media;
    // The user hung up while the request was in flight.
    if (!microphone) return this.notifyDeparture();
    this.mesh = new Mesh({
      webRtc: services.webRtc,
      ownPeerId: this.peerId,
      iceServers,
      microphone,
      sendSignal: (toPeerId, signal) => sendSignal(realtime, { callId: call.id, toPeerId }, signal),
      onChange: () => this.publishPeers(),
    });
    this.mesh.setCamera(this.media.state.getState().camera);
    this.receiveCall(call);
    const { muted, cameraOn } = this.describeDevice();
    if (muted !== device.muted || cameraOn !== device.cameraOn) await this.updateDevice();
  }

  /** Tells the server the media state and the current socket, and applies its answer. */
  private async updateDevice(): Promise<void> {
    const { callId } = this;
    if (!this.mesh || !callId) return;
    try {
      const request = { callId, ...this.describeDevice() };
      this.receiveCall(await this.options.realtime.request('call:update', request));
    } catch (error) {
      // Any other failure is the socket's, and `resume` repeats the update.
      if (getErrorCode(error) === 'not_found') this.end('completed');
    }
  }

  /** A new socket often means a new network, so every link restarts ICE. */
  private resume(): void {
    if (this.isAwaitingSocket) void this.requestAdmission();
    else void this.updateDevice().then(() => this.mesh?.links.forEach((link) => link.recover()));
  }

  private receiveCall(call: Call): void {
    const { accountId } = this.options;
    const isOwnCall = this.callId
      ? call.id === this.callId
      : call.conversationId === this.target.conversationId;
    if (!isOwnCall) return;
    // An event can overtake the acknowledgement of the admission.
    if (this.call?.id !== call.id || this.call.revision < call.revision) this.call = call;

    if (this.phase === 'incoming') {
      const outcome = getRingOutcome(this.call, accountId);
      if (outcome) this.end(outcome);
    } else if (this.mesh) {
      const outcome = getOutcome(this.call, accountId, this.peerId);
      if (outcome) this.end(outcome);
      else this.applyCall(this.call, this.mesh);
    }
  }

  private applyCall(call: Call, mesh: Mesh): void {
    mesh.setPeers(call.participants.map(({ peerId }) => peerId).filter((id) => id !== this.peerId));
    this.earlySignals.splice(0).forEach((received) => this.receiveSignal(received));
    if (call.state === 'active' && this.state.getState().answeredAtMs === null) {
      this.state.setState({ answeredAtMs: Date.now() - call.durationSeconds * 1000 });
    }
    this.publishPeers();
  }

  private receiveSignal(received: ReceivedSignal): void {
    const link = this.mesh?.links.get(received.fromPeerId);
    if (link) link.receiveSignal(received.signal);
    else this.earlySignals.push(received);
  }

  private publishPeers(): void {
    const { call, mesh } = this;
    if (!call || !mesh) return;
    const peers = call.participants.flatMap((participant): Peer[] => {
      const link = mesh.links.get(participant.peerId);
      if (!link) return [];
      const videoTrack = participant.cameraOn ? link.videoTrack : null;
      return [{ ...participant, status: link.status, videoTrack }];
    });
    this.state.setState({ peers });
    this.setPhase(getLivePhase(call, peers, this.options.services.network.isOnline()));
  }

  private setPhase(phase: CallPhase): void {
    if (phase === this.phase) return;
    this.startPhaseTimer(TIMEOUT_OUTCOMES[phase], PHASE_TIMEOUT_MS);
    this.state.setState({ phase });
  }

  private startPhaseTimer(outcome: CallOutcome | undefined, timeoutMs: number): void {
    clearTimeout(this.phaseTimer);
    if (outcome) this.phaseTimer = setTimeout(() => this.end(outcome), timeoutMs);
  }
}
