import { type PropsWithChildren, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { ApiError } from '@/shared/api';
import { combineCleanups } from '@/shared/lib/listener-set';
import { useErrorMessage } from '@/shared/lib/use-error-message';
import { useServices } from '@/shared/services';
import { PROGRESS_INTERVAL_MS } from '@/shared/services/audio-player';
import { useAccount } from '@/shared/session';
import { useToast } from '@/shared/ui';

import { PlaybackContext } from '../hooks/playback-context';
import { AudioCache } from '../lib/audio-cache';
import { Playback, PlaybackSuspendedError } from '../lib/playback';
import { getLevel } from '../lib/track';

export function PlaybackProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation('playback');
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const { files, audioPlayer, speech } = useServices();
  const { accountId, api, storage, realtime } = useAccount();
  const level = useSharedValue(0);

  const value = useMemo(() => {
    const cache = new AudioCache({ accountId, files, download: api.download });
    return { cache, level, playback: new Playback({ audioPlayer, speech, cache, storage }) };
  }, [accountId, files, api, audioPlayer, speech, storage, level]);
  const { playback, cache } = value;

  useEffect(() => {
    function updateLevel(): void {
      const track = playback.getTrack();
      const isPlaying = track !== null && playback.getStatus(track.id) === 'playing';
      const nextLevel = isPlaying ? getLevel(track, playback.getPositionMs(track.id)) : 0;
      level.set(withTiming(nextLevel, { duration: PROGRESS_INTERVAL_MS }));
    }

    return combineCleanups(
      playback.subscribeToPosition(updateLevel),
      realtime.on('message:deleted', ({ id, conversationId }) =>
        playback.removeTrack(id, conversationId),
      ),
      () => cache.cancelLoads(),
      () => playback.stop(),
    );
  }, [playback, cache, level, realtime]);

  useEffect(
    () =>
      playback.onError((error) => {
        if (error instanceof PlaybackSuspendedError) showToast(t('errors.suspended'));
        else showToast(error instanceof ApiError ? getErrorMessage(error) : t('errors.failed'));
      }),
    [playback, showToast, getErrorMessage, t],
  );

  return <PlaybackContext value={value}>{children}</PlaybackContext>;
}
