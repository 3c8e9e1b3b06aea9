import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/shared/services';
import type { ContactsService } from '@/shared/services/contacts';
import { useErrorToast } from '@/shared/ui';

async function readAddressBook(service: ContactsService) {
  const permission = await service.getPermission();
  return { permission, contacts: permission === 'granted' ? await service.listContacts() : [] };
}

/** The phone's contacts. They stay in memory, and only while a screen shows them. */
export function useContacts() {
  const { contacts: service, appState } = useServices();
  const query = useQuery({
    queryKey: ['contacts'],
    queryFn: () => readAddressBook(service),
    gcTime: 0,
  });
  const { refetch } = query;
  const request = useMutation({
    mutationFn: () => service.requestPermission(),
    onSuccess: () => refetch(),
    onError: useErrorToast(),
  });

  // The user may have changed the permission in the system settings.
  useEffect(
    () =>
      appState.subscribe(() => {
        if (appState.isForeground()) void refetch();
      }),
    [appState, refetch],
  );

  return { query, requestPermission: () => request.mutate(), wasRequested: request.isSuccess };
}
