import capitalize from 'lodash/capitalize';
import startCase from 'lodash/startCase';

import { ABILITIES, SENSE_KINDS, SKILL_IDS, SPEED_KINDS } from '@/constants/game';
import { ABILITY_NAMES, SKILL_NAMES } from '@/constants/labels';
import type { Content } from '@/types/content';

/** Display names by effect target. */
export type TargetNames = Record<string, string>;

function createNames<Id extends string>(prefix: string, ids: readonly Id[], getName: (id: Id) => string): TargetNames {
  return Object.fromEntries(ids.map((id) => [`${prefix}.${id}`, getName(id)]));
}

export const ABILITY_TARGETS = createNames('ability', ABILITIES, (ability) => ABILITY_NAMES[ability]);
export const SENSE_TARGETS = createNames('sense', SENSE_KINDS, capitalize);
export const SPEED_TARGETS = createNames('speed', SPEED_KINDS, (kind) =>
  kind === 'walk' ? 'Speed' : `${capitalize(kind)} Speed`,
);

/** The targets that can have Advantage or a bonus die. */
export const ROLL_TARGETS: TargetNames = {
  initiative: 'Initiative',
  attack: 'Attack rolls',
  'spell.attack': 'Spell attack rolls',
  save: 'Saving throws',
  ...createNames('save', ABILITIES, (ability) => `${ABILITY_NAMES[ability]} saves`),
  'save.concentration': 'Concentration saves',
  'save.death': 'Death saves',
  check: 'Ability checks',
  ...createNames('check', ABILITIES, (ability) => `${ABILITY_NAMES[ability]} checks`),
  ...createNames('skill', SKILL_IDS, (skillId) => SKILL_NAMES[skillId]),
  d20: 'D20 Tests',
};

export const BONUS_TARGETS: TargetNames = {
  'hp.max': 'Hit Point maximum',
  ac: 'Armor Class',
  damage: 'Weapon damage',
  'save.dc': 'Spell save DC',
  'spell.damage': 'Spell damage',
  'spell.healing': 'Spell healing',
  'passive.perception': 'Passive Perception',
  ...ROLL_TARGETS,
  'feature.dc': 'Feature save DCs',
  'attack.count': 'Attacks per action',
  'attack.critical': 'Critical Hit range',
  'attunement.max': 'Attuned items',
  'carry.capacity': 'Carrying capacity',
};

const TARGET_NAMES: Partial<TargetNames> = {
  ...ABILITY_TARGETS,
  ...SENSE_TARGETS,
  ...SPEED_TARGETS,
  ...BONUS_TARGETS,
  speed: 'All speeds',
  'spell.damageDie': 'Spell damage die',
};

export function getTargetName(target: string): string {
  const classMatch = /^(save\.dc|spell\.attack)\.(.+)$/.exec(target);
  if (classMatch) return `${getTargetName(classMatch[1])} (${startCase(classMatch[2])})`;
  return TARGET_NAMES[target] ?? startCase(target);
}

export const SKILL_TARGETS = SKILL_IDS.map((skillId) => `skill.${skillId}`);

/** Returns every proficiency target, by the name of its group. */
export function groupProficiencyTargets({ items, languages }: Content): Record<string, string[]> {
  const listItemTargets = (kind: string): string[] =>
    items.filter((item) => item.kind === kind).map(({ id }) => `${kind}.${id}`);
  return {
    Skill: SKILL_TARGETS,
    'Saving throw': ABILITIES.map((ability) => `save.${ability}`),
    Armor: ['armor.light', 'armor.medium', 'armor.heavy', 'armor.shield'],
    Weapon: ['weapon.simple', 'weapon.martial', ...listItemTargets('weapon')],
    Tool: listItemTargets('tool'),
    Language: languages.map(({ id }) => `language.${id}`),
  };
}
