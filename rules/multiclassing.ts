import { ABILITY_NAMES } from '@/constants/labels';
import type { Build } from '@/rules/progression/build';
import { calculateScoreAt } from '@/rules/progression/prerequisites';
import { joinNames } from '@/rules/text';
import type { ClassDef } from '@/types/character-option';
import type { Ability } from '@/types/game';

export const MULTICLASS_MIN_SCORE = 13;

/** Returns why the permanent scores do not meet the multiclass prerequisite of `classDef`, or undefined when they do. */
export function findMulticlassProblem(build: Build, classDef: ClassDef): string | undefined {
  const getScore = (ability: Ability): number => calculateScoreAt(build, ability, Infinity);
  const { primaryAbility, primaryAbilityRule } = classDef;
  const lowAbilities = primaryAbility.filter((ability) => getScore(ability) < MULTICLASS_MIN_SCORE);
  const isMet = primaryAbilityRule === 'all' ? lowAbilities.length === 0 : lowAbilities.length < primaryAbility.length;
  if (isMet) return undefined;

  const required = primaryAbility.map((ability) => `${ABILITY_NAMES[ability]} ${MULTICLASS_MIN_SCORE}`);
  const actual = lowAbilities.map((ability) => `${ABILITY_NAMES[ability]} ${getScore(ability)}`);
  const requirement = joinNames(required, primaryAbilityRule === 'all' ? 'and' : 'or');
  return `Multiclassing with ${classDef.name} needs ${requirement}. You have ${joinNames(actual)}.`;
}
