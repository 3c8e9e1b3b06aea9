import {
  type Conversation,
  useConversationIdentity,
  useConversationOptions,
} from '@/features/conversations';
import { Avatar, OptionSheet } from '@/shared/ui';

type ChatMenuProps = { conversation: Conversation; onLeave: () => void; onClose: () => void };

export function ChatMenu({ conversation, onLeave, onClose }: ChatMenuProps) {
  const { title, avatar } = useConversationIdentity(conversation);
  const options = useConversationOptions(conversation, onLeave);

  return (
    <OptionSheet
      visible
      title={title}
      leading={<Avatar {...avatar} />}
      options={Object.values(options)}
      onClose={onClose}
    />
  );
}
