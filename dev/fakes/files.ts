import { Asset } from 'expo-asset';

import { encodeBase64 } from '@/services/api/base64';
import { convertToJpegDataUri } from '@/services/files/jpeg';
import type { FileService, PickedFile } from '@/services/files/types';

function downloadText(fileName: string, text: string, type: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.download = fileName;
  link.click();
}

function pickBrowserFile(): Promise<PickedFile | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(undefined);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file && {
          name: file.name,
          sizeInBytes: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        },
      );
    };
    input.click();
  });
}

function printHtml(html: string): void {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = html;
  frame.onload = () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  };
  document.body.append(frame);
}

/** Downloads stand in for the share sheet. A page cannot create a PDF, so `sharePdf` downloads the PDF's HTML. */
export function createBrowserFileService(): FileService {
  return {
    pickFile: pickBrowserFile,
    shareJson: async (fileName, json) => downloadText(fileName, json, 'application/json'),
    sharePdf: async ({ fileName, html }) => downloadText(`${fileName}.html`, html, 'text/html'),
    printPdf: async ({ html }) => printHtml(html),
    async loadFont(assetId) {
      const response = await fetch(Asset.fromModule(assetId).uri);
      return `data:font/ttf;base64,${encodeBase64(await response.arrayBuffer())}`;
    },
    loadImage: (assetId) => convertToJpegDataUri(Asset.fromModule(assetId).uri),
  };
}
