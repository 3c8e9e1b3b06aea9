/** Exports the production bundles, and fails if one is too large or holds development code. */
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './lib/expo';

const PLATFORMS = ['ios', 'android'] as const;
const BUNDLE_LIMIT_BYTES = 6_000_000;
// Source maps name each module by its path from the repository root.
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|test)\//;
// The Hermes compiler has no build for Linux on Arm, where the minified JavaScript is measured.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function findBundleErrors(bundlePath: string): string[] {
  const { size } = statSync(bundlePath);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const errors = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `contains the development module ${source}`);

  if (!sources.includes('/index.ts')) {
    errors.push('has a source map without /index.ts, so its module paths cannot be checked');
  }
  if (size >= BUNDLE_LIMIT_BYTES) {
    errors.push(`is ${size} bytes; it must be under ${BUNDLE_LIMIT_BYTES}`);
  }
  return errors;
}

async function main(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'murmo-bundles-'));
  process.on('exit', () => rmSync(outputDirectory, { recursive: true, force: true }));

  await runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);

  const { fileMetadata } = readJson<{
    fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
  }>(path.join(outputDirectory, 'metadata.json'));

  for (const platform of PLATFORMS) {
    for (const error of findBundleErrors(
      path.join(outputDirectory, fileMetadata[platform].bundle),
    )) {
      console.error(`The ${platform} bundle ${error}.`);
      process.exitCode = 1;
    }
  }
}

void main();
