import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { Message } from '@/features/messages';
import type { Schemas } from '@/shared/api';

import { getEmotionShares, type EmotionShare } from './shares';

export type Edition = Schemas['EditionResponse'];
export type EditionDay = { date: Date; shares: EmotionShare[] };

const DAYS_PER_WEEK = 7;
const SECONDS_PER_MINUTE = 60;

export function getWeekEnd({ weekStart }: Edition): Date {
  return addDays(parseISO(weekStart), DAYS_PER_WEEK - 1);
}

/** Returns Monday to Sunday. A day without own messages has no shares. */
export function getDays({ weekStart, emotionTimeline }: Edition): EditionDay[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const date = addDays(parseISO(weekStart), dayIndex);
    const isoDate = formatISO(date, { representation: 'date' });
    const entries = emotionTimeline.filter(({ day }) => day === isoDate);
    const shares = Object.fromEntries(entries.map(({ emotion, share }) => [emotion, share]));
    return { date, shares: getEmotionShares(shares) };
  });
}

export function getVoiceTime({ voiceSeconds }: Edition) {
  return voiceSeconds < SECONDS_PER_MINUTE
    ? ({ unit: 'seconds', count: voiceSeconds } as const)
    : ({ unit: 'minutes', count: Math.round(voiceSeconds / SECONDS_PER_MINUTE) } as const);
}

/** Replaces each quoted message with the result of `mapMessage`. A null result removes the quote. */
export function mapQuotedMessages(
  edition: Edition,
  mapMessage: (message: Message) => Message | null,
): Edition {
  function mapQuote<Quote extends { message: Message }>(quote: Quote): Quote[] {
    const message = mapMessage(quote.message);
    return message ? [{ ...quote, message }] : [];
  }
  return {
    ...edition,
    topMoments: edition.topMoments.flatMap(mapQuote),
    highlights: edition.highlights.flatMap(mapQuote),
  };
}
