import { useMutation } from '@tanstack/react-query';

import type { ApiClient, Schemas } from '@/shared/api';
import { useAccount } from '@/shared/session';

import { extractUsers } from '../api/fetch-conversations';
import type { Conversation } from '../lib/conversation';
import { useConversationSync } from './conversations-provider';

type Target = { conversationId: string };

/** A mutation whose response is the changed conversation, which every cache then shows. */
function useConversationMutation<Input>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Conversation>,
) {
  const account = useAccount();
  const sync = useConversationSync();
  return useMutation({
    mutationFn: async (input: Input) =>
      extractUsers(account, await sendRequest(account.api, input)),
    onSuccess: (conversation) => sync.receiveConversation(conversation),
  });
}

export function useCreateGroup() {
  return useConversationMutation((api, body: Schemas['CreateGroupRequest']) =>
    api.post('/conversations', { body }),
  );
}

export function useRenameGroup() {
  return useConversationMutation((api, { conversationId, name }: Target & { name: string }) =>
    api.patch('/conversations/{id}', {
      path: { id: conversationId },
      body: { name },
    }),
  );
}

export function useUpdatePreferences() {
  return useConversationMutation(
    (api, { conversationId, ...body }: Target & Schemas['PreferencesRequest']) =>
      api.patch('/conversations/{id}/preferences', {
        path: { id: conversationId },
        body,
      }),
  );
}

export function useAddMember() {
  return useConversationMutation((api, { conversationId, userId }: Target & { userId: string }) =>
    api.post('/conversations/{id}/members', {
      path: { id: conversationId },
      body: { userId },
    }),
  );
}

function deleteMember(api: ApiClient, conversationId: string, userId: string) {
  return api.delete('/conversations/{id}/members/{userId}', {
    path: { id: conversationId, userId },
  });
}

export function useRemoveMember() {
  const { api } = useAccount();
  const sync = useConversationSync();
  return useMutation({
    mutationFn: ({ conversationId, userId }: Target & { userId: string }) =>
      deleteMember(api, conversationId, userId),
    onSuccess: (_, { conversationId }) => sync.refresh(conversationId),
  });
}

/** Leaves a group, or hides a direct conversation until its next message. */
export function useLeaveConversation() {
  const { api, accountId } = useAccount();
  const sync = useConversationSync();
  return useMutation({
    mutationFn: (conversationId: string) => deleteMember(api, conversationId, accountId),
    onSuccess: (_, conversationId) => {
      const conversation = sync.cache.get(conversationId);
      if (conversation?.kind === 'group') sync.removeConversation(conversationId);
      else if (conversation) sync.cache.set(conversationId, { ...conversation, hidden: true });
      sync.refresh(conversationId);
    },
  });
}
