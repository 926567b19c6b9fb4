import type { Dice } from '@/types/game';
import type { ResolvedRoll } from '@/types/sheet';

/** A roll that belongs to no attack, spell or action. */
export function createPlainRoll(dice: Dice, bonus: number = 0): ResolvedRoll {
  return { kind: 'other', dice, bonus, terms: [], bonusDice: [], damageTypes: [], repeatCount: 1 };
}
