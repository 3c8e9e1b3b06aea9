export { ConversationsProvider, useConversationSync } from './hooks/conversations-provider';
export {
  useAddMember,
  useCreateGroup,
  useRemoveMember,
  useRenameGroup,
} from './hooks/use-conversation-mutations';
export {
  useConversation,
  useConversations,
  useMarkRead,
  useUnreadTotal,
} from './hooks/use-conversations';
export { useConversationIdentity } from './hooks/use-conversation-identity';
export { useConversationOptions } from './hooks/use-conversation-options';
export { useConversationPreferences } from './hooks/use-conversation-preferences';
export { useGroupNameForm } from './hooks/use-group-name-form';
export { useMessagePreview } from './hooks/use-message-preview';
export { useSystemText } from './hooks/use-system-text';
export { useUserName } from './hooks/use-user-name';
export type { Conversation } from './lib/conversation';
export { MAX_GROUP_SIZE } from './lib/group';
export type { MessagePreview } from './lib/preview';
export { AudioCleanup } from './ui/audio-cleanup';
export { ConversationAvatar } from './ui/conversation-avatar';
export { GroupNameField } from './ui/group-name-field';
export { LeaveDialog } from './ui/leave-dialog';
