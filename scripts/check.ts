/** Runs every static check in parallel, and reports all failures rather than the first. */
import concurrently from 'concurrently';

import { ROOT_DIRECTORY, SERVER_DIRECTORY } from './lib/paths';
import { getServerExecutable } from './lib/python';

function defineServerCheck(name: string, executable: string, args = '') {
  return { name, command: `"${getServerExecutable(executable)}" ${args}`, cwd: SERVER_DIRECTORY };
}

const { result } = concurrently(
  [
    { name: 'eslint', command: 'eslint --max-warnings 0 .' },
    { name: 'tsc', command: 'tsc' },
    defineServerCheck('mypy', 'mypy'),
    { name: 'prettier', command: 'prettier --check .' },
    { name: 'generated files', command: 'tsx scripts/generate-api.ts --check' },
    defineServerCheck('ruff check', 'ruff', 'check'),
    defineServerCheck('ruff format', 'ruff', 'format --check'),
    defineServerCheck('import rules', 'lint-imports'),
  ],
  { cwd: ROOT_DIRECTORY, group: true, maxProcesses: '100%' },
);

result.catch(() => {
  process.exitCode = 1;
});
