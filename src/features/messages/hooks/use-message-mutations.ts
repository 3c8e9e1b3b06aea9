import { type MutationScope, useMutation } from '@tanstack/react-query';

import type { ApiClient, Schemas } from '@/shared/api';
import { useApi } from '@/shared/session';

import type { Message } from '../lib/message';
import { useMessageSync } from './messages-provider';

type Target = { message: Pick<Message, 'id'> };

const getPath = ({ id }: Target['message']) => ({ id });

/** A mutation whose response is the changed message, which every cache then shows. */
function useMessageMutation<Input>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Message>,
  scope?: MutationScope,
) {
  const api = useApi();
  const sync = useMessageSync();
  return useMutation({
    scope,
    mutationFn: (input: Input) => sendRequest(api, input),
    onSuccess: (message) => sync.receiveMessage(message),
  });
}

export function useDeleteMessage() {
  return useMessageMutation((api, message: Target['message']) =>
    api.delete('/messages/{id}', { path: getPath(message) }),
  );
}

/** A null `emoji` removes the viewer's reaction. Requests run in order, so the last tap wins. */
export function useReactToMessage(id: string) {
  return useMessageMutation(
    (api, { emoji }: { emoji: string | null }) =>
      emoji === null
        ? api.delete('/messages/{id}/reaction', { path: { id } })
        : api.put('/messages/{id}/reaction', { path: { id }, body: { emoji } }),
    { id: `reaction/${id}` },
  );
}

export function useCorrectTranscript() {
  return useMessageMutation((api, { message, transcript }: Target & { transcript: string }) =>
    api.put('/messages/{id}/transcript', { path: getPath(message), body: { transcript } }),
  );
}

/** Retries a failed transcript, or transcribes again in another `language`. */
export function useRetranscribe() {
  return useMessageMutation((api, { message, language }: Target & { language?: string }) =>
    api.post('/messages/{id}/transcription', {
      path: getPath(message),
      body: { language },
    }),
  );
}

/** A null `emotion` clears it. */
export function useSetEmotion() {
  return useMessageMutation(
    (api, { message, emotion }: Target & { emotion: Schemas['Emotion'] | null }) =>
      api.put('/messages/{id}/emotion', {
        path: getPath(message),
        body: { emotion: emotion ?? 'neutral' },
      }),
  );
}
