import type { Schemas } from '@/shared/api';
import type { WebRtcService } from '@/shared/services/webrtc';

import { PeerLink, type Signal } from './peer-link';

type MeshOptions = {
  webRtc: WebRtcService;
  ownPeerId: string;
  iceServers: Schemas['IceServer'][];
  microphone: MediaStreamTrack;
  sendSignal: (toPeerId: string, signal: Signal) => void;
  onChange: () => void;
};

/** One `PeerLink` to each other participant. */
export class Mesh {
  readonly links = new Map<string, PeerLink>();
  private readonly stream: MediaStream;
  private camera: MediaStreamTrack | null = null;

  constructor(private readonly options: MeshOptions) {
    this.stream = options.webRtc.createStream();
  }

  setPeers(peerIds: string[]): void {
    for (const [peerId, link] of this.links) {
      if (peerIds.includes(peerId)) continue;
      link.close();
      this.links.delete(peerId);
    }
    for (const peerId of peerIds) {
      const link = this.links.get(peerId) ?? this.openLink(peerId);
      link.setPeerCount(peerIds.length);
    }
  }

  setCamera(track: MediaStreamTrack | null): void {
    if (track === this.camera) return;
    this.camera = track;
    this.links.forEach((link) => link.setCamera(track));
  }

  private openLink(peerId: string): PeerLink {
    const { webRtc, ownPeerId, microphone, sendSignal, onChange } = this.options;
    // Android throws on a null username.
    const iceServers = this.options.iceServers.map(({ urls, username, credential }) =>
      username && credential ? { urls, username, credential } : { urls },
    );
    const link = new PeerLink({
      connection: webRtc.createPeerConnection({ iceServers }),
      stream: this.stream,
      microphone,
      isPolite: ownPeerId > peerId,
      sendSignal: (signal) => sendSignal(peerId, signal),
      onChange,
    });
    link.setCamera(this.camera);
    this.links.set(peerId, link);
    return link;
  }
}
