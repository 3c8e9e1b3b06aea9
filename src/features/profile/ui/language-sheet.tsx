import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/shared/api';
import { CheckRow, QueryPlaceholder, SectionHeader, Sheet } from '@/shared/ui';

import { useLanguages } from '../hooks/use-profile';
import { useTranslatedLanguageName } from '../hooks/use-translated-language-name';

const COVERAGES = ['full', 'translation', 'transcription', 'none'] as const;

function getCoverage({ canTranscribe, canTranslate }: Schemas['LanguageResponse']) {
  if (canTranslate) return canTranscribe ? 'full' : 'translation';
  return canTranscribe ? 'transcription' : 'none';
}

type LanguageSheetProps = {
  visible: boolean;
  selectedLanguage: string;
  onSelect: (language: string) => void;
  onClose: () => void;
};

/** Lists the profile languages, grouped by what the server's models cover. */
export function LanguageSheet({
  visible,
  selectedLanguage,
  onSelect,
  onClose,
}: LanguageSheetProps) {
  const { t, i18n } = useTranslation('profile');
  const getTranslatedName = useTranslatedLanguageName();
  const query = useLanguages();
  const sections = COVERAGES.map((coverage) => ({
    coverage,
    languages: query.data?.filter((language) => getCoverage(language) === coverage) ?? [],
  })).filter(({ languages }) => languages.length > 0);

  return (
    <Sheet
      visible={visible}
      title={t('language.label')}
      subtitle={t('language.hint')}
      onClose={onClose}
    >
      {!query.data && <QueryPlaceholder query={query} compact />}
      {sections.map(({ coverage, languages }) => (
        <Fragment key={coverage}>
          <SectionHeader title={t(`language.coverage.${coverage}`)} />
          {languages.map(({ code, nativeName }) => (
            <CheckRow
              key={code}
              role="radio"
              title={nativeName}
              subtitle={code === i18n.language ? undefined : getTranslatedName(code)}
              checked={code === selectedLanguage}
              onPress={() => {
                onClose();
                onSelect(code);
              }}
            />
          ))}
        </Fragment>
      ))}
    </Sheet>
  );
}
