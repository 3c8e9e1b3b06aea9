import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ApiClient } from '@/shared/api';
import { playHaptic } from '@/shared/lib/haptics';
import { useAccount } from '@/shared/session';
import { useErrorToast, useToast } from '@/shared/ui';

import { applyPersonChange, refreshPeople, type Person } from '../api/people-queries';

export type FriendshipAction = 'add' | 'accept' | 'decline' | 'cancel' | 'unfriend';

async function sendAction(api: ApiClient, person: Person, action: FriendshipAction) {
  if (action === 'add')
    return (await api.post('/friendships', { body: { toId: person.id } })).person;
  if (!person.friendshipId) throw new Error(`The action ${action} needs person.friendshipId.`);

  const path = { id: person.friendshipId };
  if (action === 'unfriend') return api.delete('/friendships/{id}', { path });
  return (await api.post(`/friendships/{id}/${action}`, { path })).person;
}

/** Changes the friendship with `person`. A failure is shown in a toast. */
export function useFriendshipAction(person: Person) {
  const { t } = useTranslation('friends');
  const { api, queryClient } = useAccount();
  const showToast = useToast();
  const showError = useErrorToast();

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (action: FriendshipAction) => sendAction(api, person, action),
    onSuccess(changed) {
      applyPersonChange(queryClient, changed);
      if (changed.relation !== 'friends') return;
      playHaptic('success');
      showToast(t('requests.accepted', { name: changed.displayName }));
    },
    onError(error) {
      showError(error);
      // A refusal usually means that the cached relation is outdated.
      refreshPeople(queryClient);
    },
  });

  /** Returns the props of a button for `action`. While one action runs, the others are disabled. */
  function getButtonProps(action: FriendshipAction) {
    return {
      loading: isPending && variables === action,
      disabled: isPending && variables !== action,
      onPress: () => mutate(action),
    };
  }

  return { runAction: mutate, getButtonProps };
}
