import { ABILITIES, SKILL_ABILITIES, SKILL_IDS } from '@/constants/game';
import type { Ability } from '@/types/game';
import type { Weapon } from '@/types/item';
import type { Sheet } from '@/types/sheet';

const RELIABLE_MINIMUM_FACE = 10;
const GREAT_WEAPON_MINIMUM_FACE = 3;

/** The least that a die counts for, and the feature that says so. */
export interface DieMinimum {
  minimumFace: number;
  sourceLabel: string;
}

export function isAttackRollKey(valueKey: string): boolean {
  return valueKey.startsWith('attack.roll.') || valueKey.startsWith('spell.attack.');
}

/** The lowest d20 face that scores a Critical Hit. A widened range covers weapons and Unarmed Strikes, not spells. */
export function getCriticalThreshold(sheet: Sheet, valueKey: string): number {
  return valueKey.startsWith('attack.roll.') ? sheet.computedValues['attack.critical'].total : 20;
}

export function findD20Minimum(sheet: Sheet, valueKey: string): DieMinimum | undefined {
  const sourceLabel = sheet.flags.reliableTalent;
  const isProficientSkill = sheet.skillProfs.some((skillId) => valueKey === `skill.${skillId}`);
  return sourceLabel && isProficientSkill ? { minimumFace: RELIABLE_MINIMUM_FACE, sourceLabel } : undefined;
}

/** The least total of a D20 Test, and the feature that says so. */
export interface TotalMinimum {
  minimumTotal: number;
  sourceLabel: string;
}

/** The ability of the check, skill or save `valueKey`. */
function findTestAbility(valueKey: string): Ability | undefined {
  const skillId = SKILL_IDS.find((id) => valueKey === `skill.${id}`);
  if (skillId) return SKILL_ABILITIES[skillId];
  return ABILITIES.find((ability) => valueKey === `check.${ability}` || valueKey === `save.${ability}`);
}

export function findTotalMinimum(sheet: Sheet, valueKey: string): TotalMinimum | undefined {
  const ability = findTestAbility(valueKey);
  const term = ability && sheet.computedValues[`minimum.${ability}`]?.terms.find(({ isApplied }) => isApplied);
  return term && { minimumTotal: term.value, sourceLabel: term.sourceLabel };
}

/** The minimum for the damage dice of `weapon` while it is held in two hands. */
export function findTwoHandedMinimum(sheet: Sheet, weapon: Weapon | undefined): DieMinimum | undefined {
  const sourceLabel = sheet.flags.greatWeaponFighting;
  return sourceLabel && weapon && !weapon.isRanged
    ? { minimumFace: GREAT_WEAPON_MINIMUM_FACE, sourceLabel }
    : undefined;
}
