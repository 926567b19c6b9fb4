import type { KeyValueStorage } from '@/services/storage';

export interface StoredValue<Value> {
  read(): Promise<Value>;
  update(changes: Partial<Value>): Promise<void>;
}

/** An object kept as JSON under `key`, so that a fake survives a reload and a browser test can seed it. */
export function createStoredValue<Value extends object>(
  storage: KeyValueStorage,
  key: string,
  defaults: Value,
): StoredValue<Value> {
  async function read(): Promise<Value> {
    const [[, json]] = await storage.multiGet([key]);
    return { ...defaults, ...JSON.parse(json ?? '{}') };
  }

  return {
    read,
    update: async (changes) => storage.multiSet([[key, JSON.stringify({ ...(await read()), ...changes })]]),
  };
}
