import { Directory, File, Paths } from 'expo-file-system';

import type { PortraitStore } from '@/services/portraits/types';

const EXTENSION = '.jpg';

export function createFilePortraitStore(): PortraitStore {
  const directory = new Directory(Paths.document, 'portraits');
  const getFile = (portraitId: string): File => new File(directory, portraitId + EXTENSION);

  return {
    async listIds() {
      return directory.exists ? directory.list().map((file) => file.name.slice(0, -EXTENSION.length)) : [];
    },
    async read(portraitId) {
      const file = getFile(portraitId);
      return file.exists ? file.base64() : undefined;
    },
    async write(portraitId, jpegBase64) {
      directory.create({ idempotent: true });
      getFile(portraitId).write(jpegBase64, { encoding: 'base64' });
    },
    async remove(portraitId) {
      const file = getFile(portraitId);
      if (file.exists) file.delete();
    },
  };
}
