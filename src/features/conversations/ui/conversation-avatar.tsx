import type { Schemas } from '@/shared/api';
import { Avatar } from '@/shared/ui';

import { useConversationIdentity } from '../hooks/use-conversation-identity';

type ConversationAvatarProps = { conversation: Schemas['ConversationResponse']; size?: number };

export function ConversationAvatar({ conversation, size }: ConversationAvatarProps) {
  const { avatar } = useConversationIdentity(conversation);
  return <Avatar {...avatar} size={size} />;
}
