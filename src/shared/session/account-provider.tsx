import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  useEffect,
  useRef,
  useSyncExternalStore,
} from 'react';
import { useStore } from 'zustand';

import type { ApiClient } from '@/shared/api';
import { useRequiredContext } from '@/shared/lib/required-context';
import type { ConnectionStatus, ServerEventName, ServerEvents } from '@/shared/realtime';

import type { Account } from './account';

const AccountContext = createContext<Account | null>(null);

export function AccountProvider({ account, children }: PropsWithChildren<{ account: Account }>) {
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountProvider');
}

export function useApi(): ApiClient {
  return useAccount().api;
}

export function useIsOnline(): boolean {
  const { network } = useAccount().services;
  return useSyncExternalStore(network.subscribe, network.isOnline);
}

export function useIsForeground(): boolean {
  const { appState } = useAccount().services;
  return useSyncExternalStore(appState.subscribe, appState.isForeground);
}

export function useConnectionStatus(): ConnectionStatus {
  return useStore(useAccount().realtime.status);
}

export function useSocketEvent<E extends ServerEventName>(
  event: E,
  handler: (payload: ServerEvents[E]) => void,
): void {
  const { realtime } = useAccount();
  const handlerRef = useRef(handler);
  useEffect(() => {
    handlerRef.current = handler;
  });
  useEffect(() => realtime.on(event, (payload) => handlerRef.current(payload)), [realtime, event]);
}
