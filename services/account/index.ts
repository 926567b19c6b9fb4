import { Platform } from 'react-native';

import { loadPlatformStore } from '@/modules/store-billing';
import { createCrashReporter } from '@/services/account/crash-reporter';
import { systemDeviceEvents } from '@/services/account/device-events';
import { secureTokenStore } from '@/services/account/secure-token-store';
import type { AccountServices } from '@/services/account/types';
import { createHttpApi } from '@/services/api/http-api';
import { createBilling } from '@/services/billing/billing';

/** A reserved name that never resolves. */
const PLACEHOLDER_SERVER_URL = 'https://unconfigured.invalid';

/** A release bundled without `EXPO_PUBLIC_API_URL` keeps its free features, and sells nothing that it cannot verify. */
export function createAccountServices(serverUrl = process.env.EXPO_PUBLIC_API_URL): AccountServices {
  const api = createHttpApi(serverUrl || PLACEHOLDER_SERVER_URL);
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const billing = createBilling({ platform, platformStore: loadPlatformStore(), api, tokenStore: secureTokenStore });
  const rejectPlans = (): Promise<never> => Promise.reject(new Error('EXPO_PUBLIC_API_URL was not set when bundling'));
  return {
    api,
    billing: serverUrl ? billing : { ...billing, getPlans: rejectPlans },
    tokenStore: secureTokenStore,
    deviceEvents: systemDeviceEvents,
    crashReporter: createCrashReporter({ dsn: process.env.EXPO_PUBLIC_SENTRY_DSN }),
  };
}
