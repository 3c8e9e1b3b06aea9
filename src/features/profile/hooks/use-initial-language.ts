import { useLocales } from 'expo-localization';

import { useLanguages } from './use-profile';

const DEFAULT_LANGUAGE = 'en';

/** Returns the first of the device's languages that a profile may choose. */
export function useInitialLanguage(): string {
  const { data: languages } = useLanguages();
  const deviceLanguages = useLocales().map((locale) => locale.languageCode);
  return (
    deviceLanguages.find((code) => languages?.some((language) => language.code === code)) ??
    DEFAULT_LANGUAGE
  );
}
