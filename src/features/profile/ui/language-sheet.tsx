import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/shared/api';
import { OptionSheet, QueryPlaceholder } from '@/shared/ui';

import { useLanguages } from '../hooks/use-profile';

type Language = Schemas['LanguageResponse'];

type LanguageSheetProps = {
  visible: boolean;
  selectedLanguage: string;
  onSelect: (language: string) => void;
  onClose: () => void;
};

function countCapabilities({ canTranscribe, canTranslate }: Language): number {
  return Number(canTranscribe) + Number(canTranslate);
}

/** Lists the languages that the server covers best first, and says what the others lack. */
export function LanguageSheet({
  visible,
  selectedLanguage,
  onSelect,
  onClose,
}: LanguageSheetProps) {
  const { t } = useTranslation('profile');
  const query = useLanguages();
  const languages = [...(query.data ?? [])].sort(
    (first, second) => countCapabilities(second) - countCapabilities(first),
  );

  function getLimitation({ canTranscribe, canTranslate }: Language): string | undefined {
    if (canTranslate) return canTranscribe ? undefined : t('language.noTranscription');
    return canTranscribe ? t('language.noTranslation') : t('language.noModels');
  }

  return (
    <OptionSheet
      visible={visible}
      title={t('language.label')}
      subtitle={t('language.hint')}
      options={languages.map((language) => ({
        label: language.nativeName,
        subtitle: getLimitation(language),
        selected: language.code === selectedLanguage,
        onPress: () => onSelect(language.code),
      }))}
      onClose={onClose}
    >
      {!query.data && <QueryPlaceholder query={query} compact />}
    </OptionSheet>
  );
}
