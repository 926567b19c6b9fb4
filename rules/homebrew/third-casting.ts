import { expandSteps } from '@/rules/homebrew/level-steps';
import type { Subclass } from '@/types/character-option';

export type SubclassCasting = NonNullable<Subclass['spellcasting']>;

/** The class level at which every class takes its subclass. */
export const SUBCLASS_LEVEL = 3;

/** The starting values of one-third casting, which the player then adjusts. */
export function createThirdCasting(): SubclassCasting {
  return {
    casterType: 'third',
    spellAbility: 'int',
    spellListClassId: 'wizard',
    cantripsByLevel: expandSteps({ 3: 2, 10: 3 }),
    preparedByLevel: expandSteps({ 3: 3, 5: 4, 7: 6, 10: 7, 13: 9, 16: 11, 19: 12 }),
  };
}
