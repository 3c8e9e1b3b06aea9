import { expect, type Locator, type Page } from '@playwright/test';

import type { PushNotification } from '@/shared/services/push';

import { callApi } from './api';
import { getTab } from './people';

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

/** Waits for the first requests, since banners need the profile. */
export async function waitUntilLoaded(page: Page): Promise<Page> {
  await expect(getTab(page, 'Chats')).toBeVisible();
  await page.waitForLoadState('networkidle');
  return page;
}
