import { useTranslation } from 'react-i18next';

import { useLanguages } from '@/features/profile';
import { OptionSheet, QueryPlaceholder, useErrorToast } from '@/shared/ui';

import { useRetranscribe } from '../hooks/use-message-mutations';
import type { Message } from '../lib/message';

export function RetranscriptionSheet({
  message,
  onClose,
}: {
  message: Message;
  onClose: () => void;
}) {
  const { t } = useTranslation('messages');
  const query = useLanguages();
  const { mutateAsync: retranscribe } = useRetranscribe();
  const showError = useErrorToast();

  const options = (query.data ?? [])
    .filter(({ canTranscribe }) => canTranscribe)
    .map(({ code, nativeName }) => ({
      label: nativeName,
      selected: code === message.sourceLanguage,
      onPress: () => retranscribe({ message, language: code }).catch(showError),
    }));

  return (
    <OptionSheet
      visible
      title={t('retranscription.title')}
      subtitle={t('retranscription.subtitle')}
      options={options}
      onClose={onClose}
    >
      {!query.data && <QueryPlaceholder query={query} compact />}
    </OptionSheet>
  );
}
