import type { Emotion } from '@/shared/theme';

import { getDays, type Edition, type EditionDay } from './edition';
import { getEmotionShares } from './shares';

/** Most messages are neutral, so another emotion names the week once it has this share. */
const MIN_MOOD_SHARE = 0.15;

type Feeling = Exclude<Emotion, 'neutral'>;

function findTopFeeling({ emotionShares }: Edition): Feeling | undefined {
  return getEmotionShares(emotionShares)
    .map(({ emotion }) => emotion)
    .find((emotion) => emotion !== 'neutral');
}

/** Returns the emotion that gives the week its colour and its orb. */
export function getMood(edition: Edition): Emotion {
  const feeling = findTopFeeling(edition);
  return feeling && (edition.emotionShares[feeling] ?? 0) >= MIN_MOOD_SHARE ? feeling : 'neutral';
}

export function getWeekHeadlineKey(edition: Edition) {
  return edition.ownMessageCount === 0 ? 'week.listening' : (`week.${getMood(edition)}` as const);
}

export function getTotalsHeadlineKey({ messageCount, voiceCount }: Edition) {
  if (messageCount === 1) return 'totals.single';
  return voiceCount > 0 ? 'totals.voice' : 'totals.text';
}

/** `date` is the day that the headline names, if it names one. */
export function getTimelineHeadline(edition: Edition) {
  const activeDays = getDays(edition).filter(({ shares }) => shares.length > 0);
  const [firstDay] = activeDays;
  if (!firstDay) return { key: 'timeline.listening', date: null } as const;
  if (activeDays.length === 1) return { key: 'timeline.singleDay', date: firstDay.date } as const;

  const feeling = findTopFeeling(edition);
  if (!feeling) return { key: 'timeline.steady', date: null } as const;
  const getShare = ({ shares }: EditionDay) =>
    shares.find(({ emotion }) => emotion === feeling)?.share ?? 0;
  const peakDay = activeDays.reduce((peak, day) => (getShare(day) >= getShare(peak) ? day : peak));
  return { key: `timeline.peak.${feeling}`, date: peakDay.date } as const;
}

export function getReviewHeadlineKey(edition: Edition) {
  const [first, second] = getEmotionShares(edition.emotionShares);
  if (!first || edition.ownMessageCount === 0) return 'review.listening';
  if (!second) return `review.only.${first.emotion}` as const;
  if (first.share === second.share) return 'review.mixed';
  return first.emotion === 'neutral'
    ? (`review.touch.${second.emotion as Feeling}` as const)
    : (`review.mostly.${first.emotion}` as const);
}
