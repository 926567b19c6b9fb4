import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { registerApp } from '@/app/register-app';
import { createAccountServices } from '@/services/account';
import { calculateDigest } from '@/services/digest';
import { createFileService } from '@/services/files';
import { NativePager } from '@/services/pager/native-pager';
import { createFilePortraitStore } from '@/services/portraits/file-portrait-store';
import { libraryPhotoPicker } from '@/services/portraits/photo-picker';
import { createSystemSearch } from '@/services/system-search';

registerApp({
  services: {
    ...createAccountServices(),
    storage: AsyncStorage,
    createId: randomUUID,
    calculateDigest,
    getTime: Date.now,
    getRandom: Math.random,
    Pager: NativePager,
    photoPicker: libraryPhotoPicker,
    portraits: createFilePortraitStore(),
    files: createFileService(),
    systemSearch: createSystemSearch(),
  },
});
