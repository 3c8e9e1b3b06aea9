import { useSyncExternalStore } from 'react';

import type { CallSession } from '../lib/call-session';
import type { CallSessionState } from '../lib/call-state';
import { useCallSession } from './calls-provider';

const subscribeToNothing = () => () => undefined;

function useSessionIf(matches: (state: CallSessionState) => boolean): CallSession | null {
  const session = useCallSession();
  return useSyncExternalStore(session?.state.subscribe ?? subscribeToNothing, () =>
    session && matches(session.state.getState()) ? session : null,
  );
}

/** Returns the call that this phone is in or is rung by. */
export function useLiveSession(): CallSession | null {
  return useSessionIf(({ phase }) => phase !== 'ended');
}

export function useMinimizedSession(): CallSession | null {
  return useSessionIf(({ phase, isMinimized }) => phase !== 'ended' && isMinimized);
}
