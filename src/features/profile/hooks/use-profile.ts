import { useMutation, useQuery } from '@tanstack/react-query';

import type { ApiClient, Schemas } from '@/shared/api';
import { useAccount, useApi } from '@/shared/session';
import { primeUsers, PROFILE_KEY } from '@/shared/session/user-cache';
import { persistedQueryOptions } from '@/shared/storage';

export type Profile = Schemas['ProfileResponse'];
export type ProfileChanges = Schemas['ProfileRequest'];

export function useProfile() {
  const api = useApi();
  return useQuery({
    queryKey: PROFILE_KEY,
    queryFn: () => api.get('/profile'),
    gcTime: Infinity,
    meta: { persist: true, isEssential: true },
  });
}

/** A mutation whose response is the changed profile. Changes are sent one at a time, in order. */
function useProfileMutation<Input>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Profile>,
) {
  const { api, queryClient } = useAccount();
  return useMutation({
    scope: { id: 'profile' },
    mutationFn: (input: Input) => sendRequest(api, input),
    onSuccess: async (profile) => {
      await queryClient.cancelQueries({ queryKey: PROFILE_KEY });
      queryClient.setQueryData(PROFILE_KEY, profile);
      primeUsers(queryClient, [profile]);
    },
  });
}

/** Changes the given fields. The first call creates the profile. */
export function useUpdateProfile() {
  return useProfileMutation((api, body: ProfileChanges) => api.put('/profile', { body }));
}

export function useUploadAvatar() {
  return useProfileMutation((api, photo: Blob) => {
    const form = new FormData();
    form.append('image', photo);
    return api.upload('put', '/profile/avatar', form);
  });
}

export function useDeleteAvatar() {
  return useProfileMutation<void>((api) => api.delete('/profile/avatar'));
}

export function useLanguages() {
  const api = useApi();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: ['languages'],
    queryFn: async () => (await api.get('/languages')).items,
  });
}
