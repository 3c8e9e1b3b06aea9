import type { ComponentType } from 'react';

export type CameraFacing = 'user' | 'environment';

export type VideoViewProps = { track: MediaStreamTrack; mirrored?: boolean };

/** The W3C WebRTC API. A peer connection plays its remote audio by itself. */
export interface WebRtcService {
  createPeerConnection(configuration: RTCConfiguration): RTCPeerConnection;
  createStream(): MediaStream;
  /** Shows the permission prompt if needed. Resolves to null if the permission is refused. */
  openMicrophone(): Promise<MediaStreamTrack | null>;
  openCamera(facing: CameraFacing): Promise<MediaStreamTrack | null>;
  /** Stops the track and frees its device. */
  closeTrack(track: MediaStreamTrack): void;
  /** Covers its parent with a video track. */
  VideoView: ComponentType<VideoViewProps>;
}

export function getCameraConstraints(facing: CameraFacing) {
  return { video: { facingMode: facing, width: 960, height: 540, frameRate: 24 } };
}
