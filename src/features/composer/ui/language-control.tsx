import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguageName, useLanguages } from '@/features/profile';
import { Chip, OptionSheet, QueryPlaceholder, Tag } from '@/shared/ui';

type LanguageControlProps = {
  /** A `tag` shows the language's code, for the little room inside the bar. */
  variant: 'chip' | 'tag';
  language: string;
  onSelect: (language: string) => void;
};

/** Shows, and changes, the language in which a recording will be transcribed. */
export function LanguageControl({ variant, language, onSelect }: LanguageControlProps) {
  const { t } = useTranslation('composer');
  const query = useLanguages();
  const getLanguageName = useLanguageName();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const name = getLanguageName(language);
  const controlProps = {
    'aria-label': t('language.label', { language: name }),
    onPress: () => setIsSheetVisible(true),
  };

  const options = [...(query.data ?? [])]
    .sort((a, b) => Number(b.canTranscribe) - Number(a.canTranscribe))
    .map((option) => ({
      label: option.nativeName,
      subtitle: option.canTranscribe ? undefined : t('language.noTranscript'),
      selected: option.code === language,
      onPress: () => onSelect(option.code),
    }));

  return (
    <>
      {variant === 'chip' ? (
        <Chip icon={Languages} label={name} {...controlProps} />
      ) : (
        <Tag label={language.toUpperCase()} {...controlProps} />
      )}
      <OptionSheet
        visible={isSheetVisible}
        title={t('language.title')}
        subtitle={t('language.subtitle')}
        options={options}
        onClose={() => setIsSheetVisible(false)}
      >
        {!query.data && <QueryPlaceholder query={query} compact />}
      </OptionSheet>
    </>
  );
}
