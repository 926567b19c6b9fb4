import { arcaneEyeToConjureMinorElementals } from '@/data/content/spells/level-4/arcane-eye-to-conjure-minor-elementals';
import { conjureWoodlandBeingsToFaithfulHound } from '@/data/content/spells/level-4/conjure-woodland-beings-to-faithful-hound';
import { fireShieldToPhantasmalKiller } from '@/data/content/spells/level-4/fire-shield-to-phantasmal-killer';
import { polymorphToWallOfFire } from '@/data/content/spells/level-4/polymorph-to-wall-of-fire';
import type { SpellEntry } from '@/types/spell';

export const level4Spells: SpellEntry[] = [
  ...arcaneEyeToConjureMinorElementals,
  ...conjureWoodlandBeingsToFaithfulHound,
  ...fireShieldToPhantasmalKiller,
  ...polymorphToWallOfFire,
];
