import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/shared/api';

/** Returns a function that maps an error's code to its translated text. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback((error) => t(getErrorCode(error), { defaultValue: t('unknown') }), [t]);
}
