import { useCalendars } from 'expo-localization';
import { createContext, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateFormatter, type DateFormatter } from './date-formatter';
import { useRequiredContext } from './required-context';

const DateFormatterContext = createContext<DateFormatter | null>(null);

/** Shares one formatter, because constructing an Intl.DateTimeFormat per list row is slow. */
export function DateFormatterProvider({ children }: { children: ReactNode }) {
  const { t, i18n } = useTranslation();
  const [{ uses24hourClock }] = useCalendars();
  const formatter = useMemo(
    () =>
      createDateFormatter({
        language: i18n.language,
        uses24HourClock: uses24hourClock,
        todayLabel: t('today'),
        yesterdayLabel: t('yesterday'),
      }),
    [i18n.language, t, uses24hourClock],
  );
  return <DateFormatterContext value={formatter}>{children}</DateFormatterContext>;
}

export function useDateFormatter(): DateFormatter {
  return useRequiredContext(DateFormatterContext, 'DateFormatterProvider');
}
