import { ABILITY_NAMES } from '@/constants/labels';
import { joinNames } from '@/rules/text';
import type { ClassDef } from '@/types/character-option';
import type { Ability } from '@/types/game';

const MULTICLASS_MIN_SCORE = 13;

/** Returns why the scores do not meet the multiclass prerequisite of `classDef`, or undefined when they do. */
export function findMulticlassProblem(classDef: ClassDef, getScore: (ability: Ability) => number): string | undefined {
  const { primaryAbility, primaryAbilityRule } = classDef;
  const lowAbilities = primaryAbility.filter((ability) => getScore(ability) < MULTICLASS_MIN_SCORE);
  const isMet = primaryAbilityRule === 'all' ? lowAbilities.length === 0 : lowAbilities.length < primaryAbility.length;
  if (isMet) return undefined;

  const required = primaryAbility.map((ability) => `${ABILITY_NAMES[ability]} ${MULTICLASS_MIN_SCORE}`);
  const actual = lowAbilities.map((ability) => `${ABILITY_NAMES[ability]} ${getScore(ability)}`);
  const requirement = joinNames(required, primaryAbilityRule === 'all' ? 'and' : 'or');
  return `Multiclassing with ${classDef.name} needs ${requirement}. You have ${joinNames(actual)}.`;
}
