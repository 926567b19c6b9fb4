import type { TokenStore } from '@/services/account/types';
import type { KeyValueStorage } from '@/services/storage';

export const TOKEN_KEY = 'dev/token';

/** Keeps the token in `storage`, because a browser has no secure store. */
export function createStorageTokenStore(storage: KeyValueStorage): TokenStore {
  return {
    read: async () => (await storage.multiGet([TOKEN_KEY]))[0][1] ?? undefined,
    write: (token) => storage.multiSet([[TOKEN_KEY, token]]),
    remove: () => storage.multiRemove([TOKEN_KEY]),
  };
}
