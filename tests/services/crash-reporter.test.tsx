import type * as Sentry from '@sentry/react-native';

import type * as CrashReporterModule from '@/services/account/crash-reporter';

// The SDK starts an interval when it loads, which would keep the worker alive, so it loads under fake timers.
jest.useFakeTimers({ advanceTimers: true });
const { addBreadcrumb, close, flush, getClient, setExtra, setUser } =
  jest.requireActual<typeof Sentry>('@sentry/react-native');
const { createCrashReporter } = jest.requireActual<typeof CrashReporterModule>('@/services/account/crash-reporter');

const DSN = 'https://key@sentry.castquill.example/1';

type Envelope = [header: unknown, items: [header: { type: string }, payload: Record<string, unknown>][]];

/** The transport stays in this process. */
function startReporter(send: (envelope: Envelope) => Promise<object>) {
  const transport = () => ({ send: (envelope: unknown) => send(envelope as Envelope), flush: async () => true });
  return createCrashReporter({ dsn: DSN, release: 'app.castquill@1.0.0+1', transport });
}

afterEach(() => close());
// `advanceTimers` runs on a real interval.
afterAll(() => jest.useRealTimers());

test('without a DSN, Sentry is not started', () => {
  createCrashReporter({ dsn: undefined }).reportError(new Error('Unreported'));

  expect(getClient()).toBeUndefined();
});

/** Reports an error whose message and scope hold the player's data, and returns what was sent. */
async function reportPersonalError() {
  const envelopes: Envelope[] = [];
  const reporter = startReporter(async (envelope) => {
    envelopes.push(envelope);
    return {};
  });
  setUser({ email: 'player@example.com' });
  setExtra('authorization', 'Bearer secret-token');
  addBreadcrumb({ message: 'Opened Maelis' });

  reporter.reportError(new RangeError('Maelis has no level 21', { cause: new Error('player@example.com') }));
  await flush();

  const items = envelopes.flatMap(([, envelopeItems]) => envelopeItems);
  return { envelopes, items, event: JSON.parse(JSON.stringify(items[0][1])) };
}

test('an error sends one event and no other item', async () => {
  const { items } = await reportPersonalError();

  expect(items.map(([header]) => header.type)).toEqual(['event']);
});

test('an event holds the error type, the stack and the release', async () => {
  const { event } = await reportPersonalError();

  expect(event.release).toBe('app.castquill@1.0.0+1');
  expect(event.exception.values).toContainEqual(
    expect.objectContaining({
      type: 'RangeError',
      stacktrace: { frames: expect.arrayContaining([expect.objectContaining({ lineno: expect.any(Number) })]) },
    }),
  );
});

test('an event holds nothing of the player', async () => {
  const { envelopes, event } = await reportPersonalError();

  expect(Object.keys(event).sort()).toEqual([
    'environment',
    'event_id',
    'exception',
    'level',
    'platform',
    'release',
    'sdk',
    'timestamp',
  ]);
  expect(JSON.stringify(envelopes)).not.toMatch(/Maelis|player@example|secret-token/);
});

test('a report that cannot be sent raises no error', async () => {
  const send = jest.fn(() => Promise.reject(new TypeError('Network request failed')));

  startReporter(send).reportError(new Error('Unsent'));

  await expect(flush()).resolves.toBe(true);
  expect(send).toHaveBeenCalledTimes(1);
});
