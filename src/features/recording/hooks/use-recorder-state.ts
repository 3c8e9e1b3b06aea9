import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { RecorderNotice, RecorderPhase } from '../lib/recorder';
import type { VoiceDraft } from '../lib/voice-drafts';
import { useRecorder } from './recorder-provider';

export function useRecorderPhase(conversationId: string): RecorderPhase {
  return useStore(useRecorder().state, (state) =>
    state.conversationId === conversationId ? state.phase : 'idle',
  );
}

export function useRecorderNotice(conversationId: string): RecorderNotice | null {
  return useStore(useRecorder().state, (state) =>
    state.conversationId === conversationId ? state.notice : null,
  );
}

/** The conversation's unsent recording. Null while it is being recorded or sent. */
export function useVoiceDraft(conversationId: string): VoiceDraft | null {
  const { drafts } = useRecorder();
  const isIdle = useRecorderPhase(conversationId) === 'idle';
  return useSyncExternalStore(drafts.subscribe, () => (isIdle ? drafts.get(conversationId) : null));
}
