export { ConversationsProvider } from './hooks/conversations-provider';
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
