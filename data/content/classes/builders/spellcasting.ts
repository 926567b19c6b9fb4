import { ABILITY_NAMES } from '@/constants/labels';
import type { FeatureEntry } from '@/data/content/classes/builders/features';
import { expandLevelSteps } from '@/data/content/classes/builders/tables';
import type { SpellcastingDef } from '@/types/character-option';
import type { Ability } from '@/types/game';

export const FULL_CASTER_PREPARED = [4, 5, 6, 7, 9, 10, 11, 12, 14, 15, 16, 16, 17, 17, 18, 18, 19, 20, 21, 22];
export const HALF_CASTER_PREPARED = [2, 3, 4, 5, 6, 6, 7, 7, 9, 9, 10, 10, 11, 11, 12, 12, 14, 14, 15, 15];

export const NO_SPELLCASTING: SpellcastingDef = {
  casterType: 'none',
  preparedByLevel: expandLevelSteps({}),
  cantripsByLevel: expandLevelSteps({}),
};

const SWAP_RULES = {
  oneOnLevelUp: 'each time you gain a level in this class, you can swap one of them for another that qualifies.',
  oneOnLongRest: 'after a Long Rest, you can swap one of them for another that qualifies.',
  anyOnLongRest: 'after a Long Rest, you can swap any number of them for others that qualify.',
};

interface SpellcastingTextOptions {
  className: string;
  ability: Ability;
  /** With its article: "a Holy Symbol". */
  focus: string;
  /** Omitted for a class without cantrips. */
  startingCantripCount?: number;
  startingPreparedCount: number;
  swapRule: keyof typeof SWAP_RULES;
}

export function createSpellcastingFeature(options: SpellcastingTextOptions): FeatureEntry {
  const { className, ability, focus, startingCantripCount, startingPreparedCount, swapRule } = options;
  const cantripRule = `- **Cantrips:** you know ${startingCantripCount} from the ${className} list, and learn one more at ${className} levels 4 and 10. Each time you gain a level in this class, you can swap one for another from that list.\n`;
  return {
    level: 1,
    name: 'Spellcasting',
    text: `You cast ${className} spells with ${ABILITY_NAMES[ability]}, and ${focus} can be your [Spellcasting Focus](rule:spellcasting-focus) for them.

${startingCantripCount ? cantripRule : ''}- **Slots:** your ${className} level sets your [spell slots](rule:spell-slots). A [Long Rest](rule:long-rest) restores them all.
- **Prepared spells:** you start with ${startingPreparedCount} level 1 ${className} spells [prepared](rule:prepared-spells), and the number grows with the class table. Each must be a ${className} spell of a level that you have slots for.
- **Changing them:** ${SWAP_RULES[swapRule]}
- **Always prepared:** spells that other ${className} features keep prepared are ${className} spells for you, and don't use up that number.`,
  };
}
