import { readdirSync, readFileSync, statSync } from 'node:fs';

import { sumBy } from 'lodash';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { officialContent } from '@/data/content';
import { BACKGROUND_ENTRIES, CATALOG, EMBLEM_ENTRIES, SPELL_ENTRIES } from '@/scripts/illustrations/catalog';

const SIZE_BUDGET_BYTES = 12_000_000;

describe('illustration assets', () => {
  it('consists of exactly the files in the catalog', () => {
    const filePaths = readdirSync('assets/illustrations', { recursive: true, encoding: 'utf8' })
      .filter((path) => path.endsWith('.webp'))
      .map((path) => `assets/illustrations/${path}`);

    expect(filePaths.sort()).toEqual(CATALOG.map((entry) => entry.filePath).sort());
  });

  it('fits the size budget', () => {
    expect(sumBy(CATALOG, (entry) => statSync(entry.filePath).size)).toBeLessThanOrEqual(SIZE_BUDGET_BYTES);
  });

  it('stores each picture at its catalog width and a 3:2 aspect ratio', async () => {
    for (const { filePath, width } of CATALOG) {
      expect(await sharp(filePath).metadata(), filePath).toMatchObject({ width, height: (width * 2) / 3 });
    }
  });

  it('has an emblem for every official class, species and background', () => {
    const { classes, species, backgrounds } = officialContent;
    const expectedIds = [...classes, ...species, ...backgrounds].map((entry) => entry.id);

    expect(EMBLEM_ENTRIES.map((entry) => entry.id)).toEqual(expect.arrayContaining(expectedIds));
  });

  it.each([
    ['spell-images.ts', SPELL_ENTRIES],
    ['emblem-images.ts', EMBLEM_ENTRIES],
    ['homebrew-art.ts', BACKGROUND_ENTRIES],
  ])('requires exactly its catalog files in %s', (fileName, entries) => {
    const source = readFileSync(`data/illustrations/${fileName}`, 'utf8');

    const requiredPaths = [...source.matchAll(/require\('@\/(.+?)'\)/g)].map((match) => match[1]);

    expect(requiredPaths).toEqual(entries.map((entry) => entry.filePath));
  });
});
