import type { Page } from '@playwright/test';

import { getAppUrl } from './environment';

export async function setAirplaneMode(page: Page, isOn: boolean): Promise<void> {
  await page.context().setOffline(isOn);
}

/** Restarts the app in airplane mode. Only the app's own files load, as they do on a phone. */
export async function restartOffline(page: Page): Promise<void> {
  const { origin } = new URL(getAppUrl());
  await page.goto('about:blank');
  // Chromium lets only a document that came from loopback call the server later. So the document
  // loads online, and the network is off again before its first script runs.
  await setAirplaneMode(page, false);
  await page.route(`${origin}/**`, async (route) => {
    if (route.request().isNavigationRequest()) return route.continue();
    await setAirplaneMode(page, true);
    await route.fulfill({ response: await route.fetch() });
  });
  await page.goto('/');
  await page.getByRole('tablist').waitFor();
  await page.unrouteAll({ behavior: 'wait' });
}
