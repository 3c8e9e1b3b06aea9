import { expect, type Locator, type Page } from '@playwright/test';

import type { PushNotification } from '@/shared/services/push';

import { callApi } from './api';
import type { OpenAppOptions } from './app';
import { getTab } from './controls';
import type { TestUser } from './users';

export function getBanner(page: Page): Locator {
  return page.getByRole('button', { name: /^Notification\./ });
}

/** Returns the `beforeLoad` step of a phone whose push registration yields `token`. */
export function allowPush(token: string) {
  return (page: Page) =>
    page.addInitScript((value) => localStorage.setItem('push/token', value), token);
}

/** Returns the `beforeLoad` step of an app that a tap on `notification` launches. */
export function launchFromPush(notification: PushNotification) {
  return (page: Page) =>
    page.addInitScript(
      (value) => localStorage.setItem('push/launch-notification', value),
      JSON.stringify(notification),
    );
}

/** Returns the first notification of `kind` that the server sends to `token`. */
export async function waitForPush(token: string, kind: string): Promise<PushNotification> {
  const findNotification = async () =>
    (await callApi<PushNotification[]>(null, 'GET', `/dev/push?token=${token}`)).find(
      ({ data }) => data.kind === kind,
    );
  await expect.poll(findNotification).toBeDefined();
  return (await findNotification())!;
}

/** Socket.IO's packet that accepts a handshake. */
const CONNECT_PACKET_PREFIX = '40';

async function waitForSocket(page: Page): Promise<void> {
  const socket = await page.waitForEvent('websocket', (item) => item.url().includes('socket.io'));
  await socket.waitForEvent('framereceived', ({ payload }) =>
    String(payload).startsWith(CONNECT_PACKET_PREFIX),
  );
}

/** Opens the app and waits for its socket and its profile, which banners need. */
export async function openConnectedApp(
  openApp: (user: TestUser, options: OpenAppOptions) => Promise<Page>,
  user: TestUser,
  beforeLoad?: OpenAppOptions['beforeLoad'],
): Promise<Page> {
  let startUp: Promise<unknown> | undefined;
  const page = await openApp(user, {
    async beforeLoad(blankPage) {
      await beforeLoad?.(blankPage);
      startUp = Promise.all([waitForSocket(blankPage), blankPage.waitForResponse(/\/profile$/)]);
    },
  });
  await startUp;
  await expect(getTab(page, 'Chats')).toBeVisible();
  return page;
}
