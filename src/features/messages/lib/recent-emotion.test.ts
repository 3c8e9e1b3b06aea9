import { buildMessage } from '@test/builders';

import { getRecentEmotion } from './recent-emotion';

const NEUTRAL = 'neutral';

test.each([
  ['no messages', [], NEUTRAL],
  ['the last non-neutral emotion', ['anger', 'joy', NEUTRAL], 'joy'],
  ['an emotion in the fifth latest', ['joy', NEUTRAL, NEUTRAL, NEUTRAL, NEUTRAL], 'joy'],
  ['an emotion in the sixth latest', ['joy', NEUTRAL, NEUTRAL, NEUTRAL, NEUTRAL, NEUTRAL], NEUTRAL],
  ['messages without an emotion', ['calm', null, null, null, null, null], 'calm'],
])('%s', (_, emotions, expected) => {
  const messages = emotions.map((emotion) => buildMessage({ emotion }));

  expect(getRecentEmotion(messages)).toBe(expected);
});
