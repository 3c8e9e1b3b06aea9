import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportActivity } from '@/features/messages';
import {
  type HoldOutcome,
  type ReplyParent,
  useRecorder,
  useRecorderPhase,
  type VoiceFilter,
} from '@/features/recording';
import { playHaptic } from '@/shared/lib/haptics';
import { useConfirm } from '@/shared/ui';

type VoiceActionOptions = {
  conversationId: string;
  parent: ReplyParent | null;
  filter: VoiceFilter;
  language: string;
  onSent?: () => void;
};

/** Connects the composer's controls to the recorder. */
export function useVoiceActions(options: VoiceActionOptions) {
  const { conversationId, parent, filter, language, onSent } = options;
  const { t } = useTranslation(['composer', 'common']);
  const confirm = useConfirm();
  const recorder = useRecorder();
  useRecordingActivity(conversationId);
  useReplyParentUpdates(conversationId, parent);
  // Leaving the screen turns a recording into a draft.
  useFocusEffect(useCallback(() => () => recorder.interrupt(), [recorder]));

  function startRecording(phase: 'holding' | 'locked'): void {
    // iOS mutes haptics once the microphone is open.
    playHaptic('medium');
    void recorder.start({ conversationId, parent, filter }, phase);
  }

  async function sendRecording(): Promise<void> {
    if (!(await recorder.send(conversationId, { filter, language }))) return;
    playHaptic('success');
    onSent?.();
  }

  async function deleteRecording(): Promise<void> {
    recorder.stop();
    const isConfirmed =
      recorder.drafts.get(conversationId) === null ||
      (await confirm({
        title: t('confirmDelete.title'),
        message: t('confirmDelete.message'),
        confirmLabel: t('common:delete'),
        cancelLabel: t('confirmDelete.keep'),
        destructive: true,
      }));
    if (isConfirmed) recorder.discard(conversationId);
  }

  function endHold(outcome: HoldOutcome): void {
    // The duration limit or an interruption has already ended the recording and kept its draft.
    if (!['authorizing', 'holding'].includes(recorder.state.getState().phase)) return;
    switch (outcome) {
      case 'release':
        return void sendRecording();
      case 'lock':
        recorder.lock();
        return playHaptic('medium');
      case 'cancel':
        recorder.discard(conversationId);
        return playHaptic('warning');
      case 'interrupt':
        return recorder.interrupt();
    }
  }

  return {
    startRecording,
    endHold,
    sendRecording,
    deleteRecording,
    stopRecording: () => recorder.stop(),
  };
}

function useRecordingActivity(conversationId: string): void {
  const recorder = useRecorder();
  const reportActivity = useReportActivity(conversationId);
  const phase = useRecorderPhase(conversationId);
  const isRecording = phase === 'holding' || phase === 'locked';

  useEffect(() => {
    if (!isRecording) return;
    const unsubscribe = recorder.meter.subscribe(({ durationMs }) => {
      if (durationMs > 0) reportActivity('recording');
    });
    return () => {
      unsubscribe();
      reportActivity('idle');
    };
  }, [isRecording, recorder, reportActivity]);
}

/** Applies a reply that starts or is dismissed later. A restored draft keeps its own parent. */
function useReplyParentUpdates(conversationId: string, parent: ReplyParent | null): void {
  const recorder = useRecorder();
  const appliedParentId = useRef(parent?.id);

  useEffect(() => {
    if (appliedParentId.current === parent?.id) return;
    appliedParentId.current = parent?.id;
    recorder.setParent(conversationId, parent);
  }, [recorder, conversationId, parent]);
}
