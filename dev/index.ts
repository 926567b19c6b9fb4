import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { registerApp } from '@/app/register-app';
import { createDevAccountServices } from '@/dev/account-services';
import { installBrowserPolyfills } from '@/dev/browser-polyfills';
import { createBrowserFileService } from '@/dev/fakes/files';
import { StaticPager } from '@/dev/fakes/static-pager';
import { createStoragePortraitStore } from '@/dev/fakes/storage-portrait-store';
import { createFakeSystemSearch } from '@/dev/fakes/system-search';
import { calculateDigest } from '@/services/digest';
import { createFileService } from '@/services/files';
import { libraryPhotoPicker } from '@/services/portraits/photo-picker';

installBrowserPolyfills();

registerApp({
  services: {
    ...createDevAccountServices(),
    storage: AsyncStorage,
    createId: randomUUID,
    calculateDigest,
    getTime: Date.now,
    getRandom: Math.random,
    Pager: StaticPager,
    photoPicker: libraryPhotoPicker,
    portraits: createStoragePortraitStore(AsyncStorage),
    files: Platform.OS === 'web' ? createBrowserFileService() : createFileService(),
    systemSearch: createFakeSystemSearch(),
  },
});
