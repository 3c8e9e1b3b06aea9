import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/shared/lib/required-context';
import { useServices } from '@/shared/services';

import { createQueryClient } from './query-client';
import { Session, type SessionState } from './session';

const SessionContext = createContext<Session | null>(null);

export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [session] = useState(() => new Session(services));
  const [signedOutQueryClient] = useState(() => createQueryClient(services.network));

  useEffect(() => {
    void session.restore();
    return () => session.close();
  }, [session]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={signedOutQueryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

export function useSessionState(): SessionState {
  return useStore(useSession().state);
}
