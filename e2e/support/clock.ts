import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { callApi } from './api';
import { test as base } from './fixtures';
import { startServer } from './server';

/**
 * For tests that move the server's clock, which would disturb tests on the shared server.
 * Playwright gives them workers of their own, and each of those workers starts a server.
 */
export const test = base.extend<object, { ownServer: void }>({
  ownServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide, { project, workerIndex }) => {
      mkdirSync(project.outputDir, { recursive: true });
      const server = await startServer(path.join(project.outputDir, `server-${workerIndex}.log`));
      process.env.E2E_SERVER_URL = server.url;
      await provide();
      await server.stop();
    },
    { scope: 'worker', auto: true, timeout: 120_000 },
  ],
});

/** Sets the server's clock to the ISO 8601 `time`, and returns once every sweep has run. */
export async function setServerTime(time: string): Promise<void> {
  await callApi(null, 'PUT', '/dev/clock', { time });
}
