import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { ABILITIES } from '@/constants/game';
import { createRuleCheck, refuse, type RuleCheck } from '@/rules/builder/results';
import type { AbilityScores, ScoreMethod } from '@/types/character';
import type { Ability } from '@/types/game';

export const STANDARD_ARRAY = [15, 14, 13, 12, 10, 8];
export const POINT_BUY_BUDGET = 27;

/** The limits of a base score, before any increase. */
export const SCORE_RANGES: Record<ScoreMethod, { min: number; max: number }> = {
  standardArray: { min: 8, max: 15 },
  pointBuy: { min: 8, max: 15 },
  manual: { min: 3, max: 20 },
};

const POINT_COSTS: Record<number, number | undefined> = { 8: 0, 9: 1, 10: 2, 11: 3, 12: 4, 13: 5, 14: 7, 15: 9 };

/** Assigns the standard array, highest score first, to `abilityOrder`. It also costs exactly the point-buy budget. */
export function assignStandardArray(abilityOrder: readonly Ability[] = ABILITIES): AbilityScores {
  return Object.fromEntries(abilityOrder.map((ability, index) => [ability, STANDARD_ARRAY[index]])) as AbilityScores;
}

/** Gives `score` to `ability`, and its old score to the ability that had `score`. */
export function swapScore(scores: AbilityScores, ability: Ability, score: number): AbilityScores {
  const holder = ABILITIES.find((other) => scores[other] === score) ?? ability;
  return { ...scores, [holder]: scores[ability], [ability]: score };
}

/** Returns the points spent. A score outside the point-buy range counts as 0, and `checkScores` refuses it. */
export function calculatePointBuyCost(scores: AbilityScores): number {
  return sumBy(ABILITIES, (ability) => POINT_COSTS[scores[ability]] ?? 0);
}

/** Checks base scores against their method. Point buy may leave points unspent. */
export function checkScores(method: ScoreMethod, scores: AbilityScores): RuleCheck {
  const values = ABILITIES.map((ability) => scores[ability]);
  if (method === 'standardArray') {
    const isPermutation = isEqual(sortBy(values), sortBy(STANDARD_ARRAY));
    return createRuleCheck(isPermutation ? undefined : `Use each of ${STANDARD_ARRAY.join(', ')} once.`);
  }
  const { min, max } = SCORE_RANGES[method];
  if (values.some((score) => !Number.isInteger(score) || score < min || score > max)) {
    return refuse(`Each score must be a whole number from ${min} to ${max}.`);
  }
  const cost = method === 'pointBuy' ? calculatePointBuyCost(scores) : 0;
  return createRuleCheck(
    cost > POINT_BUY_BUDGET ? `That costs ${cost} points, and you have ${POINT_BUY_BUDGET}.` : undefined,
  );
}
