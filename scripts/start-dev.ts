import { type ChildProcess, spawn, spawnSync } from 'node:child_process';

const SERVER_COMMAND = ['-C', 'server', 'run', 'python'];

/** Returns what the developer must do before the server can start, if anything. */
function findServerProblem(): string | undefined {
  const check = spawnSync('poetry', [...SERVER_COMMAND, '-c', 'import django, rest_framework']);
  if (check.error) return 'install Poetry, then run `poetry -C server install`';
  return check.status === 0 ? undefined : 'run `poetry -C server install`';
}

/** The server itself says what to do when PostgreSQL is down. The app runs either way, since free features are offline. */
function startServer(): ChildProcess | undefined {
  const problem = findServerProblem();
  if (!problem) return spawn('poetry', [...SERVER_COMMAND, '-m', 'dev'], { stdio: ['ignore', 'inherit', 'inherit'] });
  console.warn(`Starting without the server (no sign-in or sync): ${problem}.`);
  return undefined;
}

const server = startServer();
const app = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', 'dev', '--go', ...process.argv.slice(2)],
  { stdio: 'inherit' },
);

// In a terminal, Expo reads Ctrl-C as a key and exits by itself, so no signal reaches the server.
app.on('exit', () => server?.kill());
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => app.kill(signal));
