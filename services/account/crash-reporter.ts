import { captureException, type ErrorEvent, init, type ReactNativeOptions } from '@sentry/react-native';
import pick from 'lodash/pick';

import type { CrashReporter } from '@/services/account/types';

/** The default integrations that catch errors and identify the release. The others collect context. */
const INTEGRATION_NAMES = [
  'ReactNativeErrorHandlers',
  'InboundFilters',
  'Dedupe',
  'RewriteFrames',
  'Release',
  'SdkInfo',
];
const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'dist',
  'environment',
  'debug_meta',
] as const;
const FRAME_FIELDS = ['filename', 'function', 'lineno', 'colno', 'in_app', 'platform'] as const;

/** Rebuilds `event` from an allowlist. The error's message is left out, because it can quote what the player typed. */
function scrubEvent(event: ErrorEvent): ErrorEvent | null {
  const exceptions = event.exception?.values;
  if (!exceptions?.length) return null;
  const values = exceptions.map(({ type, mechanism, stacktrace }) => ({
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.map((frame) => pick(frame, FRAME_FIELDS)) },
  }));
  return { ...pick(event, EVENT_FIELDS), type: undefined, exception: { values } };
}

/** Reports JavaScript errors with their stack and the release. Does nothing without `options.dsn`. */
export function createCrashReporter(options: Pick<ReactNativeOptions, 'dsn' | 'release' | 'transport'>): CrashReporter {
  if (!options.dsn) return { reportError: () => undefined };
  init({
    ...options,
    integrations: (defaults) => defaults.filter(({ name }) => INTEGRATION_NAMES.includes(name)),
    beforeSend: scrubEvent,
    sendDefaultPii: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    // The native SDKs send these events themselves, so they would not pass through `beforeSend`.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
  });
  return { reportError: (error) => void captureException(error) };
}
