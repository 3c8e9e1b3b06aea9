import { type Conversation, useConversationIdentity } from '@/features/conversations';
import { useAppNavigation } from '@/shared/navigation';

import { useCalls, useLiveCall } from './calls-provider';
import { useLiveSession } from './use-session-selection';

export function useConversationCall(conversation: Conversation) {
  const controller = useCalls();
  const navigation = useAppNavigation();
  const liveCall = useLiveCall(conversation.id);
  const session = useLiveSession();
  const { title } = useConversationIdentity(conversation);

  /** Joins the conversation's live call if it has one. During a call, returns to that call. */
  function enterCall(video: boolean): void {
    if (session) navigation.navigate('Call', undefined, { pop: true });
    else {
      controller.placeCall({ conversationId: conversation.id, title, video, callId: liveCall?.id });
    }
  }

  return { liveCall, session, title, enterCall };
}
