import { alarmToCreateOrDestroyWater } from '@/data/content/spells/level-1/alarm-to-create-or-destroy-water';
import { cureWoundsToFaerieFire } from '@/data/content/spells/level-1/cure-wounds-to-faerie-fire';
import { falseLifeToHeroism } from '@/data/content/spells/level-1/false-life-to-heroism';
import { hexToProtectionFromEvilAndGood } from '@/data/content/spells/level-1/hex-to-protection-from-evil-and-good';
import { purifyFoodAndDrinkToUnseenServant } from '@/data/content/spells/level-1/purify-food-and-drink-to-unseen-servant';
import type { SpellEntry } from '@/types/spell';

export const level1Spells: SpellEntry[] = [
  ...alarmToCreateOrDestroyWater,
  ...cureWoundsToFaerieFire,
  ...falseLifeToHeroism,
  ...hexToProtectionFromEvilAndGood,
  ...purifyFoodAndDrinkToUnseenServant,
];
