import { afterEach, jest } from '@jest/globals';
import { QueryObserver } from '@tanstack/react-query';

import type { Anchor } from '@/features/messages/lib/timeline-cache';

import { CONVERSATION_ID } from './builders';
import { startDataLayer } from './data-layer';
import type { FakeServer } from './fake-server';
import { createSessionServices, createTestAccount } from './test-account';

const stopFunctions = new Set<() => void>();

afterEach(() => stopFunctions.forEach((stop) => stop()));

/** Runs every pending promise, and the fake timers that are due within `durationMs`. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** A signed-in account that is connected to `server`, without the sync classes. */
export function connectTestAccount(
  server: FakeServer,
  services = createSessionServices(),
  routes = { ...server.routes },
) {
  const testAccount = createTestAccount({ services, routes });
  Object.assign(testAccount.socket.handlers, server.socketHandlers);
  server.onEvent = ({ name, payload }) => testAccount.socket.receive(name, payload);
  return testAccount;
}

/** Starts the data layer against `server`. `stop()`, then the same `services`, is a restart. */
export function startTestClient(...options: Parameters<typeof connectTestAccount>) {
  const testAccount = connectTestAccount(...options);
  const { account } = testAccount;
  const dataLayer = startDataLayer(account);
  const { messages, conversations } = dataLayer;

  function stop() {
    dataLayer.stop();
    testAccount.close();
    stopFunctions.delete(stop);
  }
  stopFunctions.add(stop);

  return {
    ...testAccount,
    ...dataLayer,
    stop,
    /** Observes a timeline as an open screen does. Returns the function that closes it. */
    openTimeline: (conversationId = CONVERSATION_ID, anchor: Anchor = 'latest') =>
      new QueryObserver(
        account.queryClient,
        messages.getTimelineQuery(conversationId, anchor),
      ).subscribe(() => undefined),
    getMessages: (conversationId = CONVERSATION_ID) =>
      messages.timelines.get(conversationId, 'latest')?.messages,
    getConversation: (conversationId = CONVERSATION_ID) => conversations.cache.get(conversationId),
  };
}
