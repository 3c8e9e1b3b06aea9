import { jest } from '@jest/globals';

import type { CallAudioService, CallTone } from '@/shared/services/call-audio';
import type { SystemCallAction, SystemCallService } from '@/shared/services/system-calls';
import type { WebRtcService } from '@/shared/services/webrtc';

type Listener = (event: never) => void;

/** Models the signalling states and their errors. Media is tested end to end. */
class FakePeerConnection {
  signalingState = 'stable';
  connectionState = 'new';
  localDescription: RTCSessionDescriptionInit | null = null;
  remoteDescription: RTCSessionDescriptionInit | null = null;
  readonly candidates: RTCIceCandidateInit[] = [];
  readonly senders: { track: MediaStreamTrack | null; encodings: object[] }[] = [];
  iceRestartCount = 0;
  private readonly listeners = new Map<string, Listener>();

  constructor(readonly configuration: RTCConfiguration) {}

  addEventListener(name: string, listener: Listener): void {
    this.listeners.set(name, listener);
  }

  addTrack(track: MediaStreamTrack) {
    const sender = {
      track: track as MediaStreamTrack | null,
      encodings: [{}],
      getParameters: () => ({ encodings: [{ ...sender.encodings[0] }] }),
      setParameters: async ({ encodings }: { encodings: object[] }) => {
        sender.encodings = encodings;
      },
      replaceTrack: async (next: MediaStreamTrack | null) => void (sender.track = next),
    };
    this.senders.push(sender);
    this.emit('negotiationneeded');
    return sender;
  }

  async setLocalDescription(): Promise<void> {
    const type = this.signalingState === 'have-remote-offer' ? 'answer' : 'offer';
    this.localDescription = { type, sdp: `own ${type}` };
    this.signalingState = type === 'offer' ? 'have-local-offer' : 'stable';
  }

  async setRemoteDescription(description: RTCSessionDescriptionInit): Promise<void> {
    this.remoteDescription = description;
    this.signalingState = description.type === 'offer' ? 'have-remote-offer' : 'stable';
  }

  async addIceCandidate(candidate: RTCIceCandidateInit): Promise<void> {
    if (!this.remoteDescription) throw new Error('The remote description was null');
    this.candidates.push(candidate);
  }

  restartIce(): void {
    this.iceRestartCount += 1;
    this.emit('negotiationneeded');
  }

  close(): void {
    this.connectionState = 'closed';
  }

  setConnectionState(state: RTCPeerConnectionState): void {
    this.connectionState = state;
    this.emit('connectionstatechange');
  }

  private emit(name: string): void {
    this.listeners.get(name)?.({} as never);
  }
}

export function createFakeWebRtc() {
  const connections: FakePeerConnection[] = [];
  const openTracks = new Set<MediaStreamTrack>();
  const permissions = { microphone: true, camera: true };

  function openTrack(label: string): MediaStreamTrack {
    const track = { label, enabled: true } as MediaStreamTrack;
    openTracks.add(track);
    return track;
  }

  const service: WebRtcService = {
    createPeerConnection(configuration) {
      connections.push(new FakePeerConnection(configuration));
      return connections.at(-1) as unknown as RTCPeerConnection;
    },
    createStream: () => ({}) as MediaStream,
    openMicrophone: async () => (permissions.microphone ? openTrack('microphone') : null),
    openCamera: async (facing) => (permissions.camera ? openTrack(facing) : null),
    closeTrack: (track) => void openTracks.delete(track),
    VideoView: () => null,
  };
  return { ...service, connections, openTracks, permissions };
}

export function createFakeCallAudio() {
  const state = { isStarted: false, speakerOn: false, tone: null as CallTone | null };
  const service: CallAudioService = {
    start: () => void (state.isStarted = true),
    stop: () => void (state.isStarted = false),
    setSpeaker: (isOn) => void (state.speakerOn = isOn),
    playTone(tone) {
      state.tone = tone;
      return () => void (state.tone = null);
    },
  };
  return { ...service, state };
}

export function createFakeSystemCalls({ isAvailable = true } = {}) {
  let handleAction: ((action: SystemCallAction) => void) | undefined;
  const service: SystemCallService = {
    start(_texts, onAction) {
      handleAction = onAction;
      return () => (handleAction = undefined);
    },
    isAvailable: async () => isAvailable,
    requestAccess: jest.fn(async () => undefined),
    showIncoming: jest.fn(),
    showOutgoing: jest.fn(),
    reportAnswered: jest.fn(),
    reportConnected: jest.fn(),
    reportMuted: jest.fn(),
    reportSpeaker: jest.fn(),
    reportEnded: jest.fn(),
  };
  return { ...service, performAction: (action: SystemCallAction) => handleAction?.(action) };
}
