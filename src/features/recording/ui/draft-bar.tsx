import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlayback, VoicePlayer } from '@/features/playback';
import { createThemedStyles, radii, sizes } from '@/shared/theme';

import { getPreviewTrackId, usePreviewTrack } from '../hooks/use-preview-track';
import { VOICE_FILTERS, type VoiceFilter } from '../lib/signal/voice-filters';
import type { VoiceDraft } from '../lib/voice-drafts';

/** Plays an unsent recording as it will sound when sent with `filter`. */
export function DraftBar({ draft, filter }: { draft: VoiceDraft; filter: VoiceFilter }) {
  const { t } = useTranslation('recording');
  const styles = useStyles();
  const playback = usePlayback();
  const getPreviewTrack = usePreviewTrack(draft);

  // The cached previews must not outlive a draft that is deleted or sent.
  useEffect(
    () => () =>
      VOICE_FILTERS.forEach((name) => playback.removeTrack(getPreviewTrackId(draft, name))),
    [playback, draft],
  );

  return (
    <View role="group" aria-label={t('draft')} style={styles.bar}>
      <VoicePlayer track={getPreviewTrack(filter)} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.composer,
    paddingLeft: 8,
    paddingRight: 14,
    borderRadius: radii.bubble,
    backgroundColor: colors.sentBubble,
  },
}));
