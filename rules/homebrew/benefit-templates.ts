import { ABILITIES } from '@/constants/game';
import { SKILL_TARGETS } from '@/rules/homebrew/targets';
import { MAX_ABILITY_SCORE } from '@/rules/progression/origins';
import type { Benefits } from '@/types/feature';

export type BenefitListName = 'effects' | 'resources' | 'actions' | 'grantedSpells' | 'choices';

type ListItem = {
  [Name in BenefitListName]: { listName: Name; item: NonNullable<Benefits[Name]>[number] };
}[BenefitListName];

/** Returns the starting value of a new benefit. `name` is that of the owning feature. */
type BenefitTemplate = (identity: { id: string; name: string }) => ListItem;

export const BENEFIT_TEMPLATES = {
  bonus: () => ({ listName: 'effects', item: { op: 'add', target: 'hp.max', value: 1 } }),
  abilityIncrease: () => ({
    listName: 'effects',
    item: { op: 'add', target: 'ability.str', value: 1, cap: MAX_ABILITY_SCORE },
  }),
  armorFormula: () => ({
    listName: 'effects',
    item: { op: 'armorFormula', base: 13, abilities: ['dex'], requires: ['unarmored'] },
  }),
  speed: () => ({ listName: 'effects', item: { op: 'add', target: 'speed.walk', value: 10 } }),
  sense: () => ({ listName: 'effects', item: { op: 'set', target: 'sense.darkvision', value: 60 } }),
  proficiency: () => ({ listName: 'effects', item: { op: 'proficiency', target: 'skill.perception' } }),
  defense: () => ({ listName: 'effects', item: { op: 'resistance', target: 'fire' } }),
  advantage: () => ({ listName: 'effects', item: { op: 'advantage', target: 'save' } }),
  bonusDie: () => ({ listName: 'effects', item: { op: 'bonusDie', target: 'attack', dice: { count: 1, size: 4 } } }),
  counter: (identity) => ({ listName: 'resources', item: { ...identity, kind: 'counter', max: 1, refresh: 'long' } }),
  dice: (identity) => ({
    listName: 'resources',
    item: { ...identity, kind: 'dice', max: 4, dieSize: 6, refresh: 'long' },
  }),
  pool: (identity) => ({ listName: 'resources', item: { ...identity, kind: 'pool', max: 10, refresh: 'long' } }),
  action: (identity) => ({ listName: 'actions', item: { ...identity, actionType: 'action', summary: '' } }),
  spell: () => ({ listName: 'grantedSpells', item: { spellId: '' } }),
  optionChoice: (identity) => ({ listName: 'choices', item: { ...identity, kind: 'option', count: 1, options: [] } }),
  proficiencyChoice: ({ id }) => ({
    listName: 'choices',
    item: { id, name: 'Proficiencies', kind: 'proficiency', count: 1, targets: SKILL_TARGETS },
  }),
  expertiseChoice: ({ id }) => ({ listName: 'choices', item: { id, name: 'Expertise', kind: 'expertise', count: 1 } }),
  abilityChoice: ({ id }) => ({
    listName: 'choices',
    item: {
      id,
      name: 'Ability score',
      kind: 'abilityIncrease',
      count: 1,
      abilities: [...ABILITIES],
      maxPerAbility: 1,
      cap: MAX_ABILITY_SCORE,
    },
  }),
  spellChoice: ({ id }) => ({
    listName: 'choices',
    item: { id, name: 'Spells', kind: 'spell', count: 1, use: 'prepared', filter: { minLevel: 0, maxLevel: 0 } },
  }),
  featChoice: ({ id }) => ({
    listName: 'choices',
    item: { id, name: 'Feat', kind: 'feat', count: 1, categories: ['origin'] },
  }),
} satisfies Record<string, BenefitTemplate>;

export type BenefitTemplateId = keyof typeof BENEFIT_TEMPLATES;
