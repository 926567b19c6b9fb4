import { createHash, randomUUID } from 'node:crypto';

import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { createStoragePortraitStore } from '@/dev/fakes/storage-portrait-store';
import { createFakeSystemSearch } from '@/dev/fakes/system-search';
import { createStorageEntries, type StoredData } from '@/dev/stored-data';
import type { Services } from '@/services';
import { openStore } from '@/store';
import { createTestAccountServices } from '@/tests/support/account-services';
import { createTestFileService } from '@/tests/support/file-service';

export function createTestServices(data: StoredData = {}, overrides: Partial<Services> = {}) {
  const services = {
    ...createTestAccountServices(),
    storage: createMemoryStorage(createStorageEntries(data)),
    createId: randomUUID as () => string,
    calculateDigest: async (text: string) => createHash('sha256').update(text).digest('hex'),
    getTime: () => Date.now(),
    getRandom: Math.random,
    Pager: (({ pageIndex, children }) => children[pageIndex]) as Services['Pager'],
    photoPicker: { pickPortrait: async (): Promise<string | undefined> => undefined },
    portraits: createStoragePortraitStore(createMemoryStorage()),
    files: createTestFileService(),
    systemSearch: createFakeSystemSearch(),
  };
  return Object.assign(services, overrides) as typeof services;
}

export async function openTestStore(data: StoredData = {}, overrides: Partial<Services> = {}) {
  const services = createTestServices(data, overrides);
  return { store: await openStore(services), services };
}
