import type { Amount, DiceFormula, Formula } from '@/types/effect';
import type { Ability } from '@/types/game';

type FormulaOptions = Pick<Formula, 'multiplier' | 'roundsUp' | 'offset' | 'minimum'>;

export function getClassLevel(classId: string, options: FormulaOptions = {}): Formula {
  return { from: 'classLevel', classId, ...options };
}

/** `steps` maps each class level at which the value changes to the new value. */
export function getLevelTable(classId: string, steps: Record<number, number>, options: FormulaOptions = {}): Formula {
  return { from: 'levelTable', classId, steps, ...options };
}

export function getModifier(ability: Ability, options: FormulaOptions = {}): Formula {
  return { from: 'abilityModifier', ability, ...options };
}

export function createDice(count: Amount, size: Amount): DiceFormula {
  return { count, size };
}
