import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { SERVER_DIRECTORY } from './paths';

const IS_WINDOWS = process.platform === 'win32';

function resolveExecutable(name: string): string {
  const relativePath = IS_WINDOWS ? `Scripts/${name}.exe` : `bin/${name}`;
  return path.join(SERVER_DIRECTORY, '.venv', relativePath);
}

/** Returns the path of an executable in `server/.venv`. Exits if the packages are not installed. */
export function getServerExecutable(name: string): string {
  // Poetry installs the project's own command last, so it marks a complete installation.
  if (!existsSync(resolveExecutable('murmo'))) {
    console.error("The server's Python packages are missing. Run: poetry -P server sync");
    process.exit(1);
  }
  return resolveExecutable(name);
}

/** Starts the server's Python interpreter with `server/` as its working directory. */
export function spawnPython(args: string[], options: SpawnOptions = {}): ChildProcess {
  return spawn(getServerExecutable('python'), args, {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
    ...options,
  });
}
