import { useTranslation } from 'react-i18next';

import type { VoiceFilter } from '../lib/signal/voice-filters';

export function useFilterLabel(): (filter: VoiceFilter) => string {
  const { t } = useTranslation('recording');
  return (filter) => t(`filters.${filter}`);
}
