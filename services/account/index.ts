import { Platform } from 'react-native';

import { loadPlatformStore } from '@/modules/store-billing';
import { createCrashReporter } from '@/services/account/crash-reporter';
import { systemDeviceEvents } from '@/services/account/device-events';
import { secureTokenStore } from '@/services/account/secure-token-store';
import type { AccountServices } from '@/services/account/types';
import { createHttpApi } from '@/services/api/http-api';
import { createBilling } from '@/services/billing/billing';

export function createAccountServices(): AccountServices {
  const crashReporter = createCrashReporter({ dsn: process.env.EXPO_PUBLIC_SENTRY_DSN });
  const serverUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!serverUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled; see .env.example');
  const api = createHttpApi(serverUrl);
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    api,
    billing: createBilling({ platform, platformStore: loadPlatformStore(), api, tokenStore: secureTokenStore }),
    tokenStore: secureTokenStore,
    deviceEvents: systemDeviceEvents,
    crashReporter,
  };
}
