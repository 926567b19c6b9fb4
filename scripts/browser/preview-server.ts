import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import serveStatic from 'sirv';

export interface Preview {
  url: string;
  stop: () => void;
}

/** Builds the Expo project in `projectDirectory` for the browser, in production mode, and serves it on loopback. */
export async function buildPreview(projectDirectory: string): Promise<Preview> {
  const outputDirectory = path.resolve(projectDirectory, 'build');
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: projectDirectory,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const server = createServer(serveStatic(outputDirectory, { single: true, maxAge: 3600 })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, stop: () => server.close() };
}

/** Serves the dev entry. With `PREVIEW_URL` set, uses the dev server that already runs there. */
export async function startPreview(): Promise<Preview> {
  const url = process.env.PREVIEW_URL;
  return url ? { url, stop: () => undefined } : buildPreview('dev');
}
