import { useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from '@/shared/lib/use-debounced-value';
import { useApi } from '@/shared/session';

import { isValidHandle } from '../lib/profile-form';

const DEBOUNCE_MS = 300;

/** `unknown` covers a malformed handle and a failed check. Saving decides in both cases. */
export type HandleAvailability = 'unknown' | 'checking' | 'available' | 'taken';

export function useHandleAvailability(handle: string): HandleAvailability {
  const api = useApi();
  const debouncedHandle = useDebouncedValue(handle, DEBOUNCE_MS);
  const { data, isError } = useQuery({
    queryKey: ['handle-availability', handle],
    queryFn: ({ signal }) => api.get('/profile/handle-availability', { query: { handle }, signal }),
    enabled: isValidHandle(handle) && handle === debouncedHandle,
    gcTime: 0,
  });

  if (!isValidHandle(handle) || isError) return 'unknown';
  if (!data) return 'checking';
  return data.available ? 'available' : 'taken';
}
