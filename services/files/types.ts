export interface PickedFile {
  name: string;
  sizeInBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** Lengths are in points, 72 to the inch. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface PrintDocument {
  fileName: string;
  /** Self-contained, because iOS loads no local file into a printed page. */
  html: string;
  pageLayout: PageLayout;
}

/** The system's document picker, share sheet and print dialog. Dismissing one of them is not an error. */
export interface FileService {
  /** Resolves to `undefined` when the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
  shareJson(fileName: string, json: string): Promise<void>;
  sharePdf(printDocument: PrintDocument): Promise<void>;
  printPdf(printDocument: PrintDocument): Promise<void>;
  /** Resolves to a bundled TrueType font as a data URI. */
  loadFont(assetId: number): Promise<string>;
  /** Resolves to a bundled image as a JPEG data URI. */
  loadImage(assetId: number): Promise<string>;
}
