import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { convertToJpegDataUri } from '@/services/files/jpeg';
import type { FileService, PrintDocument } from '@/services/files/types';

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_DISMISSED_CODE = 'ERR_PRINT_INCOMPLETE';

async function getAssetFile(assetId: number): Promise<File> {
  // In an Android release, `fromModule` marks an image as downloaded although its URI is only a resource name.
  // A new `Asset` copies that resource to a file.
  const { name, type, hash, uri } = Asset.fromModule(assetId);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${name}.${type} has no localUri after its download`);
  return new File(localUri);
}

async function createPdf({ fileName, html, pageLayout }: PrintDocument): Promise<File> {
  const { width, height, margin } = pageLayout;
  // iOS reads `margins`, and Android reads the document's `@page` rule. `textZoom` keeps Android's text size out of it.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
  const file = new File(Paths.cache, fileName);
  await new File(uri).move(file, { overwrite: true });
  return file;
}

export function createFileService(): FileService {
  return {
    async pickFile() {
      // Any type is allowed, because mail and chat apps often drop an attachment's JSON type.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      if (result.canceled) return undefined;
      const [{ name, uri }] = result.assets;
      const file = new File(uri);
      return { name, sizeInBytes: file.size, readBytes: () => file.bytes() };
    },
    async shareJson(fileName, json) {
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(json);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },
    async sharePdf(printDocument) {
      const { uri } = await createPdf(printDocument);
      await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
    async printPdf(printDocument) {
      const { uri } = await createPdf(printDocument);
      try {
        await printAsync({ uri });
      } catch (error) {
        if ((error as { code?: string }).code !== PRINT_DISMISSED_CODE) throw error;
      }
    },
    async loadFont(assetId) {
      const file = await getAssetFile(assetId);
      return `data:font/ttf;base64,${await file.base64()}`;
    },
    async loadImage(assetId) {
      const file = await getAssetFile(assetId);
      return convertToJpegDataUri(file.uri);
    },
  };
}
