import { useErrorMessage } from '@/shared/lib/use-error-message';

import { useToast } from './toast';

/** Returns a function that shows the translated text of an error in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return (error) => showToast(getErrorMessage(error));
}
