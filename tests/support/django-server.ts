import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { createInterface } from 'node:readline';

import { vi } from 'vitest';

import { createHttpApi } from '@/services/api/http-api';

const PYTHON_COMMAND = ['-C', 'server', 'run', 'python'];
const STARTUP_TIMEOUT_MS = 120_000;
const MAIL_TIMEOUT_MS = 20_000;
const MAIL_PATTERN = /^Mail to (\S+): .*?(\d{6})/;
const DROP_DATABASE_SCRIPT = `import psycopg, sys
psycopg.connect(sys.argv[1], autocommit=True).execute(f"DROP DATABASE IF EXISTS {sys.argv[2]} WITH (FORCE)")`;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function getDatabaseUrl(databaseName: string) {
  const url = new URL(process.env.DATABASE_URL || 'postgres:///');
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Starts the Django dev server on loopback, with a database of its own on the PostgreSQL at `DATABASE_URL`. */
export async function startDjangoServer() {
  const port = await findFreePort();
  const databaseName = `castquill_test_${randomUUID().replaceAll('-', '')}`;
  const child = spawn('poetry', [...PYTHON_COMMAND, '-m', 'dev', '--host', '127.0.0.1', '--port', String(port)], {
    env: { ...process.env, DATABASE_URL: getDatabaseUrl(databaseName) },
  });
  const exit = once(child, 'close');
  const unreadCodes = new Map<string, string>();
  createInterface(child.stdout).on('line', (line) => {
    const match = MAIL_PATTERN.exec(line);
    if (match) unreadCodes.set(match[1], match[2]);
  });
  let log = '';
  child.stderr.on('data', (chunk) => (log += chunk));

  await vi.waitUntil(() => child.exitCode !== null || log.includes('Uvicorn running'), STARTUP_TIMEOUT_MS);
  if (child.exitCode !== null) throw new Error(`The Django server exited with code ${child.exitCode}:\n${log}`);

  return {
    port,
    api: createHttpApi(`http://127.0.0.1:${port}`),
    async readCode(email: string) {
      const code = await vi.waitUntil(() => unreadCodes.get(email), MAIL_TIMEOUT_MS);
      unreadCodes.delete(email);
      return code;
    },
    async stop() {
      child.kill();
      await exit;
      execFileSync('poetry', [...PYTHON_COMMAND, '-c', DROP_DATABASE_SCRIPT, getDatabaseUrl('postgres'), databaseName]);
    },
  };
}

export type DjangoServer = Awaited<ReturnType<typeof startDjangoServer>>;
