import { createContext } from 'react';

import type { Message, MessageMenuContent } from '@/features/messages';
import type { GetNextTrack } from '@/features/playback';
import type { User } from '@/features/profile';
import { useRequiredContext } from '@/shared/lib/required-context';

export type MessageOverlay =
  | { type: 'menu'; content: MessageMenuContent }
  | { type: 'correction' | 'emotion' | 'retranscription'; message: Message }
  | { type: 'report'; message: Message; sender: User };

/** What every row needs from its page. A change re-renders all rows. */
export interface MessageContextValue {
  isGroup: boolean;
  canSend: boolean;
  startReply: (parent: Message) => void;
  showMessage: (sequence: number) => void;
  openOverlay: (overlay: MessageOverlay) => void;
  getNextTrack: GetNextTrack;
}

export const MessageContext = createContext<MessageContextValue | null>(null);

export function useMessageContext(): MessageContextValue {
  return useRequiredContext(MessageContext, 'MessageContext');
}
