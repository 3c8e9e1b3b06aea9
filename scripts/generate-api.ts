/** Writes the files that derive from the server's source. With `--check`, fails if any is stale. */
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { ROOT_DIRECTORY, SERVER_DIRECTORY } from './lib/paths';
import { getServerExecutable } from './lib/python';

const VOICE_FILTERS_PATH = path.join(SERVER_DIRECTORY, 'src/murmo/engines/voice_filters.json');

/** Returns each generated file's content by its path from the repository root. */
async function generateFiles(): Promise<Record<string, string>> {
  const output = execFileSync(getServerExecutable('murmo'), ['openapi'], { encoding: 'utf8' });
  const schema = JSON.parse(output);
  return {
    'server/openapi.json': `${JSON.stringify(schema, null, 2)}\n`,
    'src/generated/api.ts': COMMENT_HEADER + astToString(await openapiTS(schema)),
    'src/generated/voice-filters.json': readFileSync(VOICE_FILTERS_PATH, 'utf8'),
  };
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });

  for (const [relativePath, content] of Object.entries(await generateFiles())) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    if (existsSync(filePath) && readFileSync(filePath, 'utf8') === content) continue;

    if (values.check) {
      console.error(`${relativePath} is stale. Run: npm run generate:api`);
      process.exitCode = 1;
    } else {
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, content);
      console.log(`Wrote ${relativePath}`);
    }
  }
}

void main();
