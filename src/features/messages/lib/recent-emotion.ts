import type { Schemas } from '@/shared/api';

import type { Message } from './message';

export const EMOTION_MESSAGE_COUNT = 5;

/** Returns the latest five messages with an emotion: system, deleted and pending ones have none. */
export function getEmotionSources(messages: readonly Message[]): Message[] {
  const sources: Message[] = [];
  for (let index = messages.length - 1; index >= 0; index -= 1) {
    const message = messages[index]!;
    if (message.emotion === null) continue;
    if (sources.push(message) === EMOTION_MESSAGE_COUNT) break;
  }
  return sources;
}

/** Returns the last non-neutral emotion among the latest five of the ascending `messages`. */
export function getRecentEmotion(messages: readonly Message[]): Schemas['Emotion'] {
  const source = getEmotionSources(messages).find(({ emotion }) => emotion !== 'neutral');
  return source?.emotion ?? 'neutral';
}
