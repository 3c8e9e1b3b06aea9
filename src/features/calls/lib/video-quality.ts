type VideoEncoding = { maxBitrate: number; scaleResolutionDownBy: number; maxFramerate: number };

/** A phone encodes and uploads its video once per peer, so each copy shrinks as peers join. */
function getVideoEncoding(peerCount: number): VideoEncoding {
  if (peerCount <= 1) return { maxBitrate: 1_200_000, scaleResolutionDownBy: 1, maxFramerate: 24 };
  if (peerCount <= 3) return { maxBitrate: 450_000, scaleResolutionDownBy: 1.5, maxFramerate: 20 };
  return { maxBitrate: 180_000, scaleResolutionDownBy: 3, maxFramerate: 15 };
}

export async function limitVideo(sender: RTCRtpSender, peerCount: number): Promise<void> {
  const parameters = sender.getParameters();
  // A sender has no encodings before its first negotiation.
  if (parameters.encodings.length === 0) return;
  parameters.encodings.forEach((encoding) => Object.assign(encoding, getVideoEncoding(peerCount)));
  await sender.setParameters(parameters);
}
