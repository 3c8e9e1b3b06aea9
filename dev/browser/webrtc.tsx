import { useEffect, useRef } from 'react';

import {
  getCameraConstraints,
  type VideoViewProps,
  type WebRtcService,
} from '@/shared/services/webrtc';

async function openTrack(constraints: MediaStreamConstraints): Promise<MediaStreamTrack | null> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia(constraints);
    return stream.getTracks()[0] ?? null;
  } catch (error) {
    if ((error as Error).name === 'NotAllowedError') return null;
    throw error;
  }
}

/** A phone plays remote audio by itself, whereas a browser needs an element for it. */
function createPeerConnection(configuration: RTCConfiguration): RTCPeerConnection {
  const connection = new RTCPeerConnection(configuration);
  const audio = new Audio();
  audio.autoplay = true;
  connection.addEventListener('track', ({ track }) => {
    if (track.kind === 'audio') audio.srcObject = new MediaStream([track]);
  });
  return connection;
}

function VideoView({ track, mirrored }: VideoViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = new MediaStream([track]);
  }, [track]);
  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: mirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}

export function createBrowserWebRtc(): WebRtcService {
  return {
    createPeerConnection,
    createStream: () => new MediaStream(),
    openMicrophone: () => openTrack({ audio: true }),
    openCamera: (facing) => openTrack(getCameraConstraints(facing)),
    closeTrack: (track) => track.stop(),
    VideoView,
  };
}
