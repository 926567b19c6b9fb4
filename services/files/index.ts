import type { FileService } from '@/services/files/types';

export function createFileService(): FileService {
  return {};
}
