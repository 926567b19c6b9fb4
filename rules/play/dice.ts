import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

import type { Dice } from '@/types/game';
import type { BonusDie, ComputedValue, ResolvedRoll, RollMode } from '@/types/sheet';

/** Returns a number from 0 up to but excluding 1, like `Math.random`. */
export type RandomSource = () => number;

export type D20Mode = 'normal' | 'advantage' | 'disadvantage';

export interface RolledDie {
  size: number;
  face: number;
  /** What the die adds to the total: 0 if dropped, negative for a penalty, above `face` if a rule raised it. */
  value: number;
  /** The source of a bonus die. */
  sourceLabel?: string;
}

export interface RollResult {
  dice: RolledDie[];
  bonus: number;
  total: number;
}

export interface D20Result extends RollResult {
  /** The face of the d20 that counts. */
  naturalRoll: number;
}

export interface AmountRollOptions {
  isCritical?: boolean;
  isMaximized?: boolean;
  /** The least that one of the roll's own dice counts for. */
  minimumFace?: number;
}

const MAX_PARSED_DICE_COUNT = 100;
const DICE_EXPRESSION_PATTERN = /^(\d*)d(\d+)(?:\s*([+−-])\s*(\d+))?$/i;

export function rollDie(size: number, random: RandomSource): number {
  return Math.floor(random() * size) + 1;
}

function rollDice({ count, size }: Dice, random: RandomSource, options: AmountRollOptions): RolledDie[] {
  return times(options.isCritical ? count * 2 : count, () => {
    const face = options.isMaximized ? size : rollDie(size, random);
    return { size, face, value: Math.max(face, options.minimumFace ?? 1) };
  });
}

/** A Critical Hit doubles bonus dice, and not penalty dice. */
function rollBonusDice(bonusDice: BonusDie[], random: RandomSource, isCritical: boolean): RolledDie[] {
  return bonusDice.flatMap(({ dice, isPenalty, sourceLabel }) =>
    rollDice(dice, random, { isCritical: isCritical && !isPenalty }).map((die) => ({
      ...die,
      value: isPenalty ? -die.value : die.value,
      sourceLabel,
    })),
  );
}

/** Advantage and Disadvantage cancel, however many sources each has. A mode that needs a circumstance is ignored. */
export function getD20Mode(rollModes: RollMode[]): D20Mode {
  const modes = rollModes.filter(({ circumstance }) => circumstance === undefined).map(({ mode }) => mode);
  const hasAdvantage = modes.includes('advantage');
  if (hasAdvantage === modes.includes('disadvantage')) return 'normal';
  return hasAdvantage ? 'advantage' : 'disadvantage';
}

export function rollD20Test(
  test: Pick<ComputedValue, 'total' | 'bonusDice'>,
  options: { mode: D20Mode; minimumFace?: number; minimumTotal?: number },
  random: RandomSource,
): D20Result {
  const d20s = rollDice({ count: options.mode === 'normal' ? 1 : 2, size: 20 }, random, options);
  const faces = d20s.map(({ face }) => face);
  const naturalRoll = options.mode === 'disadvantage' ? Math.min(...faces) : Math.max(...faces);
  const keptIndex = faces.indexOf(naturalRoll);
  const dice = [
    ...d20s.map((die, index) => (index === keptIndex ? die : { ...die, value: 0 })),
    ...rollBonusDice(test.bonusDice, random, false),
  ];
  const total = Math.max(sumBy(dice, 'value') + test.total, options.minimumTotal ?? -Infinity);
  return { dice, bonus: test.total, total, naturalRoll };
}

/** Rolls damage, healing or any other amount once. The total is never negative. */
export function rollAmount(
  roll: Pick<ResolvedRoll, 'dice' | 'bonus' | 'bonusDice'>,
  options: AmountRollOptions,
  random: RandomSource,
): RollResult {
  const dice = [
    ...(roll.dice ? rollDice(roll.dice, random, options) : []),
    ...rollBonusDice(roll.bonusDice, random, options.isCritical ?? false),
  ];
  return { dice, bonus: roll.bonus, total: Math.max(0, sumBy(dice, 'value') + roll.bonus) };
}

/** Parses "8d6", "d20" or "1d4 + 1". Returns `undefined` for anything else, and for more than 100 dice. */
export function parseDiceExpression(expression: string): { dice: Dice; bonus: number } | undefined {
  const match = DICE_EXPRESSION_PATTERN.exec(expression.trim());
  if (!match) return undefined;
  const [, countText, sizeText, sign, bonusText] = match;
  const dice = { count: countText === '' ? 1 : Number(countText), size: Number(sizeText) };
  if (dice.count < 1 || dice.count > MAX_PARSED_DICE_COUNT || dice.size < 1) return undefined;
  return { dice, bonus: bonusText === undefined ? 0 : Number(bonusText) * (sign === '+' ? 1 : -1) };
}
