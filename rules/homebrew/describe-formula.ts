import startCase from 'lodash/startCase';

import { ABILITY_NAMES } from '@/constants/labels';
import { type LevelSteps, listSteps } from '@/rules/homebrew/level-steps';
import { getTargetName } from '@/rules/homebrew/targets';
import type { Amount, DiceFormula, Formula } from '@/types/effect';
import type { Ability } from '@/types/game';

type FormatValue = (value: number) => string;

export function getAbilityName(ability: Ability | 'spellcasting'): string {
  return ability === 'spellcasting' ? 'Spellcasting ability' : ABILITY_NAMES[ability];
}

export function getClassLevelName(classId: string): string {
  return `${startCase(classId) || 'Class'} level`;
}

export function formatDieSize(size: number): string {
  return `d${size}`;
}

/** Returns "d8, then d10 at level 10". */
export function describeSteps(steps: LevelSteps, formatValue: FormatValue = String, levelName = 'level'): string {
  const [first, ...rest] = listSteps(steps);
  if (!first) return formatValue(0);
  const increases = rest.map(({ level, value }) => `${formatValue(value)} at ${levelName} ${level}`);
  return increases.length === 0
    ? formatValue(first.value)
    : `${formatValue(first.value)}, then ${increases.join(', ')}`;
}

function describeSource(formula: Formula, formatValue: FormatValue): string {
  switch (formula.from) {
    case 'proficiency':
      return 'Proficiency Bonus';
    case 'abilityModifier':
      return `${getAbilityName(formula.ability)} modifier`;
    case 'characterLevel':
      return 'character level';
    case 'classLevel':
      return getClassLevelName(formula.classId);
    case 'levelTable':
      return describeSteps(formula.steps, formatValue);
    case 'slotLevel':
      return 'slot level';
    case 'spentAmount':
      return 'the amount spent';
    case 'slotTable':
      return describeSteps(formula.steps, formatValue, 'slot level');
    case 'value':
      return `your ${getTargetName(formula.key)}`;
    case 'sum':
      return formula.parts.map((part) => describeFormula(part)).join(' plus ');
  }
}

/** Returns `amount` in the player's words without reference to a character, such as "2 per character level". */
export function describeFormula(amount: Amount, formatValue: FormatValue = String): string {
  if (typeof amount === 'number') return formatValue(amount);
  const { from, multiplier = 1, roundsUp, offset, minimum } = amount;
  if (from === 'slotLevel' && offset && offset < 0 && Number.isInteger(offset / multiplier) && minimum === undefined) {
    return `${multiplier} per slot level above ${-offset / multiplier}`;
  }
  let words = describeSource(amount, formatValue);
  if (multiplier === 0.5) words = `half ${words}${roundsUp ? ' (rounded up)' : ''}`;
  else if (multiplier !== 1 && (from === 'characterLevel' || from === 'classLevel'))
    words = `${multiplier} per ${words}`;
  else if (multiplier !== 1) words = `${multiplier} × ${words}`;
  if (offset) words += ` ${offset < 0 ? 'minus' : 'plus'} ${Math.abs(offset)}`;
  return minimum === undefined ? words : `${words} (at least ${minimum})`;
}

export function describeDiceFormula({ count, size }: DiceFormula): string {
  if (typeof count === 'number') return describeFormula(size, (value) => `${count}d${value}`);
  if (typeof size === 'number' && count.from === 'levelTable')
    return describeFormula(count, (value) => `${value}d${size}`);
  return `${describeFormula(size, formatDieSize)} × ${describeFormula(count)}`;
}
