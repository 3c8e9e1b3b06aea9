import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isThisYear } from 'date-fns/isThisYear';
import type { Locale } from 'date-fns/locale';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { ja } from 'date-fns/locale/ja';
import { ptBR } from 'date-fns/locale/pt-BR';
import { parseISO } from 'date-fns/parseISO';

const DATE_LOCALES: Record<string, Locale> = { de, en: enUS, es, fr, ja, pt: ptBR };
const MONTH_FIRST_LANGUAGES = ['en', 'ja'];
const DAYS_PER_WEEK = 7;

/** A Date or an ISO 8601 string. A string without a time is a local calendar day. */
type DateInput = Date | string;

export type DateFormatter = {
  /** 9:32 */
  formatTime: (date: DateInput) => string;
  /** 9:32, Yesterday, Sat or Jan 4 */
  formatListDate: (date: DateInput) => string;
  /** Today, Yesterday, Saturday or Jan 4 */
  formatDay: (date: DateInput) => string;
  /** 2 days ago */
  formatRelative: (date: DateInput) => string;
  /** Jan 4 – 10 or Dec 28 – Jan 3 */
  formatDateRange: (start: DateInput, end: DateInput) => string;
};

type DateFormatterOptions = {
  language: string;
  /** The device's clock setting, or null to use the convention of `language`. */
  uses24HourClock: boolean | null;
  todayLabel: string;
  yesterdayLabel: string;
};

function parseDate(date: DateInput): Date {
  return typeof date === 'string' ? parseISO(date) : date;
}

export function createDateFormatter({
  language,
  uses24HourClock,
  todayLabel,
  yesterdayLabel,
}: DateFormatterOptions): DateFormatter {
  const createFormat = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(language, options);
  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  const time = createFormat({
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock === null ? undefined : hourCycle,
  });
  const shortWeekday = createFormat({ weekday: 'short' });
  const longWeekday = createFormat({ weekday: 'long' });
  const dayOfMonth = createFormat({ day: 'numeric' });
  const monthAndDay = createFormat({ month: 'short', day: 'numeric' });
  const fullDate = createFormat({ year: 'numeric', month: 'short', day: 'numeric' });

  const formatDate = (date: Date) => (isThisYear(date) ? monthAndDay : fullDate).format(date);

  function formatByAge(date: Date, todayText: string, weekday: Intl.DateTimeFormat): string {
    const ageInDays = differenceInCalendarDays(new Date(), date);
    if (ageInDays <= 0) return todayText;
    if (ageInDays === 1) return yesterdayLabel;
    return ageInDays < DAYS_PER_WEEK ? weekday.format(date) : formatDate(date);
  }

  // Hermes does not implement `Intl.DateTimeFormat.prototype.formatRange`.
  function formatRange(start: Date, end: Date): string {
    const omitsEndMonth =
      MONTH_FIRST_LANGUAGES.includes(language) && isSameMonth(start, end) && isThisYear(end);
    const endText = omitsEndMonth ? dayOfMonth.format(end) : formatDate(end);
    return `${monthAndDay.format(start)} – ${endText}`;
  }

  const formatTime = (date: DateInput) => time.format(parseDate(date));

  return {
    formatTime,
    formatListDate: (date) => formatByAge(parseDate(date), formatTime(date), shortWeekday),
    formatDay: (date) => formatByAge(parseDate(date), todayLabel, longWeekday),
    formatRelative: (date) =>
      formatDistanceToNowStrict(Math.min(parseDate(date).getTime(), Date.now() - 1000), {
        addSuffix: true,
        locale: DATE_LOCALES[language],
      }),
    formatDateRange: (start, end) => formatRange(parseDate(start), parseDate(end)),
  };
}
