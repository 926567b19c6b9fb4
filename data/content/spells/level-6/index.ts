import { bladeBarrierToEyebite } from '@/data/content/spells/level-6/blade-barrier-to-eyebite';
import { findThePathToHeal } from '@/data/content/spells/level-6/find-the-path-to-heal';
import { heroesFeastToPlanarAlly } from '@/data/content/spells/level-6/heroes-feast-to-planar-ally';
import { programmedIllusionToWordOfRecall } from '@/data/content/spells/level-6/programmed-illusion-to-word-of-recall';
import type { SpellEntry } from '@/types/spell';

export const level6Spells: SpellEntry[] = [
  ...bladeBarrierToEyebite,
  ...findThePathToHeal,
  ...heroesFeastToPlanarAlly,
  ...programmedIllusionToWordOfRecall,
];
