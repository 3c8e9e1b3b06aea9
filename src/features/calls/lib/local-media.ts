import { createStore } from 'zustand/vanilla';

import type { CameraFacing, WebRtcService } from '@/shared/services/webrtc';

export type LocalMediaState = {
  muted: boolean;
  speakerOn: boolean;
  camera: MediaStreamTrack | null;
  facing: CameraFacing;
  cameraProblem: 'cameraRefused' | 'cameraUnavailable' | null;
};

/** The microphone, camera and speaker of this phone during one call. */
export class LocalMedia {
  readonly state = createStore<LocalMediaState>(() => ({
    muted: false,
    speakerOn: false,
    camera: null,
    facing: 'user',
    cameraProblem: null,
  }));
  microphone: MediaStreamTrack | null = null;
  private isOpeningCamera = false;
  private isClosed = false;

  constructor(private readonly webRtc: WebRtcService) {}

  /** Leaves `microphone` null if the permission is refused. */
  async openMicrophone(): Promise<void> {
    this.microphone = this.keepWhileOpen(await this.webRtc.openMicrophone());
    if (this.microphone) this.microphone.enabled = !this.state.getState().muted;
  }

  setMuted(muted: boolean): void {
    if (this.microphone) this.microphone.enabled = !muted;
    this.state.setState({ muted });
  }

  setSpeaker(speakerOn: boolean): void {
    this.state.setState({ speakerOn });
  }

  /** Never rejects: without a camera, the call goes on with audio. */
  async openCamera(facing = this.state.getState().facing): Promise<void> {
    if (this.isOpeningCamera || this.isClosed) return;
    this.isOpeningCamera = true;
    // Most phones cannot run both cameras at once.
    const previous = this.state.getState().camera;
    if (previous) this.webRtc.closeTrack(previous);
    try {
      const camera = this.keepWhileOpen(await this.webRtc.openCamera(facing));
      this.state.setState({ camera, facing, cameraProblem: camera ? null : 'cameraRefused' });
    } catch {
      this.state.setState({ camera: null, cameraProblem: 'cameraUnavailable' });
    }
    this.isOpeningCamera = false;
  }

  switchCamera(): Promise<void> {
    return this.openCamera(this.state.getState().facing === 'user' ? 'environment' : 'user');
  }

  closeCamera(): void {
    const { camera } = this.state.getState();
    this.state.setState({ camera: null });
    if (camera) this.webRtc.closeTrack(camera);
  }

  close(): void {
    this.isClosed = true;
    this.closeCamera();
    if (this.microphone) this.webRtc.closeTrack(this.microphone);
    this.microphone = null;
  }

  /** A permission prompt can outlast the call. */
  private keepWhileOpen(track: MediaStreamTrack | null): MediaStreamTrack | null {
    if (!this.isClosed) return track;
    if (track) this.webRtc.closeTrack(track);
    return null;
  }
}
