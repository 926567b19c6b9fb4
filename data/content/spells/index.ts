import { level0Spells } from '@/data/content/spells/level-0';
import { level1Spells } from '@/data/content/spells/level-1';
import { level2Spells } from '@/data/content/spells/level-2';
import { level3Spells } from '@/data/content/spells/level-3';
import { level4Spells } from '@/data/content/spells/level-4';
import { level5Spells } from '@/data/content/spells/level-5';
import { level6Spells } from '@/data/content/spells/level-6';
import { level7Spells } from '@/data/content/spells/level-7';
import { level8Spells } from '@/data/content/spells/level-8';
import { level9Spells } from '@/data/content/spells/level-9';
import type { Spell } from '@/types/spell';

/** The publication date of SRD 5.2.1. */
const OFFICIAL_UPDATED_AT = '2025-05-01T00:00:00.000Z';

export const spells: Spell[] = [
  level0Spells,
  level1Spells,
  level2Spells,
  level3Spells,
  level4Spells,
  level5Spells,
  level6Spells,
  level7Spells,
  level8Spells,
  level9Spells,
]
  .flat()
  .map((entry) => ({ ...entry, imageKey: entry.id, source: 'official', updatedAt: OFFICIAL_UPDATED_AT }));
