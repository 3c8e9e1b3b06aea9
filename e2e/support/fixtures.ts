import { test as base, expect, type Page } from '@playwright/test';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createAppPage, type OpenAppOptions } from './app';
import { getLaunchOptions } from './chromium';
import { MICROPHONE_SPEECH, synthesizeSpeech } from './speech';
import type { TestAccount } from './users';

interface TestFixtures {
  /** Opens the app on a new phone, signed in as `account`, or as a fresh install without one. */
  openApp: (account?: TestAccount | null, options?: OpenAppOptions) => Promise<Page>;
}

interface WorkerOptions {
  /** The English text that the microphone hears. Set it for a file with `test.use`. */
  microphoneSpeech: string;
}

export const test = base.extend<TestFixtures, WorkerOptions>({
  microphoneSpeech: [MICROPHONE_SPEECH, { scope: 'worker', option: true }],

  launchOptions: [
    async ({ microphoneSpeech }, provide, { project, workerIndex }) => {
      const microphonePath = path.join(project.outputDir, `microphone-${workerIndex}.wav`);
      mkdirSync(project.outputDir, { recursive: true });
      writeFileSync(microphonePath, synthesizeSpeech(microphoneSpeech));
      await provide(getLaunchOptions(microphonePath));
    },
    { scope: 'worker' },
  ],

  openApp: async ({ browser }, provide) => {
    const pages: Page[] = [];
    const pageErrors: string[] = [];

    await provide(async (account = null, { beforeLoad, ...contextOptions } = {}) => {
      const page = await createAppPage(browser, account, contextOptions);
      pages.push(page);
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      await beforeLoad?.(page);
      await page.goto('/');
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});
