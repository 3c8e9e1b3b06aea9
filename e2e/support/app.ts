import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import { getAppUrl, getServerUrl } from './environment';
import type { TestAccount } from './users';

export interface OpenAppOptions extends BrowserContextOptions {
  /** Runs before the app loads, to install routes, init scripts or a fake clock. */
  beforeLoad?: (page: Page) => Promise<unknown>;
}

/** Returns what the browser preview's stand-ins keep in localStorage for `account`. */
function getStorageEntries(account: TestAccount | null): Record<string, string> {
  const entries = { 'murmo.serverUrl': getServerUrl() };
  if (!account) return entries;
  const session = { token: account.token, accountId: account.id, hasProfile: 'handle' in account };
  return {
    ...entries,
    'device/installed': 'true',
    'secure-store/session': JSON.stringify(session),
  };
}

/** Creates a blank page in its own context, which is one phone: signed in as `account`, or out. */
export async function createAppPage(
  browser: Browser,
  account: TestAccount | null,
  options: BrowserContextOptions,
): Promise<Page> {
  const { origin, host } = new URL(getAppUrl());
  const localStorage = Object.entries(getStorageEntries(account)).map(([name, value]) => ({
    name,
    value,
  }));
  const context = await browser.newContext({
    baseURL: origin,
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...options,
  });
  // When Metro serves the app, an edit must not reload it in the middle of a test.
  await context.routeWebSocket(
    (url) => url.host === host,
    () => {},
  );
  return context.newPage();
}
