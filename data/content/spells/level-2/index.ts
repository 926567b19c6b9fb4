import { acidArrowToCalmEmotions } from '@/data/content/spells/level-2/acid-arrow-to-calm-emotions';
import { continualFlameToFlamingSphere } from '@/data/content/spells/level-2/continual-flame-to-flaming-sphere';
import { gentleReposeToMagicMouth } from '@/data/content/spells/level-2/gentle-repose-to-magic-mouth';
import { magicWeaponToScorchingRay } from '@/data/content/spells/level-2/magic-weapon-to-scorching-ray';
import { seeInvisibilityToZoneOfTruth } from '@/data/content/spells/level-2/see-invisibility-to-zone-of-truth';
import type { SpellEntry } from '@/types/spell';

export const level2Spells: SpellEntry[] = [
  ...acidArrowToCalmEmotions,
  ...continualFlameToFlamingSphere,
  ...gentleReposeToMagicMouth,
  ...magicWeaponToScorchingRay,
  ...seeInvisibilityToZoneOfTruth,
];
