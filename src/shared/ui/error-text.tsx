import { useErrorMessage } from '@/shared/lib/use-error-message';

import { Text } from './text';

/** The translated text of a failed action. Renders nothing without an `error`. */
export function ErrorText({ error }: { error: unknown }) {
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  return (
    <Text role="alert" aria-live="polite" variant="secondary" color="danger" align="center">
      {typeof error === 'string' ? error : getErrorMessage(error)}
    </Text>
  );
}
