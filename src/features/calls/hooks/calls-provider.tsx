import { createContext, type PropsWithChildren, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { usePlayback } from '@/features/playback';
import { useRecorder } from '@/features/recording';
import { useRequiredContext } from '@/shared/lib/required-context';
import { useAppNavigation } from '@/shared/navigation';
import { useServices } from '@/shared/services';
import { useAccount } from '@/shared/session';

import { CallController } from '../lib/call-controller';
import type { CallSession } from '../lib/call-session';
import type { Call } from '../lib/call-state';
import { useSystemScreen } from './use-system-screen';

const CallsContext = createContext<CallController | null>(null);

export function CallsProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const { accountId, api, realtime } = useAccount();
  const navigation = useAppNavigation();
  const playback = usePlayback();
  const recorder = useRecorder();

  const controller = useMemo(
    () =>
      new CallController({
        accountId,
        api,
        realtime,
        services,
        suspendOtherAudio() {
          recorder.interrupt();
          return playback.suspend();
        },
      }),
    [accountId, api, realtime, services, recorder, playback],
  );

  useSystemScreen(controller);
  useEffect(() => controller.start(), [controller]);
  useEffect(
    () =>
      controller.state.subscribe(({ session }, previous) => {
        if (session !== previous.session) navigation.navigate('Call', undefined, { pop: true });
      }),
    [controller, navigation],
  );

  return <CallsContext value={controller}>{children}</CallsContext>;
}

export function useCalls(): CallController {
  return useRequiredContext(CallsContext, 'CallsProvider');
}

/** Returns this phone's current or latest call. */
export function useCallSession(): CallSession | null {
  return useStore(useCalls().state, ({ session }) => session);
}

export function useLiveCall(conversationId: string): Call | undefined {
  return useStore(useCalls().state, ({ liveCalls }) =>
    liveCalls.find((call) => call.conversationId === conversationId),
  );
}
