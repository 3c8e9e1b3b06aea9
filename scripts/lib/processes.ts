import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

export function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Resolves with the exit code of `child`, or 1 if a signal ended it. */
export async function waitForExit(child: ChildProcess): Promise<number> {
  if (isRunning(child)) await once(child, 'exit');
  return child.exitCode ?? 1;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  child.kill('SIGTERM');
  await waitForExit(child);
}

/** Resolves with true once `url` responds with a 2xx status, or false if `child` exits first. */
export async function waitUntilServing(child: ChildProcess, url: string): Promise<boolean> {
  while (isRunning(child)) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}
