import clamp from 'lodash/clamp';

import { MAX_MAGNITUDE } from '@/constants/game';
import type { Amount, DiceFormula, Formula } from '@/types/effect';
import type { Ability, Dice } from '@/types/game';

/** What formulas read. A finished `Sheet` satisfies it. */
export interface AmountScope {
  level: number;
  classes: { classId: string; level: number }[];
  computedValues: Record<string, { total: number; label?: string } | undefined>;
}

export interface AmountOptions {
  slotLevel?: number;
  spentAmount?: number;
  /** What `spellcasting` means. Default: the highest of Intelligence, Wisdom and Charisma. */
  spellAbility?: Ability;
}

const SPELLCASTING_ABILITIES: Ability[] = ['int', 'wis', 'cha'];

/** Keeps homebrew formulas and multipliers that compound from reaching Infinity. */
export function clampMagnitude(value: number): number {
  return clamp(value, -MAX_MAGNITUDE, MAX_MAGNITUDE);
}

export function calculateModifier(score: number): number {
  return Math.floor((score - 10) / 2);
}

export function calculateProficiencyBonus(characterLevel: number): number {
  return 2 + Math.floor((Math.max(1, characterLevel) - 1) / 4);
}

/** Returns 0 when `key` has no computed value. */
export function readTotal(scope: AmountScope, key: string): number {
  return scope.computedValues[key]?.total ?? 0;
}

export function readScore(scope: AmountScope, ability: Ability): number {
  return readTotal(scope, `ability.${ability}`);
}

export function readModifier(scope: AmountScope, ability: Ability): number {
  return calculateModifier(readScore(scope, ability));
}

export function readClassLevel(scope: Pick<AmountScope, 'classes'>, classId: string): number {
  return scope.classes.find((entry) => entry.classId === classId)?.level ?? 0;
}

/** Returns the first of `abilities` with the highest modifier. */
export function findBestAbility(scope: AmountScope, abilities: Ability[]): Ability {
  return abilities.reduce((best, next) => (readModifier(scope, next) > readModifier(scope, best) ? next : best));
}

export function resolveAbility(ability: Ability | 'spellcasting', scope: AmountScope, spellAbility?: Ability): Ability {
  if (ability !== 'spellcasting') return ability;
  return spellAbility ?? findBestAbility(scope, SPELLCASTING_ABILITIES);
}

/** Returns the value of the highest key of `steps` that is at most `level`, or 0. */
export function readStep(steps: Record<number, number>, level: number): number {
  for (let key = level; key >= 0; key -= 1) {
    if (steps[key] !== undefined) return steps[key];
  }
  return 0;
}

function resolveInput(formula: Formula, scope: AmountScope, options: AmountOptions): number {
  switch (formula.from) {
    case 'proficiency':
      return readTotal(scope, 'proficiency');
    case 'abilityModifier':
      return readModifier(scope, resolveAbility(formula.ability, scope, options.spellAbility));
    case 'characterLevel':
      return scope.level;
    case 'classLevel':
      return readClassLevel(scope, formula.classId);
    case 'levelTable':
      return readStep(formula.steps, formula.classId ? readClassLevel(scope, formula.classId) : scope.level);
    case 'slotLevel':
      return options.slotLevel ?? 0;
    case 'spentAmount':
      return options.spentAmount ?? 0;
    case 'slotTable':
      return readStep(formula.steps, options.slotLevel ?? 0);
    case 'value':
      return readTotal(scope, formula.key);
    case 'sum':
      return formula.parts.reduce<number>((sum, part) => sum + resolveAmount(part, scope, options), 0);
  }
}

export function resolveAmount(amount: Amount, scope: AmountScope, options: AmountOptions = {}): number {
  if (typeof amount === 'number') return amount;
  const scaled = resolveInput(amount, scope, options) * (amount.multiplier ?? 1);
  const value = (amount.roundsUp ? Math.ceil(scaled) : Math.floor(scaled)) + (amount.offset ?? 0);
  return clampMagnitude(Math.max(amount.minimum ?? -Infinity, value));
}

export function resolveDice(formula: DiceFormula, scope: AmountScope, options: AmountOptions = {}): Dice {
  return { count: resolveAmount(formula.count, scope, options), size: resolveAmount(formula.size, scope, options) };
}
