import type { KeyValueStorage } from '@/services/storage';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** How many more single-key writes or removals succeed. Every later one throws, as on a full disk or after a kill. */
  remainingWriteCount: number;
}

export function createMemoryStorage(entries: Iterable<[string, string]> = []): MemoryStorage {
  function countWrite(): void {
    if (storage.remainingWriteCount <= 0) throw new Error('Write refused: remainingWriteCount is 0');
    storage.remainingWriteCount -= 1;
  }

  const storage: MemoryStorage = {
    values: new Map(entries),
    remainingWriteCount: Infinity,
    getAllKeys: async () => [...storage.values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, storage.values.get(key) ?? null]),
    async multiSet(newEntries) {
      for (const [key, value] of newEntries) {
        countWrite();
        storage.values.set(key, value);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        countWrite();
        storage.values.delete(key);
      }
    },
  };
  return storage;
}
