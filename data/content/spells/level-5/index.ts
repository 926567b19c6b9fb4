import { animateObjectsToContactOtherPlane } from '@/data/content/spells/level-5/animate-objects-to-contact-other-plane';
import { contagionToHallow } from '@/data/content/spells/level-5/contagion-to-hallow';
import { holdMonsterToReincarnate } from '@/data/content/spells/level-5/hold-monster-to-reincarnate';
import { scryingToWallOfStone } from '@/data/content/spells/level-5/scrying-to-wall-of-stone';
import type { SpellEntry } from '@/types/spell';

export const level5Spells: SpellEntry[] = [
  ...animateObjectsToContactOtherPlane,
  ...contagionToHallow,
  ...holdMonsterToReincarnate,
  ...scryingToWallOfStone,
];
