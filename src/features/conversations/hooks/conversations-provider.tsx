import { createContext, type PropsWithChildren, useEffect, useMemo } from 'react';

import { useMessageSync } from '@/features/messages';
import { useBlockedIds } from '@/features/moderation';
import { useRequiredContext } from '@/shared/lib/required-context';
import { useAccount } from '@/shared/session';

import { ConversationSync } from '../lib/conversation-sync';

const ConversationsContext = createContext<ConversationSync | null>(null);

export function ConversationsProvider({ children }: PropsWithChildren) {
  const account = useAccount();
  const messages = useMessageSync();
  const sync = useMemo(() => new ConversationSync(account, messages), [account, messages]);
  const blockedIds = useBlockedIds();
  useEffect(() => sync.setBlockedIds(blockedIds), [sync, blockedIds]);
  useEffect(() => sync.start(), [sync]);

  return <ConversationsContext value={sync}>{children}</ConversationsContext>;
}

export function useConversationSync(): ConversationSync {
  return useRequiredContext(ConversationsContext, 'ConversationsProvider');
}
