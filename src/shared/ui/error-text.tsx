import { useAnnouncement } from '@/shared/lib/use-announcement';
import { useErrorMessage } from '@/shared/lib/use-error-message';

import { Text } from './text';

/** The translated text of a failed action. Renders nothing without an `error`. */
export function ErrorText({ error }: { error: unknown }) {
  const getErrorMessage = useErrorMessage();
  const getText = () => (typeof error === 'string' ? error : getErrorMessage(error));
  const text = error ? getText() : null;
  useAnnouncement(text);
  if (!text) return null;
  return (
    <Text role="alert" variant="secondary" color="danger" align="center">
      {text}
    </Text>
  );
}
