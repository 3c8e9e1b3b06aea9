import { useTranslation } from 'react-i18next';

import { useEmotionLabel } from '@/features/emotions';
import { useDateFormatter } from '@/shared/lib/use-date-formatter';

import { getWeekEnd, type Edition } from '../lib/edition';
import type { EmotionShare } from '../lib/shares';

export function useWeekDates(edition: Edition): string {
  return useDateFormatter().formatDateRange(edition.weekStart, getWeekEnd(edition));
}

/** Returns a function that writes a chart's shares as text: "Joy 60%, Calm 40%". */
export function useSharesText(): (shares: EmotionShare[]) => string {
  const { t } = useTranslation('editions');
  const getEmotionLabel = useEmotionLabel();
  return (shares) =>
    shares
      .map(({ emotion, percent }) =>
        t('emotionPercent', { emotion: getEmotionLabel(emotion), percent }),
      )
      .join(', ');
}

export function useWeekdayName(): (date: Date, weekday: 'long' | 'narrow') => string {
  const { i18n } = useTranslation();
  return (date, weekday) => date.toLocaleDateString(i18n.language, { weekday });
}
