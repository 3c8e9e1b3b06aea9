import type { FullConfig } from '@playwright/test';
import { once } from 'node:events';
import { mkdirSync, openSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import getPort from 'get-port';
import sirv from 'sirv';

import { runExpo } from '../../scripts/lib/expo';
import { SERVER_DIRECTORY } from '../../scripts/lib/paths';
import { stopProcess, waitUntilServing } from '../../scripts/lib/processes';
import { spawnPython } from '../../scripts/lib/python';

const HOST = '127.0.0.1';

/** Exports the browser preview into `directory`, serves it and returns its address. */
async function serveExportedApp(directory: string): Promise<string> {
  await runExpo(['export', '--platform', 'web', '--output-dir', directory, 'dev/browser'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const server = createServer(sirv(directory, { single: true }));
  await once(server.listen(0, HOST).unref(), 'listening');
  return `http://${HOST}:${(server.address() as AddressInfo).port}`;
}

/** Starts the dev server on a free port with a database that it drops when it is stopped. */
async function startServer(logPath: string): Promise<{ url: string; stop: () => Promise<void> }> {
  const port = await getPort({ host: HOST });
  const url = `http://${HOST}:${port}`;
  const logFile = openSync(logPath, 'w');
  const child = spawnPython(['-m', 'dev', '--temporary-database', '--no-demo-data'], {
    env: {
      ...process.env,
      HOST,
      PORT: `${port}`,
      MURMO_MODEL_DIRECTORY: path.join(SERVER_DIRECTORY, '.test-models'),
    },
    stdio: ['ignore', logFile, logFile],
  });
  process.on('exit', () => child.kill('SIGTERM'));

  if (!(await waitUntilServing(child, `${url}/health`))) {
    throw new Error(`The server exited during start-up:\n${readFileSync(logPath, 'utf8')}`);
  }
  return { url, stop: () => stopProcess(child) };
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
