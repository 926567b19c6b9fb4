import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import sumBy from 'lodash/sumBy';

const OUTPUT_DIRECTORY = 'build/export';
const PLATFORMS = ['ios', 'android'];
const TOOLING_SOURCE_PATTERN = /^\/?(dev|tests|scripts)\//;

function listFiles(directory: string): string[] {
  return readdirSync(directory).map((fileName) => path.join(directory, fileName));
}

function formatSize(filePaths: string[]): string {
  return `${(sumBy(filePaths, (filePath) => statSync(filePath).size) / 1e6).toFixed(1)} MB`;
}

function checkBundle(platform: string): void {
  const filePaths = listFiles(path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform));
  const sourceMapPaths = filePaths.filter((filePath) => filePath.endsWith('.map'));
  const sources: string[] = sourceMapPaths.flatMap((filePath) => JSON.parse(readFileSync(filePath, 'utf8')).sources);
  // Finding the entry proves that the paths have the form that TOOLING_SOURCE_PATTERN expects.
  if (!sources.some((source) => /^\/?index\.ts$/.test(source)))
    throw new Error(`The ${platform} source map does not list index.ts`);
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  if (toolingSources.length > 0) throw new Error(`The ${platform} bundle contains ${toolingSources.join(', ')}`);
  console.log(
    `${platform}: ${formatSize(filePaths.filter((filePath) => !sourceMapPaths.includes(filePath)))}, ${sources.length} modules, none from dev/`,
  );
}

// The Hermes compiler has no Linux build for Arm.
const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
execFileSync(
  'npx',
  [
    'expo',
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...bytecodeArguments,
  ],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);
PLATFORMS.forEach(checkBundle);
console.log(`assets: ${formatSize(listFiles(path.join(OUTPUT_DIRECTORY, 'assets')))}`);
