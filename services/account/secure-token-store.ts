import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

import type { TokenStore } from '@/services/account/types';

const TOKEN_KEY = 'session-token';

export const secureTokenStore: TokenStore = {
  read: async () => (await getItemAsync(TOKEN_KEY)) ?? undefined,
  write: (token) => setItemAsync(TOKEN_KEY, token, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  remove: () => deleteItemAsync(TOKEN_KEY),
};
