import { useCallback, useRef } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Schemas } from '@/shared/api';
import { useAccount } from '@/shared/session';

import { ACTIVITY_INTERVAL_MS, type MemberActivity } from '../lib/activity-tracker';
import { useActivityTracker } from './messages-provider';

/** Returns the other members who are typing or recording in the conversation. */
export function useActivity(conversationId: string): MemberActivity[] {
  return useStore(
    useActivityTracker().activities,
    useShallow((activities) => activities.filter((item) => item.conversationId === conversationId)),
  );
}

/** Returns a throttled function to call on every keystroke or recording tick. */
export function useReportActivity(conversationId: string) {
  const { realtime } = useAccount();
  const lastReport = useRef({ activity: 'idle' as Schemas['Activity'], time: 0 });

  return useCallback(
    (activity: Schemas['Activity']) => {
      const isRecent = Date.now() - lastReport.current.time < ACTIVITY_INTERVAL_MS;
      if (activity === lastReport.current.activity && (isRecent || activity === 'idle')) return;
      lastReport.current = { activity, time: Date.now() };
      realtime.notify('conversation:activity', { conversationId, activity });
    },
    [realtime, conversationId],
  );
}
