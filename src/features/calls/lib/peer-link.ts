import { limitVideo } from './video-quality';

/** How long a negotiation or a lost connection gets before the next attempt. */
export const RECOVERY_INTERVAL_MS = 8000;

export type Candidate = { candidate: string; sdpMLineIndex: number };
export type Signal = { type: 'offer' | 'answer'; sdp: string } | ({ type: 'ice' } & Candidate);
export type LinkStatus = 'connecting' | 'connected' | 'reconnecting';

type PeerLinkOptions = {
  connection: RTCPeerConnection;
  /** Groups the sent tracks, so that the receiver synchronizes them. */
  stream: MediaStream;
  microphone: MediaStreamTrack;
  /** The polite side waits for the first offer, and yields when two offers cross. */
  isPolite: boolean;
  sendSignal: (signal: Signal) => void;
  onChange: () => void;
};

/** The connection to one other participant, negotiated by the W3C "perfect negotiation" rules. */
export class PeerLink {
  status: LinkStatus = 'connecting';
  videoTrack: MediaStreamTrack | null = null;
  private readonly connection: RTCPeerConnection;
  private videoSender: RTCRtpSender | null = null;
  private peerCount = 1;
  private earlyCandidates: Candidate[] = [];
  private operations = Promise.resolve();
  private recoveryTimer?: ReturnType<typeof setTimeout>;
  private isClosed = false;

  constructor(private readonly options: PeerLinkOptions) {
    const { connection, microphone, stream, sendSignal, onChange } = options;
    this.connection = connection;
    connection.addEventListener('negotiationneeded', () => this.enqueue(() => this.sendOffer()));
    connection.addEventListener('connectionstatechange', () => this.updateStatus());
    connection.addEventListener('icecandidate', ({ candidate }) => {
      if (!candidate) return;
      const sdpMLineIndex = candidate.sdpMLineIndex ?? 0;
      sendSignal({ type: 'ice', candidate: candidate.candidate, sdpMLineIndex });
    });
    connection.addEventListener('track', ({ track }) => {
      if (track.kind !== 'video') return;
      this.videoTrack = track;
      onChange();
    });
    connection.addTrack(microphone, stream);
  }

  receiveSignal(signal: Signal): void {
    this.enqueue(() =>
      signal.type === 'ice' ? this.addCandidate(signal) : this.applyDescription(signal),
    );
  }

  /** Only the first camera track needs a negotiation. Later ones replace it. */
  setCamera(track: MediaStreamTrack | null): void {
    const sender = this.videoSender;
    if (sender) this.enqueue(() => sender.replaceTrack(track));
    else if (track) this.videoSender = this.connection.addTrack(track, this.options.stream);
  }

  setPeerCount(peerCount: number): void {
    if (peerCount === this.peerCount) return;
    this.peerCount = peerCount;
    this.enqueue(() => this.applyVideoLimit());
  }

  /** Repeats an unanswered offer, or else looks for a new route. Media flows meanwhile. */
  recover(): void {
    this.enqueue(async () => {
      if (this.connection.signalingState === 'have-local-offer') this.sendDescription('offer');
      else if (this.connection.remoteDescription) this.connection.restartIce();
    });
  }

  /** Resolves to the peer's current loudness, from 0 to 1. */
  async getAudioLevel(): Promise<number> {
    const report = await this.connection.getStats().catch(() => null);
    let level = 0;
    report?.forEach((stats) => {
      if (stats.type === 'inbound-rtp' && stats.kind === 'audio') level = stats.audioLevel ?? 0;
    });
    return level;
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.recoveryTimer);
    this.connection.close();
  }

  /** Runs operations in order. One that fails leaves the link to the recovery timer. */
  private enqueue(operation: () => Promise<void>): void {
    this.operations = this.operations
      .then(() => (this.isClosed ? undefined : operation()))
      .catch(() => this.scheduleRecovery());
  }

  private async sendOffer(): Promise<void> {
    // In both cases `negotiationneeded` fires again after the next completed negotiation.
    if (this.connection.signalingState !== 'stable') return;
    if (this.options.isPolite && !this.connection.remoteDescription) return;
    await this.connection.setLocalDescription();
    this.sendDescription('offer');
  }

  private sendDescription(type: 'offer' | 'answer'): void {
    const description = this.connection.localDescription;
    if (description) this.options.sendSignal({ type, sdp: description.sdp });
    this.scheduleRecovery();
  }

  private async applyDescription(description: RTCSessionDescriptionInit): Promise<void> {
    const hasOwnOffer = this.connection.signalingState === 'have-local-offer';
    if (description.type === 'answer' && !hasOwnOffer) return;
    if (description.type === 'offer' && hasOwnOffer && !this.options.isPolite) return;

    // An offer that crosses the polite side's own rolls that one back.
    await this.connection.setRemoteDescription(description);
    if (description.type === 'offer') {
      await this.connection.setLocalDescription();
      this.sendDescription('answer');
    }
    for (const candidate of this.earlyCandidates.splice(0)) await this.addCandidate(candidate);
    await this.applyVideoLimit();
  }

  private async addCandidate({ candidate, sdpMLineIndex }: Candidate): Promise<void> {
    if (!this.connection.remoteDescription) {
      this.earlyCandidates.push({ candidate, sdpMLineIndex });
      return;
    }
    // The candidates of an ignored offer are rejected.
    await this.connection.addIceCandidate({ candidate, sdpMLineIndex }).catch(() => undefined);
  }

  private async applyVideoLimit(): Promise<void> {
    if (this.videoSender) await limitVideo(this.videoSender, this.peerCount);
  }

  private updateStatus(): void {
    if (this.isClosed) return;
    const { connectionState } = this.connection;
    if (connectionState === 'connected') this.status = 'connected';
    else if (this.status === 'connected') this.status = 'reconnecting';
    if (connectionState === 'failed') this.recover();
    this.scheduleRecovery();
    this.options.onChange();
  }

  private scheduleRecovery(): void {
    clearTimeout(this.recoveryTimer);
    if (this.isClosed) return;
    this.recoveryTimer = setTimeout(() => {
      const isSettled = this.status === 'connected' && this.connection.signalingState === 'stable';
      if (!isSettled) this.recover();
    }, RECOVERY_INTERVAL_MS);
  }
}
