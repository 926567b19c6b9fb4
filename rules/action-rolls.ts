import { resolveAmount, resolveDice, type AmountOptions, type AmountScope } from '@/rules/amounts';
import { describeAmount } from '@/rules/describe-amount';
import { createTerm, sumTerms } from '@/rules/sheet/compute-value';
import type { Amount } from '@/types/effect';
import type { ActionDef } from '@/types/feature';
import type { ResolvedRoll, SheetAction } from '@/types/sheet';

/** Splits a plain sum, so that each of its parts gets a term. */
function listParts(amount?: Amount): Amount[] {
  if (amount === undefined) return [];
  if (typeof amount === 'number' || amount.from !== 'sum') return [amount];
  const isPlain = amount.multiplier === undefined && amount.offset === undefined && amount.minimum === undefined;
  return isPlain ? amount.parts : [amount];
}

/** Evaluates the action's rolls as paid with a slot of `slotLevel`, or with `spentAmount` from a pool. */
export function resolveActionRolls(
  { definition, spellAbility }: Pick<SheetAction, 'definition' | 'spellAbility'>,
  sheet: AmountScope,
  slotLevel?: number,
  spentAmount?: number,
): ResolvedRoll[] {
  return resolveFeatureRolls(definition, sheet, { slotLevel, spentAmount, spellAbility });
}

/** `name` labels the bonuses that no formula explains. */
export function resolveFeatureRolls(
  { name, rolls = [] }: Pick<ActionDef, 'name' | 'rolls'>,
  sheet: AmountScope,
  options: AmountOptions,
): ResolvedRoll[] {
  return rolls.map(({ kind, label, dice, bonus, damageTypes = [], isSelf }) => {
    const terms = listParts(bonus).map((part) =>
      createTerm(describeAmount(part, sheet, options) ?? name, resolveAmount(part, sheet, options)),
    );
    const resolvedDice = dice && resolveDice(dice, sheet, options);
    return {
      kind,
      label,
      dice: resolvedDice,
      bonus: sumTerms(terms),
      terms,
      bonusDice: [],
      damageTypes,
      repeatCount: 1,
      isSelf,
    };
  });
}
