import { Cinzel_700Bold } from '@expo-google-fonts/cinzel/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

import { renderCardDocument, type SpellPicture } from '@/components/backup/print/card-document';
import { listCardSpells } from '@/components/backup/print/card-layout';
import type { PrintFonts } from '@/components/backup/print/page';
import { renderSheetDocument, type SheetDocumentInput } from '@/components/backup/print/sheet-document';
import { EMBLEM_IMAGES } from '@/data/illustrations/emblem-images';
import { SPELL_IMAGES } from '@/data/illustrations/spell-images';
import type { Services } from '@/services';
import type { FileService, PrintDocument } from '@/services/files/types';
import type { Character } from '@/types/character';
import type { Sheet } from '@/types/sheet';
import { createFileName } from '@/utils/backup/file-name';
import { getHomebrewArtParts } from '@/utils/homebrew-art';
import { PAGE_LAYOUTS, type PaperSize } from '@/utils/print/paper';

export type DocumentKind = 'sheet' | 'cards';

export interface PrintOptions {
  kind: DocumentKind;
  paperSize: PaperSize;
  includesPictures: boolean;
  includesStory: boolean;
}

type PrintServices = Pick<Services, 'files' | 'portraits'>;

async function loadFonts(files: FileService): Promise<PrintFonts> {
  const assetIds = [Cinzel_700Bold, Inter_400Regular, Inter_400Regular_Italic, Inter_600SemiBold];
  const [display, regular, italic, semiBold] = await Promise.all(assetIds.map((assetId) => files.loadFont(assetId)));
  return { display, regular, italic, semiBold };
}

async function loadPortrait({ files, portraits }: PrintServices, { portraitId, levels }: Character): Promise<string> {
  const jpegBase64 = portraitId && (await portraits.read(portraitId));
  if (jpegBase64) return `data:image/jpeg;base64,${jpegBase64}`;
  return files.loadImage((EMBLEM_IMAGES[levels[0]?.classId] ?? EMBLEM_IMAGES.homebrew).source);
}

async function loadSpellPicture(files: FileService, imageKey: string): Promise<SpellPicture> {
  const image = SPELL_IMAGES[imageKey];
  if (image) return { uri: await files.loadImage(image.source) };
  const { background, motif } = getHomebrewArtParts(imageKey);
  const uri = await files.loadImage(background.source);
  return { uri, motif: { path: motif.path, color: background.motifColors[0] } };
}

async function loadSpellPictures(files: FileService, sheet: Sheet): Promise<Map<string, SpellPicture>> {
  const pictures = new Map<string, SpellPicture>();
  // One at a time, because each conversion holds a decoded bitmap.
  for (const { spell } of listCardSpells(sheet)) pictures.set(spell.id, await loadSpellPicture(files, spell.imageKey));
  return pictures;
}

/** Loads the fonts and pictures that the document embeds, and renders it. */
export async function createPrintDocument(
  services: PrintServices,
  subject: Pick<SheetDocumentInput, 'character' | 'sheet' | 'content'>,
  { kind, paperSize, includesPictures, includesStory }: PrintOptions,
): Promise<PrintDocument> {
  const { character, sheet } = subject;
  const pageLayout = PAGE_LAYOUTS[paperSize];
  const setup = { pageLayout, fonts: await loadFonts(services.files) };

  if (kind === 'sheet') {
    const portraitUri = includesPictures ? await loadPortrait(services, character) : undefined;
    const html = renderSheetDocument(setup, { ...subject, portraitUri, includesStory });
    return { fileName: createFileName(character.name, ' - sheet.pdf'), html, pageLayout };
  }

  const pictures = includesPictures ? await loadSpellPictures(services.files, sheet) : new Map();
  const html = renderCardDocument(setup, { title: character.name, sheet, pictures });
  return { fileName: createFileName(character.name, ' - spell cards.pdf'), html, pageLayout };
}
