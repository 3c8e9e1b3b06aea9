import { type ChildProcess, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdirSync, mkdtempSync, openSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import getPort from 'get-port';

import { ROOT_DIRECTORY, SERVER_DIRECTORY } from '../lib/paths';
import { isRunning, waitForExit, waitUntilServing } from '../lib/processes';
import { getServerExecutable, spawnPython } from '../lib/python';

export const HOST = '127.0.0.1';
const LOG_PATH = path.join(ROOT_DIRECTORY, 'test-results', 'fault-run.log');

async function createDatabase() {
  const owner = spawnPython(['-m', 'dev.temporary_database'], {
    stdio: ['pipe', 'pipe', 'inherit'],
    // Ctrl+C must not interrupt the clean-up, which starts when this process closes the pipe.
    detached: true,
  });
  for await (const url of createInterface(owner.stdout!)) return { url, owner };
  throw new Error('dev.temporary_database printed no database address');
}

async function startRedis(): Promise<string> {
  const port = await getPort({ host: HOST });
  const args = ['--bind', HOST, '--port', `${port}`, '--save', ''];
  const redis = spawn('redis-server', args, { stdio: ['ignore', 'pipe', 'inherit'] });
  redis.on('error', () => console.error('The fault run needs redis-server on PATH.'));
  process.on('exit', () => redis.kill('SIGKILL'));
  for await (const line of createInterface(redis.stdout)) {
    if (line.includes('Ready to accept connections')) return `redis://${HOST}:${port}`;
  }
  throw new Error('redis-server exited during start-up');
}

/** A server and a separate worker on a temporary database and Redis, which outlive their crashes. */
export async function createBackend() {
  const redisUrl = await startRedis();
  const database = await createDatabase();
  const port = await getPort({ host: HOST });
  const url = `http://${HOST}:${port}`;
  const fileDirectory = mkdtempSync(path.join(tmpdir(), 'murmo-fault-run-'));
  mkdirSync(path.dirname(LOG_PATH), { recursive: true });
  const logFile = openSync(LOG_PATH, 'w');
  let processes: ChildProcess[] = [];

  const environment = {
    ...process.env,
    HOST,
    PORT: `${port}`,
    DATABASE_URL: database.url,
    MURMO_REDIS_URL: redisUrl,
    MURMO_SECRET_KEY: randomBytes(32).toString('hex'),
    MURMO_FILE_DIRECTORY: fileDirectory,
    MURMO_MODEL_DIRECTORY: path.join(SERVER_DIRECTORY, '.test-models'),
    MURMO_ENGINE_PROCESS_COUNT: '1',
    MURMO_RUN_WORKER: 'false',
    // The worker requires mail settings but sends no mail.
    MURMO_MAIL_HOST: HOST,
    MURMO_MAIL_SENDER: 'murmo@example.com',
  };

  /** Each process leads its own group, so that a kill also ends its engine processes. */
  const spawnGroup = (executable: string, args: string[]) =>
    spawn(getServerExecutable(executable), args, {
      cwd: SERVER_DIRECTORY,
      env: environment,
      stdio: ['ignore', logFile, logFile],
      detached: true,
    });
  const killGroups = () =>
    processes.filter(isRunning).forEach((child) => process.kill(-child.pid!, 'SIGKILL'));

  process.on('exit', () => {
    killGroups();
    rmSync(fileDirectory, { recursive: true, force: true });
  });

  return {
    url,
    port,
    async start() {
      const server = spawnGroup('python', ['-m', 'dev', '--no-demo-data']);
      processes = [server, spawnGroup('murmo', ['worker'])];
      if (!(await waitUntilServing(server, `${url}/health`))) {
        throw new Error(`The server exited during start-up. Its log is ${LOG_PATH}`);
      }
    },
    async kill() {
      if (!processes.every(isRunning)) {
        throw new Error(`The server or the worker exited by itself. Their log is ${LOG_PATH}`);
      }
      killGroups();
      await Promise.all(processes.map(waitForExit));
    },
    async dropDatabase() {
      database.owner.stdin!.end();
      await waitForExit(database.owner);
    },
  };
}
