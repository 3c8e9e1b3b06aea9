import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

function getErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error
    ? String(error.code)
    : 'unknown';
}

/** Returns a function that maps an error's `code` to its translated text. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback((error) => t(getErrorCode(error), { defaultValue: t('unknown') }), [t]);
}
