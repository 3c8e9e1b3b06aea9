import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguages } from '@/features/profile';
import { Chip, ErrorState, OptionSheet, SkeletonRows, Tag } from '@/shared/ui';

type LanguageControlProps = {
  /** A `tag` shows the language's code, for the little room inside the bar. */
  variant: 'chip' | 'tag';
  language: string;
  onSelect: (language: string) => void;
};

/** Shows, and changes, the language in which a recording will be transcribed. */
export function LanguageControl({ variant, language, onSelect }: LanguageControlProps) {
  const { t } = useTranslation('composer');
  const { data, error, refetch } = useLanguages();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const languages = data ?? [];
  const name =
    languages.find(({ code }) => code === language)?.nativeName ?? language.toUpperCase();
  const controlProps = {
    'aria-label': t('language.label', { language: name }),
    onPress: () => setIsSheetVisible(true),
  };

  const options = [...languages]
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
        {!data &&
          (error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows count={4} />)}
      </OptionSheet>
    </>
  );
}
