import { expect, type Page } from '@playwright/test';

declare global {
  interface Window {
    peerConnections: RTCPeerConnection[];
  }
}

const MEDIA_TIMEOUT_MS = 60_000;
const MIN_FRAME_COUNT = 5;

type MediaStats = {
  audioEnergy: number;
  frameCount: number;
  candidateTypes: string[];
  iceUsername: string;
};

/** Records the page's peer connections, and hides every candidate that is not on loopback. */
export async function observeConnections(
  page: Page,
  iceTransportPolicy: RTCIceTransportPolicy = 'all',
): Promise<void> {
  await page.addInitScript((policy) => {
    const isAllowed = (line = '') =>
      !line.includes('candidate:') || / 127\.0\.0\.1 \d+ typ/.test(line);
    window.peerConnections = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super({ ...configuration, iceTransportPolicy: policy });
        window.peerConnections.push(this);
      }

      async addIceCandidate(candidate?: RTCIceCandidateInit | null) {
        if (isAllowed(candidate?.candidate)) await super.addIceCandidate(candidate);
      }

      setRemoteDescription({ type, sdp = '' }: RTCSessionDescriptionInit) {
        const lines = sdp.split('\r\n').filter(isAllowed);
        return super.setRemoteDescription({ type, sdp: lines.join('\r\n') });
      }
    } as typeof RTCPeerConnection;
  }, iceTransportPolicy);
}

/** Returns what has arrived over each open connection of the page. */
export function getMediaStats(page: Page): Promise<MediaStats[]> {
  return page.evaluate(() =>
    Promise.all(
      window.peerConnections
        .filter(({ connectionState }) => connectionState === 'connected')
        .map(async (connection) => {
          const report = new Map();
          (await connection.getStats()).forEach((stats, id) => report.set(id, stats));
          const entries = [...report.values()];
          const inbound = entries.filter(({ type }) => type === 'inbound-rtp');
          const transport = entries.find(({ type }) => type === 'transport');
          const pair = report.get(transport.selectedCandidatePairId);
          return {
            audioEnergy: inbound.find(({ kind }) => kind === 'audio')?.totalAudioEnergy ?? 0,
            frameCount: inbound.reduce((sum, { framesDecoded = 0 }) => sum + framesDecoded, 0),
            candidateTypes: [pair?.localCandidateId, pair?.remoteCandidateId].map(
              (id) => report.get(id)?.candidateType,
            ),
            iceUsername: transport.iceLocalUsernameFragment,
          };
        }),
    ),
  );
}

async function waitForGrowth(
  page: Page,
  field: 'audioEnergy' | 'frameCount',
  { peerCount, minGrowth }: { peerCount: number; minGrowth: number },
): Promise<void> {
  const options = { timeout: MEDIA_TIMEOUT_MS, message: `${field} from ${peerCount} peers` };
  await expect.poll(() => getMediaStats(page), options).toHaveLength(peerCount);
  const baseline = await getMediaStats(page);
  await expect
    .poll(async () => {
      const current = await getMediaStats(page);
      return current.filter((stats, index) => stats[field] > baseline[index]![field] + minGrowth);
    }, options)
    .toHaveLength(peerCount);
}

/** Waits until new sound, not silence, has been decoded from each of `peerCount` peers. */
export function expectAudio(page: Page, peerCount = 1): Promise<void> {
  return waitForGrowth(page, 'audioEnergy', { peerCount, minGrowth: 0.001 });
}

export function expectVideo(page: Page, peerCount = 1): Promise<void> {
  return waitForGrowth(page, 'frameCount', { peerCount, minGrowth: MIN_FRAME_COUNT });
}
