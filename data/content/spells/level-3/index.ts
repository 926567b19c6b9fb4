import { animateDeadToDispelMagic } from '@/data/content/spells/level-3/animate-dead-to-dispel-magic';
import { fearToMajorImage } from '@/data/content/spells/level-3/fear-to-major-image';
import { massHealingWordToSlow } from '@/data/content/spells/level-3/mass-healing-word-to-slow';
import { speakWithDeadToWindWall } from '@/data/content/spells/level-3/speak-with-dead-to-wind-wall';
import type { SpellEntry } from '@/types/spell';

export const level3Spells: SpellEntry[] = [
  ...animateDeadToDispelMagic,
  ...fearToMajorImage,
  ...massHealingWordToSlow,
  ...speakWithDeadToWindWall,
];
