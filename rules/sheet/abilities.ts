import { ABILITIES } from '@/constants/game';
import { ABILITY_NAMES } from '@/constants/labels';
import { calculateProficiencyBonus, readScore } from '@/rules/amounts';
import { createTerm } from '@/rules/sheet/compute-value';
import { defineValue, type SheetContext } from '@/rules/sheet/context';
import type { Size } from '@/types/game';

const DEFAULT_ATTUNEMENT_LIMIT = 3;
const POUNDS_PER_STRENGTH: Record<Size, number> = {
  tiny: 7.5,
  small: 15,
  medium: 15,
  large: 30,
  huge: 60,
  gargantuan: 120,
};

export function defineProficiencyBonus(context: SheetContext): void {
  defineValue(context, 'proficiency', {
    label: 'Proficiency Bonus',
    format: 'bonus',
    glossaryId: 'proficiency-bonus',
    terms: [createTerm(`Character level ${Math.max(1, context.level)}`, calculateProficiencyBonus(context.level))],
  });
}

export function defineAbilityScores(context: SheetContext): void {
  for (const ability of ABILITIES) {
    defineValue(context, `ability.${ability}`, {
      label: ABILITY_NAMES[ability],
      format: 'number',
      glossaryId: 'ability-score-and-modifier',
      terms: [createTerm('Base score', context.build.character.abilities[ability])],
      minimum: 1,
    });
  }
}

export function defineCapacities(context: SheetContext): void {
  const strength = readScore(context, 'str');
  const multiplier = POUNDS_PER_STRENGTH[context.form?.statBlock.size ?? context.build.size];
  defineValue(context, 'carry.capacity', {
    label: 'Carrying capacity (lb.)',
    format: 'number',
    glossaryId: 'carrying-capacity',
    terms: [createTerm(`Strength ${strength} × ${multiplier}`, Math.floor(strength * multiplier))],
    minimum: 0,
  });
  defineValue(context, 'attunement.max', {
    label: 'Attunement limit',
    format: 'number',
    glossaryId: 'attunement',
    terms: [createTerm('Base', DEFAULT_ATTUNEMENT_LIMIT)],
    minimum: 0,
  });
}
