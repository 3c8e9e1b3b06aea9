import { defineConfig } from '@playwright/test';

import { LARGE_PHONE } from './e2e/support/phones';

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  // Each test creates its own users, so all tests share one server and database.
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: LARGE_PHONE.viewport,
    locale: 'en-US',
    timezoneId: 'UTC',
    permissions: ['microphone', 'camera'],
    // The orb animates continuously, which takes much of a core per page without a GPU.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 180_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
