import { randomUUID } from 'node:crypto';

import { createEmitter } from '@/dev/fakes/emitter';
import { type Interceptor, interceptRequests, type RequestName } from '@/dev/fakes/intercepted-api';
import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { createFakePlatformStore } from '@/dev/fakes/platform-store';
import { createMemoryServer } from '@/dev/fakes/server/memory-server';
import { createStorageTokenStore } from '@/dev/fakes/token-store';
import { ApiError } from '@/services/api/api-error';
import type { Api } from '@/services/api/types';
import { createBilling } from '@/services/billing/billing';

export interface TestServer {
  api: Api;
  /** The last code that was mailed to `email`. */
  readCode: (email: string) => Promise<string>;
}

export function createTestServer(getTime = () => Date.now()): TestServer {
  const codes = new Map<string, string>();
  const api = createMemoryServer({ getTime, createId: randomUUID, sendCode: (email, code) => codes.set(email, code) });
  return { api, readCode: async (email) => codes.get(email) ?? '' };
}

/** One device's services. `network` and `platformStore` let a test play the outside world. */
export function createTestAccountServices(server = createTestServer(), getTime = () => Date.now()) {
  const networkChanges = createEmitter<boolean>();
  const foregroundChanges = createEmitter();
  const network = {
    isOnline: true,
    requestNames: [] as RequestName[],
    intercept: ((send) => send(server.api)) as Interceptor,
    setOnline(isOnline: boolean) {
      network.isOnline = isOnline;
      networkChanges.emit(isOnline);
    },
  };
  const api: Api = {
    ...server.api,
    ...interceptRequests(async (send, name) => {
      network.requestNames.push(name);
      if (!network.isOnline) throw new ApiError('unreachable');
      return network.intercept(send, name);
    }),
  };
  const tokenStore = createStorageTokenStore(createMemoryStorage());
  const platformStore = createFakePlatformStore(createMemoryStorage(), getTime, randomUUID);
  return {
    api,
    tokenStore,
    billing: createBilling({ platform: 'ios', platformStore, api, tokenStore }),
    deviceEvents: { subscribeToNetwork: networkChanges.subscribe, subscribeToForeground: foregroundChanges.subscribe },
    crashReporter: { reportError: console.error },
    server,
    network,
    platformStore,
    enterForeground: () => foregroundChanges.emit(),
  };
}
