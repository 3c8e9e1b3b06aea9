import { QueryObserver } from '@tanstack/react-query';

import { createHttpTransport } from '@/shared/api';
import { createSocket } from '@/shared/realtime';
import { Session } from '@/shared/session/session';
import { startDataLayer } from '@test/data-layer';
import { createFakeFiles } from '@test/fake-audio-services';
import { createMemoryDataServices } from '@test/memory-data-services';

import type { TestUser } from '../../e2e/support/users';
import { startFaultyProxy } from './faulty-proxy';

export type Phone = Awaited<ReturnType<typeof startPhone>>;

/** Runs the app's session, sync and outbox for `user`, with every conversation open. */
export async function startPhone(user: TestUser, conversationIds: string[], serverPort: number) {
  const proxy = await startFaultyProxy(serverPort);
  const services = { ...createMemoryDataServices(proxy.url), files: createFakeFiles() };
  /** When each text message was last emitted, by client id. */
  const lastAttemptTimes = new Map<string, number>();

  const session = new Session(services, {
    createHttpTransport,
    createSocket: (serverUrl, token) =>
      createSocket(serverUrl, token).onAnyOutgoing((event, { clientId }) => {
        if (event === 'message:send') lastAttemptTimes.set(clientId, Date.now());
      }),
  });

  function startApp() {
    const state = session.state.getState();
    if (state.status !== 'signedIn') throw new Error(`${user.handle} is ${state.status}`);
    const { account } = state;
    const dataLayer = startDataLayer(account);
    const observers = conversationIds.map(
      (id) =>
        new QueryObserver(account.queryClient, dataLayer.messages.getTimelineQuery(id, 'latest')),
    );
    observers.forEach((observer) => observer.subscribe(() => undefined));
    return { ...dataLayer, account, observers };
  }

  await session.signIn({ token: user.token, accountId: user.id, exists: true });
  let app = startApp();

  return {
    user,
    conversationIds,
    services,
    proxy,
    lastAttemptTimes,
    getApp: () => app,

    /** Keeps only what the app has stored. */
    async restartApp() {
      app.observers.forEach((observer) => observer.destroy());
      app.stop();
      session.close();
      await session.restore();
      app = startApp();
    },
  };
}
