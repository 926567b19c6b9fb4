import type { FileService, PickedFile, PrintDocument } from '@/services/files/types';

export function createPickedFile(content: string | Uint8Array, name = 'backup.castquill.json'): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, sizeInBytes: bytes.length, readBytes: async () => bytes };
}

/** Records what the app shares and prints. The picker returns `fileToPick`, or is cancelled while that is unset. */
export function createTestFileService() {
  const files = {
    fileToPick: undefined as PickedFile | undefined,
    sharedFiles: [] as { fileName: string; json: string }[],
    sharedPdfs: [] as PrintDocument[],
    printedPdfs: [] as PrintDocument[],
    pickFile: async (): Promise<PickedFile | undefined> => files.fileToPick,
    async shareJson(fileName: string, json: string): Promise<void> {
      files.sharedFiles.push({ fileName, json });
    },
    async sharePdf(printDocument: PrintDocument): Promise<void> {
      files.sharedPdfs.push(printDocument);
    },
    async printPdf(printDocument: PrintDocument): Promise<void> {
      files.printedPdfs.push(printDocument);
    },
    loadFont: async () => 'data:font/ttf;base64,AAAA',
    loadImage: async () => 'data:image/jpeg;base64,/9j/',
  };
  return files satisfies FileService;
}
