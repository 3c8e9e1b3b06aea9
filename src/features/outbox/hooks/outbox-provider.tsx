import { createContext, type PropsWithChildren, useEffect, useMemo } from 'react';

import { useMessageSync } from '@/features/messages';
import { useRequiredContext } from '@/shared/lib/required-context';
import { useAccount } from '@/shared/session';

import { Outbox } from '../lib/outbox';

const OutboxContext = createContext<Outbox | null>(null);

export function OutboxProvider({ children }: PropsWithChildren) {
  const account = useAccount();
  const messages = useMessageSync();
  const outbox = useMemo(() => new Outbox(account, messages), [account, messages]);
  useEffect(() => outbox.start(), [outbox]);

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}

export function useOutbox(): Outbox {
  return useRequiredContext(OutboxContext, 'OutboxProvider');
}
