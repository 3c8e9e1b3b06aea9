import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import * as WebRtc from 'react-native-webrtc';

import {
  getCameraConstraints,
  type VideoViewProps,
  type WebRtcService,
} from '@/shared/services/webrtc';

// react-native-webrtc implements the W3C API, but declares its own, incompatible types for it.
const toNativeTrack = (track: MediaStreamTrack) => track as unknown as WebRtc.MediaStreamTrack;

async function openTrack(
  constraints: Parameters<typeof WebRtc.mediaDevices.getUserMedia>[0],
): Promise<MediaStreamTrack | null> {
  try {
    const stream = await WebRtc.mediaDevices.getUserMedia(constraints);
    const [track] = stream.getTracks();
    stream.release(false);
    return track as unknown as MediaStreamTrack;
  } catch (error) {
    if ((error as Error).name === 'SecurityError') return null;
    throw error;
  }
}

function VideoView({ track, mirrored = false }: VideoViewProps) {
  const stream = useMemo(() => new WebRtc.MediaStream([toNativeTrack(track)]), [track]);
  useEffect(() => () => stream.release(false), [stream]);
  return (
    <WebRtc.RTCView
      streamURL={stream.toURL()}
      mirror={mirrored}
      // Android draws each video on its own surface, and the self view overlaps the others.
      zOrder={toNativeTrack(track).remote ? 0 : 1}
      objectFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createWebRtc(): WebRtcService {
  return {
    createPeerConnection: ({ iceServers }) =>
      new WebRtc.RTCPeerConnection({ iceServers }) as unknown as RTCPeerConnection,
    createStream: () => new WebRtc.MediaStream() as unknown as MediaStream,
    openMicrophone: () => openTrack({ audio: true }),
    openCamera: (facing) => openTrack(getCameraConstraints(facing)),
    closeTrack(track) {
      track.stop();
      toNativeTrack(track).release();
    },
    VideoView,
  };
}
