import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { difference } from 'lodash';

import { CATALOG, type CatalogEntry } from '@/scripts/illustrations/catalog';
import { writeModules } from '@/scripts/illustrations/write-modules';

const WEBP_QUALITY = 74;

function selectEntries(ids: string[]): CatalogEntry[] {
  const unknownIds = difference(
    ids,
    CATALOG.map((entry) => entry.id),
  );
  if (unknownIds.length > 0) throw new Error(`Unknown illustration ids: ${unknownIds.join(', ')}`);
  return ids.length === 0 ? CATALOG : CATALOG.filter((entry) => ids.includes(entry.id));
}

async function renderEntry({ filePath, width, compose }: CatalogEntry): Promise<void> {
  const picture = await compose();
  const bytes = await picture.resize(width).webp({ quality: WEBP_QUALITY, smartSubsample: true }).toBuffer();
  await mkdir(dirname(filePath), { recursive: true });
  await writeFile(filePath, bytes);
  console.log(`${filePath} ${Math.round(bytes.length / 1000)} KB`);
}

async function renderIllustrations(ids: string[]): Promise<void> {
  for (const entry of selectEntries(ids)) await renderEntry(entry);
  await writeModules();
}

void renderIllustrations(process.argv.slice(2));
