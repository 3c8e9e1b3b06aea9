import { createContext, type PropsWithChildren, useEffect, useMemo } from 'react';
import { withTiming } from 'react-native-reanimated';

import { useOutbox } from '@/features/outbox';
import { useAudioLevel, usePlayback } from '@/features/playback';
import { combineCleanups } from '@/shared/lib/listener-set';
import { useRequiredContext } from '@/shared/lib/required-context';
import { useServices } from '@/shared/services';
import { useAccount } from '@/shared/session';

import { BUFFER_INTERVAL_MS, Recorder } from '../lib/recorder';
import { VoiceDrafts } from '../lib/voice-drafts';

const RecorderContext = createContext<Recorder | null>(null);

export function RecorderProvider({ children }: PropsWithChildren) {
  const { microphone, files, appState, createId } = useServices();
  const { accountId, storage } = useAccount();
  const outbox = useOutbox();
  const playback = usePlayback();
  const level = useAudioLevel();

  const recorder = useMemo(
    () =>
      new Recorder({
        microphone,
        playback,
        createId,
        drafts: new VoiceDrafts(storage, files.openDirectory(accountId, 'drafts')),
        outboxDirectory: files.openDirectory(accountId, 'outbox'),
        sendVoice: (voice) => outbox.sendVoice(voice),
      }),
    [microphone, playback, createId, storage, files, accountId, outbox],
  );

  useEffect(
    () =>
      combineCleanups(
        appState.subscribe(() => {
          if (appState.isForeground()) void recorder.refreshPermission();
          else recorder.interrupt();
        }),
        recorder.meter.subscribe(({ levels }) =>
          level.set(withTiming(levels.at(-1) ?? 0, { duration: BUFFER_INTERVAL_MS })),
        ),
        () => recorder.interrupt(),
      ),
    [recorder, appState, level],
  );

  return <RecorderContext value={recorder}>{children}</RecorderContext>;
}

export function useRecorder(): Recorder {
  return useRequiredContext(RecorderContext, 'RecorderProvider');
}
