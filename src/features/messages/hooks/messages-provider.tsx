import { createContext, type PropsWithChildren, useEffect, useMemo } from 'react';

import { combineCleanups } from '@/shared/lib/listener-set';
import { useRequiredContext } from '@/shared/lib/required-context';
import { useAccount } from '@/shared/session';

import { ActivityTracker } from '../lib/activity-tracker';
import { MessageSync } from '../lib/message-sync';

const MessagesContext = createContext<{ sync: MessageSync; tracker: ActivityTracker } | null>(null);

export function MessagesProvider({ children }: PropsWithChildren) {
  const account = useAccount();
  const value = useMemo(
    () => ({ sync: new MessageSync(account), tracker: new ActivityTracker(account.realtime) }),
    [account],
  );
  useEffect(() => combineCleanups(value.sync.start(), value.tracker.start()), [value]);

  return <MessagesContext value={value}>{children}</MessagesContext>;
}

export function useMessageSync(): MessageSync {
  return useRequiredContext(MessagesContext, 'MessagesProvider').sync;
}

export function useActivityTracker(): ActivityTracker {
  return useRequiredContext(MessagesContext, 'MessagesProvider').tracker;
}
