import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii } from '@/shared/theme';

import { usePlayback } from '../hooks/playback-context';
import { useIsHeard, usePrefetch, useTrackStatus } from '../hooks/use-track-state';
import type { GetNextTrack, Track } from '../lib/track';
import { PlayButton } from './play-button';
import { RemainingTime } from './remaining-time';
import { SpeedButton } from './speed-button';
import { TrackWaveform } from './track-waveform';

type VoicePlayerProps = {
  track: Track;
  /** Marks the track until it has been played. For other people's messages. */
  showsUnheard?: boolean;
  getNextTrack?: GetNextTrack;
};

/** The controls of one track. Playback belongs to the app, and continues after this unmounts. */
export function VoicePlayer({ track, showsUnheard = false, getNextTrack }: VoicePlayerProps) {
  const { t } = useTranslation('playback');
  const styles = useStyles();
  const playback = usePlayback();
  const status = useTrackStatus(track.id);
  const isUnheard = !useIsHeard(track.id) && showsUnheard;
  const [scrubPositionMs, setScrubPositionMs] = useState<number | null>(null);
  const isSelected = status !== 'idle';
  usePrefetch(track, isUnheard);

  return (
    <View style={styles.player}>
      <PlayButton status={status} onPress={() => playback.toggle(track, getNextTrack)} />
      <TrackWaveform track={track} isSelected={isSelected} onScrub={setScrubPositionMs} />
      <View style={styles.details}>
        <RemainingTime track={track} scrubPositionMs={isSelected ? scrubPositionMs : null} />
        {isUnheard && !isSelected && (
          <View accessible role="img" aria-label={t('unheard')} style={styles.unheardMarker} />
        )}
        {isSelected && !track.purpose && <SpeedButton />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  player: { flexDirection: 'row', alignItems: 'center', gap: 10, minWidth: 150 },
  details: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  unheardMarker: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
