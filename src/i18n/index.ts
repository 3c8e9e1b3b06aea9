// Hermes has no Intl.PluralRules, which i18next needs to select a plural form.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance, type i18n } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { resources } from './resources';

const FALLBACK_LANGUAGE = 'en';

/**
 * Returns `profileLanguage`, or without a profile the device's first translated language.
 * Falls back to English.
 */
export function selectInterfaceLanguage(profileLanguage?: string): string {
  const candidates = profileLanguage
    ? [profileLanguage]
    : getLocales().map((locale) => locale.languageCode);
  return candidates.find((language) => language && language in resources) ?? FALLBACK_LANGUAGE;
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.use(initReactI18next).init({
    resources,
    lng: selectInterfaceLanguage(),
    fallbackLng: FALLBACK_LANGUAGE,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt names such as O'Neil.
    interpolation: { escapeValue: false },
  });
  return instance;
}
