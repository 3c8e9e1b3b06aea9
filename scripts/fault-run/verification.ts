import { isDeepStrictEqual } from 'node:util';

import type { Schemas } from '@/shared/api';

import { callApi } from '../../e2e/support/api';
import type { TestUser } from '../../e2e/support/users';
import type { Phone } from './phone';
import type { SentMessage } from './workload';

type Message = Schemas['MessageResponse'];

/** Reads a conversation from the server, without the app's code. */
export async function fetchAllMessages(user: TestUser, conversationId: string): Promise<Message[]> {
  const messages: Message[] = [];
  for (;;) {
    const after = messages.at(-1)?.sequence ?? 0;
    const route = `/conversations/${conversationId}/messages?after=${after}&limit=200`;
    const page = await callApi<Schemas['MessagePage']>(user, 'GET', route);
    messages.push(...page.items);
    if (!page.hasNewer) return messages;
  }
}

/** Compares the messages that were queued, in order, with those that the server stores. */
export function countDeliveryErrors(sentMessages: SentMessage[], storedMessages: Message[]) {
  const userMessages = storedMessages.filter(({ kind }) => kind !== 'system');
  const sequences = new Map(userMessages.map(({ clientId, sequence }) => [clientId, sequence]));
  const previousSequences = new Map<string, number>();
  let lost = 0;
  let outOfOrder = 0;

  for (const { clientId, conversationId, senderId } of sentMessages) {
    const key = `${senderId}/${conversationId}`;
    const sequence = sequences.get(clientId);
    if (sequence === undefined) lost += 1;
    else if (sequence < (previousSequences.get(key) ?? 0)) outOfOrder += 1;
    else previousSequences.set(key, sequence);
  }
  return { lost, duplicated: userMessages.length - (sentMessages.length - lost), outOfOrder };
}

/** Counts the text messages that were sent again after the server had committed them. */
export function countRepeatedSends(phones: Phone[], storedMessages: Message[]): number {
  const attemptTimes = new Map(phones.flatMap(({ lastAttemptTimes }) => [...lastAttemptTimes]));
  return storedMessages.filter(
    ({ clientId, createdAt }) => (attemptTimes.get(clientId ?? '') ?? 0) > Date.parse(createdAt),
  ).length;
}

export async function countMissingAudio(phone: Phone, storedMessages: Message[]): Promise<number> {
  let missingCount = 0;
  for (const { audioUrl } of storedMessages.filter(({ kind }) => kind === 'voice')) {
    const audio = await phone
      .getApp()
      .account.api.download(`${audioUrl}`)
      .catch(() => null);
    if (!audio?.length) missingCount += 1;
  }
  return missingCount;
}

/** Whether the phone's Chats list and its complete timelines equal a fresh fetch. */
export async function isPhoneCurrent(phone: Phone, storedMessages: Message[]): Promise<boolean> {
  const { messages, conversations } = phone.getApp();
  for (const id of phone.conversationIds) {
    const getTimeline = () => messages.timelines.get(id, 'latest');
    while (getTimeline()?.hasOlder) await messages.loadPage(id, 'latest', 'before');
    const expected = storedMessages.filter(({ conversationId }) => conversationId === id);
    if (!isDeepStrictEqual(getTimeline()?.messages, expected)) return false;
  }
  const { items } = await callApi<Schemas['ConversationPage']>(phone.user, 'GET', '/conversations');
  return isDeepStrictEqual(conversations.cache.getList(), items);
}
