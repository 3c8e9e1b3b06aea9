export { ConversationsProvider, useConversationSync } from './hooks/conversations-provider';
export {
  useAddMember,
  useCreateGroup,
  useLeaveConversation,
  useRemoveMember,
  useRenameGroup,
  useUpdateMembership,
} from './hooks/use-conversation-mutations';
export {
  useConversation,
  useConversations,
  useMarkRead,
  useUnreadTotal,
} from './hooks/use-conversations';
export { type Conversation, MAX_UNREAD_COUNT } from './lib/conversation';
export { useConversationIdentity } from './hooks/use-conversation-identity';
export { useConversationPreferences } from './hooks/use-conversation-preferences';
export { useGroupNameForm } from './hooks/use-group-name-form';
export { useMessagePreview } from './hooks/use-message-preview';
export { useSystemText } from './hooks/use-system-text';
export { useUserName } from './hooks/use-user-name';
export { MAX_GROUP_SIZE } from './lib/group';
export type { MessagePreview } from './lib/preview';
export { ConversationAvatar } from './ui/conversation-avatar';
export { GroupNameField } from './ui/group-name-field';
export { LeaveDialog } from './ui/leave-dialog';
