import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';

import { ROOT_DIRECTORY } from './paths';
import { waitForExit } from './processes';

/** Starts the Expo CLI. Nothing here needs an Expo account, so it runs offline. */
export function spawnExpo(args: string[], options: SpawnOptions = {}): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env },
  });
}

export async function runExpo(args: string[], options: SpawnOptions = {}): Promise<void> {
  const exitCode = await waitForExit(spawnExpo(args, options));
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} exited with code ${exitCode}.`);
}
