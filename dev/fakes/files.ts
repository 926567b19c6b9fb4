import type { FileService } from '@/services/files/types';

export function createBrowserFileService(): FileService {
  return {};
}
