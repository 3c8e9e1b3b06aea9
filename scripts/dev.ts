/** Starts the server, Metro for the phone and the browser preview. If one exits, all stop. */
import type { ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import getPort from 'get-port';

import { spawnExpo } from './lib/expo';
import { stopProcess, waitForExit, waitUntilServing } from './lib/processes';
import { spawnPython } from './lib/python';

const LOOPBACK_ADDRESS = '127.0.0.1';
const host = process.env.HOST ?? LOOPBACK_ADDRESS;
const port = process.env.PORT ?? '8000';
const isLoopback = host === LOOPBACK_ADDRESS || host === 'localhost';

const children: ChildProcess[] = [];
let shutdown: Promise<never> | undefined;

function stopAll(exitCode: number): Promise<never> {
  shutdown ??= Promise.all(children.map(stopProcess)).then(() => process.exit(exitCode));
  return shutdown;
}

/** Resolves once `child` serves `url`. Whenever it exits, the other processes are stopped. */
async function superviseProcess(child: ChildProcess, url: string): Promise<void> {
  children.push(child);
  const stopped = waitForExit(child).then(stopAll);
  if (!(await waitUntilServing(child, url)) || shutdown) await stopped;
}

/** Returns the address at which clients reach a server that is bound to `host`. */
function getServerAddress(): string {
  if (host !== '0.0.0.0') return host;
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return lanAddress?.address ?? LOOPBACK_ADDRESS;
}

function getPhoneInstructions(): string {
  if (!isLoopback) return 'A phone on this network can open Metro in a development build.';
  return [
    'The iOS Simulator reaches these addresses as they are.',
    `Android, by USB or in an emulator: adb reverse tcp:${port} tcp:${port}`,
    'A phone on a network that you trust: HOST=0.0.0.0 npm run dev',
  ].join('\n  ');
}

async function main(): Promise<void> {
  process.on('SIGINT', () => stopAll(0));
  process.on('SIGTERM', () => stopAll(0));

  const serverAddress = getServerAddress();
  const serverUrl = `http://${serverAddress}:${port}`;
  const phonePort = await getPort({ host: LOOPBACK_ADDRESS, port: 8081 });
  const browserPort = await getPort({ host: LOOPBACK_ADDRESS, port: 8082 });

  // The server starts first, so that Metro's output does not hide a start-up error.
  await superviseProcess(
    spawnPython(['-m', 'dev'], {
      env: { ...process.env, HOST: host, PORT: port, PYTHONUNBUFFERED: '1' },
      stdio: ['ignore', 'inherit', 'inherit'],
    }),
    `${serverUrl}/health`,
  );

  const env = { ...process.env, BROWSER: 'none', EXPO_PUBLIC_SERVER_URL: serverUrl };
  const phoneHostFlag = isLoopback ? '--localhost' : '--lan';
  await Promise.all([
    // Only the phone's Metro gets the terminal, for its QR code and keyboard commands.
    superviseProcess(
      spawnExpo(['start', 'dev/phone', '--dev-client', phoneHostFlag, '--port', `${phonePort}`], {
        env,
      }),
      `http://${LOOPBACK_ADDRESS}:${phonePort}/status`,
    ),
    superviseProcess(
      spawnExpo(['start', 'dev/browser', '--web', '--localhost', '--port', `${browserPort}`], {
        env,
        stdio: ['ignore', 'ignore', 'inherit'],
      }),
      `http://${LOOPBACK_ADDRESS}:${browserPort}/status`,
    ),
  ]);

  console.log(`
  Murmo is running. Ctrl-C stops it.

  Browser preview  http://localhost:${browserPort}
  Metro for phone  http://${serverAddress}:${phonePort}
  Server           ${serverUrl}

  ${getPhoneInstructions()}
`);
}

void main();
