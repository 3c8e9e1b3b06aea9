import { useTranslation } from 'react-i18next';

/**
 * Returns a function that names a language in the interface language: "German" for `de`.
 * The names are resources because Hermes has no Intl.DisplayNames.
 */
export function useTranslatedLanguageName(): (code: string) => string {
  const { t } = useTranslation('languages');
  return (code) => t(code, { defaultValue: code.toUpperCase() });
}
