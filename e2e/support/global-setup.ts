import type { FullConfig } from '@playwright/test';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

import { runExpo } from '../../scripts/lib/expo';
import { HOST, startServer } from './server';

/** Exports the browser preview into `directory`, serves it and returns its address. */
async function serveExportedApp(directory: string): Promise<string> {
  await runExpo(['export', '--platform', 'web', '--output-dir', directory, 'dev/browser'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const server = createServer(sirv(directory, { single: true }));
  await once(server.listen(0, HOST).unref(), 'listening');
  return `http://${HOST}:${(server.address() as AddressInfo).port}`;
}

/** Starts the server and the app for the whole run, and returns the teardown function. */
export default async function setUpRun(config: FullConfig): Promise<() => Promise<void>> {
  const outputDirectory = config.projects[0]!.outputDir;
  mkdirSync(outputDirectory, { recursive: true });

  const server = await startServer(path.join(outputDirectory, 'server.log'));
  process.env.E2E_SERVER_URL = server.url;
  process.env.E2E_APP_URL ??= await serveExportedApp(path.join(outputDirectory, 'app'));
  return server.stop;
}
