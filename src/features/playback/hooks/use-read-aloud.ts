import { getReadAloudId, type TrackLocation } from '../lib/track';
import { usePlayback } from './playback-context';
import { useTrackStatus } from './use-track-state';

type ReadAloudOptions = {
  /** The message id. */
  id: string;
  title: string;
  text: string;
  language: string;
  location?: TrackLocation;
};

export function useReadAloud({ id, title, text, language, location }: ReadAloudOptions) {
  const playback = usePlayback();
  const trackId = getReadAloudId(id);
  const isReading = useTrackStatus(trackId) === 'playing';

  function toggleReading(): void {
    if (isReading) {
      playback.stop();
    } else {
      const source = { kind: 'speech', text, language } as const;
      playback.play({ id: trackId, title, source, location, purpose: 'readAloud' });
    }
  }

  return { isReading, toggleReading };
}
