import { useTranslation } from 'react-i18next';

import type { Emotion } from '@/shared/theme';

export function useEmotionLabel(): (emotion: Emotion) => string {
  const { t } = useTranslation('emotions');
  return (emotion) => t(emotion);
}
