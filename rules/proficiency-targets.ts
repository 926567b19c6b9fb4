import startCase from 'lodash/startCase';

import { ABILITY_NAMES, SKILL_NAMES } from '@/constants/labels';
import type { ContentIndex } from '@/rules/content-index';
import type { Ability, SkillId } from '@/types/game';
import type { Weapon } from '@/types/item';

const GROUP_NAMES: Record<string, string | undefined> = {
  'armor.light': 'Light armor',
  'armor.medium': 'Medium armor',
  'armor.heavy': 'Heavy armor',
  'armor.shield': 'Shields',
  'weapon.simple': 'Simple weapons',
  'weapon.martial': 'Martial weapons',
  'weapon.martial-light': 'Martial weapons with the Light property',
  'weapon.martial-finesse': 'Martial weapons with the Finesse property',
};

/** Returns the display name of a target such as `skill.arcana` or `tool.lute`. */
export function getProficiencyName(target: string, index: ContentIndex): string {
  const [kind, id] = target.split('.');
  if (kind === 'skill') return SKILL_NAMES[id as SkillId] ?? startCase(id);
  if (kind === 'save') return `${ABILITY_NAMES[id as Ability] ?? startCase(id)} saving throws`;
  const entries = kind === 'language' ? index.languages : index.items;
  return GROUP_NAMES[target] ?? entries.get(id)?.name ?? startCase(id);
}

export function getBaseWeaponId({ id, baseWeaponId }: Weapon): string {
  return baseWeaponId ?? id;
}

/** Returns every proficiency target that covers `weapon`. */
export function listWeaponTargets(weapon: Weapon): string[] {
  const categoryTarget = `weapon.${weapon.category}`;
  return [
    `weapon.${getBaseWeaponId(weapon)}`,
    categoryTarget,
    ...weapon.properties.map((name) => `${categoryTarget}-${name}`),
  ];
}
