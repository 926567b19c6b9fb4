import { mapValues } from 'lodash';

import { composeBackdrop, composeScene, type Picture } from '@/scripts/illustrations/compose';
import type { SpecsById } from '@/scripts/illustrations/spec';
import { EMBLEM_SPECS } from '@/scripts/illustrations/specs/emblems';
import { HERO_SPECS } from '@/scripts/illustrations/specs/heroes';
import { BACKGROUND_SPECS } from '@/scripts/illustrations/specs/homebrew';
import { SPELL_SPECS } from '@/scripts/illustrations/specs/spells';
import { HEIGHT, WIDTH } from '@/scripts/illustrations/stage';

export interface CatalogEntry {
  id: string;
  /** Relative to the repository root. */
  filePath: string;
  width: number;
  compose: () => Promise<Picture>;
}

const ASSET_DIRECTORY = 'assets/illustrations';
const EMBLEM_WIDTH = 600;

function listScenes(specs: SpecsById, directory: string, width: number): CatalogEntry[] {
  return Object.entries(specs).map(([id, spec]) => ({
    id,
    filePath: `${ASSET_DIRECTORY}/${directory}/${id}.webp`,
    width,
    compose: () => composeScene(id, spec),
  }));
}

const centeredEmblemSpecs = mapValues(EMBLEM_SPECS, (spec) => ({ ...spec, y: HEIGHT / 2 - 10, size: 380 }));

export const SPELL_ENTRIES = listScenes(SPELL_SPECS, 'spells', WIDTH);
export const EMBLEM_ENTRIES = [
  ...listScenes(centeredEmblemSpecs, 'emblems', EMBLEM_WIDTH),
  ...listScenes(HERO_SPECS, 'emblems', WIDTH),
];
export const BACKGROUND_ENTRIES: CatalogEntry[] = Object.entries(BACKGROUND_SPECS).map(([id, spec]) => ({
  id,
  filePath: `${ASSET_DIRECTORY}/backgrounds/${id}.webp`,
  width: WIDTH,
  compose: () => composeBackdrop(id, spec),
}));
export const CATALOG = [...SPELL_ENTRIES, ...EMBLEM_ENTRIES, ...BACKGROUND_ENTRIES];
