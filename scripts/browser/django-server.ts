import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

import { createHttpApi } from '@/services/api/http-api';
import type { Api } from '@/services/api/types';

const PYTHON_COMMAND = ['-C', 'server', 'run', 'python'];
const STARTUP_TIMEOUT_MS = 120_000;
const MAIL_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 50;
const MAIL_PATTERN = /^Mail to (\S+): .*?(\d{6})/;
const DROP_DATABASE_SCRIPT = `import psycopg, sys
psycopg.connect(sys.argv[1], autocommit=True).execute(f"DROP DATABASE IF EXISTS {sys.argv[2]} WITH (FORCE)")`;

export interface DjangoServer {
  port: number;
  api: Api;
  /** Waits for the next sign-in code that the server mails to `email`. */
  readCode: (email: string) => Promise<string>;
  /** Ends the process and drops its database. */
  stop: () => Promise<void>;
}

async function waitUntil<Value>(
  description: string,
  getValue: () => Value | undefined,
  timeoutMs: number,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres:///');
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Starts the Django dev server on loopback, with a database of its own on the PostgreSQL at `DATABASE_URL`. */
export async function startDjangoServer(): Promise<DjangoServer> {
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

  await waitUntil(
    'the Django server',
    () => child.exitCode !== null || log.includes('Uvicorn running'),
    STARTUP_TIMEOUT_MS,
  );
  if (child.exitCode !== null) throw new Error(`The Django server exited with code ${child.exitCode}:\n${log}`);

  return {
    port,
    api: createHttpApi(`http://127.0.0.1:${port}`),
    async readCode(email) {
      const code = await waitUntil(`a code for ${email}`, () => unreadCodes.get(email), MAIL_TIMEOUT_MS);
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
