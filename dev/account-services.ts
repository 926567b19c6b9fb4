import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createDevApi } from '@/dev/api';
import { createEmitter } from '@/dev/fakes/emitter';
import { createFakePlatformStore } from '@/dev/fakes/platform-store';
import { createMemoryServer } from '@/dev/fakes/server/memory-server';
import { createStoredValue } from '@/dev/fakes/stored-value';
import { createStorageTokenStore } from '@/dev/fakes/token-store';
import { DevPanel } from '@/dev/panel/dev-panel';
import { DEFAULT_DEV_SETTINGS, DEV_SETTINGS_KEY } from '@/dev/settings';
import { systemDeviceEvents } from '@/services/account/device-events';
import { secureTokenStore } from '@/services/account/secure-token-store';
import type { AccountServices } from '@/services/account/types';
import { createBilling } from '@/services/billing/billing';

/** The machine that serves the bundle also runs the Django dev server. */
function getBundleHostname(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  return Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
}

export function createDevAccountServices(): AccountServices {
  const settings = createStoredValue(AsyncStorage, DEV_SETTINGS_KEY, DEFAULT_DEV_SETTINGS);
  const memoryServer = createMemoryServer({
    getTime: Date.now,
    createId: randomUUID,
    sendCode: (address, code) => console.info(`Mail to ${address}: ${code}`),
  });
  const api = createDevApi(getBundleHostname(), settings, memoryServer);
  const tokenStore = Platform.OS === 'web' ? createStorageTokenStore(AsyncStorage) : secureTokenStore;
  const platformStore = createFakePlatformStore(AsyncStorage, Date.now, randomUUID);
  const simulatedNetwork = createEmitter<boolean>();

  return {
    api,
    tokenStore,
    billing: createBilling({ platform: Platform.OS === 'android' ? 'android' : 'ios', platformStore, api, tokenStore }),
    deviceEvents: {
      ...systemDeviceEvents,
      subscribeToNetwork(listener) {
        const unsubscribers = [systemDeviceEvents.subscribeToNetwork(listener), simulatedNetwork.subscribe(listener)];
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
      },
    },
    crashReporter: { reportError: console.error },
    SettingsFooter: () => createElement(DevPanel, { settings, platformStore, onNetworkChange: simulatedNetwork.emit }),
  };
}
