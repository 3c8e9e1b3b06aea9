import { buildEdition } from '@test/build-edition';

import {
  getReviewHeadlineKey,
  getTimelineHeadline,
  getTotalsHeadlineKey,
  getWeekHeadlineKey,
} from './headlines';

test.each([
  [{ emotionShares: { joy: 0.4, calm: 0.6 } }, 'week.calm'],
  [{ emotionShares: { joy: 0.15, neutral: 0.85 } }, 'week.joy'],
  [{ emotionShares: { anger: 0.05, neutral: 0.95 } }, 'week.neutral'],
  [{ ownMessageCount: 0 }, 'week.listening'],
])('the card of %j reads %s', (fields, expected) => {
  expect(getWeekHeadlineKey(buildEdition(fields))).toBe(expected);
});

test.each([
  [{ voiceCount: 2 }, 'totals.voice'],
  [{ voiceCount: 0 }, 'totals.text'],
  [{ messageCount: 1 }, 'totals.single'],
])('the totals of %j read %s', (fields, expected) => {
  expect(getTotalsHeadlineKey(buildEdition(fields))).toBe(expected);
});

test.each([
  [{ emotionShares: { joy: 1 } }, 'review.only.joy'],
  [{ emotionShares: { joy: 0.6, neutral: 0.4 } }, 'review.mostly.joy'],
  [{ emotionShares: { joy: 0.4, neutral: 0.6 } }, 'review.touch.joy'],
  [{ emotionShares: { joy: 0.5, anger: 0.5 } }, 'review.mixed'],
  [{ ownMessageCount: 0 }, 'review.listening'],
])('the review of %j reads %s', (fields, expected) => {
  expect(getReviewHeadlineKey(buildEdition(fields))).toBe(expected);
});

test('the timeline names the day on which the top emotion peaked', () => {
  const edition = buildEdition({
    emotionShares: { joy: 0.75, neutral: 0.25 },
    emotionTimeline: [
      { day: '2027-01-08', emotion: 'joy', share: 1 },
      { day: '2027-01-10', emotion: 'joy', share: 0.5 },
      { day: '2027-01-10', emotion: 'neutral', share: 0.5 },
    ],
  });

  expect(getTimelineHeadline(edition)).toEqual({
    key: 'timeline.peak.joy',
    date: new Date(2027, 0, 8),
  });
});

test('the timeline names no day when every day is neutral', () => {
  const emotionTimeline = ['2027-01-04', '2027-01-05'].map((day) => ({
    day,
    emotion: 'neutral',
    share: 1,
  }));

  expect(getTimelineHeadline(buildEdition({ emotionTimeline }))).toEqual({
    key: 'timeline.steady',
    date: null,
  });
});

test('the timeline names the only day with own messages', () => {
  expect(getTimelineHeadline(buildEdition())).toEqual({
    key: 'timeline.singleDay',
    date: new Date(2027, 0, 4),
  });
});
