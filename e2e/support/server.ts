import { openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import getPort from 'get-port';

import { SERVER_DIRECTORY } from '../../scripts/lib/paths';
import { stopProcess, waitUntilServing } from '../../scripts/lib/processes';
import { spawnPython } from '../../scripts/lib/python';

export const HOST = '127.0.0.1';

/** Starts the dev server on a free port with a database that it drops when it is stopped. */
export async function startServer(
  logPath: string,
): Promise<{ url: string; stop: () => Promise<void> }> {
  const port = await getPort({ host: HOST });
  const url = `http://${HOST}:${port}`;
  const logFile = openSync(logPath, 'w');
  const child = spawnPython(['-m', 'dev', '--temporary-database', '--no-demo-data', '--push'], {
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
