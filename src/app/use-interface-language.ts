import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/features/profile';
import { selectInterfaceLanguage } from '@/i18n';

/** Shows the interface in the profile's language while mounted, and in the device's afterwards. */
export function useInterfaceLanguage(): void {
  // `changeLanguage` is bound to the instance, whereas the `i18n` object changes with the language.
  const { changeLanguage } = useTranslation().i18n;
  const profileLanguage = useProfile().data?.language;

  useLayoutEffect(() => {
    void changeLanguage(selectInterfaceLanguage(profileLanguage));
    return () => void changeLanguage(selectInterfaceLanguage());
  }, [changeLanguage, profileLanguage]);
}
