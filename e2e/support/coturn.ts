import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import getPort from 'get-port';

import { stopProcess } from '../../scripts/lib/processes';
import { test as base } from './fixtures';
import { HOST, startServer } from './server';

async function startCoturn(directory: string) {
  const port = await getPort({ host: HOST });
  const secret = randomUUID();
  const child = spawn(
    'turnserver',
    [
      '-n',
      `--listening-ip=${HOST}`,
      `--relay-ip=${HOST}`,
      `--listening-port=${port}`,
      '--realm=murmo',
      '--use-auth-secret',
      `--static-auth-secret=${secret}`,
      '--allow-loopback-peers',
      '--denied-peer-ip=0.0.0.0-255.255.255.255',
      `--allowed-peer-ip=${HOST}`,
      ...['--no-cli', '--no-tcp', '--no-tls', '--no-dtls', '--no-rfc5780', '--simple-log'],
      `--db=${path.join(directory, 'coturn.db')}`,
      `--pidfile=${path.join(directory, 'coturn.pid')}`,
      `--log-file=${path.join(directory, 'coturn.log')}`,
    ],
    { stdio: 'ignore' },
  );
  await once(child, 'spawn');
  process.on('exit', () => child.kill('SIGTERM'));
  return { urls: [`turn:${HOST}:${port}`], secret, stop: () => stopProcess(child) };
}

/** For tests whose server issues credentials for a real coturn. They get a worker of their own. */
export const test = base.extend<object, { coturn: void }>({
  coturn: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide, { project, workerIndex }) => {
      const directory = path.join(project.outputDir, `coturn-${workerIndex}`);
      mkdirSync(directory, { recursive: true });
      const { stop: stopCoturn, ...turn } = await startCoturn(directory);
      process.env.MURMO_TURN = JSON.stringify(turn);
      const server = await startServer(path.join(directory, 'server.log'));
      process.env.E2E_SERVER_URL = server.url;
      await provide();
      await Promise.all([server.stop(), stopCoturn()]);
    },
    { scope: 'worker', auto: true, timeout: 120_000 },
  ],
});
