import startCase from 'lodash/startCase';

import { ABILITY_NAMES } from '@/constants/labels';
import { readClassLevel, resolveAbility, type AmountOptions, type AmountScope } from '@/rules/amounts';
import type { Amount, Formula } from '@/types/effect';
import { formatSigned } from '@/utils/format';

function describeInput(formula: Formula, scope: AmountScope, options: AmountOptions): string {
  switch (formula.from) {
    case 'proficiency':
      return 'Proficiency Bonus';
    case 'abilityModifier':
      return `${ABILITY_NAMES[resolveAbility(formula.ability, scope, options.spellAbility)]} modifier`;
    case 'characterLevel':
      return 'Character level';
    case 'classLevel':
      return `${startCase(formula.classId)} level`;
    case 'levelTable':
      return formula.classId
        ? `At ${startCase(formula.classId)} level ${readClassLevel(scope, formula.classId)}`
        : `At level ${scope.level}`;
    case 'slotLevel':
      return 'Slot level';
    case 'spentAmount':
      return 'Amount spent';
    case 'slotTable':
      return `With a level ${options.slotLevel ?? 0} slot`;
    case 'value':
      return scope.computedValues[formula.key]?.label ?? startCase(formula.key);
    case 'sum':
      return formula.parts.map((part) => describeAmount(part, scope, options) ?? part).join(' + ');
  }
}

/** Returns a formula in the player's words ("Paladin level × 5"), or undefined for a plain number. */
export function describeAmount(amount: Amount, scope: AmountScope, options: AmountOptions = {}): string | undefined {
  if (typeof amount === 'number') return undefined;
  const { multiplier = 1, roundsUp, offset, minimum } = amount;
  let description = describeInput(amount, scope, options);
  if (multiplier > 0 && multiplier < 1) {
    description += ` ÷ ${Math.round(1 / multiplier)} (rounded ${roundsUp ? 'up' : 'down'})`;
  } else if (multiplier !== 1) {
    description += ` × ${multiplier}`;
  }
  if (offset) description += ` ${formatSigned(offset)}`;
  return minimum === undefined ? description : `${description}, at least ${minimum}`;
}
