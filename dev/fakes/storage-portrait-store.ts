import type { PortraitStore } from '@/services/portraits/types';
import type { KeyValueStorage } from '@/services/storage';

const KEY_PREFIX = 'dev/portrait/';

/** Keeps portraits in `storage`, because a browser has no file system. */
export function createStoragePortraitStore(storage: KeyValueStorage): PortraitStore {
  return {
    async listIds() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(KEY_PREFIX)).map((key) => key.slice(KEY_PREFIX.length));
    },
    async read(portraitId) {
      const [[, value]] = await storage.multiGet([KEY_PREFIX + portraitId]);
      return value ?? undefined;
    },
    write: (portraitId, jpegBase64) => storage.multiSet([[KEY_PREFIX + portraitId, jpegBase64]]),
    remove: (portraitId) => storage.multiRemove([KEY_PREFIX + portraitId]),
  };
}
